import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import { Image } from 'react-native';

import type { Size } from '@/core/photoFrame';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@/core/photoRules';

import { shrinkSteps } from './shrinkSteps';

const THUMBNAIL_LONG_EDGE = 256;

/** The size as seen upright, from the file's header. */
function measure(uri: string): Promise<Size | null> {
  return new Promise((resolve) => {
    Image.getSize(
      uri,
      (width, height) => resolve(width > 0 && height > 0 ? { width, height } : null),
      () => resolve(null),
    );
  });
}

async function saveWithin(
  context: ImageManipulatorContext,
  from: Size,
  longEdge: number,
): Promise<ImageResult | null> {
  const side = from.width >= from.height ? 'width' : 'height';
  for (const length of shrinkSteps(from[side], longEdge)) context.resize({ [side]: length });

  const image = await context.renderAsync().catch(() => null);
  if (!image) return null;
  try {
    // Android's decoder turns some files that its header reader does not.
    if (Math.max(image.width, image.height) > longEdge)
      return await saveWithin(context, image, longEdge);
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  } finally {
    image.release();
  }
}

/**
 * A photo and its thumbnail as temporary JPEGs, or null for a file that is no image. Even a small
 * JPEG is encoded anew from its pixels, which turns it upright and leaves its location behind.
 */
export async function renderJpegs(
  uri: string,
): Promise<{ photo: ImageResult; thumbnail: ImageResult } | null> {
  const size = await measure(uri);
  if (!size) return null;

  const context = ImageManipulator.manipulate(uri);
  try {
    // JPEG has no transparency, and dark print would be lost on black. Not every platform has this.
    context.extent?.({ ...size, backgroundColor: 'white' });
    const photo = await saveWithin(context, size, PHOTO_LONG_EDGE);
    const thumbnail = photo && (await saveWithin(context, photo, THUMBNAIL_LONG_EDGE));
    return photo && thumbnail && { photo, thumbnail };
  } finally {
    context.release();
  }
}
