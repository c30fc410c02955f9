import type { MetadataEntry } from '../contract';
import type { MetadataItem } from '../scan';
import type { Worksheet, WorksheetItem } from './worksheet';

const entryOf = ({ kind, label, value }: MetadataEntry): MetadataEntry => ({ kind, label, value });

export const entryKey = (entry: MetadataEntry) => JSON.stringify(entryOf(entry));

export function holdsEntry(entries: MetadataEntry[], wanted: MetadataEntry): boolean {
  return entries.some((entry) => entryKey(entry) === entryKey(wanted));
}

/** Whether an entry gives another value for the same thing. Certifications stand side by side. */
function holdsRival(entries: MetadataEntry[], { kind, label }: MetadataEntry): boolean {
  const isRival = (entry: MetadataEntry) => entry.label.toLowerCase() === label.toLowerCase();
  return kind !== 'certification' && entries.some(isRival);
}

/** Gives its id back to an item that a reading put in both the stored record and the open form. */
export function withStoredIds(sheet: Worksheet, stored: MetadataItem[]): Worksheet {
  const unclaimed = stored.filter(({ id }) => !sheet.metadata.some((item) => item.id === id));
  const metadata = sheet.metadata.map((item) => {
    const index = item.id ? -1 : unclaimed.findIndex((old) => entryKey(old) === entryKey(item));
    return index < 0 ? item : { ...item, id: unclaimed.splice(index, 1)[0]?.id };
  });
  return { ...sheet, metadata };
}

/** Puts `entry` in the place of `old`. With no `old` it adds, and with no `entry` it removes. */
export function putMetadata(
  sheet: Worksheet,
  old: MetadataEntry | undefined,
  entry: MetadataEntry | null,
): Worksheet {
  const metadata = [...sheet.metadata];
  // Looked up by content, since a reading may have arrived while the item was being edited.
  const found = metadata.findIndex((item) => old && entryKey(item) === entryKey(old));
  const index = found < 0 ? metadata.length : found;
  const put: WorksheetItem[] = entry
    ? [{ ...metadata[index], ...entry, standing: 'confirmed' }]
    : [];
  metadata.splice(index, 1, ...put);
  const dismissed = old && !holdsEntry(put, old) ? [entryOf(old)] : [];
  return { ...sheet, metadata, dismissedMetadata: [...sheet.dismissedMetadata, ...dismissed] };
}

/** The items after a new reading, by the same rules as the fields. */
export function mergeMetadata(sheet: Worksheet, read: MetadataEntry[]): WorksheetItem[] {
  const wanted = read.filter((entry) => !holdsEntry(sheet.dismissedMetadata, entry));
  const fresh = wanted.filter((entry) => !holdsEntry(sheet.metadata, entry));
  const confirmed = sheet.metadata.filter(({ standing }) => standing === 'confirmed');

  const kept = sheet.metadata.flatMap((item): WorksheetItem[] => {
    if (item.standing === 'confirmed') return [item];
    if (holdsEntry(wanted, item)) return [{ ...item, standing: 'read' }];
    return holdsRival(fresh, item) ? [] : [{ ...item, standing: 'doubted' }];
  });
  const added = fresh.map((entry): WorksheetItem => {
    return { ...entry, standing: holdsRival(confirmed, entry) ? 'doubted' : 'read' };
  });
  return [...kept, ...added];
}
