import sharp from 'sharp';

import { extractRequestSchema } from '@/core/contract';
import { PHOTO_BYTE_LIMIT, PHOTO_COUNTS, photoShortfall, type ScanMode } from '@/core/photoRules';

import { Refusal } from '../port';
import { MEGABYTE, PIXEL_EDGE_LIMIT } from './limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Reads the header alone. The signature keeps other formats away from their parsers. */
async function jpegSize(bytes: Buffer) {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return undefined;
  return sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
}

async function checkedPhoto(base64: string, name: string): Promise<Uint8Array> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > PHOTO_BYTE_LIMIT) {
    throw new Refusal('imageTooLarge', `${name} is over ${PHOTO_BYTE_LIMIT / MEGABYTE} MB.`);
  }
  const size = await jpegSize(bytes);
  if (!size) throw new Refusal('notJpeg', `${name} is not a readable JPEG.`);
  if (Math.max(size.width, size.height) > PIXEL_EDGE_LIMIT) {
    throw new Refusal(
      'tooManyPixels',
      `${name} is ${size.width} × ${size.height} pixels; the limit is ${PIXEL_EDGE_LIMIT} a side.`,
    );
  }
  return bytes;
}

function checkCount(mode: ScanMode, count: number) {
  if (photoShortfall(mode, count) === 0) return;
  const { min, max } = PHOTO_COUNTS[mode];
  const wanted = min === max ? `exactly ${min} image` : `${min} to ${max} images`;
  throw new Refusal('wrongImageCount', `The ${mode} mode takes ${wanted}, not ${count}.`);
}

/** Turns a request's JSON into photos that are safe to decode, or refuses it. */
export async function checkedScan(body: unknown) {
  const { data } = extractRequestSchema.safeParse(body);
  if (!data) {
    throw new Refusal(
      'malformedRequest',
      'The request must be JSON with "mode" (standard or advanced) and "images" (base64 JPEGs).',
    );
  }
  checkCount(data.mode, data.images.length);
  const photos = data.images.map((image, index) => checkedPhoto(image, `Image ${index + 1}`));
  return { mode: data.mode, photos: await Promise.all(photos) };
}
