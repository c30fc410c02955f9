import type { Scan } from './scan';
import { spreadsheetAlters } from './spreadsheetHazards';

export interface ScanOutline extends Pick<Scan, 'id' | 'status' | 'catalogNumber' | 'lotNumber'> {
  markerCount: number;
  photoCount: number;
}

export const EXPORT_SCOPES = ['selected', 'filtered', 'all'] as const;
export type ExportScope = (typeof EXPORT_SCOPES)[number];

/** A scope is null while there is no selection, or no search. */
export interface ScansByScope {
  selected: ScanOutline[] | null;
  filtered: ScanOutline[] | null;
  all: ScanOutline[];
}

export function narrowestScope(scopes: ScansByScope): ExportScope {
  return EXPORT_SCOPES.find((scope) => scopes[scope]) ?? 'all';
}

export interface ExportSummary {
  unconfirmed: number;
  marked: number;
  /** Lot and catalog numbers that a spreadsheet could change on opening a CSV. */
  fragileCodes: string[];
}

export function summarizeExport(scans: ScanOutline[]): ExportSummary {
  return {
    unconfirmed: scans.filter((scan) => scan.status !== 'confirmed').length,
    marked: scans.filter((scan) => scan.markerCount > 0).length,
    fragileCodes: scans
      .flatMap((scan) => [scan.lotNumber ?? '', scan.catalogNumber ?? ''])
      .filter(spreadsheetAlters),
  };
}

export interface SparePhotos {
  scanIds: string[];
  photoCount: number;
}

/** A photo is the only way to settle a doubt, so only a confirmed record with none can spare it. */
export function sparePhotosOf(scans: ScanOutline[]): SparePhotos {
  const settled = scans.filter(
    (scan) => scan.status === 'confirmed' && scan.markerCount === 0 && scan.photoCount > 0,
  );
  return {
    scanIds: settled.map((scan) => scan.id),
    photoCount: settled.reduce((sum, scan) => sum + scan.photoCount, 0),
  };
}
