import { replyWith } from '@/core/review/__tests__/sheets';
import { acceptField, typeEntry } from '@/core/review/edits';

import { reviewBench } from './reviewBench';

async function benchAfterReading(overrides) {
  const bench = await reviewBench();
  await bench.extract();
  await bench.answer(replyWith(overrides));
  return bench;
}

const changesOf = async (bench) =>
  (await bench.history()).changes.map((c) => [c.cause, c.subject, c.oldValue, c.newValue]);

test('Save records what was corrected and what was accepted, with the old values', async () => {
  const bench = await benchAfterReading({ uncertain: ['catalogNumber', 'lotNumber'] });
  await bench.edit((sheet) => typeEntry(acceptField(sheet, 'catalogNumber'), 'lotNumber', '0012'));
  await bench.save();

  expect(await changesOf(bench)).toEqual([
    ['accept', 'catalogNumber', 'S9888', 'S9888'],
    ['edit', 'lotNumber', 'SLCD1234', '0012'],
    ['edit', 'status', 'extracted', 'confirmed'],
  ]);
});

test('a change whose history cannot be written is not made', async () => {
  const bench = await benchAfterReading();
  await bench.sql(
    `CREATE TRIGGER full BEFORE INSERT ON changes BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  await bench.edit((sheet) => typeEntry(sheet, 'lotNumber', 'OTHER'));

  await expect(bench.save()).rejects.toThrow('full');
  expect(await bench.record()).toMatchObject({ lotNumber: 'SLCD1234', status: 'extracted' });
});

test('a confirmed record takes a new reading only at the next Save', async () => {
  const bench = await benchAfterReading({ lotNumber: null, rawText: 'first' });
  await bench.save();
  const saved = await bench.record();
  await bench.extract();
  await bench.answer(replyWith({ rawText: 'second', modelVersion: 'v2' }));
  expect(await bench.record()).toEqual(saved);

  await bench.save();
  expect(await bench.record()).toMatchObject({
    lotNumber: 'SLCD1234',
    rawText: 'second',
    modelVersion: 'v2',
  });
  expect((await changesOf(bench)).slice(1)).toEqual([
    ['reading', 'lotNumber', null, 'SLCD1234'],
    ['reading', 'rawText', 'first', 'second'],
  ]);
});

test.each(['readings', 'changes'])('the database refuses to rewrite %s', async (table) => {
  const bench = await benchAfterReading();
  await bench.save();

  await expect(bench.sql(`UPDATE ${table} SET createdAt = ''`)).rejects.toThrow('cannot be edited');
});

test('an item that a re-extract finds during an edit is logged once', async () => {
  const bench = await benchAfterReading();
  await bench.edit((sheet) => typeEntry(sheet, 'lotNumber', '0012'));
  await bench.extract();
  await bench.answer(
    replyWith({ metadata: [{ kind: 'other', label: 'CAS', value: '7647-14-5' }] }),
  );
  await bench.save();

  expect((await changesOf(bench)).filter(([, subject]) => subject === 'metadata')).toHaveLength(1);
});
