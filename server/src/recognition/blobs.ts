import type { Point } from '@/core/contract';

/** For each pixel, the chance that it lies in the core of a line of print. */
export interface TextMap {
  width: number;
  height: number;
  chances: Float32Array;
}

const PIXEL_THRESHOLD = 0.1;
const MIN_MEAN_CHANCE = 0.35;
const MIN_PIXELS = 12;

/** The connected patches of likely print, as pixel centres. */
export function findBlobs({ width, chances }: TextMap): Point[][] {
  const seen = new Uint8Array(chances.length);
  const blobs: Point[][] = [];
  let members: number[] = [];
  const visit = (index: number) => {
    if (seen[index] !== 0 || chances[index]! <= PIXEL_THRESHOLD) return;
    seen[index] = 1;
    members.push(index);
  };
  for (let seed = 0; seed < chances.length; seed++) {
    visit(seed);
    if (members.length === 0) continue;
    let total = 0;
    for (const index of members) {
      total += chances[index]!;
      if (index % width > 0) visit(index - 1);
      if (index % width < width - 1) visit(index + 1);
      visit(index - width);
      visit(index + width);
    }
    if (members.length >= MIN_PIXELS && total / members.length >= MIN_MEAN_CHANCE) {
      blobs.push(members.map((index) => [(index % width) + 0.5, Math.floor(index / width) + 0.5]));
    }
    members = [];
  }
  return blobs;
}
