import { utils, writeXLSX } from 'xlsx';

import { SCAN_COLUMNS, type ColumnKey } from '@/core/columns';
import type { ExportOptions, ExportWording } from '@/core/exportJob';

import type { FileEncoder } from './fileEncoder';
import { sheetBuilder } from './sheet';
import { scanCell, scanColumns, type SheetColumn } from './sheetColumns';

const columnsFor = (...keys: ColumnKey[]) => SCAN_COLUMNS.filter(({ key }) => keys.includes(key));

const NAMING_COLUMNS = columnsFor('reagentName', 'catalogNumber', 'lotNumber');
const METADATA_COLUMNS: SheetColumn[] = [
  ...NAMING_COLUMNS,
  { key: 'kind', kind: 'text', width: 12 },
  { key: 'label', kind: 'text', width: 16 },
  { key: 'value', kind: 'code', width: 24 },
  ...columnsFor('id'),
];

/** xlsx writes a workbook in one piece, so the whole file comes from `finish`. */
export function workbookEncoder(options: ExportOptions, wording: ExportWording): FileEncoder {
  const columns = scanColumns(options);
  const scans = sheetBuilder(columns, wording);
  const metadata = sheetBuilder(METADATA_COLUMNS, wording);

  return {
    opening: '',
    add(scan) {
      scans.addRow(columns.map(({ key }) => scanCell(scan, key, wording)));
      const naming = NAMING_COLUMNS.map(({ key }) => scanCell(scan, key, wording));
      for (const { kind, label, value } of scan.metadata ?? []) {
        metadata.addRow([...naming, wording.metadataKinds[kind], label, value, scan.id]);
      }
      return '';
    },
    finish() {
      const book = utils.book_new();
      utils.book_append_sheet(book, scans.build(), 'Scans');
      if (options.includeMetadata) utils.book_append_sheet(book, metadata.build(), 'Metadata');
      // Outside Node a "buffer" is a Uint8Array. Some readers unescape only shared strings.
      return writeXLSX(book, { type: 'buffer', bookSST: true, compression: true });
    },
  };
}
