import type { ScanValues } from '../scan';
import { fieldValue, REVIEW_FIELDS } from './fields';
import type { KeptReading } from './history';
import { mergeMetadata } from './metadata';
import { noteRead, valuesRead } from './readField';
import type { Worksheet } from './worksheet';

function wouldBlank(values: ScanValues, read: Partial<ScanValues>): boolean {
  const keys = Object.keys(read) as (keyof ScanValues)[];
  return keys.some((key) => read[key] === null && values[key] !== null);
}

/** Replaces what is unconfirmed. It never overwrites the user's work, and never blanks a value. */
function mergeReading(sheet: Worksheet, { id, reply }: KeptReading): Worksheet {
  const values = { ...sheet.values };
  const notes = { ...sheet.notes };

  for (const field of REVIEW_FIELDS) {
    const read = valuesRead(reply, field);
    const note = noteRead(reply, field);
    const found = fieldValue(field, read) !== null;
    const offer = { values: read, place: note.place ?? null, doubt: note.doubt };
    const kept = { ...notes[field], suggestion: found ? offer : undefined };

    if (kept.confirmed) {
      notes[field] = kept;
    } else if (wouldBlank(values, read)) {
      notes[field] = { ...kept, doubt: kept.doubt ?? 'goneFromReading' };
    } else {
      Object.assign(values, read);
      notes[field] = note;
    }
  }

  const { rawText, modelVersion } = reply;
  const metadata = mergeMetadata(sheet, reply.metadata);
  return { ...sheet, values, notes, metadata, readingId: id, rawText, modelVersion };
}

/** Merges, oldest first, the readings that came after the worksheet's own. */
export function withLaterReadings(sheet: Worksheet, readings: KeptReading[]): Worksheet {
  const own = readings.findIndex(({ id }) => id === sheet.readingId);
  return readings.slice(own + 1).reduce(mergeReading, sheet);
}
