export const SCAN_MODES = ['standard', 'advanced'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

export const PHOTO_COUNTS = {
  standard: { min: 1, max: 1 },
  advanced: { min: 3, max: 5 },
} as const satisfies Record<ScanMode, { min: number; max: number }>;

export const PHOTO_LONG_EDGE = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_BYTE_LIMIT = 4 * 1024 * 1024;

/** How many photos to add (positive) or remove (negative) before the mode can extract. */
export function photoShortfall(mode: ScanMode, count: number): number {
  const { min, max } = PHOTO_COUNTS[mode];
  return Math.min(Math.max(count, min), max) - count;
}

export interface ImageFiles {
  localUri: string;
  thumbnailUri: string;
}

export function filesOfImage({ localUri, thumbnailUri }: ImageFiles): string[] {
  return [localUri, thumbnailUri];
}
