import * as fc from 'fast-check';

import { libraryOf, SAVED_AT } from './exportFixture';
import { csvRows } from './readBack';

const SPREADSHEET = { format: 'csv', csvDestination: 'spreadsheet' };
const LIMS = { format: 'csv', csvDestination: 'lims' };

test('the LIMS file has keys for a header, and quotes only commas, quotes and line breaks', async () => {
  const { exportAs, scanIds } = await libraryOf([
    {
      reagentName: 'N,N-Dimethyl "dry"',
      lotNumber: '0000123456',
      expirationDate: '2026-03-31',
      expirationRaw: '03/2026',
      quantity: 100,
      unit: 'µL',
      uncertainFields: ['manufacturer', 'lotNumber'],
      metadata: [
        { kind: 'qc_stamp', label: 'QC', value: 'Passed' },
        { kind: 'other', label: 'CAS', value: '75-09-2' },
      ],
      rawText: 'First\nSecond',
    },
  ]);

  expect((await exportAs(LIMS)).toString().split('\r\n')).toEqual([
    'reagentName,manufacturer,catalogNumber,lotNumber,expirationDate,expirationRaw,quantity,unit,' +
      'status,uncertainFields,createdAt,updatedAt,mode,modelVersion,id,metadata,rawText',
    '"N,N-Dimethyl ""dry""",,,0000123456,2026-03-31,03/2026,100,µL,' +
      `confirmed,manufacturer; lotNumber,${SAVED_AT},${SAVED_AT},standard,,${scanIds[0]},` +
      'QC: Passed; CAS: 75-09-2,"First\nSecond"',
    '',
  ]);
});

test('the spreadsheet file starts with a byte-order mark and has titles for a header', async () => {
  const { exportAs } = await libraryOf([{ reagentName: 'Lösung 硅胶' }]);
  const file = await exportAs(SPREADSHEET);

  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(file)).toMatchObject([{ 'Reagent name': 'Lösung 硅胶', Status: 'Confirmed' }]);
});

test.each(['=1+1', '+A123B', '-20 °C', '@lab', '\t=1+1', ' =1+1', '\n=1+1', '＝1+1'])(
  '%j gets an apostrophe for a spreadsheet, and is exact for a LIMS',
  async (value) => {
    const metadata = [{ kind: 'other', label: value, value: 'x' }];
    const { exportAs } = await libraryOf([{ lotNumber: value, rawText: value, metadata }]);

    expect(csvRows(await exportAs(SPREADSHEET))).toMatchObject([
      { 'Lot number': `'${value}`, 'Raw text': `'${value}`, Metadata: `'${value}: x` },
    ]);
    expect(csvRows(await exportAs(LIMS))).toMatchObject([
      { lotNumber: value, rawText: value, metadata: `${value}: x` },
    ]);
  },
);

test('raw text and metadata can each be left out', async () => {
  const { exportAs } = await libraryOf([{}]);
  const lastKeys = async (options) =>
    Object.keys(csvRows(await exportAs({ ...LIMS, ...options }))[0]).slice(-2);

  expect(await lastKeys({ includeRaw: false })).toEqual(['id', 'metadata']);
  expect(await lastKeys({ includeMetadata: false })).toEqual(['id', 'rawText']);
});

test('any text, however long, is read back exactly and as one record', async () => {
  const text = fc.string({ unit: fc.constantFrom(...',;"\'\r\n\t =aµ硅🧪') });
  const texts = [...fc.sample(text, { seed: 6, numRuns: 300 }), 'A "b", c;\n'.repeat(4000)];
  const { exportAs } = await libraryOf(
    texts.map((value) => ({ lotNumber: value, rawText: value })),
  );

  const rows = csvRows(await exportAs(LIMS));

  expect(rows.map((row) => row.lotNumber)).toEqual(texts);
  expect(rows.map((row) => row.rawText)).toEqual(texts);
});
