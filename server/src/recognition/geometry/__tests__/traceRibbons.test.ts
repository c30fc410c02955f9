import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cornersOf, coveredShare, directionOf, pointOn, turnedOver } from '../ribbon';
import { traceRibbons } from '../traceRibbons';

const SIDE = 200;

/** Traces a map given as a function of the offset from its centre. */
function trace(chanceAt, area = { left: 0, top: 0, width: SIDE, height: SIDE }) {
  const chances = Float32Array.from({ length: SIDE * SIDE }, (_, index) =>
    chanceAt((index % SIDE) + 0.5 - SIDE / 2, Math.floor(index / SIDE) + 0.5 - SIDE / 2),
  );
  return traceRibbons({ width: SIDE, height: SIDE, chances }, area);
}

const bar = (x, y, length = 120, thickness = 8) =>
  Number(Math.abs(x) < length / 2 && Math.abs(y) < thickness / 2);

test('finds the direction and size of a line at any angle', () => {
  fc.assert(
    fc.property(fc.integer({ min: -89, max: 89 }), (degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const ribbons = trace((x, y) => bar(x * cos + y * sin, y * cos - x * sin));
      assert.equal(ribbons.length, 1);
      assert.ok(Math.abs(directionOf(ribbons[0]) - angle) < 0.02);
      assert.ok(Math.abs(ribbons[0].height - 20) < 1);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('follows a line that curves around a bottle', () => {
  const sag = (x) => (x * x) / 400;
  const [ribbon] = trace((x, y) => bar(x, y - sag(x), 160, 6));
  for (const along of [0.1, 0.3, 0.5, 0.9]) {
    const [x, y] = pointOn(ribbon, along).map((value) => value - SIDE / 2);
    assert.ok(Math.abs(y - sag(x)) < 0.5);
  }
});

test('parts two lines that the detector joins by a weak bridge', () => {
  const ribbons = trace((x, y) => bar(x, y - 8) || bar(x, y + 8) || 0.3 * bar(x, y, 10, 16));
  assert.deepEqual(
    ribbons.map(({ middle }) => middle.map(Math.round)),
    [
      [100, 92],
      [100, 108],
    ],
  );
});

test('a lone character takes the direction of the print around it', () => {
  const [, lone] = trace((x, y) => bar(x, y + 50) || bar(x, y, 8, 14));
  assert.ok(Math.abs(directionOf(lone)) < 0.01);
});

test('ignores specks and faint smears', () => {
  assert.deepEqual(
    trace((x, y) => bar(x, y + 50, 2, 2) || 0.2 * bar(x, y)),
    [],
  );
});

test('places what it finds in a close-up on the whole photo', () => {
  const [{ middle, height }] = trace(bar, { left: 300, top: 40, width: 100, height: 100 });
  assert.deepEqual([...middle, height].map(Math.round), [350, 90, 10]);
});

const level = { start: [0, 10], middle: [50, 10], end: [100, 10], height: 20 };

test("corners start at the text's own top left", () => {
  assert.deepEqual(cornersOf(level).flat(), [0, 0, 100, 0, 100, 20, 0, 20]);
  assert.deepEqual(cornersOf(turnedOver(level)).flat(), [100, 20, 0, 20, 0, 0, 100, 0]);
});

test('measures how much of a ribbon others cover', () => {
  const half = { start: [50, 14], middle: [100, 14], end: [150, 14], height: 20 };
  assert.equal(coveredShare(level, [half]), 0.5);
  assert.equal(coveredShare(level, [{ ...half, height: 4 }]), 0);
});
