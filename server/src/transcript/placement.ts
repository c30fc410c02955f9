import { isPrinted } from './overlap';
import { bestBy, mean, sum } from './statistics';
import type { Strand } from './strand';

interface Spot {
  strand: Strand;
  offset: number;
}

/** The same few characters in two views: probably one spot on the label. */
interface Anchor {
  fixed: Spot;
  moving: Spot;
  weight: number;
}

/** What takes one view's flat coordinates to another's. */
interface Placement {
  scale: number;
  right: number;
  down: number;
}

const SEED_LENGTH = 3;
/** A run of characters that is all over a label says nothing about place. */
const SEED_MAX_REPEATS = 4;
const ANCHORS_TRIED = 12;
const ANCHORS_HEARD = 100;
const PLACEMENTS_OFFERED = 4;
const MIN_SUPPORT = 1.5;
const SCALE_TOLERANCE = 0.35;
// In line heights. Places along a row are the less sure, since a bottle's curve squeezes them.
export const ROW_SLACK = 0.6;
export const ALONG_SLACK = 4;

const heaviestFirst = (a: { weight: number }, b: { weight: number }) => b.weight - a.weight;

function seedsOf(strands: Strand[]) {
  const seeds = new Map<string, Spot[]>();
  for (const strand of strands) {
    const slots = strand.slots.filter(isPrinted);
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
  const hits = [...seedsOf(fixed)].flatMap(([seed, places]) => {
    const others = movingSeeds.get(seed) ?? [];
    const weight = 1 / Math.max(places.length, others.length);
    return places.flatMap((a) => others.map((b) => ({ a, b, weight })));
  });
  // Names recur in several languages, so the rarest seed of each two strands gives their spot.
  const anchors = new Map(fixed.map((strand) => [strand, new Map<Strand, Anchor>()]));
  for (const { a, b, weight } of hits.sort(heaviestFirst)) {
    const own = anchors.get(a.strand);
    const anchor = own?.get(b.strand) ?? { fixed: a, moving: b, weight: 0 };
    own?.set(b.strand, { ...anchor, weight: anchor.weight + weight });
  }
  return [...anchors.values()].flatMap((own) => [...own.values()]).sort(heaviestFirst);
}

const levelOf = ({ strand }: Spot) => strand.box.middle;
const heightOf = ({ strand }: Spot) => strand.box.height;

/** Rows far apart give the scale better than the height of the print does. */
function placementThrough(a: Anchor, b: Anchor): Placement {
  const byHeight = mean([a, b].map(({ fixed, moving }) => heightOf(fixed) / heightOf(moving)));
  const byRows = (levelOf(a.fixed) - levelOf(b.fixed)) / (levelOf(a.moving) - levelOf(b.moving));
  const scale = Math.abs(byRows / byHeight - 1) < SCALE_TOLERANCE ? byRows : byHeight;
  return {
    scale,
    right: a.fixed.offset - scale * a.moving.offset,
    down: levelOf(a.fixed) - scale * levelOf(a.moving),
  };
}

/** From 1 where a placement lays an anchor's two spots on each other, down to 0. */
function closeness({ fixed, moving }: Anchor, { scale, right, down }: Placement): number {
  const offRow = (scale * levelOf(moving) + down - levelOf(fixed)) / heightOf(fixed) / ROW_SLACK;
  const offAlong = (scale * moving.offset + right - fixed.offset) / heightOf(fixed) / ALONG_SLACK;
  return Math.max(0, 1 - offRow ** 2) / (1 + offAlong ** 2);
}

/** The placements that lay the most anchors on each other, each resting on different ones. */
export function likelyPlacements(
  anchors: Anchor[],
  count = PLACEMENTS_OFFERED,
): (Placement & { support: number })[] {
  const tried = count > 0 ? anchors.slice(0, ANCHORS_TRIED) : [];
  const witnesses = anchors.slice(0, ANCHORS_HEARD);
  const placements = tried
    .flatMap((a) => tried.map((b) => placementThrough(a, b)))
    .map((placement) => ({
      ...placement,
      support: sum(witnesses.map((anchor) => anchor.weight * closeness(anchor, placement))),
    }));
  const best = bestBy(placements, ({ support }) => support);
  if (!best || best.support < MIN_SUPPORT) return [];
  const unexplained = anchors.filter((anchor) => closeness(anchor, best) < 0.5);
  return [best, ...likelyPlacements(unexplained, count - 1)];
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
