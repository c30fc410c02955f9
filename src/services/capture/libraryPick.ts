import type { Draft } from '@/core/draft';
import { storageFaultOf } from '@/core/storageFault';

import type { AppServices } from '../appServices';
import { addPhotos } from './addPhotos';

// Names the draft while the library is open. If it outlives the app, the sweep takes it.
const PICK_NOTE = 'picking/draft.json';

/** Notes the draft first, because Android may close the app while the library is open. */
export async function openLibrary(
  { files, photoLibrary }: AppServices,
  draft: Draft,
  limit: number,
) {
  try {
    await files.remove([PICK_NOTE]);
    await files.append(PICK_NOTE, JSON.stringify(draft));
    return await photoLibrary.pick(limit).catch((error: unknown) => {
      if (storageFaultOf(error) === 'full') throw error;
      return 'unopened' as const;
    });
  } finally {
    await files.remove([PICK_NOTE]).catch(() => {});
  }
}

/** Adds the photos that were being chosen when the app was closed. Returns their draft's id. */
export async function resumePick(services: AppServices): Promise<string | null> {
  const uris = await services.photoLibrary.recoverPick();
  if (uris.length === 0) return null;
  const draft: Draft = JSON.parse(atob(await services.files.readBase64(PICK_NOTE)));
  await addPhotos(services, draft, uris);
  return draft.id;
}
