import type { Point } from '@/core/contract';
import { turned } from '@/core/photoFrame';

import type { TextLine } from '../recognition/types';
import { angleOf, type Box } from './geometry';
import { bestBy, mean, partition, sum } from './statistics';

export interface FlatLine {
  line: TextLine;
  box: Box;
  /** How far along its row each glyph lies. */
  offsets: number[];
}

interface Slope {
  at: Point;
  rise: number;
}

const SAME_DIRECTION = Math.cos(Math.PI / 5);
const GLYPHS_PER_SLOPE = 4;
const FITTING_ROUNDS = 8;
/** Holds the fit near level where there is too little text to show a curve. */
const DAMPING = 1;

/** The ways a row departs from level: tilt, perspective, sag, and sag that grows down a bottle. */
const BENDS: { slope(at: Point): number; drop(at: Point): number }[] = [
  { slope: () => 1, drop: ([x]) => x },
  { slope: ([, y]) => y, drop: ([x, y]) => x * y },
  { slope: ([x]) => x, drop: ([x]) => (x * x) / 2 },
  { slope: ([x, y]) => x * y, drop: ([x, y]) => (x * x * y) / 2 },
];

function slopesAlong(points: Point[]): Slope[] {
  return points.flatMap(([x0, y0], index) => {
    if (index % (GLYPHS_PER_SLOPE / 2) > 0) return [];
    const [x1, y1] = points[index + GLYPHS_PER_SLOPE] ?? [x0, y0];
    return x1 > x0 ? [{ at: [(x0 + x1) / 2, (y0 + y1) / 2], rise: (y1 - y0) / (x1 - x0) }] : [];
  });
}

/** Fits the rows' bends by least squares, and gives the level of the row through any point. */
function levelling(rows: Point[][]): (point: Point) => number {
  const points = rows.flat();
  const [x0, y0] = [mean(points.map(([x]) => x)), mean(points.map(([, y]) => y))];
  const xSpread = 1 + mean(points.map(([x]) => Math.abs(x - x0)));
  const ySpread = Math.max(xSpread / 2, mean(points.map(([, y]) => Math.abs(y - y0))));
  const scaled = ([x, y]: Point): Point => [(x - x0) / xSpread, (y - y0) / ySpread];

  const slopes = rows.flatMap(slopesAlong).map(({ at, rise }) => ({ at: scaled(at), rise }));
  const bends = BENDS.map((bend) => ({ ...bend, amount: 0 }));
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    for (const bend of bends) {
      const pull = sum(slopes.map(({ at, rise }) => rise * bend.slope(at)));
      const inertia = sum(slopes.map(({ at }) => bend.slope(at) ** 2));
      const step = (pull - DAMPING * bend.amount) / (inertia + DAMPING);
      bend.amount += step;
      for (const slope of slopes) slope.rise -= step * bend.slope(slope.at);
    }
  }
  return (point) =>
    point[1] - xSpread * sum(bends.map(({ amount, drop }) => amount * drop(scaled(point))));
}

function layFlat(lines: TextLine[], angle: number): FlatLine[] {
  const upright = (line: TextLine) => line.glyphs.map(({ at }) => turned(at, -angle));
  const levelAt = levelling(lines.map(upright));
  return lines.map((line) => {
    const points = upright(line);
    const ends = line.corners.map((corner) => turned(corner, -angle)[0]);
    const box = {
      left: Math.min(...ends),
      right: Math.max(...ends),
      middle: mean(points.map(levelAt)),
      height: line.height,
    };
    return { line, box, offsets: points.map(([x]) => x) };
  });
}

/** A photo's lines on level rows: one group for each direction of print, the main one first. */
export function flatten(lines: TextLine[]): FlatLine[][] {
  const headed = lines.map((line) => ({
    line,
    angle: angleOf(line.corners[0], line.corners[1]),
    weight: line.text.length,
  }));
  const [along, across] =
    bestBy(
      headed.map((a) => partition(headed, (b) => Math.cos(a.angle - b.angle) > SAME_DIRECTION)),
      ([group]) => sum(group.map(({ weight }) => weight)),
    ) ?? [];
  if (!along || !across) return [];

  const direction = Math.atan2(
    sum(along.map(({ angle, weight }) => weight * Math.sin(angle))),
    sum(along.map(({ angle, weight }) => weight * Math.cos(angle))),
  );
  const linesOf = (group: typeof headed) => group.map(({ line }) => line);
  return [layFlat(linesOf(along), direction), ...flatten(linesOf(across))];
}
