import type { Point } from '@/core/contract';
import { turned } from '@/core/photoFrame';

import { angleOf } from '../../transcript/geometry';
import type { Corners } from '../types';

/** Where a line of print lies: a band around a parabola, since labels wrap around bottles. */
export interface Ribbon {
  start: Point;
  middle: Point;
  end: Point;
  height: number;
}

const slope = ({ start, end }: Ribbon, axis: 0 | 1) => (end[axis] - start[axis]) / 2;
const bend = ({ start, middle, end }: Ribbon, axis: 0 | 1) =>
  (end[axis] + start[axis]) / 2 - middle[axis];

/** The point at fraction `along` of the ribbon, `down` pixels below its centre line. */
export function pointOn(ribbon: Ribbon, along: number, down = 0): Point {
  const t = 2 * along - 1;
  const dx = slope(ribbon, 0) + 2 * t * bend(ribbon, 0);
  const dy = slope(ribbon, 1) + 2 * t * bend(ribbon, 1);
  const step = down / Math.sqrt(dx * dx + dy * dy);
  return [
    ribbon.middle[0] + t * slope(ribbon, 0) + t * t * bend(ribbon, 0) - dy * step,
    ribbon.middle[1] + t * slope(ribbon, 1) + t * t * bend(ribbon, 1) + dx * step,
  ];
}

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** The ribbon's length in its own heights. */
export function slendernessOf({ start, middle, end, height }: Ribbon): number {
  return (distance(start, middle) + distance(middle, end)) / height;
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

/** The reading direction, in radians clockwise from the photo's own. */
export const directionOf = (ribbon: Ribbon) => angleOf(ribbon.start, ribbon.end);

function contains(ribbon: Ribbon, point: Point): boolean {
  const { start, end, height } = ribbon;
  const [ahead] = turned([point[0] - start[0], point[1] - start[1]], -directionOf(ribbon));
  const along = ahead / distance(start, end);
  return along >= 0 && along <= 1 && distance(pointOn(ribbon, along), point) <= height / 2;
}

const PROBES = [0.05, 0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95];

/** The share of the ribbon's centre line that lies within the others. */
export function coveredShare(ribbon: Ribbon, others: Ribbon[]): number {
  const probes = PROBES.map((along) => pointOn(ribbon, along));
  return probes.filter((at) => others.some((other) => contains(other, at))).length / PROBES.length;
}
