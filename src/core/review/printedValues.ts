import { findPrintedDates, readPrintedDate } from '../expiry';
import { findPrintedSizes } from '../quantity';
import type { Choice, FieldNote, ReviewField, ScanValues } from '../scan';

export function printedExpiry(expirationRaw: string | null): Partial<ScanValues> {
  const reading = readPrintedDate(expirationRaw ?? '');
  return { expirationRaw, expirationDate: reading.kind === 'date' ? reading.date : null };
}

/** The marker for a printed date that gives no single day, with the days that it could mean. */
export function unresolvedDateNote(values: Partial<ScanValues>): FieldNote | null {
  const { expirationRaw, expirationDate } = values;
  if (!expirationRaw || expirationDate) return null;
  const reading = readPrintedDate(expirationRaw);
  const dates = reading.kind === 'ambiguous' ? reading.dates : [];
  return { doubt: 'unresolvedDate', alternatives: dateChoices(dates, expirationRaw) };
}

export function dateChoices(dates: string[], expirationRaw: string): Choice[] {
  return dates.map((expirationDate) => ({ values: { expirationDate, expirationRaw } }));
}

/** What a piece of label text could mean for a field, in the order printed. */
export function printedValues(field: ReviewField, text: string): Partial<ScanValues>[] {
  if (field === 'expirationDate') {
    if (readPrintedDate(text).kind !== 'none' && /^\d/.test(text)) return [printedExpiry(text)];
    return findPrintedDates(text).map((found) => printedExpiry(found.text));
  }
  if (field !== 'quantity') return [{ [field]: text.replace(/\s+/g, ' ') }];
  return findPrintedSizes(text).flatMap(({ quantity, otherQuantity, unit }) => [
    { quantity, unit },
    ...(otherQuantity ? [{ quantity: otherQuantity, unit }] : []),
  ]);
}
