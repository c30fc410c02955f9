import { findPrintedSizes } from '@/core/quantity';

import type { Excerpt, LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { blanked, spansOf } from '../wording/spans';
import { nameWordsOf, type NameWord } from './nameWords';

/** A run of words that no caption, code, size, grade or maker accounts for. */
export interface Piece extends Excerpt {
  text: string;
  words: NameWord[];
}

/** A purity and all after it. A lower percentage is a strength, which belongs to the name. */
const PURITY = /(?:[,;] ?|[≥>]=? ?|\bmin\.? ?|\b(?=9\d))[\d.,+ -]*\d\+? ?%.*/gi;
const PURPOSE = /\bfor \d.*/g;
const TRADE_MARK = /[®™©@?"]|(?<=\p{Ll}) ?T ?M\b| TM\b/gu;
const RUN = /[\p{L}\d([][^\t]*[\p{L}\d)\]%+-]/gu;
/** Captions that are also words of names: "Buffer pH 7", "DPD No. 1". */
const PART_OF_NAMES = /^(?:pH|No|SDS|C\.?[Il1]|Box)$/i;

/** The pieces of a line, apart from what `taken` has already explained. */
export function piecesOf(line: LabelLine, label: Label, taken: Excerpt[]): Piece[] {
  const onLine = <T extends Excerpt>(excerpts: T[]) =>
    excerpts.filter((found) => found.line === line);
  const captions = onLine(label.captions).filter(
    ({ start, end }) => !PART_OF_NAMES.test(line.text.slice(start, end)),
  );
  const values = onLine(label.slots).filter(
    ({ caption, start }) =>
      captions.includes(caption) &&
      caption.kind !== 'name' &&
      (caption.kind !== 'perhapsCatalog' || /^\S*\d/.test(line.text.slice(start))),
  );
  const rest = blanked(line.text, [
    ...captions,
    ...values,
    ...onLine(taken),
    ...onLine(label.wording).filter(({ kind }) => kind === 'grade'),
    ...findPrintedSizes(line.text),
    ...spansOf(PURITY, line.text),
    ...spansOf(PURPOSE, line.text),
  ]);
  return spansOf(RUN, rest)
    .map((span) => {
      const text = rest
        .slice(span.start, span.end)
        .replace(TRADE_MARK, ' ')
        .replace(/ +/g, ' ')
        .trim();
      return { line, ...span, text, words: nameWordsOf(text) };
    })
    .filter(({ words }) => words.length > 0);
}
