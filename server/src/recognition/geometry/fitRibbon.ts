import type { Point } from '@/core/contract';

import type { Ribbon } from './ribbon';

/** The detector marks a line's shrunken core; this share of area over perimeter restores it. */
const GROWTH = 1.6;
/** Shorter blobs take their outline from their letters more than from the line. */
const MIN_ELONGATION_TO_BEND = 6;

function meanOf(points: Point[], measure: (x: number, y: number) => number): number {
  let total = 0;
  for (const point of points) total += measure(point[0], point[1]);
  return total / points.length;
}

/** A blob's centre and principal axis, and how many times longer than thick it is. */
export function axisOf(blob: Point[]) {
  const cx = meanOf(blob, (x) => x);
  const cy = meanOf(blob, (_, y) => y);
  const xx = meanOf(blob, (x) => (x - cx) * (x - cx));
  const yy = meanOf(blob, (_, y) => (y - cy) * (y - cy));
  const xy = meanOf(blob, (x, y) => (x - cx) * (y - cy));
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
  const variance = meanOf(level, (x) => x * x);
  const skew = meanOf(level, (x) => x * x * x) / variance;
  const arch = (x: number) => x * x - skew * x - variance;
  const bend =
    elongation < MIN_ELONGATION_TO_BEND
      ? 0
      : meanOf(level, (x, y) => arch(x) * y) / meanOf(level, (x) => arch(x) ** 2);

  const first = level.reduce((least, point) => Math.min(least, point[0]), 0) - spacing / 2;
  const last = level.reduce((most, point) => Math.max(most, point[0]), 0) + spacing / 2;
  const length = last - first;
  const scatter = meanOf(level, (x, y) => (y - bend * arch(x)) ** 2);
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
