import * as fc from 'fast-check';

import { countToCheck } from '@/core/listedScan';
import { memoryConnection } from '@/db/__tests__/memoryConnection';
import { migrate } from '@/db/migrate';

import { replaceMetadata } from '../metadata';
import { countMatches, listMatchingIds, listScans } from '../scanList';
import { findRecord, insertDraft, updateScan } from '../scans';

let sql;

beforeEach(async () => {
  sql = await memoryConnection();
  await migrate(sql);
});

async function store(id, values, createdAt = '2026-01-15T10:30:00.000Z') {
  await insertDraft(sql, id, 'standard', createdAt);
  await updateScan(sql, { ...(await findRecord(sql, id)), ...values });
}

async function finds(search, values) {
  await sql.run('DELETE FROM scans');
  await store('only', values);
  return (await countMatches(sql, search)) === 1;
}

const SEARCHED = ['reagentName', 'manufacturer', 'catalogNumber', 'lotNumber', 'rawText'];

test.each([
  ['100 µL', 'ul'],
  ['100 µL', 'μl'],
  ['100 uL', '100µl'],
  ['Lösung', 'LÖSUNG'],
  ['Lösung', 'losung'],
  ['Lo\u0308sung', 'lösung'],
  ['Flußsäure', 'FLUSSSAURE'],
  ['S9888-500G', 's9888 500g'],
  ['S9888-500G', 's9888500g'],
  ['S9888 500G', 'S9888–500G'],
  ['S9888500G', 'S9888-500G'],
  ['ＳＬＣＤ１２３４', 'slcd1234'],
  ['柱层析硅胶', '硅胶'],
  ['Ethanol 70%', '70%'],
  ['Ethanol 70 %', '70%'],
  ['Sigma Aldrich', 'sigma-aldrich'],
  ['Sigma-Aldrich', 'sigma aldrich'],
  ["Dulbecco's PBS", 'dulbecco’s'],
  ['GlutaMAX™-I', 'glutamax-i'],
  ...['0000123456', '75-09-2', '21E05', '27810.290', '3-12'].map((code) => [code, code]),
  ...['=1+1', '+A123B', '-20 °C', '@lab', 'N,N-Dimethyl "dry"'].map((text) => [text, text]),
])('%s is found by %s in every searched field', async (text, search) => {
  for (const field of SEARCHED) expect(await finds(search, { [field]: text })).toBe(true);
});

test.each([
  ['700', '70%'],
  ['A1B', 'A_B'],
  ['1.05', '105'],
  ['Sodium chloride', 'sodium bromide'],
  ['Avoid high temperature and light', 'urea'],
  ['L-Glucose, anhydrous', 'd-glucose'],
  ['Lot 12\n34 g', '1234'],
  ['Sodium chloride', "' OR 1=1 --"],
])('%j is not found by %s', async (rawText, search) => {
  expect(await finds(search, { rawText })).toBe(false);
});

test('the words of a search may match different fields, in any order', async () => {
  const values = { reagentName: 'Acetone', manufacturer: 'VWR', lotNumber: 'AB CD' };
  expect(await finds('  abcd vwr ACET ', values)).toBe(true);
});

test('the end of 40,000 characters of raw text is searched', async () => {
  const rawText = `${'Keep cool\n'.repeat(4000)}K93282817`;
  expect(await finds('k9328', { rawText })).toBe(true);
});

test('an edit changes what the scan is found by', async () => {
  await store('edited', { lotNumber: '231262512' });
  await updateScan(sql, { ...(await findRecord(sql, 'edited')), lotNumber: '23I262512' });

  expect(await listMatchingIds(sql, '23i26')).toEqual(['edited']);
  expect(await listMatchingIds(sql, '23126')).toEqual([]);
});

test('any part of a text finds it', async () => {
  const part = fc.oneof(fc.string(), fc.string({ unit: 'grapheme-composite' }));
  const property = fc.asyncProperty(part, part, part, (before, typed, after) =>
    finds(typed, { rawText: before + typed + after }),
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a code is found whatever its case, spaces and hyphens on either side', async () => {
  const gap = fc.constantFrom('', ' ', '-', '–', ' - ');
  const group = fc.record({
    text: fc.stringMatching(/^[A-Z]{0,3}\d{1,4}[A-Z]?$/),
    gaps: fc.tuple(gap, gap),
  });
  const property = fc.asyncProperty(
    fc.array(group, { minLength: 1 }),
    fc.constantFrom(...SEARCHED),
    (groups, field) => {
      const [printed, typed] = [0, 1].map((side) =>
        groups.map(({ text, gaps }) => text + gaps[side]).join(''),
      );
      return finds(typed.toLowerCase(), { [field]: printed });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('pages run newest first and miss nothing, even among scans of one instant', async () => {
  for (const id of ['a', 'b', 'c', 'd']) await store(id, { reagentName: 'Acetone' });
  await store('other', { reagentName: 'Urea' });
  await store('0', { reagentName: 'Acetone' }, '2026-02-01T00:00:00.000Z');

  const first = await listScans(sql, 'acetone', 3, null);
  const second = await listScans(sql, 'acetone', 3, first.at(-1));

  expect([...first, ...second].map(({ id }) => id)).toEqual(['0', 'd', 'c', 'b', 'a']);
  expect(await listMatchingIds(sql, 'acetone')).toEqual(['0', 'd', 'c', 'b', 'a']);
});

test('doubtful values are counted one by one, doubted metadata once and empty fields never', async () => {
  await store('marked', { lotNumber: 'K77', uncertainFields: ['lotNumber', 'manufacturer'] });
  const item = { kind: 'other', label: 'CAS', value: '57-13-6', standing: 'doubted' };
  await replaceMetadata(
    sql,
    'marked',
    ['1', '2'].map((id) => ({ ...item, id })),
  );

  expect((await listScans(sql, '', 1, null)).map(countToCheck)).toEqual([2]);
});

test('a search walks the age index and sorts nothing', async () => {
  const explaining = { rows: jest.fn(async () => []) };
  await listScans(explaining, 'acetone', 40, null);
  const [query, args] = explaining.rows.mock.lastCall;

  const plan = JSON.stringify(await sql.rows(`EXPLAIN QUERY PLAN ${query}`, args));
  expect(plan).toContain('scans_by_age');
  expect(plan).not.toContain('TEMP B-TREE');
});
