import { libraryOf, SAVED_AT } from './exportFixture';

const RECORD = {
  reagentName: 'N,N-Dimethyl "dry"',
  manufacturer: '@lab',
  catalogNumber: '=1+1',
  lotNumber: '0000123456',
  expirationDate: '2026-03-31',
  expirationRaw: '2026-03',
  quantity: 0.1,
  unit: null,
  uncertainFields: ['unit'],
  modelVersion: 'v1',
  metadata: [{ kind: 'other', label: 'Storage', value: '-20 °C' }],
  rawText: 'Line of a label, 20\n'.repeat(2000),
};

test('the file is an array of scans with exact values and nested metadata', async () => {
  const { exportAs, scanIds } = await libraryOf([RECORD, { status: 'draft' }]);

  expect(JSON.parse(await exportAs({ format: 'json' }))).toEqual([
    {
      ...RECORD,
      id: scanIds[0],
      createdAt: SAVED_AT,
      updatedAt: SAVED_AT,
      mode: 'standard',
      status: 'confirmed',
      errorMessage: null,
    },
    expect.objectContaining({ status: 'draft', metadata: [], rawText: '' }),
  ]);
});

test('raw text and metadata that are left out have no key', async () => {
  const { exportAs } = await libraryOf([RECORD]);
  const options = { format: 'json', includeRaw: false, includeMetadata: false };
  const [scan] = JSON.parse(await exportAs(options));

  expect(scan).not.toHaveProperty('rawText');
  expect(scan).not.toHaveProperty('metadata');
});

test('a metadata item that still has its marker counts among the fields to check', async () => {
  const metadata = [{ kind: 'other', label: 'CAS', value: '75-09-2', standing: 'doubted' }];
  const { exportAs } = await libraryOf([{ ...RECORD, metadata }]);
  const [scan] = JSON.parse(await exportAs({ format: 'json' }));

  expect(scan.uncertainFields).toEqual(['unit', 'metadata']);
});
