import { isPrinted } from './overlap';
import type { Strand } from './strand';

export interface Spot {
  strand: Strand;
  offset: number;
}

/** The same few characters in two views: probably one spot on the label. */
export interface Anchor {
  fixed: Spot;
  moving: Spot;
  weight: number;
}

const SEED_LENGTH = 3;
/** A run of characters that is all over a label says nothing about place. */
const SEED_MAX_REPEATS = 4;

const heaviestFirst = (a: { weight: number }, b: { weight: number }) => b.weight - a.weight;

function seedsOf(strands: Strand[]): Map<string, Spot[]> {
  const seeds = new Map<string, Spot[]>();
  for (const strand of strands) {
    const slots = strand.slots.filter(isPrinted);
    const shapes = slots.map(({ shape }) => shape).join('');
    slots.forEach(({ offset }, at) => {
      const seed = shapes.slice(at, at + SEED_LENGTH);
      if (seed.length < SEED_LENGTH && at > 0) return;
      const places = seeds.get(seed);
      if (places) places.push({ strand, offset });
      else seeds.set(seed, [{ strand, offset }]);
    });
  }
  return seeds;
}

/** One anchor for each two strands with some text in common, the heaviest first. */
export function anchorsBetween(fixed: Strand[], moving: Strand[]): Anchor[] {
  const movingSeeds = seedsOf(moving);
  const hits = [...seedsOf(fixed)].flatMap(([seed, places]) => {
    const others = movingSeeds.get(seed) ?? [];
    const repeats = Math.max(places.length, others.length);
    if (repeats > SEED_MAX_REPEATS) return [];
    return places.flatMap((a) => others.map((b) => ({ a, b, weight: 1 / repeats })));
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
