import type { Point } from '@/core/contract';
import { turned } from '@/core/photoFrame';

import type { Barcode, Corners, TextLine } from '../types';
import { open, toRaster, type Raster } from './raster';

/** A copy of the photo on which `direction` runs left to right, and the way back from it. */
export async function turnLevel(photo: Raster, direction: number) {
  const degrees = Math.round((direction * 180) / Math.PI);
  const level = await toRaster(open(photo).rotate(-degrees, { background: 'white' }));

  function pointBack([x, y]: Point): Point {
    const [dx, dy] = turned([x - level.width / 2, y - level.height / 2], (degrees * Math.PI) / 180);
    return [photo.width / 2 + dx, photo.height / 2 + dy];
  }
  const placeBack = <T extends Barcode | TextLine>(found: T): T => ({
    ...found,
    corners: found.corners.map(pointBack) as Corners,
  });
  const lineBack = (line: TextLine): TextLine => ({
    ...placeBack(line),
    glyphs: line.glyphs.map((glyph) => ({ ...glyph, at: pointBack(glyph.at) })),
  });
  return { level, placeBack, lineBack };
}
