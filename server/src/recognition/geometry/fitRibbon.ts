import type { Point } from '@/core/contract';

import type { Ribbon } from './ribbon';

/** The detector marks a line's shrunken core; this share of area over perimeter restores it. */
const GROWTH = 1.6;
/** Shorter blobs take their outline from their letters more than from the line. */
const MIN_ELONGATION_TO_BEND = 6;

/** The means of the products of coordinates that the fits need, in one pass. */
function momentsOf(points: Point[]) {
  const means = { x: 0, y: 0, xx: 0, xy: 0, yy: 0, xxx: 0, xxy: 0, xxxx: 0 };
  const share = 1 / points.length;
  for (const { 0: x, 1: y } of points) {
    means.x += share * x;
    means.y += share * y;
    means.xx += share * x * x;
    means.xy += share * x * y;
    means.yy += share * y * y;
    means.xxx += share * x * x * x;
    means.xxy += share * x * x * y;
    means.xxxx += share * x * x * x * x;
  }
  return means;
}

/** A blob's centre and principal axis, and how many times longer than thick it is. */
export function axisOf(blob: Point[]) {
  const { x: cx, y: cy, ...means } = momentsOf(blob);
  const [xx, xy, yy] = [means.xx - cx * cx, means.xy - cx * cy, means.yy - cy * cy];
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(0, xx + yy - spread));
  return { cx, cy, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation };
}

/**
 * The ribbon along an axis of a blob whose points stand `spacing` pixels apart. `fill` is near 1
 * for one line and lower for lines that have run together.
 */
export function fitRibbon(
  blob: Point[],
  { cx, cy, angle, elongation }: ReturnType<typeof axisOf>,
  spacing: number,
): { ribbon: Ribbon; fill: number } {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const level = blob.map((point): Point => [
    (point[0] - cx) * cos + (point[1] - cy) * sin,
    (point[1] - cy) * cos - (point[0] - cx) * sin,
  ]);

  // Least squares: `arch` is the parabola that is orthogonal to every straight line over the blob.
  const { xx, xy, yy, xxx, xxy, xxxx } = momentsOf(level);
  const skew = xxx / xx || 0;
  const arch = (x: number) => x * x - skew * x - xx;
  const archVariance = xxxx - skew * xxx - xx * xx;
  const bend = elongation < MIN_ELONGATION_TO_BEND ? 0 : (xxy - skew * xy) / archVariance;

  const first = level.reduce((least, point) => Math.min(least, point[0]), 0) - spacing / 2;
  const last = level.reduce((most, point) => Math.max(most, point[0]), 0) + spacing / 2;
  const length = last - first;
  const scatter = yy - bend * bend * archVariance;
  const thickness = Math.sqrt(12 * scatter + spacing ** 2);
  const margin = (GROWTH * length * thickness) / (2 * (length + thickness));
  const place = (x: number): Point => [
    cx + x * cos - bend * arch(x) * sin,
    cy + x * sin + bend * arch(x) * cos,
  ];
  return {
    ribbon: {
      start: place(first - margin),
      middle: place((first + last) / 2),
      end: place(last + margin),
      height: thickness + 2 * margin,
    },
    fill: (blob.length * spacing ** 2) / (length * thickness),
  };
}
