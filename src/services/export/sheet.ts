import { utils, type AOA2SheetOpts, type CellObject, type WorkSheet } from 'xlsx';

import type { ExportWording } from '@/core/exportJob';

import { cellTexts } from './cellText';
import type { CellValue, SheetColumn } from './sheetColumns';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;

// Room for the filter button beside a title, and for codes in capitals, which run wide.
const WIDTH_MARGIN = 3;
const WIDEST = 50;

// By default each cell is a property of the sheet, and Hermes allows an object about 196,000.
const AS_ARRAYS: AOA2SheetOpts & { dense: true } = { dense: true };

// xlsx would shift a Date by the time zone, so it is given the spreadsheet's own day number.
function dateCell(wallClockMs: number, format: string): CellObject {
  return { t: 'n', v: SERIAL_OF_1970 + wallClockMs / DAY_MS, z: format };
}

function cellsOf(value: string | number, kind: SheetColumn['kind']): CellObject[] {
  if (typeof value === 'number') return [{ t: 'n', v: value }];
  if (kind === 'day') return [dateCell(Date.parse(value), 'yyyy-mm-dd')];
  if (kind === 'moment') {
    const moment = new Date(value);
    const local = moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS;
    return [dateCell(local, 'yyyy-mm-dd hh:mm')];
  }
  return cellTexts(value).map((text) => ({ t: 's', v: text, z: '@' }));
}

/** A sheet with a filter row. Text too long for its cell continues in columns added at the end. */
export function sheetBuilder(columns: SheetColumn[], { titles }: ExportWording) {
  const header = columns.map(({ key }) => titles[key]);
  const widths = columns.map(({ width }) => width);
  const rows: CellObject[][] = [];

  function continuationOf({ key }: SheetColumn, part: number): number {
    const title = `${titles[key]} (${part + 1})`;
    if (!header.includes(title)) header.push(title);
    return header.indexOf(title);
  }

  function addRow(values: CellValue[]) {
    const row: CellObject[] = [];
    columns.forEach((column, index) => {
      const value = values[index] ?? '';
      if (value === '') return;
      cellsOf(value, column.kind).forEach((cell, part) => {
        const at = part === 0 ? index : continuationOf(column, part);
        row[at] = cell;
        if (typeof cell.v === 'string') widths[at] = Math.max(widths[at] ?? 0, cell.v.length);
      });
    });
    rows.push(row);
  }

  function build(): WorkSheet {
    const sheet = utils.aoa_to_sheet([header, ...rows], AS_ARRAYS);
    const lastCell = utils.encode_cell({ r: rows.length, c: header.length - 1 });
    sheet['!autofilter'] = { ref: `A1:${lastCell}` };
    sheet['!cols'] = widths.map((width) => ({ wch: Math.min(width + WIDTH_MARGIN, WIDEST) }));
    return sheet;
  }

  return { addRow, build };
}
