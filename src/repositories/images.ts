import type { ScanImage } from '@/core/scan';
import type { Sql } from '@/db/sql';

export function listImages(sql: Sql, scanId: string): Promise<ScanImage[]> {
  return sql.rows('SELECT * FROM scan_images WHERE scanId = ? ORDER BY "order"', [scanId]);
}
