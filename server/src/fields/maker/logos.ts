import { spansOf } from '@/core/matches';

import { onLine, wholeOf, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { ramp } from '../ramp';
import { lengthOf } from '../wording/spans';
import { findCompanyWords } from './companies';

interface Logo {
  /** Its name, and the line of business where that is set on a line of its own. */
  excerpts: [Excerpt, ...Excerpt[]];
  /** From 0 to 1. */
  atHeadOrFoot: number;
}

/** Up to three words that share their line with no more than a code or a trade mark sign. */
const WORD_MARK =
  /(?<=^(?:\S*\d\S{3,} )?\W?)\p{L}[\p{L}&-]{2,}(?: [\p{L}&-]+){0,2}(?=[^\w:]?(?: \S*\d\S{3,})?$)/gu;

const PROSE = /\S \p{Ll}/u;

const isTradeWord = ({ text }: LabelLine) =>
  findCompanyWords(text).some((word) => lengthOf(word) >= text.length - 1);

/** Words that stand by themselves, as a maker's logo does. */
export function findLogos({ lines, captions, wording }: Label): Logo[] {
  const worded = lines.filter(({ remoteness, text }) => remoteness < 0.3 && /\p{L}{3}/u.test(text));
  return worded.flatMap((line, position) => {
    if (
      onLine(line, [...captions, ...wording]).length > 0 ||
      isTradeWord(line) ||
      PROSE.test(line.text)
    )
      return [];
    const trade = worded
      .slice(position + 1, position + 2)
      .filter(isTradeWord)
      .map(wholeOf);
    const atHeadOrFoot = Math.max(
      ramp(position, 3, 0.5),
      0.8 * ramp(worded.length - position, 5, 2),
    );
    return spansOf(WORD_MARK, line.text).map((span): Logo => ({
      excerpts: [{ line, ...span }, ...trade],
      atHeadOrFoot,
    }));
  });
}
