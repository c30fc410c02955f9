export type SqlArgument = string | number | null;

/** All that a repository needs of SQLite, so that tests can run the same SQL. */
export interface Sql {
  script(statements: string): Promise<void>;
  run(statement: string, args?: SqlArgument[]): Promise<void>;
  rows<Row>(query: string, args?: SqlArgument[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}
