import { edgeTrust, type Slot } from './strand';

/** The same printed character in two strands, or one that only one of them has. */
export type Pair = [Slot | undefined, Slot | undefined];

export interface Overlap {
  /** Roughly the number of characters that agree, less those that do not. */
  score: number;
  /** What one strand has before the other starts. */
  before: Pair[];
  shared: Pair[];
  after: Pair[];
}

const MISMATCH_COST = 1.5;
const GAP_COST = 1.2;
const SPACE_WORTH = 0.2;
const MARK_WORTH = 0.5;

const TAKE_A = 1;
const TAKE_B = 2;

export const isPrinted = (slot?: Slot): slot is Slot =>
  !!slot && slot.char !== ' ' && !slot.isOutvoted;
export const isLetterOrDigit = (slot?: Slot) => /[\p{L}\p{N}]/u.test(slot?.char ?? '');
export const hasDigit = (pair: Pair) => pair.some((slot) => /\d/.test(slot?.char ?? ''));

function worthOf(slot: Slot): number {
  if (!isPrinted(slot)) return SPACE_WORTH;
  return isLetterOrDigit(slot) ? 1 : MARK_WORTH;
}

/** Either end of a strand may be a bottle's edge, so a misreading there costs little. */
const weigh = (slot: Slot, at: number, slots: Slot[]) => ({
  code: slot.shape.charCodeAt(0),
  worth: worthOf(slot),
  gapCost: GAP_COST * worthOf(slot) * slot.confidence,
  mismatchCost: MISMATCH_COST * slot.confidence * edgeTrust(Math.min(at, slots.length - 1 - at)),
});

/** An edit distance in which overhang is free: where the best path ends, and its steps. */
function align(a: Slot[], b: Slot[]) {
  const columns = b.map(weigh);
  const scores = new Float64Array(b.length);
  const steps = new Uint8Array(a.length * b.length);
  let end = { score: 0, i: a.length, j: 0 };
  a.map(weigh).forEach((x, i) => {
    let diagonal = 0;
    let score = 0;
    let j = 0;
    for (const y of columns) {
      const above = scores[j] ?? 0;
      const likeness = x.code === y.code ? 1 : -Math.min(x.mismatchCost, y.mismatchCost);
      const paired = diagonal + likeness * Math.max(x.worth, y.worth);
      const onlyA = above - x.gapCost;
      score = Math.max(paired, onlyA, score - y.gapCost);
      steps[i * b.length + j] =
        score === paired ? TAKE_A | TAKE_B : score === onlyA ? TAKE_A : TAKE_B;
      scores[j++] = score;
      diagonal = above;
      if (score > end.score && (i + 1 === a.length || j === b.length)) end = { score, i: i + 1, j };
    }
  });
  return { end, stepTo: (i: number, j: number) => steps[(i - 1) * b.length + j - 1] ?? 0 };
}

const unpaired = (a: Slot[], b: Slot[]) => [
  ...a.map((slot): Pair => [slot, undefined]),
  ...b.map((slot): Pair => [undefined, slot]),
];

/** The best way to lay two strands over each other. */
export function overlapOf(a: Slot[], b: Slot[]): Overlap {
  const { end, stepTo } = align(a, b);
  const shared: Pair[] = [];
  let { i, j } = end;
  while (i > 0 && j > 0) {
    const step = stepTo(i, j);
    shared.unshift([step & TAKE_A ? a[--i] : undefined, step & TAKE_B ? b[--j] : undefined]);
  }
  return {
    score: end.score,
    before: unpaired(a.slice(0, i), b.slice(0, j)),
    shared,
    after: unpaired(a.slice(end.i), b.slice(end.j)),
  };
}
