import type { DoubtReason, MetadataEntry, Place } from './contract';
import type { ScanMode } from './photoRules';
import type { ScanStatus } from './status';

export const SCAN_FIELDS = [
  'reagentName',
  'manufacturer',
  'catalogNumber',
  'lotNumber',
  'expirationDate',
  'quantity',
  'unit',
] as const;
export type ScanField = (typeof SCAN_FIELDS)[number];

export interface ScanValues {
  reagentName: string | null;
  manufacturer: string | null;
  catalogNumber: string | null;
  lotNumber: string | null;
  /** A calendar day, YYYY-MM-DD. */
  expirationDate: string | null;
  expirationRaw: string | null;
  quantity: number | null;
  unit: string | null;
}

/** Times are ISO 8601 instants in UTC. */
export interface Scan extends ScanValues {
  id: string;
  createdAt: string;
  updatedAt: string;
  mode: ScanMode;
  status: ScanStatus;
  errorMessage: string | null;
  rawText: string;
  uncertainFields: ScanField[];
  modelVersion: string | null;
}

export interface ScanImage {
  id: string;
  scanId: string;
  /** File names are relative, because iOS moves the documents folder on update. */
  localUri: string;
  thumbnailUri: string;
  order: number;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface MetadataItem extends MetadataEntry {
  id: string;
  standing: 'read' | 'doubted' | 'confirmed';
}

/** The unit is reviewed with its quantity, so that two readings never blend into a third size. */
export type ReviewField = Exclude<ScanField, 'unit'>;

export type Doubt = DoubtReason | 'goneFromReading' | 'unresolvedDate' | 'partialSize';

/** A value that one tap puts in a field. */
export interface Choice {
  values: Partial<ScanValues>;
  /** Left out for another reading of the field's own print; null when its print is unknown. */
  place?: Place | null;
}

/** What is known about a field besides its value. */
export interface FieldNote {
  /** Typed, cleared, accepted or saved by the user, so that no reading replaces it. */
  confirmed?: boolean;
  doubt?: Doubt;
  alternatives?: Choice[];
  place?: Place;
  barcodeAgrees?: boolean;
  /** What a later reading says in place of the confirmed value. */
  suggestion?: Choice & { doubt?: Doubt };
}

export interface ReviewState {
  /** The reading that the raw text came from. */
  readingId?: string;
  notes?: Partial<Record<ReviewField, FieldNote>>;
  /** Items that the user removed or rewrote, which a new reading must not bring back. */
  dismissedMetadata?: MetadataEntry[];
}

export interface ScanRecord extends Scan {
  images: ScanImage[];
  metadata: MetadataItem[];
  review: ReviewState;
  photosRemovedAt: string | null;
}
