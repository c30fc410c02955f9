import type { MetadataItem } from '@/core/scan';
import type { Sql } from '@/db/sql';

export function listMetadata(sql: Sql, scanId: string): Promise<MetadataItem[]> {
  return sql.rows(
    `SELECT id, kind, label, value, standing FROM metadata_items
     WHERE scanId = ? ORDER BY position`,
    [scanId],
  );
}

export async function replaceMetadata(sql: Sql, scanId: string, items: MetadataItem[]) {
  await sql.run('DELETE FROM metadata_items WHERE scanId = ?', [scanId]);
  await sql.run(
    `INSERT INTO metadata_items (scanId, position, id, kind, label, value, standing)
     SELECT ?, key, value ->> 'id', value ->> 'kind', value ->> 'label', value ->> 'value',
       value ->> 'standing'
     FROM json_each(?)`,
    [scanId, JSON.stringify(items)],
  );
}
