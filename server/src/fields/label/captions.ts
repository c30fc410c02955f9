import { CAPTIONS, type CaptionKind } from '../../knowledge/captions';
import { byHeading, phraseFinder } from '../wording/phraseFinder';
import { overlaps, spansOf } from '../wording/spans';
import type { Excerpt, LabelLine } from './excerpt';

export interface Caption extends Excerpt {
  kind: CaptionKind;
  /** From 0 to 1: how surely these words are a caption. */
  certainty: number;
}

const findListed = phraseFinder(byHeading(CAPTIONS));

/** The commonest captions are too short for the usual tolerance, so their slips are spelled out. */
const DAMAGED: [CaptionKind, RegExp][] = [
  ['lot', /(?:\b(?:[L1I][aceuno0]?[t1lf]|L[o0][a-z]?|[a-z]ot)|^o?t) ?(?:[#:]|No\b)/gi],
  ['lot', /\b(?:B[a-z]tch|Ba[a-z]?ch|Bat[a-z]?h|Batc[a-z]?|[^lmwcp ]?atch)\b(?= ?[#:.])/gi],
  ['lot', /^(?:[LI[]?[O0]T|L[O0CDQ][TI1]?)(?= |$)/g],
  ['catalog', /^(?:[A-Z]?EF|RE[A-Z]?|R[A-Z]F|C?a[tl]\.)(?= |$)/g],
  ['expiry', /\b(?:[a-z]?xp|E[a-z]p|Ex[a-z]?)(?= ?[.:])/gi],
  ['batchCode', /\bP[CO0]{1,2}[a-z]?de\b/gi],
];
const DAMAGED_CERTAINTY = 0.65;
const CERTAINTY_LOST_PER_SLIP = 0.15;

/** In "after the EXP date marked on the foil", the words caption nothing. */
const isInSentence = ({ line, end }: Excerpt) =>
  /^\.? \p{Ll}{2,} \p{Ll}{2,}/u.test(line.text.slice(end));

/** The captions in a line, from left to right. */
export function findCaptions(line: LabelLine): Caption[] {
  const captions = findListed(line.text).map(({ meaning, length, slips, start, end }) => {
    const isTerse = length <= 2 && !/^[^ -~]|^.{2,4} ?[:#]/.test(line.text.slice(start));
    const certainty = (isTerse ? 0.8 : 1) - CERTAINTY_LOST_PER_SLIP * slips;
    return { line, start, end, kind: meaning, certainty };
  });
  for (const [kind, pattern] of DAMAGED) {
    for (const span of spansOf(pattern, line.text)) {
      if (captions.some((caption) => overlaps(caption, span) && caption.start <= span.start))
        continue;
      captions.push({ line, ...span, kind, certainty: DAMAGED_CERTAINTY });
    }
  }
  return captions
    .sort((a, b) => a.start - b.start)
    .filter((caption, index, all) => caption.start >= (all[index - 1]?.end ?? 0))
    .filter((caption) => !isInSentence(caption));
}
