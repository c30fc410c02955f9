import type { Draft } from '@/core/draft';
import type { Sql } from '@/db/sql';

/** The draft that the photo library was last opened for. */
export async function findPendingPick(sql: Sql): Promise<Draft | undefined> {
  const [draft] = await sql.rows<Draft>('SELECT scanId AS id, mode FROM pending_pick');
  return draft;
}

export async function setPendingPick(sql: Sql, { id, mode }: Draft) {
  await sql.run('REPLACE INTO pending_pick (rowid, scanId, mode) VALUES (1, ?, ?)', [id, mode]);
}
