import type { Span } from './contract';
import { matchesOf } from './matches';
import { plainPrint } from './plainPrint';
import { AMOUNT, OTHER_AMOUNT_AFTER, OTHER_AMOUNT_BEFORE, PIECES } from './sizePatterns';
import { UNIT_BY_SPELLING } from './units';

export const SUGGESTED_UNITS = [
  'mg',
  'g',
  'kg',
  'µL',
  'mL',
  'L',
  'µmol',
  'mmol',
  'mol',
  'units',
  'pcs',
] as const;

export type NumberReading =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; values: [asDecimal: number, asThousands: number] }
  | { kind: 'invalid' };

export interface PrintedSize {
  quantity: number;
  unit: string;
  doubt?: 'multipack' | 'ambiguousNumber';
  /** The quantity if its separator is of the other kind. */
  otherQuantity?: number;
  /** A multipack as printed: "6 x 500 mL". */
  pack?: string;
}

export type FoundSize = PrintedSize & Span;

const DECIMAL = /^[-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?$/;
const THOUSANDS = /^([-+]?[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** In "PBS 10X 500 mL" the 10X is a strength, not ten bottles. */
const STRENGTH = /^\d+X /;

const plainEntry = (text: string) => plainPrint(text.normalize('NFKC')).trim();

const unitSpelled = (text: string) => UNIT_BY_SPELLING.get(plainEntry(text).replace(/\.$/, ''));

export const isKnownUnit = (text: string) => unitSpelled(text) !== undefined;

/** The usual symbol for a unit however it is spelled. Any other text is kept as typed. */
export function standardUnit(text: string): string {
  return unitSpelled(text)?.symbol ?? text.trim();
}

/** Reads a decimal point or comma and thousands separators. "1,250" could be either. */
export function readTypedNumber(text: string): NumberReading {
  const plain = plainEntry(text);
  const [, whole, , fraction = '0'] = THOUSANDS.exec(plain) ?? [];
  const [value, other] = [
    DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : NaN,
    whole ? Number(`${whole.replace(/[^-\d]/g, '')}.${fraction}`) : NaN,
  ].filter(Number.isFinite);
  if (value === undefined) return { kind: 'invalid' };
  if (other === undefined) return { kind: 'number', value };
  return { kind: 'ambiguous', values: [value, other] };
}

function sizeOf(digits: string, spelling: string): PrintedSize | null {
  const number = readTypedNumber(digits);
  const unit = UNIT_BY_SPELLING.get(spelling);
  if (!unit || number.kind === 'invalid') return null;
  const { times, symbol } = unit.worth ?? { times: 1, symbol: unit.symbol };
  const scaled = (value: number) => Number((value * times).toPrecision(15));

  if (number.kind === 'number') {
    return number.value > 0 ? { quantity: scaled(number.value), unit: symbol } : null;
  }
  const [decimal, thousands] = number.values;
  if (unit.range === 'count') return { quantity: thousands, unit: symbol };
  const [likely, other] = unit.range === 'bulk' ? [decimal, thousands] : [thousands, decimal];
  return {
    quantity: scaled(likely),
    unit: symbol,
    doubt: 'ambiguousNumber',
    otherQuantity: scaled(other),
  };
}

const spanOf = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

function amountAt(match: RegExpExecArray, line: string): FoundSize[] {
  const [, countBefore, digits = '', spelling = '', countAfter] = match;
  const size = sizeOf(digits, spelling);
  if (!size) return [];
  const { start, end } = spanOf(match);
  const printed = line.slice(start, end);
  const [strength] = STRENGTH.exec(printed) ?? [];
  if (strength) return [{ ...size, start: start + strength.length, end }];
  if (Number(countBefore ?? countAfter ?? 1) === 1) return [{ ...size, start, end }];
  return [{ doubt: 'multipack', ...size, pack: printed, start, end }];
}

function piecesAt(match: RegExpExecArray): FoundSize[] {
  const size = sizeOf(match[1] ?? match[2] ?? '', 'pcs');
  return size ? [{ ...size, ...spanOf(match) }] : [];
}

/** Every amount in a line that could be a container's size, from left to right. */
export function findPrintedSizes(line: string): FoundSize[] {
  const plain = plainPrint(line);
  if (!/\d/.test(plain)) return [];
  const isSize = ({ start, end }: Span) =>
    !OTHER_AMOUNT_BEFORE.some((pattern) => pattern.test(plain.slice(0, start))) &&
    !OTHER_AMOUNT_AFTER.some((pattern) => pattern.test(plain.slice(end)));
  return [
    ...matchesOf(AMOUNT, plain).flatMap((match) => amountAt(match, line)),
    ...matchesOf(PIECES, plain).flatMap(piecesAt),
  ]
    .filter(isSize)
    .sort((a, b) => a.start - b.start);
}

/** The size that a text states, or null for a concentration, a purity or anything else. */
export function readPrintedSize(text: string): PrintedSize | null {
  const [first] = findPrintedSizes(text.normalize('NFKC'));
  if (!first) return null;
  const { start, end, ...size } = first;
  return size;
}
