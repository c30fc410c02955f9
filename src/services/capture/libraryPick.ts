import type { Draft } from '@/core/draft';
import { findPendingPick, setPendingPick } from '@/repositories/pendingPick';

import type { AppServices } from '../appServices';
import { addPhotos } from './addPhotos';

/** Notes the draft first, because Android may close the app while the library is open. */
export async function openLibrary({ db, photoLibrary }: AppServices, draft: Draft, limit: number) {
  await db.write((sql) => setPendingPick(sql, draft));
  return photoLibrary.pick(limit);
}

/** Adds the photos that were being chosen when the app was closed. Returns their draft's id. */
export async function resumePick(services: AppServices): Promise<string | null> {
  const uris = await services.photoLibrary.recoverPick();
  const draft = uris.length > 0 && (await services.db.read(findPendingPick));
  if (!draft) return null;
  await addPhotos(services, draft, uris);
  return draft.id;
}
