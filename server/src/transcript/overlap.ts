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

export const isPrinted = (slot?: Slot): slot is Slot =>
  !!slot && slot.char !== ' ' && !slot.isOutvoted;
export const isLetterOrDigit = (slot?: Slot) => /[\p{L}\p{N}]/u.test(slot?.char ?? '');
export const hasDigit = (pair: Pair) => pair.some((slot) => /\d/.test(slot?.char ?? ''));

/** Either end of a strand may be a bottle's edge, so a difference there costs little. */
function weigh(slots: Slot[]) {
  return slots.map((slot, at) => ({
    slot,
    worth:
      slot.char === ' ' || slot.isOutvoted ? SPACE_WORTH : isLetterOrDigit(slot) ? 1 : MARK_WORTH,
    trust: slot.confidence * edgeTrust(Math.min(at, slots.length - 1 - at)),
  }));
}

interface Path {
  score: number;
  start: [number, number];
  pair?: Pair;
  previous?: Path;
}

const startAt = (i: number, j: number): Path => ({ score: 0, start: [i, j] });

const unpaired = (a: Slot[], b: Slot[]) => [
  ...a.map((slot): Pair => [slot, undefined]),
  ...b.map((slot): Pair => [undefined, slot]),
];

/** The best way to lay two strands over each other: an edit distance in which overhang is free. */
export function overlapOf(a: Slot[], b: Slot[]): Overlap {
  const columns = weigh(b);
  let best = { path: startAt(a.length, 0), i: a.length, j: 0 };
  let row = columns.map((column, j) => ({ column, path: startAt(0, j + 1) }));

  for (const [i, x] of weigh(a).entries()) {
    let [diagonal, left] = [startAt(i, 0), startAt(i + 1, 0)];
    row = row.map(({ column: y, path: above }, j) => {
      const trust = Math.min(x.trust, y.trust);
      const paired =
        diagonal.score +
        (x.slot.shape === y.slot.shape ? 1 : -MISMATCH_COST * trust) * Math.max(x.worth, y.worth);
      const onlyX = above.score - GAP_COST * x.worth * x.slot.confidence;
      const onlyY = left.score - GAP_COST * y.worth * y.slot.confidence;
      const score = Math.max(paired, onlyX, onlyY);
      const previous = score === paired ? diagonal : score === onlyX ? above : left;
      const pair: Pair = [
        previous === left ? undefined : x.slot,
        previous === above ? undefined : y.slot,
      ];
      const path = { score, start: previous.start, pair, previous };
      const atAnEnd = i === a.length - 1 || j === b.length - 1;
      if (atAnEnd && score > best.path.score) best = { path, i: i + 1, j: j + 1 };
      [diagonal, left] = [above, path];
      return { column: y, path };
    });
  }

  const shared: Pair[] = [];
  for (let step: Path | undefined = best.path; step?.pair; step = step.previous) {
    shared.unshift(step.pair);
  }
  const { score, start } = best.path;
  return {
    score,
    before: unpaired(a.slice(0, start[0]), b.slice(0, start[1])),
    shared,
    after: unpaired(a.slice(best.i), b.slice(best.j)),
  };
}
