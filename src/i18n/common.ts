import type { MetadataKind } from '@/core/contract';
import type { ScanMode } from '@/core/photoRules';
import type { ScanField } from '@/core/scan';
import type { ExpiryWarning } from '@/core/shelfLife';
import type { ScanStatus } from '@/core/status';
import type { StorageFault } from '@/core/storageFault';

/** "1 photo", "1,200 photos". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export const commonText = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  more: 'More actions',
  retry: 'Retry',
  notRead: 'Not read yet',
  willExtract: 'Will extract when online',
  photoMissing: 'Photo missing',
  toCheck: (count: number) => `${count} to check`,
  tabs: { scans: 'Scans', table: 'Table', settings: 'Settings' },
};

export const fieldNames: Record<ScanField, string> = {
  reagentName: 'Reagent name',
  manufacturer: 'Manufacturer',
  catalogNumber: 'Catalog number',
  lotNumber: 'Lot number',
  expirationDate: 'Expiration date',
  quantity: 'Quantity',
  unit: 'Unit',
};

export const modeNames: Record<ScanMode, string> = { standard: 'Standard', advanced: 'Advanced' };

export const statusNames: Record<ScanStatus, string> = {
  draft: 'Draft',
  processing: 'Processing',
  extracted: 'Extracted',
  confirmed: 'Confirmed',
  failed: 'Failed',
};

export const expiryWarningNames: Record<ExpiryWarning, string> = {
  expired: 'Expired',
  expiresSoon: 'Expires soon',
};

export const metadataKindNames: Record<MetadataKind, string> = {
  qc_stamp: 'QC stamp',
  batch_code: 'Batch code',
  certification: 'Certification',
  other: 'Other',
};

export const storageFaultText: Record<StorageFault, string> = {
  full: 'The device is out of storage. Free some space, then try again.',
  newerFormat: 'These records were saved by a newer Lotmark. Update the app to open them.',
  other: 'The device’s storage did not respond. Try again.',
};
