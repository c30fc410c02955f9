import sharp from 'sharp';

import { PHOTO_LONG_EDGE } from '@/core/photoRules';

import { Refusal } from '../../port';
import type { Area, Size } from '../geometry/area';

/** RGB pixels, row by row. */
export interface Raster extends Size {
  pixels: Uint8Array;
}

// Photos must not outlive their request.
sharp.cache(false);

/** Room for one decoded photo, which every worker can read without a copy. */
export const newPhotoMemory = () => new SharedArrayBuffer(3 * PHOTO_LONG_EDGE ** 2);

/** The photo, upright and no larger than the app sends. */
export async function decodePhoto(jpeg: Uint8Array, memory: SharedArrayBuffer): Promise<Raster> {
  try {
    const { data, info } = await sharp(jpeg, { autoOrient: true })
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = new Uint8Array(memory, 0, data.length);
    pixels.set(data);
    return { width: info.width, height: info.height, pixels };
  } catch {
    throw new Refusal('notJpeg', 'An image is damaged or is not a JPEG.');
  }
}

export const open = ({ pixels, width, height }: Raster) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

export async function cutOut(photo: Raster, area: Area, size: Size): Promise<Raster> {
  const part = open(photo)
    .extract(area)
    .resize({ ...size, fit: 'fill' });
  return { ...size, pixels: await part.raw().toBuffer() };
}
