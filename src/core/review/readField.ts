import type { FieldEvidence, LabelReading, ReplyField } from '../contract';
import { standardUnit } from '../quantity';
import type { Choice, Doubt, FieldNote, ReviewField, ScanValues } from '../scan';
import { fieldValue } from './fields';
import { printedExpiry, unresolvedDateNote } from './printedValues';
import { placeOfRawText, spanOfText } from './rawTextPlaces';

const OF_THE_SAME_PRINT: (Doubt | undefined)[] = [
  'lookAlike',
  'faint',
  'cutOff',
  'ambiguousNumber',
  'barcodeDisagrees',
  'readersDisagree',
];

function replyFields(field: ReviewField): [ReplyField, ...ReplyField[]] {
  if (field === 'expirationDate') return ['expirationRaw'];
  return field === 'quantity' ? ['quantity', 'unit'] : [field];
}

export function evidenceFor(reply: LabelReading, field: ReviewField): FieldEvidence {
  return reply.evidence?.[replyFields(field)[0]] ?? {};
}

export function valuesRead(reply: LabelReading, field: ReviewField): Partial<ScanValues> {
  if (field === 'expirationDate') return printedExpiry(reply.expirationRaw?.trim() || null);
  if (field !== 'quantity') return { [field]: reply[field]?.trim() || null };
  return { quantity: reply.quantity, unit: standardUnit(reply.unit ?? '') || null };
}

function alternativeValues(field: ReviewField, text: string): Partial<ScanValues> {
  if (field === 'expirationDate') return printedExpiry(text);
  if (field !== 'quantity') return { [field]: text };
  // The relay writes a plain number and its unit, so "1.125 g" is not open to a second reading.
  const [number, ...unit] = text.split(' ');
  return { quantity: Number(number), unit: unit.join(' ') || null };
}

function doubtAbout(reply: LabelReading, field: ReviewField): Doubt | undefined {
  const values = valuesRead(reply, field);
  if (fieldValue(field, values) === null) return 'notFound';
  if (values.quantity === null || values.unit === null) return 'partialSize';
  if (!replyFields(field).some((key) => reply.uncertain.includes(key))) return undefined;
  const { doubt = 'readerUnsure' } = evidenceFor(reply, field);
  return doubt;
}

/** All that a reading says about a field besides its value. */
export function noteRead(reply: LabelReading, field: ReviewField): FieldNote {
  const { place, barcodeAgrees, doubt, alternatives = [] } = evidenceFor(reply, field);
  const unresolved = unresolvedDateNote(valuesRead(reply, field));
  const otherReadings = alternatives.flatMap((text): Choice[] => {
    const values = alternativeValues(field, text);
    const span = spanOfText(reply.rawText, text);
    const ownPlace = span && placeOfRawText(reply, span);
    if (Number.isNaN(values.quantity)) return [];
    return [{ values, place: ownPlace ?? (OF_THE_SAME_PRINT.includes(doubt) ? undefined : null) }];
  });
  return {
    place,
    barcodeAgrees,
    doubt: unresolved?.doubt ?? doubtAbout(reply, field),
    alternatives: [...(unresolved?.alternatives ?? []), ...otherReadings],
  };
}
