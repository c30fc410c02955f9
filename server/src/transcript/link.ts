import { disagreeClearly } from './disagreement';
import { elect } from './elect';
import { hasDigit, isPrinted, overlapOf, type Overlap, type Pair } from './overlap';
import { ALONG_SLACK, ROW_SLACK } from './placement';
import { mean } from './statistics';
import type { Slot, Strand } from './strand';

/** Two strands that are the same printed line. */
export interface Link {
  a: Strand;
  b: Strand;
  overlap: Overlap;
  strength: number;
  /** Otherwise it is the same text where the placement of the views does not expect it. */
  isInPlace: boolean;
}

type Match = [Slot, Slot];

const MIN_AGREEMENT = 0.5;
/** The same text in another place is a repeat only if it is nearly exact, and whole or long. */
const REPEAT = { agreement: 0.85, score: 10 };
/** A splice makes text that no view shows, so its seam must score beyond chance. */
const SEAM_SCORE = { inWord: 1.5, inCode: 2.5 };
/** Each point of score lets a line lie this many line heights further off its row. */
const SLACK_PER_POINT = 0.02;
/** The score that earns the usual slack along the row. */
const FAIR_SCORE = 4;

/** What one photo shows twice is printed twice, though two of its runs may share an end. */
function isPrintedTwice(matches: Match[]): boolean {
  const onOnePhoto = matches.filter(([x, y]) =>
    x.votes.some(({ image }) => y.votes.some((vote) => vote.image === image)),
  );
  return onOnePhoto.length >= Math.min(2, matches.length);
}

/** One strand starts the line and the other ends it. */
const isSplice = ({ before: [first], after: [last] }: Overlap) =>
  !!first && !!last && !first[0] !== !last[0];

/** A run of one character could overlap by any amount. */
function hasSureSeam({ score, shared }: Overlap, matches: Match[]): boolean {
  const isVaried = new Set(matches.map(([{ shape }]) => shape)).size > 1;
  return isVaried && score >= (shared.some(hasDigit) ? SEAM_SCORE.inCode : SEAM_SCORE.inWord);
}

function isRepeat(overlap: Overlap, agreement: number): boolean {
  const isWhole = overlap.before.length + overlap.after.length === 0;
  return (
    agreement >= REPEAT.agreement &&
    !isSplice(overlap) &&
    (isWhole || overlap.score >= REPEAT.score)
  );
}

/** The more text two strands share, the less exactly they need to lie on each other. */
export function linkBetween(a: Strand, b: Strand): Link | undefined {
  const overlap = overlapOf(a.slots, b.slots);
  const { score, shared } = overlap;
  const printed = shared.filter((pair) => pair.some(isPrinted));
  const matches = printed.flatMap(([x, y]): Match[] => (x && x.shape === y?.shape ? [[x, y]] : []));
  const agreement = matches.length / printed.length;
  if (matches.length === 0 || agreement < MIN_AGREEMENT) return undefined;
  if (disagreeClearly(overlap) || isPrintedTwice(matches)) return undefined;
  if (isSplice(overlap) && !hasSureSeam(overlap, matches)) return undefined;

  const height = Math.max(a.box.height, b.box.height);
  const offRow = Math.abs(a.box.middle - b.box.middle) / height;
  const offAlong =
    Math.abs(mean(matches.map(([x, y]) => x.offset - y.offset))) / height / ALONG_SLACK;
  const isInPlace =
    offRow < ROW_SLACK + SLACK_PER_POINT * score && offAlong ** 2 < score / FAIR_SCORE;
  if (!isInPlace && !isRepeat(overlap, agreement)) return undefined;
  return {
    a,
    b,
    overlap,
    isInPlace,
    strength: score / (1 + (offRow / ROW_SLACK) ** 2 + offAlong ** 2),
  };
}

export function joined({ a, b, overlap: { before, shared, after } }: Link): Strand {
  const ballots = [...before, ...shared, ...after].map((pair) => {
    const slots = pair.filter((slot) => slot !== undefined);
    return { votes: slots.flatMap(({ votes }) => votes), offset: slots[0]?.offset ?? 0 };
  });
  const ownerOf = ([overhang]: Pair[]) => (overhang?.[1] ? b : a);
  return elect(ballots, {
    ...a.box,
    left: ownerOf(before).box.left,
    right: ownerOf(after).box.right,
  });
}
