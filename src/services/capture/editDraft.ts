import type { Draft } from '@/core/draft';
import { filesOfImage } from '@/core/photoRules';
import type { ScanImage } from '@/core/scan';
import { awaitsExtraction, nextStatus } from '@/core/status';
import type { Sql } from '@/db/sql';
import { deleteScanRows } from '@/repositories/deletion';
import { deleteImage } from '@/repositories/images';
import { findRecord, updateScan } from '@/repositories/scans';

import type { AppServices } from '../appServices';

/**
 * Notes a change to a draft and returns its photos, or null when it is not stored yet. A failed
 * scan becomes a draft again, since its failure was about other photos.
 */
export async function touchDraft(sql: Sql, { id, mode }: Draft): Promise<ScanImage[] | null> {
  const record = await findRecord(sql, id);
  if (!record) return null;
  if (!awaitsExtraction(record.status)) throw new Error('The photos of a read scan are final.');

  const status = nextStatus(record.status, 'cancel');
  const updatedAt = new Date().toISOString();
  await updateScan(sql, { ...record, mode, status, errorMessage: null, updatedAt });
  return record.images;
}

/** Waits for photos on their way in, which would otherwise bring the old mode back. */
export async function changeDraftMode({ db, fileWork }: AppServices, draft: Draft): Promise<void> {
  await fileWork(() => db.write((sql) => touchDraft(sql, draft)));
}

/** The draft goes with its last photo. */
export function removeDraftPhoto(
  { db, files, fileWork }: AppServices,
  draft: Draft,
  imageId: string,
): Promise<void> {
  return fileWork(async () => {
    const names = await db.write(async (sql) => {
      const images = (await touchDraft(sql, draft)) ?? [];
      const image = images.find(({ id }) => id === imageId);
      if (!image) return [];
      if (images.length === 1) return deleteScanRows(sql, [draft.id]);
      await deleteImage(sql, image);
      return filesOfImage(image);
    });
    // The photo is out of the draft either way, and the sweep takes files that stay behind.
    await files.remove(names).catch(() => {});
  });
}
