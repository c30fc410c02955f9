import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { placeOf, sightingsOf } from '../places';
import { transcribe } from '../transcribe';
import { photoOf, turn, viewOf } from './print';

const vial = (lot = 'GR5934768-2', name = 'Anti-beta Actin rabbit antibody') => [
  'Northfield Biological Supplies',
  name,
  `        Lot: ${lot}`,
  'For research use only. Keep cold',
];
const threeViews = (rows) => [viewOf(rows, 0, 16), viewOf(rows, 8, 26), viewOf(rows, 18, 34)];
const rowsOf = (...photos) => transcribe(photos).rawText.split('\n');
const WHOLE = vial().map((row) => row.trim());
const seeded = { seed: 35, numRuns: 40 };

describe('views of one label', () => {
  it('join into whole lines in any order, at any angle and distance', () => {
    const pose = fc.tuple(fc.nat(359), fc.constantFrom(0.7, 1, 1.4));
    const starts = fc.shuffledSubarray([0, 6, 12, 18], { minLength: 4 });
    fc.assert(
      fc.property(starts, fc.array(pose, { minLength: 4 }), (order, poses) => {
        const views = order.map((from, at) =>
          viewOf(vial(), from, from + 14, { warp: turn(...poses[at]) }),
        );
        assert.deepEqual(rowsOf(...views), WHOLE);
      }),
      seeded,
    );
  });

  it('take a character from the view that faces it, however sure the one at the edge is', () => {
    const garbled = viewOf(vial('GR3934768-2'), 0, 16);
    assert.deepEqual(rowsOf(garbled, ...threeViews(vial()).slice(1)), WHOLE);
  });

  it("outvote a doubtful character, and keep each view's own reading", () => {
    const blurred = photoOf(vial('GR5934769-2'), { sure: (char) => (char === '9' ? 0.6 : 0.99) });
    const transcript = transcribe([blurred, photoOf(vial()), viewOf(vial(), 0, 18)]);
    const [line, lot] = [transcript.lines[2], { start: 5, end: 16 }];
    assert.equal(transcript.rawText, WHOLE.join('\n'));
    assert.deepEqual(
      sightingsOf(line, lot).map(({ image, text, isWhole }) => [image, text, isWhole]),
      [
        [0, 'GR5934769-2', true],
        [1, 'GR5934768-2', true],
        [2, 'GR593', false],
      ],
    );
    assert.equal(placeOf(transcript, line, lot).image, 1);
  });

  it('join close-ups whose frame cuts through a character', () => {
    const left = photoOf(['Glycine tabl', '734096E', 'Keep it col'], {
      warp: ([x, y]) => [x + 830, y],
    });
    const right = photoOf(['  ycine tablets', '  4096BT', '  ep it cold'], {
      warp: ([x, y]) => [x - 120, y],
    });
    assert.deepEqual(rowsOf(left, right), ['Glycine tablets', '734096BT', 'Keep it cold']);
  });

  it('count a photo that is sent twice as one', () => {
    const { lines } = transcribe([photoOf(vial()), photoOf(vial()), photoOf(vial())]);
    assert.deepEqual(
      lines.map(({ fragments }) => fragments.length),
      [1, 1, 1, 1],
    );
  });

  it('keep a line that the label really has twice', () => {
    const rows = ['Cluster Kit', '20103243', '20103243', 'Store frozen'];
    assert.deepEqual(rowsOf(...[0, 5, 90].map((by) => photoOf(rows, { warp: turn(by) }))), rows);
  });

  it('do not guess how many zeros a seam hides', () => {
    const rows = vial('1000000007');
    const joined = rowsOf(viewOf(rows, 0, 20), viewOf(rows, 15, 34)).join('\n');
    assert.match(joined, /Anti-beta Actin rabbit antibody/);
    assert.doesNotMatch(joined, /10+7/);
  });

  it('list the sides of a box one after another, without their repeats', () => {
    const front = ['Acme Labs', 'Buffer, mix it with water', 'Five hundred tablets'];
    const back = ['Acme Labs', 'water hazard class two', 'Lot 55012, made in Chile'];
    assert.deepEqual(rowsOf(photoOf(front), photoOf([]), photoOf(back)), [
      ...front,
      ...back.slice(1),
    ]);
  });
});

describe('views of two labels', () => {
  const bothKept = (a, b) => {
    const expected = new Set([...a, ...b].map((row) => row.trim()));
    const rows = rowsOf(photoOf(a), photoOf(b), photoOf(a, { warp: turn(3) }));
    assert.deepEqual(rows.sort(), [...expected].sort());
  };

  for (const [a, b] of [
    ['SLCD1234', 'SLCD1235'],
    ['10267399', '10049818'],
    ['100234', '1000234'],
    ['12345', '123456'],
    ['AB1234', 'B12345'],
  ]) {
    it(`keep both lot ${a} and lot ${b}`, () => bothKept(vial(a), vial(b)));
  }

  for (const [a, b] of [
    ['Ethanol', 'Methanol'],
    ['Sodium sulfite', 'Sodium sulfate'],
    ['5 g', '25 g'],
  ]) {
    it(`keep both ${a} and ${b}`, () => bothKept(vial('K77', a), vial('K77', b)));
  }

  it('never blend two well-read lots into a third', () => {
    const lot = fc.stringMatching(/^[AB2-5]{2,7}[2-5]$/);
    fc.assert(
      fc.property(lot, lot, (a, b) => {
        fc.pre(!a.startsWith(b) && !b.startsWith(a));
        bothKept(vial(a), vial(b));
      }),
      seeded,
    );
  });
});
