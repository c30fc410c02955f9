import type { Point } from '@/core/contract';

/** Where a line lies once its label is turned upright and laid flat. */
export interface Box {
  left: number;
  right: number;
  middle: number;
  height: number;
}

/** The width that two things share, or minus the gap between them. */
export const sharedWidth = (a: Pick<Box, 'left' | 'right'>, b: Pick<Box, 'left' | 'right'>) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const angleOf = ([x0, y0]: Point, [x1, y1]: Point) => Math.atan2(y1 - y0, x1 - x0);
