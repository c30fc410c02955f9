import type { Point } from '@/core/contract';

import type { PhotoText } from '../../recognition/types';
import type { FlatLine } from '../../transcript/flatten';
import { sharedWidth, type Box } from '../../transcript/geometry';
import { bestBy, mean, sum } from '../../transcript/statistics';
import { ramp } from '../ramp';

/** The widest gaps within one label's text, in line heights. */
const GAP = { across: 3, down: 5 };
/** Print that runs another way is often on a box behind, even where it looks close. */
const CROSSWISE = 0.35;

function areNear(a: Box, b: Box): boolean {
  const height = Math.min(a.height, b.height);
  return (
    -sharedWidth(a, b) < GAP.across * height && Math.abs(a.middle - b.middle) < GAP.down * height
  );
}

function clustersOf(sheet: FlatLine[]): FlatLine[][] {
  const free = new Set(sheet);
  return sheet.flatMap((seed) => {
    if (!free.delete(seed)) return [];
    const cluster = [seed];
    for (const member of cluster) {
      for (const other of free) {
        if (areNear(member.box, other.box) && free.delete(other)) cluster.push(other);
      }
    }
    return [cluster];
  });
}

const centreOf = ({ line: { corners } }: FlatLine): Point => [
  mean(corners.map(([x]) => x)),
  mean(corners.map(([, y]) => y)),
];

/** How far each line lies from the label's body: the most text near the middle of the photo. */
export function remotenessOn({ width, height }: PhotoText, sheets: FlatLine[][]) {
  const offCentre = (flat: FlatLine) => {
    const [x, y] = centreOf(flat);
    return Math.hypot(x / width - 0.5, y / height - 0.5);
  };
  const weightOf = (flat: FlatLine) =>
    Math.sqrt(flat.line.text.length) * (0.05 + ramp(offCentre(flat), 0.45, 0.1));
  const body = bestBy(sheets.flatMap(clustersOf), (cluster) => sum(cluster.map(weightOf))) ?? [];
  const bodySheet = sheets.find((sheet) => sheet.some((flat) => body.includes(flat)));
  const corners = body.flatMap(({ line }) => line.corners);
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];

  return (flat: FlatLine): number => {
    const [x, y] = centreOf(flat);
    const outside = Math.hypot(Math.max(left - x, x - right, 0), Math.max(top - y, y - bottom, 0));
    const distance = outside / Math.max(right - left, bottom - top, (width + height) / 4);
    if (bodySheet?.includes(flat))
      return ramp(distance, 0.1, 0.8) * ramp(offCentre(flat), 0.15, 0.45);
    return Math.max(CROSSWISE, ramp(distance, 0, 0.3));
  };
}
