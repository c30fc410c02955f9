import type { Point } from '@/core/contract';

import type { Ribbon } from './ribbon';

/** The detector marks a line's shrunken core; this share of area over perimeter restores it. */
const GROWTH = 1.6;
/** Shorter blobs take their outline from their letters more than from the line. */
const MIN_ELONGATION_TO_BEND = 6;
const MIN_ELONGATION_TO_TURN = 1.5;

function mean(points: Point[], measure: (point: Point) => number): number {
  let total = 0;
  for (const point of points) total += measure(point);
  return total / points.length;
}

/** The ribbon around a blob whose points stand `spacing` pixels apart. */
export function fitRibbon(blob: Point[], spacing: number): Ribbon {
  const cx = mean(blob, (p) => p[0]);
  const cy = mean(blob, (p) => p[1]);
  const xx = mean(blob, (p) => (p[0] - cx) ** 2);
  const yy = mean(blob, (p) => (p[1] - cy) ** 2);
  const xy = mean(blob, (p) => (p[0] - cx) * (p[1] - cy));
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(1e-9, xx + yy - spread));
  const angle = elongation < MIN_ELONGATION_TO_TURN ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const local = blob.map((p): Point => [
    (p[0] - cx) * cos + (p[1] - cy) * sin,
    (p[1] - cy) * cos - (p[0] - cx) * sin,
  ]);

  const uu = mean(local, (p) => p[0] ** 2);
  const skew = mean(local, (p) => p[0] ** 3) / uu;
  const arch = (u: number) => u * u - skew * u - uu;
  const bend =
    elongation < MIN_ELONGATION_TO_BEND
      ? 0
      : mean(local, (p) => arch(p[0]) * p[1]) / mean(local, (p) => arch(p[0]) ** 2);

  const first = local.reduce((least, p) => Math.min(least, p[0]), 0) - spacing / 2;
  const last = local.reduce((most, p) => Math.max(most, p[0]), 0) + spacing / 2;
  const thickness = Math.sqrt(
    12 * mean(local, (p) => (p[1] - bend * arch(p[0])) ** 2) + spacing ** 2,
  );
  const margin = (GROWTH * (last - first) * thickness) / (2 * (last - first + thickness));
  const place = (u: number): Point => [
    cx + u * cos - bend * arch(u) * sin,
    cy + u * sin + bend * arch(u) * cos,
  ];
  return {
    start: place(first - margin),
    middle: place((first + last) / 2),
    end: place(last + margin),
    height: thickness + 2 * margin,
  };
}
