import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkEntries } from '@/core/review/entries';
import { NewerFormatError } from '@/core/storageFault';
import { findLastExportTime } from '@/repositories/exportJobs';
import { loadHistory } from '@/repositories/history';
import { listMatchingIds } from '@/repositories/scanList';
import { findRecord } from '@/repositories/scans';
import { loadSettings } from '@/repositories/settings';
import { findUnsavedEdits } from '@/repositories/unsavedEdits';
import { testServices } from '@/services/__tests__/testServices';

import { migrate } from '../migrate';
import { memoryConnection } from './memoryConnection';

async function firstFormat() {
  const connection = await memoryConnection();
  await connection.script(readFileSync(path.join(__dirname, 'format1.sql'), 'utf8'));
  return connection;
}

async function schemaOnceOpened(connection) {
  await migrate(connection);
  const rows = await connection.rows('SELECT sql FROM sqlite_master ORDER BY name');
  return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
}

test('a database in the first format opens whole', async () => {
  const db = await migrate(await firstFormat());

  expect(await db.read((sql) => findRecord(sql, 'salt'))).toMatchObject({
    status: 'confirmed',
    reagentName: 'Sodium chloride',
    manufacturer: 'Sigma-Aldrich',
    catalogNumber: 'S9888-500G',
    lotNumber: 'SLCD1234',
    expirationDate: '2026-03-31',
    expirationRaw: '2026-03',
    quantity: 500,
    unit: 'g',
    uncertainFields: ['lotNumber'],
    rawText: 'SIGMA-ALDRICH\nSodium chloride\nS9888  500 g\nLot SLCD1234\nExp 2026-03\nQC Passed',
    images: [0, 1, 2].map((order) => ({ order, localUri: `photos/salt-${order}.jpg` })),
    metadata: [{ kind: 'qc_stamp', label: 'QC', value: 'Passed' }],
  });
  expect(await db.read((sql) => loadHistory(sql, 'salt'))).toMatchObject({
    readings: [{ photoCount: 3, reply: { catalogNumber: 'S9888' } }],
    changes: [{ oldValue: 'S9888', newValue: 'S9888-500G' }, { newValue: 'confirmed' }],
  });
  expect(await db.read((sql) => listMatchingIds(sql, 's9888 500g'))).toEqual(['salt']);
  const unsaved = await db.read((sql) => findUnsavedEdits(sql, 'salt'));
  expect(checkEntries(unsaved, 'iso').values).toMatchObject({ quantity: 250, unit: 'g' });
  expect(await db.read(findLastExportTime)).toBe('2027-01-07T20:45:07.329Z');
  expect(await db.read(loadSettings)).toEqual({
    defaultMode: 'advanced',
    dateFormat: 'dmy',
    keepImages: false,
  });
});

test('a database in the first format ends up with the tables of a new one', async () => {
  expect(await schemaOnceOpened(await firstFormat())).toEqual(
    await schemaOnceOpened(await memoryConnection()),
  );
});

test('a database from a newer version is refused and closed, with no byte changed', async () => {
  const connection = { ...(await firstFormat()), close: jest.fn() };
  // A start-up that went ahead would mark this scan as interrupted.
  await connection.script("UPDATE scans SET status = 'processing'; PRAGMA user_version = 99");
  const before = Buffer.from(connection.sqlite.export());

  await expect(testServices({ connect: async () => connection })).rejects.toThrow(NewerFormatError);

  expect(before.equals(connection.sqlite.export())).toBe(true);
  expect(connection.close).toHaveBeenCalled();
});
