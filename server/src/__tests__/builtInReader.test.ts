import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';

import * as fc from 'fast-check';
import sharp from 'sharp';

import { labelReadingSchema, REPLY_FIELDS } from '@/core/contract';

import { readCases, SAMPLE_FOLDER } from '../../../bench/cases';
import { marksFor } from '../../../bench/marks';
import { createBuiltInReader } from '../builtInReader';
import { read } from '../fields/__tests__/printedLabel';
import { startRecognizer } from '../recognition/recognizer';

const recognizer = await startRecognizer();
after(() => recognizer.close());

const reader = createBuiltInReader(recognizer);
const readJpegs = (photos) =>
  reader.read(photos, photos.length > 1 ? 'advanced' : 'standard', new AbortController().signal);

for (const sample of readCases(SAMPLE_FOLDER)) {
  test(`reads ${sample.id} with the right lot, and at most one miss, which it flags`, async () => {
    const reading = await readJpegs(
      sample.images.map((file) => readFileSync(`${SAMPLE_FOLDER}/${file}`)),
    );
    const misses = marksFor(sample, labelReadingSchema.parse(reading)).filter(
      ({ isRight }) => !isRight,
    );
    const described = misses.map(({ field, given }) => `${field}: ${given}`).join();
    assert.ok(misses.length <= 1, described);
    assert.ok(
      misses.every(({ field, isFlagged }) => isFlagged && field !== 'lotNumber'),
      described,
    );
  });
}

test('refuses a photo with no text', async () => {
  const blank = await sharp({
    create: { width: 640, height: 480, channels: 3, background: '#ccc' },
  })
    .jpeg()
    .toBuffer();
  await assert.rejects(readJpegs([blank]), { code: 'unreadable' });
});

test('any print gives a valid reading in which every missing field is marked as not found', () => {
  const scraps = fc.constantFrom(
    'Lot',
    'REF',
    'Exp.',
    ':',
    '#',
    '-',
    '(',
    'K48273',
    '1',
    '2028-04',
    '500',
    'g',
    'µ',
    'acid',
    'Sodium',
    'Merck',
    'GmbH',
    '批号',
    '99%',
  );
  const row = fc.array(fc.oneof(scraps, fc.string({ maxLength: 8 })), { maxLength: 6 });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 8 }), (rows) => {
      const reading = labelReadingSchema.parse(
        read(['Label', ...rows.map((words) => words.join(' '))].join('\n')),
      );
      for (const field of REPLY_FIELDS) {
        const { doubt, spans = [] } = reading.evidence[field === 'unit' ? 'quantity' : field];
        assert.notEqual(reading[field], '');
        assert.equal(doubt === 'notFound', reading[field] === null);
        assert.equal(reading.uncertain.includes(field), doubt !== undefined);
        assert.ok(spans.every(({ start, end }) => start < end && end <= reading.rawText.length));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
