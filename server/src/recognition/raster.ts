import sharp from 'sharp';

import { PHOTO_LONG_EDGE } from '@/core/photoRules';

import { Refusal } from '../port';

/** RGB pixels, row by row. */
export interface Raster {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const DETECTION_LONG_EDGE = 960;
const DETECTION_MAX_ZOOM = 2;
const DETECTION_CELL = 32;

sharp.cache(false);

/** The upright photo, in memory that every worker can read. */
export async function decodePhoto(jpeg: Uint8Array): Promise<Raster> {
  try {
    const { data, info } = await sharp(jpeg, { autoOrient: true })
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = new Uint8Array(new SharedArrayBuffer(data.length));
    pixels.set(data);
    return { width: info.width, height: info.height, pixels };
  } catch {
    throw new Refusal('notJpeg', 'An image is damaged or is not a JPEG.');
  }
}

export async function shrinkForDetection(photo: Raster): Promise<Raster> {
  const zoom = Math.min(
    DETECTION_MAX_ZOOM,
    DETECTION_LONG_EDGE / Math.max(photo.width, photo.height),
  );
  const fit = (side: number) =>
    Math.max(1, Math.round((side * zoom) / DETECTION_CELL)) * DETECTION_CELL;
  const size = { width: fit(photo.width), height: fit(photo.height) };
  const pixels = await sharp(photo.pixels, {
    raw: { width: photo.width, height: photo.height, channels: 3 },
  })
    .resize({ ...size, fit: 'fill' })
    .raw()
    .toBuffer();
  return { ...size, pixels };
}
