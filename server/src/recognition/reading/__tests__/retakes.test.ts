import assert from 'node:assert/strict';
import { test } from 'node:test';

import { textOf } from '../glyphs';
import { retakeIfDoubtful } from '../retakes';

const PITCH = 15;

/** Evenly spaced glyphs. `_` holds the place of a character that the take missed. */
const take = (text, confidence = 0.9) =>
  [...text]
    .map((char, index) => ({ char, confidence, at: [index * PITCH, 0] }))
    .filter(({ char }) => char !== '_');

async function settle(first, ...retakes) {
  const length = (first.length + 1) * PITCH;
  const ribbon = { start: [0, 0], middle: [length / 2, 0], end: [length, 0], height: 30 };
  let reads = 0;
  const { glyphs } = await retakeIfDoubtful(
    { ribbon, glyphs: first },
    async () => retakes[reads++],
    0,
  );
  return { glyphs, text: textOf(glyphs), reads };
}

test('a sure code and a line of prose are read only once', async () => {
  assert.equal((await settle(take('Lot 4711', 0.99))).reads, 0);
  assert.equal(
    (await settle(take('Rinse with water for 15 minutes and call a doctor', 0.7))).reads,
    0,
  );
});

test('a second take that agrees settles a doubtful code', async () => {
  const { text, reads } = await settle(take('Lot 4711'), take('Lot 4711'));
  assert.deepEqual([text, reads], ['Lot 4711', 1]);
});

test('takes that differ are outvoted, and leave doubt and a runner-up behind', async () => {
  const { text, glyphs } = await settle(take('B417'), take('8417'), take('8417'));
  assert.equal(text, '8417');
  assert.equal(glyphs[0].runnerUp.char, 'B');
  assert.deepEqual(
    glyphs.map(({ confidence }) => confidence.toFixed(1)),
    ['0.6', '0.9', '0.9', '0.9'],
  );
});

test('a dropped character is restored, in doubt', async () => {
  const { text, glyphs } = await settle(take('1.0_014'), take('1.00014'), take('1.00014'));
  assert.equal(text, '1.00014');
  assert.ok(glyphs[3].confidence < 0.7);
});

test('a character that only one take saw is left out, and its neighbour is doubted', async () => {
  const { text, glyphs } = await settle(take('47_11'), take('47711', 0.7), take('47_11'));
  assert.equal(text, '4711');
  assert.ok(Math.min(...glyphs.map(({ confidence }) => confidence)) < 0.85);
});

test('a µ that one take saw is not voted away', async () => {
  assert.equal((await settle(take('500µg'), take('500_g'), take('500pg'))).text, '500µg');
});

test('takes that read nothing do not erase the line', async () => {
  assert.equal((await settle(take('4711'), [], [])).text, '4711');
});
