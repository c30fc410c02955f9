// Exports are read back with libraries other than the ones that wrote them.
import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';

export const csvRows = (file) => parse(file, { bom: true, columns: true });

export const openWorkbook = (file) => new Workbook().xlsx.load(file);

/** Each row's cells, by the title of their column. */
export function sheetRows(workbook, name) {
  const sheet = workbook.getWorksheet(name);
  const titles = sheet.getRow(1).values.slice(1);
  return (sheet.getRows(2, sheet.rowCount - 1) ?? []).map((row) =>
    Object.fromEntries(titles.map((title, index) => [title, row.getCell(index + 1)])),
  );
}

export const valuesOf = (cells) =>
  Object.fromEntries(Object.entries(cells).map(([title, cell]) => [title, cell.value]));
