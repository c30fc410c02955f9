import type { MetadataEntry } from '@/core/contract';

import type { Claim } from '../barcodes/claim';
import { textOf } from '../fields/label/excerpt';
import type { Label } from '../fields/label/label';
import { bonesOf } from '../fields/wording/skeleton';

const SERIAL_NUMBER = 'Serial number';
const MIN_PAIRING = 0.6;
const CODE = /^(?=\S*\d\S*\d)[A-Z\d][\w./-]{2,}[A-Z\d]/i;
/** A payload with less than this to add to the known codes only repeats them. */
const MIN_NEW_CHARACTERS = 4;
const MIN_CODE_LENGTH = 3;

const NAMES: [caption: RegExp, name: string][] = [
  [/^p/i, 'PCode'],
  [/^t/i, 'Trace number'],
  [/^l/i, 'Label part number'],
  [/^s|序列/i, SERIAL_NUMBER],
];

const entry = (label: string, value: string): MetadataEntry => ({
  kind: 'batch_code',
  label,
  value,
});

function printedCodes({ captions, slots }: Label): MetadataEntry[] {
  return captions.flatMap((caption) => {
    if (caption.kind !== 'source' && caption.kind !== 'batchCode') return [];
    const slot = slots.find((found) => found.caption === caption && found.strength >= MIN_PAIRING);
    const code = slot && CODE.exec(textOf(slot))?.[0];
    if (!code) return [];
    if (caption.kind === 'source') return entry('Source batch', code);
    return entry(NAMES.find(([start]) => start.test(textOf(caption)))?.[1] ?? 'Batch code', code);
  });
}

/** The package's codes, in print or in barcodes, besides those that are already fields. */
export function batchCodes(label: Label, claims: Claim[], fields: string[]): MetadataEntry[] {
  const said = (wanted: Claim['kind']) =>
    claims.filter(({ kind }) => kind === wanted).map(({ value }) => value);
  const named = [
    ...said('serial').map((serial) => entry(SERIAL_NUMBER, serial)),
    ...printedCodes(label),
  ];
  const known = [...fields, ...named.map(({ value }) => value)]
    .map(bonesOf)
    .filter(({ length }) => length >= MIN_CODE_LENGTH);
  const isNew = (payload: string) =>
    known.reduce((rest, code) => rest.replace(code, ''), bonesOf(payload)).length >=
    MIN_NEW_CHARACTERS;
  return [
    ...named.filter(({ value }) => !fields.includes(value)),
    ...said('unknown')
      .filter(isNew)
      .map((payload) => entry('Barcode', payload)),
  ];
}
