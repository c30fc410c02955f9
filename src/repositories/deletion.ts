import { filesOfImage, type ImageFiles } from '@/core/photoRules';
import type { Sql } from '@/db/sql';

import { emptyExportJobsHolding } from './exportJobs';

// One JSON argument holds any number of ids, where SQLite would limit placeholders.
const IDS = '(SELECT value FROM json_each(?))';

async function deleteImageRows(sql: Sql, ids: string): Promise<string[]> {
  const images = await sql.rows<ImageFiles>(
    `DELETE FROM scan_images WHERE scanId IN ${IDS} RETURNING localUri, thumbnailUri`,
    [ids],
  );
  return images.flatMap(filesOfImage);
}

/** Deletes the scans and each export that holds one. Returns the files that the rows owned. */
export async function deleteScanRows(sql: Sql, scanIds: string[]): Promise<string[]> {
  const ids = JSON.stringify(scanIds);
  const photoFiles = await deleteImageRows(sql, ids);
  const exportFiles = await emptyExportJobsHolding(sql, scanIds);
  await sql.run(`DELETE FROM scans WHERE id IN ${IDS}`, [ids]);
  return [...photoFiles, ...exportFiles];
}

/** Deletes the scans' photos and notes when. Returns the files that the rows owned. */
export async function deletePhotoRows(sql: Sql, scanIds: string[], now: string): Promise<string[]> {
  const ids = JSON.stringify(scanIds);
  await sql.run(
    `UPDATE scans SET photosRemovedAt = ?
     WHERE id IN (SELECT scanId FROM scan_images WHERE scanId IN ${IDS})`,
    [now, ids],
  );
  return deleteImageRows(sql, ids);
}

export async function deleteAllRows(sql: Sql) {
  await sql.script('DELETE FROM scans; DELETE FROM export_jobs; DELETE FROM settings;');
}
