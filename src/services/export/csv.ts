import type { ExportOptions, ExportWording } from '@/core/exportJob';
import { runsAsFormula } from '@/core/spreadsheetHazards';

import type { FileEncoder } from './fileEncoder';
import { scanCell, scanColumns, type CellValue } from './sheetColumns';

// Without it Excel reads UTF-8 as the system's legacy code page, and µ becomes Âµ.
const BYTE_ORDER_MARK = '\uFEFF';

function quoted(field: string): string {
  return /[",\r\n]/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}

export function csvEncoder(options: ExportOptions, words: ExportWording): FileEncoder {
  const forSpreadsheet = options.csvDestination === 'spreadsheet';
  const wording = forSpreadsheet ? words : undefined;
  const keys = scanColumns(options).map((column) => column.key);

  function field(value: CellValue) {
    const text = String(value ?? '');
    return quoted(forSpreadsheet && runsAsFormula(text) ? `'${text}` : text);
  }
  const line = (values: CellValue[]) => `${values.map(field).join(',')}\r\n`;
  const header = line(keys.map((key) => wording?.titles[key] ?? key));

  return {
    opening: forSpreadsheet ? BYTE_ORDER_MARK + header : header,
    add: (scan) => line(keys.map((key) => scanCell(scan, key, wording))),
    finish: () => '',
  };
}
