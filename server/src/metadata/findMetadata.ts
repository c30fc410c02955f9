import type { LabelContent, MetadataEntry } from '@/core/contract';
import { findPrintedSizes } from '@/core/quantity';

import type { Claim } from '../barcodes/claim';
import { barcodeClaims } from '../barcodes/claims';
import type { Label } from '../fields/label/label';
import { bonesOf } from '../fields/wording/skeleton';
import { blanked } from '../fields/wording/spans';
import { rawSpanOf } from '../transcript/places';
import type { WholeLine } from '../transcript/types';
import { batchCodes } from './batchCodes';
import { casNumbersIn } from './casNumbers';
import { marksIn } from './marks';
import { MANUFACTURE_DATE, otherDates } from './otherDates';
import { storageIn } from './storage';
import { strengthIn } from './strength';

type Chosen = Pick<LabelContent, 'lotNumber' | 'catalogNumber' | 'expirationRaw' | 'quantity'>;

/** Text further than this from the label's body is on something else in the picture. */
const MAX_REMOTENESS = 0.7;

const others = (label: string, ...values: (string | undefined)[]): MetadataEntry[] =>
  values.flatMap((value) => (value ? { kind: 'other', label, value } : []));

function casEntries(text: string, lines: WholeLine[]): MetadataEntry[] {
  const found = casNumbersIn(text);
  // The check digit can vouch for a view that was outvoted.
  const views = lines.flatMap(({ fragments }) => fragments.map(({ line }) => line.text));
  const numbers =
    found.length > 0 ? found : views.filter((view) => view.includes('CAS')).flatMap(casNumbersIn);
  // A mixture lists each ingredient with its number in brackets.
  return numbers.flatMap((number) =>
    others(text.includes(`(${number})`) ? 'Ingredient CAS number' : 'CAS number', number),
  );
}

function withoutRepeats(entries: MetadataEntry[]): MetadataEntry[] {
  const keys = entries.map(({ label, value }) => label + bonesOf(value));
  return entries.filter((_, at) => keys.findIndex((key) => key === keys[at]) === at);
}

/** What a label says besides the fields that were chosen from it. */
export function findMetadata(label: Label, chosen: Chosen): MetadataEntry[] {
  const background = label.lines.filter(({ remoteness }) => remoteness > MAX_REMOTENESS);
  const text = blanked(
    label.rawText,
    background.map((line) => rawSpanOf(line)),
  );
  const rows = text.split('\n');
  const codes = [chosen.lotNumber, chosen.catalogNumber].filter((code) => code !== null);
  const claims = barcodeClaims(label.photos);
  const encoded = (wanted: Claim['kind']) => claims.find(({ kind }) => kind === wanted)?.value;

  const { purity, concentration } = strengthIn(rows);
  const size = rows
    .flatMap(findPrintedSizes)
    .find(({ quantity, pack }) => pack && quantity === chosen.quantity);
  const dates = otherDates(label, chosen.expirationRaw);
  const printsMade = dates.some((date) => date.label === MANUFACTURE_DATE);

  return withoutRepeats([
    ...casEntries(text, label.lines).filter(({ value }) => !codes.includes(value)),
    ...others('Purity', purity),
    ...others('Concentration', concentration),
    ...others('Storage', storageIn(text)),
    ...others('Pack', size?.pack),
    ...dates,
    ...others(MANUFACTURE_DATE, printsMade ? undefined : encoded('made')),
    ...marksIn(text),
    ...batchCodes(label, claims, codes),
    ...others('GTIN', encoded('gtin')),
    ...others('Link', encoded('link')),
  ]);
}
