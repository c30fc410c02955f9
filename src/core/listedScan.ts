import type { Scan } from './scan';

/** A scan as Scans and Table show it. */
export interface ListedScan extends Scan {
  thumbnailUri: string | null;
  photoCount: number;
}
