import type { ScanRecord } from '../scan';
import { fieldValue, REVIEW_FIELDS } from './fields';
import type { Change } from './history';
import { entryKey, holdsEntry } from './metadata';
import type { Worksheet } from './worksheet';

interface Difference extends Omit<Change, 'cause'> {
  byUser: boolean;
  markerCleared?: boolean;
}

function fieldDifferences(record: ScanRecord, { values, notes }: Worksheet): Difference[] {
  return REVIEW_FIELDS.map((field) => ({
    subject: field,
    oldValue: fieldValue(field, record),
    newValue: fieldValue(field, values),
    byUser: !!notes[field].confirmed,
    markerCleared: record.uncertainFields.includes(field) && !notes[field].doubt,
  }));
}

function metadataDifferences(record: ScanRecord, sheet: Worksheet): Difference[] {
  const removed = record.metadata
    .filter(({ id }) => !sheet.metadata.some((item) => item.id === id))
    .map((old) => ({
      oldValue: entryKey(old),
      newValue: null,
      byUser: holdsEntry(sheet.dismissedMetadata, old),
    }));
  const present = sheet.metadata.map((item) => {
    const old = record.metadata.find(({ id }) => id === item.id);
    return {
      oldValue: old ? entryKey(old) : null,
      newValue: entryKey(item),
      byUser: item.standing === 'confirmed',
      markerCleared: old?.standing === 'doubted',
    };
  });
  return [...removed, ...present].map((difference) => ({ ...difference, subject: 'metadata' }));
}

/** What storing the worksheet would change in the record, and who changed it. */
export function changesFrom(record: ScanRecord, sheet: Worksheet): Change[] {
  const differences: Difference[] = [
    ...fieldDifferences(record, sheet),
    ...metadataDifferences(record, sheet),
    { subject: 'rawText', oldValue: record.rawText, newValue: sheet.rawText, byUser: false },
  ];
  return differences.flatMap(({ byUser, markerCleared, ...change }): Change[] => {
    if (change.oldValue !== change.newValue) {
      return [{ ...change, cause: byUser ? 'edit' : 'reading' }];
    }
    const accepted = byUser && markerCleared && change.newValue !== null;
    return accepted ? [{ ...change, cause: 'accept' }] : [];
  });
}
