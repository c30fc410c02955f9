import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/core/photoFrame';
import { PHOTO_LONG_EDGE } from '@/core/photoRules';

import { Refusal } from '../../port';
import type { Area } from '../geometry/area';

/** RGB pixels, row by row. */
export interface Raster extends Size {
  pixels: Uint8Array;
}

// Photos must not outlive their request.
sharp.cache(false);

export const open = ({ pixels, width, height }: Raster) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

export async function toRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** The photo as its EXIF orientation shows it, and no larger than the app sends. */
export async function decodePhoto(jpeg: Uint8Array): Promise<Raster> {
  try {
    return await toRaster(
      sharp(jpeg, { autoOrient: true }).resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, {
        fit: 'inside',
        withoutEnlargement: true,
      }),
    );
  } catch {
    throw new Refusal('notJpeg', 'An image is damaged or is not a JPEG.');
  }
}

export const cutOut = (photo: Raster, area: Area, size: Size) =>
  toRaster(
    open(photo)
      .extract(area)
      .resize({ ...size, fit: 'fill' }),
  );
