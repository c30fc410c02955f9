import initSqlJs from 'sql.js';

/** Real SQLite in memory, optionally opened from a database file's bytes. */
export async function memoryConnection(bytes) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    sqlite,
    script: async (statements) => void sqlite.exec(statements),
    run: async (statement, args = []) => void sqlite.run(statement, args),
    rows: async (query, args = []) => {
      const rows = [];
      sqlite.each(query, args, (row) => rows.push(row));
      return rows;
    },
    close: async () => {},
  };
}
