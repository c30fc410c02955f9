import * as fc from 'fast-check';

import { placeOfRawText } from '../rawTextPlaces';
import { joinWords, piecesOf, rowsOf, sourceSpans, wordsFor, wordsOf } from '../rawTextRows';
import { replyWith, sheetRead } from './sheets';

const texts = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

test('the panel’s rows and pieces show every character of any raw text once', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '硅', '𝛂', ':', ' ', '\n', '\r', '\t') });
  const marks = fc.array(fc.record({ start: fc.nat(12), end: fc.nat(12) }));
  const showsAll = (rawText, spans) => {
    const shown = texts(
      rawText,
      rowsOf(rawText).flatMap((row) => piecesOf(row, spans)),
    );
    expect(shown.join('').replace(/\s/g, '')).toBe(rawText.replace(/\s/g, ''));
  };
  fc.assert(fc.property(text, marks, showsAll), { seed: 7 });
});

test('a value can be picked from a caption that it touches, and words join as printed', () => {
  const line = 'Lot:AB-12, dilute 1:1000';
  const words = wordsOf(line, rowsOf(line)[0]);

  expect(joinWords(line, [words[1]])).toBe('AB-12');
  expect(joinWords(line, words.slice(2))).toBe('dilute 1:1000');
});

test('with no evidence, values are marked where they stand in the raw text', () => {
  const reply = replyWith();
  expect(texts(reply.rawText, sourceSpans(reply, sheetRead().values))).toEqual([
    'Sodium chloride',
    'Sigma-Aldrich',
    'S9888',
    'SLCD1234',
    '2026-03',
    '500 g',
  ]);
});

test('a word is placed along its line', () => {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 0.1],
    [0, 0.1],
  ];
  const reply = { lines: [{ span: { start: 10, end: 20 }, place: { image: 2, corners } }] };

  expect(placeOfRawText(reply, { start: 16, end: 20 })).toEqual({
    image: 2,
    corners: [
      [0.5, 0],
      [1, 0],
      [1, 0.1],
      [0.5, 0.1],
    ],
  });
});

test.each(['Lot: A2301 7', 'Batch No. A2301 7', '批号A2301 7', 'A2301 7'])(
  'the line "%s" gives its lot without the caption',
  (line) => {
    expect(joinWords(line, wordsFor('lotNumber', line, wordsOf(line, rowsOf(line)[0])))).toBe(
      'A2301 7',
    );
  },
);
