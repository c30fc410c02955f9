import { useEffect, useState } from 'react';

import { formatDay } from '@/core/dateDisplay';
import { checkEntries, type Problem } from '@/core/review/entries';
import { fieldValue, REVIEW_FIELDS } from '@/core/review/fields';
import type { KeptReading } from '@/core/review/history';
import { withLaterReadings } from '@/core/review/mergeReading';
import { worksheetOf, type Worksheet } from '@/core/review/worksheet';
import type { ReviewField, ScanField, ScanRecord } from '@/core/scan';
import { usePutUnsavedEdits } from '@/hooks/review';
import { useSettings } from '@/hooks/settings';

export type ReviewForm = ReturnType<typeof useReviewForm>;

export type Marker = 'doubtful' | 'suggested' | 'missing';

/** The form is the stored record, or the user's edit of it, with any later readings merged in. */
export function useReviewForm(
  record: ScanRecord,
  readings: KeptReading[],
  unsaved: Worksheet | null,
) {
  const { dateFormat } = useSettings();
  const [edited, setEdited] = useState(unsaved);
  const [wasRestored] = useState(unsaved !== null);
  const [activeField, setActiveField] = useState<ReviewField | null>(null);
  const [saveTried, setSaveTried] = useState(false);

  const putUnsavedEdits = usePutUnsavedEdits(record.id);
  useEffect(() => {
    if (edited) putUnsavedEdits(edited);
  }, [edited, putUnsavedEdits]);

  const upToDate = (own: Worksheet | null) =>
    withLaterReadings(own ?? worksheetOf(record), readings);
  const sheet = upToDate(edited);
  const { values, problems } = checkEntries(sheet, dateFormat);

  function markerOf(field: ReviewField): Marker | null {
    const { doubt, suggestion } = sheet.notes[field];
    const value = fieldValue(field, values);
    if (doubt) return value === null ? 'missing' : 'doubtful';
    // The same unresolved print, read again, says nothing against the day that the user chose.
    const known = [value, field === 'expirationDate' && values.expirationRaw];
    return suggestion && !known.includes(fieldValue(field, suggestion.values)) ? 'suggested' : null;
  }

  return {
    sheet,
    values,
    problems,
    reply: readings.find(({ id }) => id === sheet.readingId)?.reply,
    markerOf,
    fieldsToCheck: REVIEW_FIELDS.filter((field) => ![null, 'missing'].includes(markerOf(field))),
    isEdited: edited !== null,
    wasRestored,
    forgetEdits: () => putUnsavedEdits(null),
    activeField,
    setActiveField,
    revealProblems: () => setSaveTried(true),
    edit: (change: (sheet: Worksheet) => Worksheet) => setEdited((own) => change(upToDate(own))),

    textOf(box: ScanField): string {
      const value = String(values[box] ?? '');
      const isDay = box === 'expirationDate' && value !== '';
      return sheet.entries[box] ?? (isDay ? formatDay(value, dateFormat) : value);
    },

    /** Half-typed text is not scolded: a problem waits until the user moves on or saves. */
    problemOf(field: ReviewField): Problem | undefined {
      const problem = problems[field];
      const movedOn = field !== activeField && problem?.kind !== 'needsNameOrCatalog';
      return saveTried || movedOn || problem?.choices ? problem : undefined;
    },
  };
}
