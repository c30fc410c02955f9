import { disagreeClearly } from './disagreement';
import { hasDigit, isPrinted, overlapOf, type Overlap } from './overlap';
import { ALONG_SLACK, ROW_SLACK } from './placement';
import { mean } from './statistics';
import { elect, type Strand } from './strand';

/** Two strands that are the same printed line. */
export interface Link {
  a: Strand;
  b: Strand;
  overlap: Overlap;
  strength: number;
}

const MIN_AGREEMENT = 0.5;
/** The same text in another place is a repeat only if it is nearly exact, and whole or long. */
const REPEAT_AGREEMENT = 0.85;
const REPEAT_LENGTH = 10;
/** Each character in common allows a line this many line heights further off its row. */
const SLACK_PER_MATCH = 0.05;

const pairsOf = ({ before, shared, after }: Overlap) => [...before, ...shared, ...after];

export function linkBetween(a: Strand, b: Strand): Link | undefined {
  const overlap = overlapOf(a.slots, b.slots);
  const { score, before, shared, after } = overlap;
  const printed = shared.filter((pair) => pair.some(isPrinted));
  const matches = printed.flatMap(([x, y]) => (x && x.shape === y?.shape ? [{ x, y }] : []));
  const agreement = matches.length / printed.length;
  if (score <= 0 || agreement < MIN_AGREEMENT || disagreeClearly(overlap)) return undefined;

  // What one photo shows twice is printed twice.
  const seenTwice = matches.filter(({ x, y }) =>
    x.votes.some(({ image }) => y.votes.some((vote) => vote.image === image)),
  );
  if (seenTwice.length >= Math.min(2, matches.length)) return undefined;

  // A splice makes text that no view shows, so its seam must be beyond chance.
  const isSplice = before.length > 0 && after.length > 0 && !before[0]?.[0] !== !after[0]?.[0];
  const seam = new Set(matches.map(({ x }) => x.shape)).size;
  if (isSplice && (seam < 2 || score < (shared.some(hasDigit) ? 2.5 : 1.5))) return undefined;

  const height = Math.max(a.box.height, b.box.height);
  const offRow = Math.abs(a.box.middle - b.box.middle) / height;
  const offAlong = Math.abs(mean(matches.map(({ x, y }) => x.offset - y.offset))) / height;
  const isInPlace =
    offRow < ROW_SLACK + SLACK_PER_MATCH * score && offAlong < ALONG_SLACK * Math.sqrt(score / 4);
  const isWhole = before.length + after.length === 0;
  const isRepeat =
    !isSplice && agreement >= REPEAT_AGREEMENT && (isWhole || score >= REPEAT_LENGTH);
  if (!isInPlace && !isRepeat) return undefined;
  return { a, b, overlap, strength: score / (1 + offRow + offAlong / ALONG_SLACK) };
}

export function joined({ a, b, overlap }: Link): Strand {
  const ballots = pairsOf(overlap).map((pair) => {
    const slots = pair.filter((slot) => slot !== undefined);
    return { votes: slots.flatMap(({ votes }) => votes), offset: slots[0]?.offset ?? 0 };
  });
  const [startsFirst, endsLast] = [overlap.before, overlap.after].map(([pair]) =>
    pair?.[1] ? b : a,
  );
  return elect(ballots, {
    ...a.box,
    left: (startsFirst ?? a).box.left,
    right: (endsLast ?? a).box.right,
  });
}
