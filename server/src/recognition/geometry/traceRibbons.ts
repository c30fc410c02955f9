import type { Point } from '@/core/contract';

import { bestBy, mean, sum } from '../../transcript/statistics';
import type { Area } from './area';
import { findBlobs, type TextMap } from './blobs';
import { axisOf, fitRibbon } from './fitRibbon';
import type { Ribbon } from './ribbon';

/** Lines that run together at one threshold are tried at the next. */
const THRESHOLDS = [0.1, 0.5, 0.9];
const MIN_FILL = 0.8;
const MIN_MEAN_CHANCE = 0.35;
const MIN_ELONGATION_FOR_OWN_AXIS = 2.2;

/** The axis that the most print shares. */
function mainAngle(blobs: { angle: number; weight: number }[]): number {
  const support = (angle: number) =>
    sum(blobs.map((blob) => blob.weight * Math.cos(blob.angle - angle) ** 16));
  return bestBy(blobs, ({ angle }) => support(angle))?.angle ?? 0;
}

/** The lines of print on a map of the photo's `area`, in the photo's pixels. */
export function traceRibbons(map: TextMap, area: Area): Ribbon[] {
  const [scaleX, scaleY] = [area.width / map.width, area.height / map.height];
  const onPhoto = (index: number): Point => [
    area.left + ((index % map.width) + 0.5) * scaleX,
    area.top + (Math.floor(index / map.width) + 0.5) * scaleY,
  ];
  const blobsAt = (step: number, within?: number[]) =>
    findBlobs(map, THRESHOLDS[step]!, within).map((indexes) => {
      const points = indexes.map(onPhoto);
      return { step, indexes, points, weight: points.length, ...axisOf(points) };
    });
  const blobs = blobsAt(0);
  type Blob = (typeof blobs)[number];
  const hasOwnAxis = (blob: Blob) => blob.elongation >= MIN_ELONGATION_FOR_OWN_AXIS;
  const angle = mainAngle(blobs.filter(hasOwnAxis));

  function trace(blob: Blob): Ribbon[] {
    const axis = hasOwnAxis(blob) ? blob : { ...blob, angle };
    const { ribbon, fill } = fitRibbon(blob.points, axis, Math.sqrt(scaleX * scaleY));
    const mayBeSeveral = fill < MIN_FILL && blob.step + 1 < THRESHOLDS.length;
    const parts = mayBeSeveral ? blobsAt(blob.step + 1, blob.indexes).flatMap(trace) : [];
    if (parts.length > 1) return parts;
    const chance = mean(blob.indexes.map((index) => map.chances[index]!));
    return chance >= MIN_MEAN_CHANCE ? [ribbon] : [];
  }

  return blobs.flatMap(trace);
}
