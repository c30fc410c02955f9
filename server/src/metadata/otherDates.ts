import type { MetadataEntry } from '@/core/contract';
import { findPrintedDates } from '@/core/expiry';
import { plainPrint } from '@/core/plainPrint';

import type { Caption } from '../fields/label/captions';
import { textOf } from '../fields/label/excerpt';
import { slotsHolding, type Label } from '../fields/label/label';

export const MANUFACTURE_DATE = 'Manufacture date';
const MIN_PAIRING = 0.5;

const NAMES: [caption: RegExp, name: string][] = [
  [/open|ouvert|offnet|apert|abi?erto|开封/, 'Opened date'],
  [/re?c[eiu'v]|livr|eingang/, 'Received date'],
  [/pack|pk|f[iu]ll/, 'Packing date'],
  [/assay|test|analys|qc|certif/, 'Assay date'],
  [/releas/, 'Release date'],
];

function nameOf(caption: Caption): string | undefined {
  if (caption.kind === 'retest') return 'Retest date';
  if (caption.kind === 'made') return MANUFACTURE_DATE;
  if (caption.kind !== 'otherDate') return undefined;
  const printed = textOf(caption);
  return NAMES.find(([words]) => words.test(plainPrint(printed)))?.[1] ?? printed;
}

/** The label's dates other than its expiry, as printed. */
export function otherDates(label: Label, expirationRaw: string | null): MetadataEntry[] {
  const dates = label.lines.flatMap((line) =>
    findPrintedDates(line.text).map((date) => {
      const [slot] = slotsHolding(label, { line, ...date });
      const caption = slot && slot.strength >= MIN_PAIRING ? slot.caption : undefined;
      return {
        ...date,
        caption,
        day: date.reading.kind === 'date' ? date.reading.date : undefined,
      };
    }),
  );

  // Symbols are not read. Of the two dates by an hourglass and a factory, the factory's is earlier.
  const bare = dates.filter(({ caption, text }) => !caption && /\d{4}/.test(text));
  const expiry = bare.length === 2 && bare.find(({ text }) => text === expirationRaw)?.day;
  const made = bare.find(({ day }) => expiry && day && day < expiry);

  return dates.flatMap((date) => {
    const name = date === made ? MANUFACTURE_DATE : date.caption && nameOf(date.caption);
    if (!name || date.reading.kind === 'invalid') return [];
    return { kind: 'other', label: name, value: date.text };
  });
}
