import type { Size } from '@/core/photoFrame';

/** For each pixel, the chance that it lies in the core of a line of print. */
export interface TextMap extends Size {
  chances: Float32Array;
}

const MIN_PIXELS = 12;

/** The connected patches above a threshold, as pixel indexes; only those `within` one, if given. */
export function findBlobs({ width, chances }: TextMap, threshold: number, within?: number[]) {
  const seen = new Uint8Array(chances.length);

  function join(blob: number[], index: number) {
    if (chances[index]! <= threshold || seen[index]) return;
    seen[index] = 1;
    blob.push(index);
  }

  function grow(seed: number): number[] {
    const blob: number[] = [];
    join(blob, seed);
    for (const index of blob) {
      if (index % width > 0) join(blob, index - 1);
      if (index % width < width - 1) join(blob, index + 1);
      if (index >= width) join(blob, index - width);
      if (index + width < chances.length) join(blob, index + width);
    }
    return blob;
  }

  const blobs: number[][] = [];
  const count = (within ?? chances).length;
  for (let at = 0; at < count; at++) {
    const seed = within ? within[at]! : at;
    if (chances[seed]! > threshold && !seen[seed]) blobs.push(grow(seed));
  }
  return blobs.filter((blob) => blob.length >= MIN_PIXELS);
}
