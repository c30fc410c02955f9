import { listExportFiles } from '@/repositories/exportJobs';
import { listPhotoFiles } from '@/repositories/images';

import type { AppServices } from '../appServices';

/** Removes the files that no row owns, which a write or a deletion leaves when it is cut off. */
export function sweepFiles({ db, files, fileWork }: AppServices): Promise<void> {
  return fileWork(async () => {
    const owned = new Set([
      ...(await db.read(listPhotoFiles)),
      ...(await db.read(listExportFiles)),
    ]);
    const names = await files.list();
    await files.remove(names.filter((name) => !owned.has(name)));
  });
}
