import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLANK, decodeFrames } from '../decodeFrames';
import { textOf } from '../glyphs';

/** A frame is one sure character, or characters with their chances. `_` is the blank. */
const decode = (...frames) =>
  decodeFrames(
    frames.map((frame) =>
      Object.entries(typeof frame === 'string' ? { [frame]: 1 } : frame)
        .map(([char, confidence]) => ({ char: char === '_' ? BLANK : char, confidence }))
        .sort((a, b) => b.confidence - a.confidence),
    ),
  );
const text = (...frames) => textOf(decode(...frames));

test('a character that spans frames counts once, and a blank parts a double', () => {
  assert.equal(text(...'_11_00_0__'), '100');
});

test('a glyph keeps its place, and the confidence and runner-up of its best frame', () => {
  assert.deepEqual(decode('_', { O: 0.6, Q: 0.3 }, { O: 0.8, 0: 0.2 }, '_'), [
    { char: 'O', confidence: 0.8, runnerUp: { char: '0', confidence: 0.2 }, along: 0.375 },
  ]);
});

test('a slight chance of a space is a space', () => {
  assert.equal(text('5', { _: 0.9, ' ': 0.1 }, 'g'), '5 g');
  assert.equal(text('5', { _: 0.99, ' ': 0.01 }, 'g'), '5g');
});

test("a faint thin letter is kept, but not a neighbour's echo", () => {
  assert.equal(text('A', '_', { _: 0.7, l: 0.3 }, '_', 'u'), 'Alu');
  assert.equal(text('A', '_', { _: 0.7, A: 0.3 }, '_', 'u'), 'Au');
});

test('after a number, a slight chance of µ is a µ, in doubt', () => {
  assert.equal(text('5', { _: 0.9, μ: 0.1 }, 'g'), '5µg');
  assert.equal(text('a', { p: 0.9, μ: 0.1 }, 't'), 'apt');
  const [, micro] = decode('5', { p: 0.8, μ: 0.2 }, 'g');
  assert.deepEqual([micro.char, micro.confidence, micro.runnerUp.char], ['µ', 0.2, 'p']);
});

test('signs come out as labels print them', () => {
  assert.equal(text(...'4℃'), '4°C');
  assert.equal(text(...'4°℃'), '4°C');
  assert.equal(text(...'（５μL）：™'), '(5µL):™');
});

test('a character and its full-width form do not compete', () => {
  const [glyph] = decode({ A: 0.5, Ａ: 0.25, 4: 0.25 });
  assert.deepEqual([glyph.char, glyph.confidence, glyph.runnerUp.char], ['A', 0.75, '4']);
});

test('Chinese stays in a Chinese line and gives way in a Latin one', () => {
  assert.equal(text(...'批号A1'), '批号A1');
  assert.equal(text('A', { 一: 0.6, '-': 0.3 }, '1', '品'), 'A-1');
});

test('any frames give single characters in order, with no space at an end or doubled', () => {
  const frames = fc.array(fc.constantFrom(...'_ a1°℃™Ⅲ号㎏'));
  fc.assert(
    fc.property(frames, (chars) => {
      const glyphs = decode(...chars);
      const places = glyphs.map(({ along }) => along);
      assert.equal(textOf(glyphs).length, glyphs.length);
      assert.doesNotMatch(textOf(glyphs), /^ | $| {2}/);
      assert.deepEqual(
        places,
        places.toSorted((a, b) => a - b),
      );
    }),
    { seed: 1 },
  );
});
