import type { ScanImage } from '@/core/scan';
import type { Sql } from '@/db/sql';

export function listImages(sql: Sql, scanId: string): Promise<ScanImage[]> {
  return sql.rows('SELECT * FROM scan_images WHERE scanId = ? ORDER BY "order"', [scanId]);
}

/** Every photo and thumbnail. As one text, which crosses from SQLite faster than a row for each. */
export async function listPhotoFiles(sql: Sql): Promise<string[]> {
  const [all] = await sql.rows<{ names: string | null }>(
    `SELECT group_concat(localUri || ',' || thumbnailUri) AS names FROM scan_images`,
  );
  return all?.names?.split(',') ?? [];
}
