import { doubtfulFields } from './review/fields';
import type { Scan } from './scan';

/** A scan as Scans and Table show it. */
export interface ListedScan extends Scan {
  thumbnailUri: string | null;
  photoCount: number;
  doubtedMetadataCount: number;
}

/** Doubted metadata counts once, as it does on Review. */
export function countToCheck(scan: ListedScan): number {
  return doubtfulFields(scan).length + Math.min(scan.doubtedMetadataCount, 1);
}

/** Whether the scan has been read or typed, and so has fields to show. */
export function hasRecord({ status }: ListedScan): boolean {
  return status === 'extracted' || status === 'confirmed';
}
