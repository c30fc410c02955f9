import type { MetadataItem } from '@/core/scan';
import type { Sql } from '@/db/sql';

export async function listMetadata(sql: Sql, scanId: string): Promise<MetadataItem[]> {
  const rows = await sql.rows<Omit<MetadataItem, 'confirmed'> & { confirmed: number }>(
    `SELECT id, kind, label, value, confirmed FROM metadata_items
     WHERE scanId = ? ORDER BY position`,
    [scanId],
  );
  return rows.map((row) => ({ ...row, confirmed: row.confirmed === 1 }));
}

export async function replaceMetadata(sql: Sql, scanId: string, items: MetadataItem[]) {
  await sql.run('DELETE FROM metadata_items WHERE scanId = ?', [scanId]);
  await sql.run(
    `INSERT INTO metadata_items (scanId, position, id, kind, label, value, confirmed)
     SELECT ?, key, value ->> 'id', value ->> 'kind', value ->> 'label', value ->> 'value',
       value ->> 'confirmed'
     FROM json_each(?)`,
    [scanId, JSON.stringify(items)],
  );
}
