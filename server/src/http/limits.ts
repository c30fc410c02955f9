import { PHOTO_BYTE_LIMIT, PHOTO_COUNTS, PHOTO_LONG_EDGE } from '@/core/photoRules';

export const MEGABYTE = 1024 * 1024;

/** The largest scan in base64, with room for the JSON around it. */
export const BODY_BYTE_LIMIT =
  Math.ceil((PHOTO_COUNTS.advanced.max * PHOTO_BYTE_LIMIT * 4) / 3 / MEGABYTE + 1) * MEGABYTE;

/** Twice what the app sends, so that a script can post a 12-megapixel photo as it is. */
export const PIXEL_EDGE_LIMIT = 2 * PHOTO_LONG_EDGE;

/**
 * What the relay holds at once, from the start of an upload to its answer. On a slow machine the
 * end of a longer queue would miss the deadline.
 */
export const QUEUE_LIMITS = { requests: 16, bytes: 2 * BODY_BYTE_LIMIT };

/** Under the app's 60 s, so that the app hears why. */
export const DEADLINE_MS = 55_000;
