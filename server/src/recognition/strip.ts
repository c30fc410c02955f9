import type { Raster } from './raster';
import { lengthOf, pointOn, type Ribbon } from './ribbon';

export const STRIP_HEIGHT = 48;
const FRAME_WIDTH = 8;
const STRETCH = 1.1;
const MIN_FRAMES = 4;
const MAX_FRAMES = 250;

/** The ribbon laid flat as the recognition model wants it: blue, green and red planes in −1…1. */
export function sampleStrip({ width, height, pixels }: Raster, ribbon: Ribbon) {
  const frames = Math.round(
    (lengthOf(ribbon) / ribbon.height) * (STRIP_HEIGHT / FRAME_WIDTH) * STRETCH,
  );
  const columns = Math.min(MAX_FRAMES, Math.max(MIN_FRAMES, frames)) * FRAME_WIDTH;
  const plane = columns * STRIP_HEIGHT;
  const planes = new Float32Array(3 * plane);
  for (let column = 0; column < columns; column++) {
    const along = (column + 0.5) / columns;
    const [topX, topY] = pointOn(ribbon, along, -ribbon.height / 2);
    const [footX, footY] = pointOn(ribbon, along, ribbon.height / 2);
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const down = (row + 0.5) / STRIP_HEIGHT;
      const x = Math.min(width - 1, Math.max(0, topX + (footX - topX) * down - 0.5));
      const y = Math.min(height - 1, Math.max(0, topY + (footY - topY) * down - 0.5));
      const fx = x - (x | 0);
      const fy = y - (y | 0);
      const right = fx > 0 ? 3 : 0;
      const below = fy > 0 ? 3 * width : 0;
      for (let channel = 0; channel < 3; channel++) {
        const at = 3 * ((y | 0) * width + (x | 0)) + channel;
        const upper = pixels[at]! * (1 - fx) + pixels[at + right]! * fx;
        const lower = pixels[at + below]! * (1 - fx) + pixels[at + below + right]! * fx;
        planes[(2 - channel) * plane + row * columns + column] =
          (upper * (1 - fy) + lower * fy) / 127.5 - 1;
      }
    }
  }
  return { width: columns, height: STRIP_HEIGHT, planes };
}
