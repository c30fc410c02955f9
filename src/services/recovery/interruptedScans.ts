import { listProcessingIds } from '@/repositories/unreadScans';

import type { AppServices } from '../appServices';
import { moveStatus } from '../extraction/moveStatus';

/** At start-up nothing is being read, so a scan that says it is was cut off. */
export async function failInterruptedScans({ db, failureWording }: AppServices) {
  for (const id of await db.read(listProcessingIds)) {
    // The app must open on a full disk too: deleting records is how the user makes room.
    await db
      .write((sql) => moveStatus(sql, id, 'fail', failureWording.interrupted))
      .catch(() => {});
  }
}
