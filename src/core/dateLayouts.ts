import { MONTH_BY_NAME } from './monthNames';
import { anyOf } from './plainPrint';

/** What a layout's groups hold, in printed order: year, month and day. */
export type PartOrder = 'ymd' | 'dmy' | 'mdy' | 'ym' | 'my';
export type DateLayout = [pattern: string, ...orders: PartOrder[]];

const YEAR = '((?:19|20)\\d\\d)';
const PAIR = '(\\d\\d)';
const NUMBER = '(\\d\\d?)';
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const NAME = `(${anyOf(MONTH_BY_NAME.keys())})`;
const MARK = ' ?[-/.] ?';
const GAP = "(?: de | of |[-/.,'’ ]{1,3})";
const WORD_START = '(?<=^|[^a-z]|exp|date|by)';

/** Layouts that stand out as dates within a line, as patterns over `plainPrint` text. */
export const DISTINCT_LAYOUTS: DateLayout[] = [
  [`${YEAR}${MARK}${NUMBER}${MARK}${NUMBER}`, 'ymd'],
  [`${YEAR} ?${PAIR} ?${PAIR}`, 'ymd'],
  [`${YEAR}${GAP}?${NAME}${GAP}?${NUMBER}`, 'ymd'],
  [`${YEAR} ?[年년] ?${NUMBER} ?[月월] ?${NUMBER}(?: ?[日일])?`, 'ymd'],
  [`${DAY}${GAP}?${NAME}${GAP}?${YEAR}`, 'dmy'],
  [`${DAY}${GAP}?${NAME}${GAP}?${PAIR}`, 'dmy', 'ymd'],
  [`${NAME}${GAP}?${DAY}${GAP}?${YEAR}`, 'mdy'],
  [`${WORD_START}${NAME}${GAP}?${DAY}${GAP}${PAIR}`, 'mdy'],
  [`${NUMBER}${MARK}${NUMBER}${MARK}${YEAR}`, 'dmy', 'mdy'],
  [`${PAIR} ${PAIR} ${YEAR}`, 'dmy', 'mdy'],
  [`${NUMBER}${MARK}${NUMBER}${MARK}${PAIR}`, 'dmy', 'mdy', 'ymd'],

  [`${YEAR}${MARK}${NUMBER}`, 'ym'],
  [`${YEAR} ${PAIR}`, 'ym'],
  [`${YEAR}${GAP}?${NAME}(?![a-z])`, 'ym'],
  [`${YEAR} ?[年년] ?${NUMBER} ?[月월]`, 'ym'],
  [`${NUMBER} ?[-/] ?${YEAR}`, 'my'],
  [`${PAIR}(?:\\. ?| )${YEAR}`, 'my'],
  [`${NUMBER} ?/ ?${PAIR}`, 'my'],
  [`${NAME}${GAP}?${YEAR}`, 'my'],
  [`${WORD_START}${NAME}${GAP}?${PAIR}`, 'my'],
];

/** Layouts that look like codes, ranges or decimals, so count only where a date is expected. */
export const BARE_LAYOUTS: DateLayout[] = [
  [`${YEAR} ${NUMBER} ${NUMBER}`, 'ymd'],
  [`${NUMBER} ${NUMBER} ${YEAR}`, 'dmy', 'mdy'],
  [`${PAIR}${PAIR}${YEAR}`, 'dmy', 'mdy'],
  [`${NUMBER} ${NUMBER} ${PAIR}`, 'dmy', 'mdy', 'ymd'],
  [`${PAIR}${PAIR}${PAIR}`, 'dmy', 'mdy', 'ymd'],
  [`${YEAR}${PAIR}`, 'ym'],
  [`${PAIR}${YEAR}`, 'my'],
  [`${NUMBER}[. ]${YEAR}`, 'my'],
  [`${NUMBER}[-. ]${PAIR}`, 'my'],
];
