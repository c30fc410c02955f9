import type { ExportedScan } from '@/core/exportJob';

/** A file is its opening, then what `add` returns for each scan, then what `finish` returns. */
export interface FileEncoder {
  opening: string;
  add(scan: ExportedScan): string;
  finish(): string | Uint8Array;
}
