import type { Worksheet } from '@/core/review/worksheet';
import type { Sql } from '@/db/sql';

export async function findUnsavedEdits(sql: Sql, scanId: string): Promise<Worksheet | null> {
  const [row] = await sql.rows<{ worksheet: string }>(
    'SELECT worksheet FROM unsaved_edits WHERE scanId = ?',
    [scanId],
  );
  return row ? JSON.parse(row.worksheet) : null;
}

/** Keeps an open form apart from its record, in case the app is closed. Null forgets it. */
export async function putUnsavedEdits(sql: Sql, scanId: string, sheet: Worksheet | null) {
  if (!sheet) return sql.run('DELETE FROM unsaved_edits WHERE scanId = ?', [scanId]);
  await sql.run('REPLACE INTO unsaved_edits VALUES (?, ?)', [scanId, JSON.stringify(sheet)]);
}
