import type { LabelReading, Span } from '../contract';
import { spansOf } from '../matches';
import type { ReviewField, ScanValues } from '../scan';
import { fieldValue, isCode, REVIEW_FIELDS } from './fields';
import { spanOfText } from './rawTextPlaces';
import { evidenceFor, valuesRead } from './readField';

// A caption is a word of its own even where no space was read after it: Lot:, Cat#, No., 批号.
const WORD = /\p{L}{2,}\.(?=\d)|[\u3040-\u9fff]+(?=\w)|[^\s:#：]+[:#：]*|[:#：]+/gu;

export function rowsOf(rawText: string): Span[] {
  return spansOf(/\S.*/g, rawText, 0);
}

export function wordsOf(rawText: string, row: Span): Span[] {
  return spansOf(WORD, rawText.slice(row.start, row.end), row.start);
}

/** Words of the raw text as one value, with a space only where they were apart. */
export function joinWords(rawText: string, words: Span[]): string {
  const parts = words.map(({ start, end }, index) => {
    const gap = words[index - 1]?.end === start ? '' : ' ';
    return gap + rawText.slice(start, end);
  });
  return parts.join('').trim().replace(/[,;]$/, '');
}

/** What a field takes from a row when no word is picked: for a code, all but its caption. */
export function wordsFor(field: ReviewField, rawText: string, words: Span[]): Span[] {
  const first = words.findIndex(({ start, end }) => /\d/.test(rawText.slice(start, end)));
  return isCode(field) && first > 0 ? words.slice(first) : words;
}

/** The parts of a reading's raw text that the given values came from. */
export function sourceSpans(reply: LabelReading, values: ScanValues): Span[] {
  return REVIEW_FIELDS.flatMap((field) => {
    const value = fieldValue(field, values);
    const { spans } = evidenceFor(reply, field);
    if (value === null) return [];
    if (spans && value === fieldValue(field, valuesRead(reply, field))) return spans;
    const printed = field === 'expirationDate' ? values.expirationRaw : value;
    return spanOfText(reply.rawText, printed ?? '') ?? spans ?? [];
  });
}

/** A row cut where its marked parts begin and end. */
export function piecesOf(row: Span, marks: Span[]): (Span & { marked: boolean })[] {
  const inner = marks
    .flatMap(({ start, end }) => [start, end])
    .filter((cut) => cut > row.start && cut < row.end);
  const cuts = [...new Set([row.start, ...inner])].sort((a, b) => a - b);
  return cuts.map((start, index) => ({
    start,
    end: cuts[index + 1] ?? row.end,
    marked: marks.some((mark) => mark.start <= start && start < mark.end),
  }));
}
