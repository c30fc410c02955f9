import { pointOn, type Ribbon } from '../geometry/ribbon';
import type { ModelInput } from '../models/model';
import type { Raster } from '../pixels/raster';
import { sampleStrip, type Take } from '../pixels/strip';
import type { Glyph } from '../types';
import { decodeFrames, type Frame } from './decodeFrames';

export interface RibbonJob {
  photo: Raster;
  ribbon: Ribbon;
  take: Take;
}

export async function readRibbon(
  { photo, ribbon, take }: RibbonJob,
  readStrip: (strip: ModelInput) => Promise<Frame[]>,
): Promise<Glyph[]> {
  const frames = await readStrip(sampleStrip(photo, ribbon, take));
  return decodeFrames(frames).map(({ along, ...glyph }) => ({
    ...glyph,
    at: pointOn(ribbon, along),
  }));
}
