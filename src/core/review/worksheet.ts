import type { MetadataEntry } from '../contract';
import {
  SCAN_FIELDS,
  type FieldNote,
  type MetadataItem,
  type ReviewField,
  type ScanField,
  type ScanRecord,
  type ScanValues,
} from '../scan';
import { REVIEW_FIELDS, reviewFieldOf } from './fields';

/** An item gets its id when it is first stored. */
export type WorksheetItem = Omit<MetadataItem, 'id'> & { id?: string };

/** The part of a record that readings and the user change, while it is being worked on. */
export interface Worksheet {
  values: ScanValues;
  /** Boxes as the user typed them. They stand in for `values` until they are read at Save. */
  entries: Partial<Record<ScanField, string>>;
  notes: Record<ReviewField, FieldNote>;
  metadata: WorksheetItem[];
  dismissedMetadata: MetadataEntry[];
  readingId: string | undefined;
  rawText: string;
  modelVersion: string | null;
}

export function notesFrom(noteOf: (field: ReviewField) => FieldNote): Worksheet['notes'] {
  const entries = REVIEW_FIELDS.map((field) => [field, noteOf(field)]);
  return Object.fromEntries(entries);
}

export function worksheetOf(record: ScanRecord): Worksheet {
  const { reagentName, manufacturer, catalogNumber, lotNumber } = record;
  const { expirationDate, expirationRaw, quantity, unit, review } = record;
  return {
    values: {
      reagentName,
      manufacturer,
      catalogNumber,
      lotNumber,
      expirationDate,
      expirationRaw,
      quantity,
      unit,
    },
    entries: {},
    notes: notesFrom((field) => review.notes?.[field] ?? {}),
    metadata: record.metadata,
    dismissedMetadata: review.dismissedMetadata ?? [],
    readingId: review.readingId,
    rawText: record.rawText,
    modelVersion: record.modelVersion,
  };
}

export function recordWith(record: ScanRecord, sheet: Worksheet, makeId: () => string): ScanRecord {
  const { values, notes, dismissedMetadata, readingId, rawText, modelVersion } = sheet;
  return {
    ...record,
    ...values,
    rawText,
    modelVersion,
    uncertainFields: SCAN_FIELDS.filter((field) => notes[reviewFieldOf(field)].doubt),
    metadata: sheet.metadata.map((item) => ({ ...item, id: item.id ?? makeId() })),
    review: { readingId, notes, dismissedMetadata },
  };
}
