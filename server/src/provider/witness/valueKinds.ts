import { isDeepStrictEqual } from 'node:util';

import { findPrintedDates, readPrintedDate } from '@/core/expiry';
import { plainPrint } from '@/core/plainPrint';
import { findPrintedSizes, readPrintedSize } from '@/core/quantity';

import { closestSpan, type NearSpan } from './closestSpan';

export interface Likeness extends NearSpan {
  /** What the text says there, in the form of a value. */
  reading: string;
}

/** How one kind of value is looked for in text, and when two readings of it agree. */
export interface ValueKind {
  /** Whether a reading is whole enough to offer in a value's place. */
  isValue(reading: string): boolean;
  likenesses(value: string, text: string): Likeness[];
  agrees(value: string, reading: string): boolean;
}

const CODE_BEFORE = /(?:[a-z\d][-/]?|\d\.)*$/i;
const CODE_AFTER = /^(?:[-/.]?[a-z\d])*/i;

const unspaced = (text: string) => plainPrint(text).replace(/\s/g, '');
const samePrint = (a: string, b: string) => unspaced(a) === unspaced(b);

export const sizeText = (quantity: number, unit: string | null) =>
  `${quantity} ${unit ?? ''}`.trim();

/** Reads on to both ends of the printed code, so that a value that drops an end does not pass. */
function wholeCodesLike(value: string, text: string): Likeness[] {
  const near = closestSpan(value, text);
  if (!near) return [];
  const start = near.start - (CODE_BEFORE.exec(text.slice(0, near.start))?.[0].length ?? 0);
  const end = near.end + (CODE_AFTER.exec(text.slice(near.end))?.[0].length ?? 0);
  return [{ start, end, errors: near.errors, reading: text.slice(start, end) }];
}

export const LOT: ValueKind = {
  isValue: () => true,
  likenesses: wholeCodesLike,
  agrees: samePrint,
};

export const CATALOG: ValueKind = {
  ...LOT,
  agrees(value, reading) {
    // "S9888" is a right reading of "S9888-500G".
    const [, stem = '', suffix = ''] = /^(.+)-(.+)$/.exec(reading) ?? [];
    return samePrint(value, reading) || (samePrint(value, stem) && !!readPrintedSize(suffix));
  },
};

function datesMeant(text: string): string[] {
  const reading = readPrintedDate(text);
  if (reading.kind === 'date') return [reading.date];
  return reading.kind === 'ambiguous' ? reading.dates : [];
}

export const DATE: ValueKind = {
  isValue: (reading) => datesMeant(reading).length > 0,
  likenesses(value, text) {
    const dates = findPrintedDates(text).flatMap(({ start, end, text: reading }) => {
      const errors = DATE.agrees(value, reading) ? 0 : closestSpan(value, reading)?.errors;
      return errors === undefined ? [] : [{ start, end, errors, reading }];
    });
    return [...dates, ...wholeCodesLike(value, text)];
  },
  agrees(value, reading) {
    const meant = datesMeant(value);
    return (
      samePrint(value, reading) ||
      (meant.length > 0 && isDeepStrictEqual(meant, datesMeant(reading)))
    );
  },
};

export const SIZE: ValueKind = {
  isValue: () => true,
  // Sizes are too short for a near miss to mean anything.
  likenesses: (value, text) =>
    findPrintedSizes(text)
      .filter(({ quantity, unit }) => samePrint(value, sizeText(quantity, unit)))
      .map(({ start, end }) => ({ start, end, errors: 0, reading: value })),
  agrees: samePrint,
};
