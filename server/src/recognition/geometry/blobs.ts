import type { Size } from './area';

/** For each pixel, the chance that it lies in the core of a line of print. */
export interface TextMap extends Size {
  chances: Float32Array;
}

const MIN_PIXELS = 12;

/** The connected patches above a threshold, as pixel indexes; only those `within` one, if given. */
export function findBlobs({ width, chances }: TextMap, threshold: number, within?: number[]) {
  const seen = new Uint8Array(chances.length);
  const isNew = (index: number) => seen[index] === 0 && chances[index]! > threshold;
  const blobs: number[][] = [];

  function grow(seed: number) {
    const blob: number[] = [];
    const visit = (index: number) => {
      if (!isNew(index)) return;
      seen[index] = 1;
      blob.push(index);
    };
    visit(seed);
    for (const index of blob) {
      if (index % width > 0) visit(index - 1);
      if (index % width < width - 1) visit(index + 1);
      if (index >= width) visit(index - width);
      if (index + width < chances.length) visit(index + width);
    }
    if (blob.length >= MIN_PIXELS) blobs.push(blob);
  }

  for (let at = 0; at < (within ?? chances).length; at++) {
    const seed = within?.[at] ?? at;
    if (isNew(seed)) grow(seed);
  }
  return blobs;
}
