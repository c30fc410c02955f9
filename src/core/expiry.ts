import { DateTime } from 'luxon';

import type { Span } from './contract';
import { BARE_LAYOUTS, DISTINCT_LAYOUTS, type PartOrder } from './dateLayouts';
import { matchesOf } from './matches';
import { MONTH_BY_NAME } from './monthNames';
import { plainPrint } from './plainPrint';

export const DATE_FORMATS = ['iso', 'dmy', 'mdy'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

/** Dates are YYYY-MM-DD. `none` is text such as "see CoA"; `invalid` is not in the calendar. */
export type DateReading =
  | { kind: 'date'; date: string; monthOnly: boolean }
  | { kind: 'ambiguous'; dates: string[] }
  | { kind: 'none' }
  | { kind: 'invalid' };

export interface FoundDate extends Span {
  text: string;
  reading: DateReading;
}

interface Meaning {
  date: string;
  order: PartOrder;
}

const FIRST_SHORT_YEAR_OF_1900S = 70;
const CAPTION = /^(?:exp[a-z]*|use b[a-z]+|best b[a-z]+)[.: ]+(?:date|end|on)?|^exp/;
const TIME_OF_DAY = /[t ]\d\d?:\d\d[\d:.+z-]*$/;
const DOTTED = /^\d+ ?\. ?\d+ ?\./;
const NUMBERS_WITH_MARKS = /^\d+(?: ?[-/.] ?\d+){1,2}$/;

const WHOLE_TEXT = [...DISTINCT_LAYOUTS, ...BARE_LAYOUTS].map(([pattern, ...orders]) => ({
  pattern: new RegExp(`^${pattern}$`),
  orders,
}));
// A date may touch its caption, but is never a piece of a longer code.
const WITHIN_LINE = DISTINCT_LAYOUTS.map(([pattern, ...orders]) => ({
  pattern: new RegExp(`(?<!\\d[a-z]{0,2}|\\d[-/.])${pattern}(?![-/.]?\\d)`, 'g'),
  orders,
}));

function fullYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900);
}

function calendarDate([, ...parts]: string[], order: PartOrder): string | null {
  const [year = '', month = '', day] = ['y', 'm', 'd'].map((part) => parts[order.indexOf(part)]);
  if (year.length < 2) return null;
  const monthNumber = MONTH_BY_NAME.get(month) ?? Number(month);
  const date = DateTime.utc(fullYear(year), monthNumber, Number(day ?? 1));
  return (day ? date : date.endOf('month')).toISODate();
}

function meaningsOf(match: string[], orders: PartOrder[]): Meaning[] {
  return orders.flatMap((order) => {
    const date = calendarDate(match, order);
    return date ? [{ date, order }] : [];
  });
}

const has = (meanings: Meaning[], wanted: PartOrder) =>
  meanings.some(({ order }) => order === wanted);

/** No country prints the month first with dots. */
function asPrinted(meanings: Meaning[], text: string): Meaning[] {
  const dayFirst = DOTTED.test(text) && has(meanings, 'dmy');
  return dayFirst ? meanings.filter(({ order }) => order !== 'mdy') : meanings;
}

function asTyped(meanings: Meaning[], text: string, format: 'dmy' | 'mdy'): Meaning[] {
  const yearLast = meanings.filter(({ order }) => order !== 'ymd');
  // Dots from a month-first typist may be their own habit or a copy of a day-first label.
  const settled = has(meanings, format) && !(format === 'mdy' && DOTTED.test(text));
  if (settled) return meanings.filter(({ order }) => order === format);
  // A slip such as 31/02/26 is an error, never 26 February 2031.
  return /^\d\d?\D/.test(text) ? yearLast : meanings;
}

function readingOf(meanings: Meaning[], text: string): DateReading {
  const [first] = meanings;
  if (!first) return { kind: 'invalid' };
  const dates = [...new Set(meanings.map(({ date }) => date))];
  // 31/06/27 is more likely a slip or a misreading than 27 June 2031.
  const isLastResort = first.order === 'ymd' && !text.includes(first.date.slice(0, 4));
  if (dates.length > 1 || isLastResort) return { kind: 'ambiguous', dates };
  return { kind: 'date', date: first.date, monthOnly: !first.order.includes('d') };
}

function readDate(text: string, choose: typeof asPrinted): DateReading {
  const bare = plainPrint(text.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CAPTION, '')
    .replace(TIME_OF_DAY, '')
    .replace(/^[.:( ]+|[.,;) ]{1,3}$/g, '');
  const matches = WHOLE_TEXT.flatMap(({ pattern, orders }) => {
    const match = pattern.exec(bare);
    return match ? [meaningsOf(match, orders)] : [];
  });
  if (matches.length === 0 && !NUMBERS_WITH_MARKS.test(bare)) return { kind: 'none' };
  return readingOf(choose(matches.flat(), bare), bare);
}

/** What a label means by a date. A month alone means its last day. */
export function readPrintedDate(text: string): DateReading {
  return readDate(text, asPrinted);
}

/** What a person means by a date: their display format settles the order of day and month. */
export function readTypedDate(text: string, format: DateFormat): DateReading {
  if (format === 'iso') return readPrintedDate(text);
  return readDate(text, (meanings, bare) => asTyped(meanings, bare, format));
}

/** Every date in a line of print, from left to right. Only a date in full can be `invalid`. */
export function findPrintedDates(line: string): FoundDate[] {
  const plain = plainPrint(line);
  if (!/\d\d/.test(plain)) return [];
  const candidates = WITHIN_LINE.flatMap(({ pattern, orders }) =>
    matchesOf(pattern, plain).flatMap((match) => {
      const [printed, ...parts] = match;
      const reading = readingOf(asPrinted(meaningsOf(match, orders), printed), printed);
      const inFull = parts.length === 3 && /^\d{4}[^\d ]|\D\d{4}$/.test(printed);
      if (reading.kind === 'invalid' && !inFull) return [];
      const end = match.index + printed.length;
      return [{ start: match.index, end, text: line.slice(match.index, end), reading }];
    }),
  ).sort((a, b) => a.start - b.start || b.end - a.end);

  const found: FoundDate[] = [];
  for (const candidate of candidates) {
    if (found.every(({ end }) => end <= candidate.start)) found.push(candidate);
  }
  return found;
}
