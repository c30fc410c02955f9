import type { Sql } from '@/db/sql';
import { deleteAllRows, deletePhotoRows, deleteScanRows } from '@/repositories/deletion';

import type { AppServices } from '../appServices';
import { abortExtraction } from '../extraction/extractScan';
import { asJob } from '../recovery/unfinishedJobs';

/** Rows go first: a file left behind is swept at the next start, but a row would show as broken. */
function deleteWithFiles(
  services: AppServices,
  scanIds: string[],
  deleteRows: (sql: Sql) => Promise<string[]>,
): Promise<void> {
  const { db, files, fileWork } = services;
  async function deleteBoth() {
    const names = await db.write(deleteRows);
    for (const id of scanIds) abortExtraction(services, id);
    await files.remove(names);
    await files.clearTemporary();
  }
  return fileWork(() => asJob(files, 'delete', deleteBoth));
}

export function deleteScans(services: AppServices, ids: string[]): Promise<void> {
  return deleteWithFiles(services, ids, (sql) => deleteScanRows(sql, ids));
}

/** The records stay, with their raw text. */
export function removeScanPhotos(services: AppServices, ids: string[]): Promise<void> {
  const now = new Date().toISOString();
  return deleteWithFiles(services, ids, (sql) => deletePhotoRows(sql, ids, now));
}

export function deleteAllData(services: AppServices): Promise<void> {
  return deleteWithFiles(services, [...services.extractions.keys()], async (sql) => {
    await deleteAllRows(sql);
    return services.files.list();
  });
}
