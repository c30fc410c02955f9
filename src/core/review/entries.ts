import { readPrintedDate, readTypedDate, type DateFormat } from '../expiry';
import { isKnownUnit, readTypedNumber, standardUnit } from '../quantity';
import {
  SCAN_FIELDS,
  type Choice,
  type ReviewField,
  type ScanField,
  type ScanValues,
} from '../scan';
import { reviewFieldOf } from './fields';
import { dateChoices } from './printedValues';
import type { Worksheet } from './worksheet';

/** Why a field cannot be saved as it stands. */
export interface Problem {
  kind:
    | 'needsNameOrCatalog'
    | 'notADate'
    | 'impossibleDate'
    | 'ambiguousDate'
    | 'notPositive'
    | 'twoUnits'
    | 'ambiguousNumber';
  choices?: Choice[];
}

export interface CheckedEntries {
  values: ScanValues;
  problems: Partial<Record<ReviewField, Problem>>;
}

type Outcome = Partial<ScanValues> | Problem;

const NUMBER_THEN_UNIT = /^(.*\d)\s*(\p{L}[\p{L} .]*)$/u;

/** Pasted text can hold characters that no one sees, and that no other system would match. */
export function visibleText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function couldMean(printed: string, date: string): boolean {
  const reading = readPrintedDate(printed);
  if (reading.kind === 'ambiguous') return reading.dates.includes(date);
  return reading.kind === 'date' && reading.date === date;
}

function printedDate({ values: { expirationRaw }, rawText }: Worksheet): string | null {
  return expirationRaw && rawText.includes(expirationRaw) ? expirationRaw : null;
}

function dateEntry(text: string, printed: string | null, format: DateFormat): Outcome {
  if (!text) return { expirationDate: null, expirationRaw: null };
  const reading = readTypedDate(text, format);
  if (reading.kind === 'none') return { kind: 'notADate' };
  if (reading.kind === 'invalid') return { kind: 'impossibleDate' };
  if (reading.kind === 'ambiguous') {
    return { kind: 'ambiguousDate', choices: dateChoices(reading.dates, printed ?? text) };
  }
  // The label's own text stays, unless a typed month has to explain why the day is its last.
  const keepsPrint = printed && (!reading.monthOnly || couldMean(printed, reading.date));
  const expirationRaw = keepsPrint ? printed : text;
  return { expirationDate: reading.date, expirationRaw };
}

/** People also type or paste the unit into the quantity's box. */
function quantityEntry(text: string, unitBox: string | undefined): Outcome {
  if (!text) return { quantity: null };
  const parts = NUMBER_THEN_UNIT.exec(text) ?? [];
  // Other letters are a slip, as in 5OO.
  const [, digits = text, unit] = isKnownUnit(parts[2] ?? '') ? parts : [];
  const sized = (quantity: number) => ({ quantity, ...(unit && { unit: standardUnit(unit) }) });
  const reading = readTypedNumber(digits);
  if (reading.kind === 'invalid') return { kind: 'notPositive' };
  if (unit && standardUnit(unit) !== standardUnit(unitBox ?? unit)) return { kind: 'twoUnits' };
  if (reading.kind === 'number') return sized(reading.value);
  const choices = reading.values.map((quantity) => ({ values: sized(quantity) }));
  return { kind: 'ambiguousNumber', choices };
}

function readEntry(box: ScanField, text: string, sheet: Worksheet, format: DateFormat): Outcome {
  if (box === 'expirationDate') return dateEntry(text, printedDate(sheet), format);
  if (box === 'quantity') return quantityEntry(text, sheet.entries.unit);
  return { [box]: (box === 'unit' ? standardUnit(text) : text) || null };
}

/** The values that the form stands for, and what stops them from being saved. */
export function checkEntries(sheet: Worksheet, format: DateFormat): CheckedEntries {
  const values = { ...sheet.values };
  const problems: CheckedEntries['problems'] = {};

  for (const box of SCAN_FIELDS) {
    const text = sheet.entries[box];
    if (text === undefined) continue;
    const outcome = readEntry(box, visibleText(text), sheet, format);
    if ('kind' in outcome) problems[reviewFieldOf(box)] = outcome;
    Object.assign(values, 'kind' in outcome ? { [box]: null } : outcome);
  }

  if (!values.reagentName && !values.catalogNumber) {
    problems.reagentName = { kind: 'needsNameOrCatalog' };
  }
  if (values.quantity !== null && !(values.quantity > 0)) {
    problems.quantity = { kind: 'notPositive' };
  }
  return { values, problems };
}
