import type { MetadataEntry } from '../contract';
import type { Worksheet, WorksheetItem } from './worksheet';

const entryOf = ({ kind, label, value }: MetadataEntry): MetadataEntry => ({ kind, label, value });

export const entryKey = (entry: MetadataEntry) => JSON.stringify(entryOf(entry));

export function holdsEntry(entries: MetadataEntry[], wanted: MetadataEntry): boolean {
  return entries.some((entry) => entryKey(entry) === entryKey(wanted));
}

function holdsLabel(entries: MetadataEntry[], { label }: MetadataEntry): boolean {
  return entries.some((entry) => entry.label.toLowerCase() === label.toLowerCase());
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
    return holdsLabel(fresh, item) ? [] : [{ ...item, standing: 'doubted' }];
  });
  const added = fresh.map((entry): WorksheetItem => {
    return { ...entry, standing: holdsLabel(confirmed, entry) ? 'doubted' : 'read' };
  });
  return [...kept, ...added];
}
