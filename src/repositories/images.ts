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

export async function insertImage(sql: Sql, image: ScanImage) {
  const { id, scanId, localUri, thumbnailUri, order, width, height, sizeBytes } = image;
  await sql.run(
    `INSERT INTO scan_images (id, scanId, localUri, thumbnailUri, "order", width, height, sizeBytes)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, scanId, localUri, thumbnailUri, order, width, height, sizeBytes],
  );
}

/** The images after it move up, so that the order has no gap. */
export async function deleteImage(sql: Sql, { id, scanId, order }: ScanImage) {
  await sql.run('DELETE FROM scan_images WHERE id = ?', [id]);
  await sql.run('UPDATE scan_images SET "order" = "order" - 1 WHERE scanId = ? AND "order" > ?', [
    scanId,
    order,
  ]);
}
