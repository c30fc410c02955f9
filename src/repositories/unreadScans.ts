import { photoShortfall, type ScanMode } from '@/core/photoRules';
import type { Sql } from '@/db/sql';

export async function listProcessingIds(sql: Sql): Promise<string[]> {
  const rows = await sql.rows<{ id: string }>(`SELECT id FROM scans WHERE status = 'processing'`);
  return rows.map(({ id }) => id);
}

/** The drafts that have the photos their mode needs, oldest first. */
export async function listWaitingIds(sql: Sql): Promise<string[]> {
  const drafts = await sql.rows<{ id: string; mode: ScanMode; photos: number }>(
    `SELECT id, mode, (SELECT count(*) FROM scan_images WHERE scanId = scans.id) AS photos
     FROM scans WHERE status = 'draft' ORDER BY createdAt`,
  );
  return drafts
    .filter(({ mode, photos }) => photoShortfall(mode, photos) === 0)
    .map(({ id }) => id);
}
