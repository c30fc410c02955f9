import type { Point } from '@/core/contract';
import type { Size } from '@/core/photoFrame';

/** Whole pixels of a photo. */
export interface Area extends Size {
  left: number;
  top: number;
}

export const wholeOf = ({ width, height }: Size): Area => ({ left: 0, top: 0, width, height });

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** The points' bounds with a margin, as far as the photo reaches. */
export function areaAround(points: Point[], margin: number, photo: Size): Area {
  const reach = (axis: 0 | 1, side: number) => {
    const values = points.map((point) => point[axis]);
    const from = clamp(Math.floor(Math.min(...values) - margin), 0, side - 1);
    const to = clamp(Math.ceil(Math.max(...values) + margin), from + 1, side);
    return [from, to - from] as const;
  };
  const [left, width] = reach(0, photo.width);
  const [top, height] = reach(1, photo.height);
  return { left, top, width, height };
}
