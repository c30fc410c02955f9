import type { Scan } from './scan';

export type ColumnKey = Exclude<keyof Scan, 'rawText' | 'errorMessage'>;

export interface Column {
  key: ColumnKey;
  /** A `code` is text whose every character matters, however much it looks like a number. */
  kind: 'text' | 'code' | 'number' | 'day' | 'moment';
  /** Room for a typical value and for the title, in characters. */
  width: number;
  /** Bookkeeping that a file needs and the Table screen does not. */
  exportOnly?: true;
}

/** The columns of the Table screen and of every export format, in order. */
export const SCAN_COLUMNS: readonly Column[] = [
  { key: 'reagentName', kind: 'text', width: 28 },
  { key: 'manufacturer', kind: 'text', width: 20 },
  { key: 'catalogNumber', kind: 'code', width: 16 },
  { key: 'lotNumber', kind: 'code', width: 14 },
  { key: 'expirationDate', kind: 'day', width: 15 },
  { key: 'expirationRaw', kind: 'code', width: 17, exportOnly: true },
  { key: 'quantity', kind: 'number', width: 9 },
  { key: 'unit', kind: 'text', width: 6 },
  { key: 'status', kind: 'text', width: 11 },
  { key: 'uncertainFields', kind: 'text', width: 24, exportOnly: true },
  { key: 'createdAt', kind: 'moment', width: 17 },
  { key: 'updatedAt', kind: 'moment', width: 17, exportOnly: true },
  { key: 'mode', kind: 'text', width: 9, exportOnly: true },
  { key: 'modelVersion', kind: 'code', width: 20, exportOnly: true },
  { key: 'id', kind: 'code', width: 36, exportOnly: true },
];
