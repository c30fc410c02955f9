import type { DoubtReason, FieldEvidence, LabelContent, LabelReading } from '@/core/contract';

import type { BarcodeClaim } from '../../barcodes/claims';
import { barcodeVerdict } from '../../fields/barcodeCheck';
import type { Field } from '../../fields/candidate';
import { partition } from '../../transcript/statistics';
import type { Transcript } from '../../transcript/types';
import { findOnPhoto } from './locate';
import { sizeText, type ValueKind } from './valueKinds';

/** What the relay saw for itself. It has no `reading` when it found no text. */
export interface Testimony {
  transcript: Transcript;
  claims: BarcodeClaim[];
  reading?: LabelReading;
}

/** A field's value as text: the quantity has its unit. */
export function valueIn(content: LabelContent, field: Field): string | null {
  if (field !== 'quantity') return content[field];
  return content.quantity === null ? null : sizeText(content.quantity, content.unit);
}

/** What the built-in reader makes of a value: its place, and the readings that stand against it. */
function askPrint(
  field: Field,
  kind: ValueKind,
  value: string,
  { transcript, reading }: Testimony,
) {
  const agrees = (other?: string | null) => !!other && kind.agrees(value, other);
  const ownValue = reading && valueIn(reading, field);
  const own = reading?.evidence?.[field] ?? {};
  const otherViews = own.doubt === 'viewsDisagree' ? [ownValue, ...(own.alternatives ?? [])] : [];
  const against = (others: (string | null | undefined)[]) =>
    others.flatMap((other) => (other && kind.isValue(other) && !agrees(other) ? [other] : []));
  if (agrees(ownValue)) {
    return { place: own.place, isSeen: true, rivals: [], otherViews: against(otherViews) };
  }

  const print = findOnPhoto(transcript, kind, value);
  return {
    place: print?.place ?? own.place,
    isSeen: agrees(print?.reading),
    rivals: against([ownValue, print?.reading]),
    otherViews: against(otherViews),
    // Rightly copied, but captioned as something else, such as the date of manufacture.
    isDecoy: reading?.metadata.some((item) => agrees(item.value)),
  };
}

function askBarcodes(field: Field, kind: ValueKind, value: string, { claims }: Testimony) {
  const [payloads, named] = partition(claims, (claim) => claim.kind === 'unknown');
  const { agrees, contradictions } = barcodeVerdict(field, value, named);
  const inPayloads = payloads.flatMap((payload) => kind.likenesses(value, payload.value));
  return {
    namesIt: agrees,
    // An unknown payload vouches for a code's characters, but not for which field it is.
    spellsIt: agrees || inPayloads.some(({ reading }) => kind.agrees(value, reading)),
    rivals: contradictions.map((claim) => claim.value),
  };
}

/** Holds one of the model's codes, dates or sizes against the print and the barcodes. */
export function checkValue(
  field: Field,
  kind: ValueKind,
  value: string,
  testimony: Testimony,
): FieldEvidence {
  const { place, ...print } = askPrint(field, kind, value, testimony);
  const barcodes = askBarcodes(field, kind, value, testimony);
  // Some payloads leave out part of the printed code, so a barcode never outvotes longer print.
  const isOutvoted = (rival: string) =>
    !rival.includes(value) &&
    (barcodes.namesIt || (barcodes.spellsIt && kind.likenesses(value, rival).length > 0));
  const rivals = print.rivals.filter((rival) => !isOutvoted(rival));
  const alternatives = [...new Set([...barcodes.rivals, ...rivals, ...print.otherViews])];
  const doubting = (doubt: DoubtReason) => ({ place, doubt, alternatives });

  if (barcodes.rivals.length > 0) return doubting('barcodeDisagrees');
  if (rivals.length > 0) return doubting('readersDisagree');
  if (print.otherViews.length > 0) return doubting('viewsDisagree');
  if (barcodes.spellsIt) return { place, barcodeAgrees: true };
  if (print.isDecoy) return doubting('readersDisagree');
  return print.isSeen ? { place } : doubting('notOnPhoto');
}
