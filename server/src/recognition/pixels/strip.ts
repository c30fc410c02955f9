import { clamp } from '../geometry/area';
import { pointOn, slendernessOf, type Ribbon } from '../geometry/ribbon';
import type { ModelInput } from '../models/model';
import type { Raster } from './raster';

/** How a ribbon is shown to the model. A doubtful line is read in several takes. */
export interface Take {
  /** The strip's height over the ribbon's. */
  padding: number;
  /** How much wider than life the letters are drawn. */
  stretch: number;
  /** The direction in which letters hang, if not square to the line, as at a bottle's side. */
  down?: number;
}

export const STRIP_ROWS = 48;
const FRAME_COLUMNS = 8;
const MIN_FRAMES = 4;
const MAX_FRAMES = 250;

/** The ribbon laid flat, as blue, green and red planes with levels from −1 to 1. */
export function sampleStrip(photo: Raster, ribbon: Ribbon, take: Take): ModelInput {
  const { width, height, pixels } = photo;
  const rowHeight = (ribbon.height * take.padding) / STRIP_ROWS;
  const aspect = (take.stretch * slendernessOf(ribbon)) / take.padding;
  const frames = Math.round((aspect * STRIP_ROWS) / FRAME_COLUMNS);
  const columns = clamp(frames, MIN_FRAMES, MAX_FRAMES) * FRAME_COLUMNS;
  const planes = new Float32Array(3 * STRIP_ROWS * columns);
  for (let column = 0; column < columns; column++) {
    const along = (column + 0.5) / columns;
    const [centreX, centreY] = pointOn(ribbon, along);
    const [belowX, belowY] = pointOn(ribbon, along, 1);
    const downX = take.down === undefined ? belowX - centreX : Math.cos(take.down);
    const downY = take.down === undefined ? belowY - centreY : Math.sin(take.down);
    for (let row = 0; row < STRIP_ROWS; row++) {
      const offset = (row + 0.5 - STRIP_ROWS / 2) * rowHeight;
      const x = clamp(centreX + offset * downX - 0.5, 0, width - 1);
      const y = clamp(centreY + offset * downY - 0.5, 0, height - 1);
      const rightShare = x - Math.floor(x);
      const lowerShare = y - Math.floor(y);
      const right = rightShare > 0 ? 3 : 0;
      const below = lowerShare > 0 ? 3 * width : 0;
      let at = 3 * (Math.floor(y) * width + Math.floor(x));
      for (let plane = 2; plane >= 0; plane--, at++) {
        const upper = mix(pixels[at]!, pixels[at + right]!, rightShare);
        const lower = mix(pixels[at + below]!, pixels[at + below + right]!, rightShare);
        planes[(plane * STRIP_ROWS + row) * columns + column] =
          mix(upper, lower, lowerShare) / 127.5 - 1;
      }
    }
  }
  return { data: planes, dims: [1, 3, STRIP_ROWS, columns] };
}

const mix = (from: number, to: number, share: number) => from + (to - from) * share;
