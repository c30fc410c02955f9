import type { Place } from '../contract';
import type { Choice, FieldNote, ReviewField, ScanField } from '../scan';
import { visibleText } from './entries';
import { reviewFieldOf } from './fields';
import { printedValues, unresolvedDateNote } from './printedValues';
import type { Worksheet } from './worksheet';

function confirm(sheet: Worksheet, field: ReviewField, note: FieldNote): Worksheet {
  const { place } = sheet.notes[field];
  return { ...sheet, notes: { ...sheet.notes, [field]: { place, ...note, confirmed: true } } };
}

export function typeEntry(sheet: Worksheet, box: ScanField, text: string): Worksheet {
  const field = reviewFieldOf(box);
  const note = sheet.notes[field];
  const entries = { ...sheet.entries, [box]: text };
  // A stray space settles nothing, and a unit does not say whether 1.250 meant 1250.
  const isUnchanged = visibleText(text) === String(sheet.values[box] ?? '');
  const stillAsks = isUnchanged || (box === 'unit' && note.doubt === 'ambiguousNumber');
  return confirm({ ...sheet, entries }, field, stillAsks ? note : {});
}

/** Keeps the value as it stands, and drops its marker or suggestion. */
export function acceptField(sheet: Worksheet, field: ReviewField): Worksheet {
  return confirm(sheet, field, { barcodeAgrees: sheet.notes[field].barcodeAgrees });
}

export function choose(sheet: Worksheet, field: ReviewField, { values, place }: Choice): Worksheet {
  const otherEntries = Object.entries(sheet.entries).filter(([box]) => !(box in values));
  return confirm(
    { ...sheet, values: { ...sheet.values, ...values }, entries: Object.fromEntries(otherEntries) },
    field,
    { ...(place !== undefined && { place: place ?? undefined }), ...unresolvedDateNote(values) },
  );
}

/** Fills a field from a piece of the raw text. Print that has two meanings still asks. */
export function takePrint(
  sheet: Worksheet,
  field: ReviewField,
  text: string,
  place: Place | null = null,
) {
  const [likely, ...alternatives] = printedValues(field, text).map((values) => ({ values, place }));
  if (!likely) return sheet;
  const filled = choose(sheet, field, likely);
  if (alternatives.length === 0) return filled;
  return confirm(filled, field, { doubt: 'severalCandidates', alternatives });
}
