import { DateTime } from 'luxon';

import type { ColumnKey } from './columns';
import type { MetadataEntry, MetadataKind } from './contract';
import type { ScanMode } from './photoRules';
import type { Scan, ScanField } from './scan';
import type { ScanStatus } from './status';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportJob {
  id: string;
  createdAt: string;
  format: ExportFormat;
  scanIds: string[];
  fileUri: string;
  includeRaw: boolean;
}

export const CSV_DESTINATIONS = ['spreadsheet', 'lims'] as const;
export type CsvDestination = (typeof CSV_DESTINATIONS)[number];

export interface ExportOptions {
  format: ExportFormat;
  csvDestination: CsvDestination;
  includeRaw: boolean;
  includeMetadata: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'xlsx',
  csvDestination: 'spreadsheet',
  includeRaw: true,
  includeMetadata: true,
};

/** The raw text and the metadata are absent when the user leaves them out. */
export interface ExportedScan extends Omit<Scan, 'rawText' | 'uncertainFields'> {
  uncertainFields: (ScanField | 'metadata')[];
  metadata?: MetadataEntry[];
  rawText?: string;
}

/** The words of a file that people read. A file that programs read keeps the model's own keys. */
export interface ExportWording {
  titles: Record<ColumnKey | 'metadata' | 'rawText' | keyof MetadataEntry, string>;
  statuses: Record<ScanStatus, string>;
  modes: Record<ScanMode, string>;
  metadataKinds: Record<MetadataKind, string>;
}

export class ShareSheetError extends Error {}

export function exportFileName(format: ExportFormat, instant: string): string {
  const stamp = DateTime.fromISO(instant, { locale: 'en-US' }).toFormat('yyyyMMdd_HHmm');
  return `reagents_${stamp}.${format}`;
}
