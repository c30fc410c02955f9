export class NewerFormatError extends Error {}

export type StorageFault = 'full' | 'newerFormat' | 'other';

// How SQLite, Android, iOS and browsers each say that there is no room.
const OUT_OF_SPACE = /disk is full|SQLITE_FULL|ENOSPC|no space left|(enough|out of) space|quota/i;

export function storageFaultOf(error: unknown): StorageFault {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return OUT_OF_SPACE.test(String(error)) ? 'full' : 'other';
}

/** Another window of the app holds the database. */
export const isHeldElsewhere = (error: unknown) => /database is locked/.test(String(error));
