import { createWorkQueue } from '@/core/workQueue';

import type { Sql } from './sql';

type Work<Result> = (sql: Sql) => Promise<Result>;

/** Work must use the `sql` that it is given: queueing more work from inside would wait forever. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Commits all of the work or none of it. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

/** One queue on one connection, because overlapping transactions would roll each other back. */
export function queuedDatabase(sql: Sql): Database {
  const enqueue = createWorkQueue();

  function read<Result>(work: Work<Result>) {
    return enqueue(() => work(sql));
  }

  function write<Result>(work: Work<Result>) {
    return read(async () => {
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.script('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and the first error is the one to show.
        await sql.script('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  return { read, write };
}
