import { spansOf } from '@/core/matches';
import { findPrintedSizes } from '@/core/quantity';

import { partition } from '../../transcript/statistics';
import { takesWords, type Caption } from '../label/captions';
import { onLine, textOf, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { clarityOf, isFaint } from '../label/legibility';
import { findCompanyWords } from '../maker/companies';
import { blanked } from '../wording/spans';
import { nameWordsOf, type NameWord } from './nameWords';

/** A run of words that no caption, code, size, grade or maker accounts for. */
export interface Piece extends Excerpt {
  text: string;
  words: NameWord[];
  clarity: number;
  /** Words whose every letter was read beyond doubt. */
  clearWords: string[];
  /** Its line is a hazard statement, a direction or other small print. */
  isBoilerplate: boolean;
  isCompany: boolean;
  /** Its line is a row of a table of impurities or ingredients. */
  isMeasured: boolean;
}

/** A purity and all after it. A lower percentage is a strength, which belongs to the name. */
const PURITY = /(?:[,;] ?|[≥>]=? ?|\bmin\.? ?|\b(?=9[7-9]))[\d.,+ -]*\d\+? ?%.*/gi;
const DETAILS = /\bfor \d.*|, ?\d[\d.,± ]*(?:[mµu]?g|U) ?\/.*|\bw\/o? .*/g;
const TRADE_MARK = /[®™©@?"]|(?<=\p{Ll}) ?T ?M\b| TM\b|(?<=\p{L}{3})TM(?=\d)/gu;
const RUN = /[\p{L}\d([][^\t]*[\p{L}\d)\]%+-]/gu;
const MEASURED = /[<≤=]|^±|\b0[.,]0\d* ?%|\bmax\b|\b[mfp]\.[mw]\.|^\d\. ?[a-z]|\.{3}|\[[+-]\]/i;
/** In print this large, a word such as "Dissolved" or "Density" may well be part of a name. */
const HEADLINE_SIZE = 1.1;
const BEYOND_DOUBT = 0.97;
const ADDRESS = /www|@\w|\.com\b/i;

/** Many captions are also words of names: "Cas9 Control Pack", "Buffer pH 7.00". */
function actsAsCaption(caption: Caption): boolean {
  const [before, after] = [
    caption.line.text.slice(0, caption.start),
    caption.line.text.slice(caption.end),
  ];
  if (/^(?:pH|COD|SDS)$/i.test(textOf(caption))) return false;
  return (
    /^\W*[:#]|^\W*\S*\d\S*\d/.test(after) ||
    !/\p{L}{3}/u.test(before + after) ||
    takesWords(caption)
  );
}

/** In "Technical Buffer" the first word is part of the name, not a grade. */
function describesProduct({ line, start, end }: Excerpt): boolean {
  return (
    start === 0 &&
    nameWordsOf(line.text.slice(end))[0]?.known?.kind === 'product' &&
    !/^\W*reagent/i.test(line.text.slice(end))
  );
}

/** The pieces of a line, apart from what `taken` has already explained. */
export function piecesOf(line: LabelLine, label: Label, taken: Excerpt[]): Piece[] {
  const captions = onLine(line, label.captions).filter(actsAsCaption);
  const values = onLine(line, label.slots).filter(
    ({ caption, start }) =>
      captions.includes(caption) &&
      caption.kind !== 'name' &&
      (caption.kind !== 'perhapsCatalog' || /^\S*\d\d/.test(line.text.slice(start))),
  );
  const [grades, boilerplate] = partition(
    onLine(line, label.wording),
    ({ kind }) => kind === 'grade',
  );
  if (boilerplate.length > 0 && line.size < HEADLINE_SIZE) return [];
  const rest = blanked(line.text, [
    ...captions,
    ...values,
    ...onLine(line, taken),
    ...grades.filter((grade) => !describesProduct(grade)),
    ...findPrintedSizes(line.text),
    ...spansOf(PURITY, line.text),
    ...spansOf(DETAILS, line.text),
  ]);
  const clearWords = spansOf(/\p{L}{5,}/gu, rest)
    .map((span) => ({ line, ...span }))
    .filter((word) => !isFaint(word, BEYOND_DOUBT))
    .map(textOf);
  return spansOf(RUN, rest)
    .map((span) => {
      const text = rest
        .slice(span.start, span.end)
        .replace(TRADE_MARK, ' ')
        .replace(/ +/g, ' ')
        .trim();
      const isCompany =
        ADDRESS.test(line.text) || findCompanyWords(text).some(({ length }) => length > 2);
      return {
        line,
        ...span,
        text,
        words: nameWordsOf(text),
        clarity: clarityOf({ line, ...span }),
        clearWords,
        isBoilerplate: boilerplate.length > 0,
        isMeasured: MEASURED.test(rest),
        isCompany,
      };
    })
    .filter(({ words }) => words.length > 0);
}
