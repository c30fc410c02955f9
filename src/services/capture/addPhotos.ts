import { MOST_PHOTOS, type Draft, type PhotoIntake, type PhotoRefusal } from '@/core/draft';
import { filesOfImage, PHOTO_BYTE_LIMIT } from '@/core/photoRules';
import { insertImage, listImages } from '@/repositories/images';
import { insertDraft } from '@/repositories/scans';

import type { AppServices } from '../appServices';
import { asJob } from '../recovery/unfinishedJobs';
import { touchDraft } from './editDraft';
import { renderJpegs } from './renderJpegs';

/** Files go in before their row, so that no row ever points at a file that is not there. */
async function addPhoto(
  { db, files, makeId }: AppServices,
  draft: Draft,
  uri: string,
): Promise<PhotoRefusal | 'added'> {
  const order = (await db.read((sql) => listImages(sql, draft.id))).length;
  if (order >= MOST_PHOTOS) return 'tooMany';
  const rendered = await renderJpegs(uri);
  if (!rendered) return 'notAnImage';

  const id = makeId();
  const names = { localUri: `photos/${id}.jpg`, thumbnailUri: `thumbnails/${id}.jpg` };
  const { width, height } = rendered.photo;
  try {
    const sizeBytes = await files.adopt(rendered.photo.uri, names.localUri);
    if (sizeBytes > PHOTO_BYTE_LIMIT) {
      await files.remove([names.localUri]);
      return 'tooLarge';
    }
    await files.adopt(rendered.thumbnail.uri, names.thumbnailUri);
    await db.write(async (sql) => {
      const stored = await touchDraft(sql, draft);
      if (!stored) await insertDraft(sql, draft.id, draft.mode, new Date().toISOString());
      await insertImage(sql, { id, scanId: draft.id, order, width, height, sizeBytes, ...names });
    });
    return 'added';
  } catch (error) {
    await files.remove(filesOfImage(names));
    throw error;
  }
}

/** Takes temporary files into a draft, one by one, so that a bad one costs none of the others. */
export function addPhotos(
  services: AppServices,
  draft: Draft,
  uris: string[],
  onAdded?: () => void,
): Promise<PhotoIntake> {
  return services.fileWork(async () => {
    const refused: PhotoRefusal[] = [];
    try {
      for (const uri of uris) {
        const result = await asJob(services.files, 'addPhotos', () =>
          addPhoto(services, draft, uri),
        );
        if (result === 'added') onAdded?.();
        else refused.push(result);
      }
    } finally {
      // What stays behind goes with the next photo, deletion or start.
      await services.files.clearTemporary().catch(() => {});
    }
    return { added: uris.length - refused.length, refused };
  });
}
