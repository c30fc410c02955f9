import type { Scan } from './scan';

/** A scan as Scans and Table show it. */
export interface ListedScan extends Scan {
  thumbnailUri: string | null;
  photoCount: number;
}

/** Whether the scan has been read or typed, and so has fields to show. */
export function hasRecord({ status }: ListedScan): boolean {
  return status === 'extracted' || status === 'confirmed';
}
