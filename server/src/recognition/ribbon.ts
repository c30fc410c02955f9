import type { Point } from '@/core/contract';

import type { Corners } from './types';

/** Where a line of print lies: a band around a parabola, since labels wrap around bottles. */
export interface Ribbon {
  start: Point;
  middle: Point;
  end: Point;
  height: number;
}

/** The point at fraction `along` of the ribbon, `down` pixels below its centre line. */
export function pointOn(ribbon: Ribbon, along: number, down = 0): Point {
  const { start, middle, end } = ribbon;
  const t = 2 * along - 1;
  const slope = (axis: 0 | 1) => (end[axis] - start[axis]) / 2;
  const bend = (axis: 0 | 1) => (end[axis] + start[axis]) / 2 - middle[axis];
  const dx = slope(0) + 2 * t * bend(0);
  const dy = slope(1) + 2 * t * bend(1);
  const step = down / Math.sqrt(dx * dx + dy * dy);
  return [
    middle[0] + t * slope(0) + t * t * bend(0) - dy * step,
    middle[1] + t * slope(1) + t * t * bend(1) + dx * step,
  ];
}

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export function lengthOf({ start, middle, end }: Ribbon): number {
  return distance(start, middle) + distance(middle, end);
}

export function cornersOf(ribbon: Ribbon): Corners {
  const half = ribbon.height / 2;
  return [
    pointOn(ribbon, 0, -half),
    pointOn(ribbon, 1, -half),
    pointOn(ribbon, 1, half),
    pointOn(ribbon, 0, half),
  ];
}

export function turnedOver(ribbon: Ribbon): Ribbon {
  return { ...ribbon, start: ribbon.end, end: ribbon.start };
}

/** Cosine of the angle between two ribbons' reading directions. */
export function alignment(a: Ribbon, b: Ribbon): number {
  const along = (axis: 0 | 1) => (a.end[axis] - a.start[axis]) * (b.end[axis] - b.start[axis]);
  return (along(0) + along(1)) / (distance(a.start, a.end) * distance(b.start, b.end));
}
