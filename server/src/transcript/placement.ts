import { bestBy, mean, sum } from './statistics';
import type { Strand } from './strand';

/** The same few characters in two views: probably one spot on the label. */
export interface Anchor {
  fixed: Strand;
  moving: Strand;
  fixedOffset: number;
  movingOffset: number;
  weight: number;
}

/** What takes one view's flat coordinates to another's. */
export interface Placement {
  scale: number;
  right: number;
  down: number;
}

const SEED_LENGTH = 3;
/** A run of characters that is all over a label says nothing about place. */
const SEED_MAX_REPEATS = 4;
const ANCHORS_TRIED = 10;
const SCALE_TOLERANCE = 0.35;
// In line heights. Places along a row are the less sure, since a bottle's curve squeezes them.
export const ROW_SLACK = 0.6;
export const ALONG_SLACK = 4;

function seedsOf(strands: Strand[]) {
  const seeds = new Map<string, { strand: Strand; offset: number }[]>();
  for (const strand of strands) {
    const slots = strand.slots.filter((slot) => slot.char !== ' ' && !slot.isOutvoted);
    const shapes = slots.map(({ shape }) => shape).join('');
    for (const [at, { offset }] of slots
      .slice(0, Math.max(1, slots.length + 1 - SEED_LENGTH))
      .entries()) {
      const seed = shapes.slice(at, at + SEED_LENGTH);
      const places = seeds.get(seed) ?? [];
      if (places.length < SEED_MAX_REPEATS) seeds.set(seed, [...places, { strand, offset }]);
    }
  }
  return seeds;
}

/** One anchor for each two strands with some text in common, the heaviest first. */
export function anchorsBetween(fixed: Strand[], moving: Strand[]): Anchor[] {
  const movingSeeds = seedsOf(moving);
  const anchors = new Map(fixed.map((strand) => [strand, new Map<Strand, Anchor>()]));
  for (const [seed, places] of seedsOf(fixed)) {
    for (const a of places) {
      const own = anchors.get(a.strand);
      for (const b of movingSeeds.get(seed) ?? []) {
        const anchor = own?.get(b.strand) ?? {
          fixed: a.strand,
          moving: b.strand,
          fixedOffset: a.offset,
          movingOffset: b.offset,
          weight: 0,
        };
        anchor.weight++;
        own?.set(b.strand, anchor);
      }
    }
  }
  return [...anchors.values()]
    .flatMap((own) => [...own.values()])
    .sort((a, b) => b.weight - a.weight);
}

const heightRatio = ({ fixed, moving }: Anchor) => fixed.box.height / moving.box.height;

/** Rows far apart give the scale better than the height of the print does. */
function placementThrough(a: Anchor, b: Anchor): Placement {
  const byHeight = mean([a, b].map(heightRatio));
  const byRows =
    (a.fixed.box.middle - b.fixed.box.middle) / (a.moving.box.middle - b.moving.box.middle);
  const scale = Math.abs(byRows / byHeight - 1) < SCALE_TOLERANCE ? byRows : byHeight;
  return {
    scale,
    right: a.fixedOffset - scale * a.movingOffset,
    down: a.fixed.box.middle - scale * a.moving.box.middle,
  };
}

function supportFrom(anchor: Anchor, { scale, right, down }: Placement): number {
  const { middle, height } = anchor.fixed.box;
  const offRow = (scale * anchor.moving.box.middle + down - middle) / height / ROW_SLACK;
  const offAlong =
    (scale * anchor.movingOffset + right - anchor.fixedOffset) / height / ALONG_SLACK;
  return (anchor.weight * Math.max(0, 1 - offRow ** 2)) / (1 + offAlong ** 2);
}

/** The placement that lays the most anchors on each other. */
export function bestPlacement(anchors: Anchor[]) {
  const tried = anchors.slice(0, ANCHORS_TRIED);
  const placements = tried.flatMap((a) => tried.map((b) => placementThrough(a, b)));
  return bestBy(
    placements.map((placement) => ({
      placement,
      support: sum(anchors.map((anchor) => supportFrom(anchor, placement))),
    })),
    ({ support }) => support,
  );
}

/** For a view that shows another part of the container: well clear, below the rest. */
export function placementBelow(fixed: Strand[], moving: Strand[]): Placement {
  const bottom = Math.max(...fixed.map(({ box }) => box.middle + 3 * box.height));
  const top = Math.min(...moving.map(({ box }) => box.middle - 3 * box.height));
  return { scale: 1, right: 0, down: bottom - top };
}

export function moved(strands: Strand[], { scale, right, down }: Placement): Strand[] {
  return strands.map(({ text, slots, box }) => ({
    text,
    slots: slots.map((slot) => ({ ...slot, offset: scale * slot.offset + right })),
    box: {
      left: scale * box.left + right,
      right: scale * box.right + right,
      middle: scale * box.middle + down,
      height: scale * box.height,
    },
  }));
}
