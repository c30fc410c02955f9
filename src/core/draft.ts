import { PHOTO_COUNTS, type ScanMode } from './photoRules';

/** In either mode: a draft may hold more than its mode takes, so that changing mode drops none. */
export const MOST_PHOTOS = PHOTO_COUNTS.advanced.max;

/** A scan being put together. It is stored from its first photo on. */
export interface Draft {
  id: string;
  mode: ScanMode;
}

export type PhotoRefusal = 'tooMany' | 'notAnImage' | 'tooLarge';

/** What became of the photos offered to a draft. */
export interface PhotoIntake {
  added: number;
  refused: PhotoRefusal[];
}
