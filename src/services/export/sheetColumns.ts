import { SCAN_COLUMNS, type Column, type ColumnKey } from '@/core/columns';
import type { MetadataEntry } from '@/core/contract';
import type { ExportedScan, ExportOptions, ExportWording } from '@/core/exportJob';

export type CellValue = string | number | null;

export interface SheetColumn<Key = keyof ExportWording['titles']> extends Omit<Column, 'key'> {
  key: Key;
}

type ScanKey = ColumnKey | 'metadata' | 'rawText';

export function scanColumns({ includeMetadata, includeRaw }: ExportOptions) {
  const columns: SheetColumn<ScanKey>[] = [...SCAN_COLUMNS];
  if (includeMetadata) columns.push({ key: 'metadata', kind: 'text', width: 30 });
  if (includeRaw) columns.push({ key: 'rawText', kind: 'text', width: 30 });
  return columns;
}

function flattenMetadata(entries: MetadataEntry[]): string {
  return entries.map(({ label, value }) => `${label}: ${value}`).join('; ');
}

/** Without `wording`, a status, a mode and a field go by their keys. */
export function scanCell(scan: ExportedScan, key: ScanKey, wording?: ExportWording): CellValue {
  switch (key) {
    case 'status':
      return wording?.statuses[scan.status] ?? scan.status;
    case 'mode':
      return wording?.modes[scan.mode] ?? scan.mode;
    case 'uncertainFields':
      return scan.uncertainFields.map((field) => wording?.titles[field] ?? field).join('; ');
    case 'metadata':
      return flattenMetadata(scan.metadata ?? []);
    default:
      return scan[key] ?? null;
  }
}
