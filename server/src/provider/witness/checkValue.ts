import type { FieldEvidence, LabelContent, LabelReading } from '@/core/contract';

import type { BarcodeClaim } from '../../barcodes/claims';
import { barcodeVerdict } from '../../fields/barcodeCheck';
import type { Field } from '../../fields/candidate';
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

function askBarcodes(field: Field, kind: ValueKind, value: string, claims: BarcodeClaim[]) {
  const named = claims.filter((claim) => claim.kind !== 'unknown');
  const { agrees, contradictions } = barcodeVerdict(field, value, named);
  const holdsValue = (payload: BarcodeClaim) =>
    kind.likenesses(value, payload.value).some(({ reading }) => kind.agrees(value, reading));
  return {
    confirmsField: agrees,
    // An unknown payload vouches for a code's characters, but not for which field it is.
    confirmsCharacters: claims.some((claim) => claim.kind === 'unknown' && holdsValue(claim)),
    contradictions,
  };
}

/** Holds one of the model's codes, dates or sizes against the print, our own reading and barcodes. */
export function checkValue(
  field: Field,
  kind: ValueKind,
  value: string,
  { transcript, claims, reading }: Testimony,
): FieldEvidence {
  const differs = (other: string) => !kind.agrees(value, other);
  const ownValue = reading && valueIn(reading, field);
  const own = reading?.evidence?.[field] ?? {};
  const isAgreed = !!ownValue && !differs(ownValue);
  const print = isAgreed
    ? { reading: ownValue, place: own.place }
    : findOnPhoto(transcript, kind, value);
  const barcodes = askBarcodes(field, kind, value, claims);
  const place = print?.place ?? own.place;
  const otherViews = own.doubt === 'viewsDisagree' ? (own.alternatives ?? []) : [];
  if (barcodes.confirmsField && otherViews.length === 0) return { place, barcodeAgrees: true };

  const isMisreading = (other: string) =>
    barcodes.confirmsCharacters && kind.likenesses(value, other).length > 0;
  const encoded = barcodes.contradictions.map((claim) => claim.value);
  const rivals = [ownValue, print?.reading, ...otherViews].flatMap((other) =>
    other && differs(other) && !isMisreading(other) ? [other] : [],
  );
  const alternatives = [...new Set([...encoded, ...rivals])];
  if (encoded.length > 0) return { place, doubt: 'barcodeDisagrees', alternatives };
  if (rivals.length > 0) {
    return { place, doubt: isAgreed ? 'viewsDisagree' : 'readersDisagree', alternatives };
  }
  if (barcodes.confirmsCharacters) return { place, barcodeAgrees: true };
  if (!print) return { doubt: 'notOnPhoto' };

  // Rightly copied, but we read it as something else, such as the date of manufacture.
  const isDecoy = !isAgreed && reading?.metadata.some((item) => !differs(item.value));
  return isDecoy ? { place, doubt: 'readersDisagree' } : { place };
}
