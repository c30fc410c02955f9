import * as fc from 'fast-check';

import { libraryOf } from './exportFixture';
import { openWorkbook, sheetRows, valuesOf } from './readBack';

async function workbookOf(records, options = {}) {
  const { exportAs } = await libraryOf(records);
  return openWorkbook(await exportAs({ format: 'xlsx', ...options }));
}

const scanRows = async (records, options) => sheetRows(await workbookOf(records, options), 'Scans');

const rawTextParts = (row) =>
  Object.entries(row)
    .filter(([title]) => title.startsWith('Raw text'))
    .map(([, cell]) => cell.text);

test('the Scans sheet spells out every field, and names the ones still to check', async () => {
  const [row] = await scanRows([
    {
      reagentName: 'N,N-Dimethyl "dry"',
      manufacturer: 'Merck & Co <EU>',
      expirationDate: '2026-03-31',
      expirationRaw: '03/2026',
      quantity: 2.5,
      unit: 'µL',
      status: 'extracted',
      uncertainFields: ['catalogNumber', 'lotNumber'],
    },
  ]);

  expect(valuesOf(row)).toMatchObject({
    'Reagent name': 'N,N-Dimethyl "dry"',
    Manufacturer: 'Merck & Co <EU>',
    'Lot number': null,
    'Expiration date': new Date('2026-03-31T00:00:00Z'),
    'Expiry text': '03/2026',
    Quantity: 2.5,
    Unit: 'µL',
    Status: 'Extracted',
    'Fields to check': 'Catalog number; Lot number',
  });
  expect(row['Expiration date'].numFmt).toBe('yyyy-mm-dd');
});

test.each([
  '0000123456',
  '75-09-2',
  '21E05',
  '27810.290',
  '3-12',
  '=1+1',
  '+A123B',
  '-20 °C',
  '@lab',
])('%s stays that text, in a cell formatted as text', async (code) => {
  const metadata = [{ kind: 'batch_code', label: 'Batch', value: code }];
  const workbook = await workbookOf([{ lotNumber: code, catalogNumber: code, metadata }]);
  const [scan] = sheetRows(workbook, 'Scans');
  const [item] = sheetRows(workbook, 'Metadata');

  for (const cell of [scan['Lot number'], scan['Catalog number'], item['Lot number'], item.Value]) {
    expect([cell.value, cell.numFmt]).toEqual([code, '@']);
  }
});

test('the Metadata sheet has a row for each item, which names its scan', async () => {
  const metadata = [
    { kind: 'qc_stamp', label: 'QC', value: 'Passed' },
    { kind: 'other', label: 'CAS', value: '75-09-2' },
  ];
  const scan = { reagentName: 'Dichloromethane', catalogNumber: 'D65100', lotNumber: 'L1' };
  const { exportAs, scanIds } = await libraryOf([{}, { ...scan, metadata }]);
  const workbook = await openWorkbook(await exportAs({ format: 'xlsx' }));

  const owner = {
    'Reagent name': 'Dichloromethane',
    'Catalog number': 'D65100',
    'Lot number': 'L1',
    'Scan ID': scanIds[1],
  };
  expect(sheetRows(workbook, 'Metadata').map(valuesOf)).toEqual([
    { ...owner, Kind: 'QC stamp', Label: 'QC', Value: 'Passed' },
    { ...owner, Kind: 'Other', Label: 'CAS', Value: '75-09-2' },
  ]);
  expect(sheetRows(workbook, 'Scans')[1].Metadata.value).toBe('QC: Passed; CAS: 75-09-2');
});

test('without raw text and metadata there is one sheet, which ends with the id', async () => {
  const options = { includeRaw: false, includeMetadata: false };
  const workbook = await workbookOf([{ rawText: 'Private note' }], options);

  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual(['Scans']);
  expect(Object.keys(sheetRows(workbook, 'Scans')[0]).at(-1)).toBe('Scan ID');
});

test('a filter covers every row, and columns fit their values up to a limit', async () => {
  const lotNumber = 'A-VERY-LONG-LOT-NUMBER-0123456789';
  const workbook = await workbookOf([{ lotNumber }, { rawText: 'x'.repeat(900) }]);
  const sheet = workbook.getWorksheet('Scans');

  expect(sheet.autoFilter).toBe('A1:Q3');
  expect(sheet.getColumn('D').width).toBeGreaterThan(lotNumber.length);
  expect(sheet.getColumn('Q').width).toBeLessThan(60);
});

test.each([
  ['40,000 characters', 'Line of a label, 20\n'.repeat(2000), 2],
  ['exactly one full cell', 'x'.repeat(32_767), 1],
  ['an emoji across the limit', `${'x'.repeat(32_766)}🧪 end`, 2],
  ['a control character across the limit', `${'x'.repeat(32_764)}\u001D end`, 2],
  ['nothing but carriage returns', '\r'.repeat(10_000), 3],
])('raw text of %s continues in further columns, uncut', async (_, rawText, columns) => {
  const rows = await scanRows([{ rawText }]);
  const parts = rawTextParts(rows[0]);

  expect(rows).toHaveLength(1);
  expect(parts).toHaveLength(columns);
  expect(parts.join('')).toBe(rawText);
  expect(parts.every((part) => part.isWellFormed())).toBe(true);
});

test('any other value too long for a cell continues in the same way', async () => {
  const [row] = await scanRows([{ manufacturer: 'm'.repeat(40_000), lotNumber: 'L1' }]);

  expect(row.Manufacturer.text + row['Manufacturer (2)'].text).toBe('m'.repeat(40_000));
  expect(row['Lot number'].value).toBe('L1');
});

test('control characters, markup and text that looks like an escape all survive', async () => {
  const pieces = [
    ...'\r\n\t\u0001\u001D\uFFFF _x<>&"\'µ硅🧪',
    '_x000D_',
    '_x000d',
    '_x005F_',
    '&amp;',
  ];
  const text = fc.string({ unit: fc.constantFrom(...pieces), minLength: 1 });
  const texts = fc.sample(text, { seed: 6, numRuns: 300 });

  const rows = await scanRows(texts.map((rawText) => ({ rawText })));

  expect(rows.map((row) => row['Raw text'].value)).toEqual(texts);
});
