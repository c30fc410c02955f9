import type { Span } from '@/core/contract';
import { findPrintedDates } from '@/core/expiry';
import { spansOf } from '@/core/matches';
import { findPrintedSizes } from '@/core/quantity';

import { NOT_A_CODE, NUMBERS_IN_CONTEXT } from '../../knowledge/decoys';
import { onLine, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { listedWord } from '../wording/lexicon';
import { blanked, covers, lengthOf, overlaps } from '../wording/spans';

/** A run of print that has the form of a code. */
export interface PrintedCode extends Excerpt {
  text: string;
  /** It has the form or the setting of some other number: CAS, phone, formula, size. */
  isDecoy: boolean;
  isDate: boolean;
  /** More groups of characters stand right beside it. */
  isPartial: boolean;
  /** How many words share its line, captions aside. */
  wordsAround: number;
}

const TOKEN =
  /[A-Za-z\d]+(?:(?:[-./_]|(?<=\d),(?=\d)| -(?=\w)|(?<=\d)- (?=\d))[A-Za-z\d]+|\([A-Z]{1,3}\d?\)[A-Z\d]*)*/g;
/** No container holds 230714 grams: "230714G" is a code. */
const ODD_AMOUNT = /^\d{2,}[1-9]\d[A-Z]+$|^\d{3,}[1-9][A-Z]+$/;
const MOST_GROUPS = 4;

const spellsWord = (text: string) => text.match(/[A-Z]{5,}/g)?.some(listedWord) ?? false;

function codesIn(line: LabelLine, { captions, wording }: Label): PrintedCode[] {
  // A letter pair such as "BN" or "UN" may be a caption or the start of a code.
  const clear = onLine(line, captions).filter(
    ({ certainty, end }) => certainty > 0.8 || !/^\w-?\w/.test(line.text.slice(end - 1)),
  );
  const rest = blanked(line.text, clear);
  const [sizes, dates] = [findPrintedSizes(rest), findPrintedDates(rest)];
  const others = NUMBERS_IN_CONTEXT.flatMap((pattern) => spansOf(pattern, line.text));
  const wordsAround = rest.match(/\p{L}\p{Ll}{2,}|\b\p{Lu}{4,}\b/gu)?.length ?? 0;

  const tokens = spansOf(TOKEN, rest)
    .map((span) => ({ ...span, text: rest.slice(span.start, span.end) }))
    .filter(
      (token) =>
        /\d|^[A-Z/()-]+$/.test(token.text) &&
        (ODD_AMOUNT.test(token.text) || !sizes.some((size) => covers(size, token))),
    );
  const adjoin = (index: number) => {
    const [left, right] = [tokens[index], tokens[index + 1]];
    return Boolean(left && right && rest.slice(left.end, right.start) === ' ');
  };
  const isLastLetterGroup = (token: Span) =>
    token.end === rest.length &&
    lengthOf(token) <= 4 &&
    !onLine(line, wording).some((word) => overlaps(word, token));
  const isGroup = (index: number) => {
    const token = tokens[index];
    return Boolean(
      token &&
      (/\d|^[A-Z]{1,2}$/.test(token.text) || isLastLetterGroup(token)) &&
      !dates.some((date) => overlaps(date, token)),
    );
  };

  return tokens.flatMap(({ start }, first) => {
    const codes: PrintedCode[] = [];
    for (const [extra, { end }] of tokens.slice(first, first + MOST_GROUPS).entries()) {
      const [last, span, text] = [first + extra, { start, end }, rest.slice(start, end)];
      codes.push({
        line,
        ...span,
        text: text.replace(/ ?- ?/g, '-'),
        isDecoy:
          spellsWord(text) ||
          NOT_A_CODE.some((form) => form.test(text)) ||
          others.some((o) => overlaps(o, span)),
        isDate: dates.some((date) => covers(date, span) || (extra > 0 && overlaps(date, span))),
        isPartial: (adjoin(first - 1) && isGroup(first - 1)) || (adjoin(last) && isGroup(last + 1)),
        wordsAround,
      });
      if (!adjoin(last)) break;
    }
    return codes;
  });
}

export const findPrintedCodes = (label: Label) =>
  label.lines
    .filter((line) => /\d|[A-Z]-[A-Z]/.test(line.text) || onLine(line, label.slots).length > 0)
    .flatMap((line) => codesIn(line, label));
