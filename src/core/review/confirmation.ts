import type { FieldNote, ReviewField } from '../scan';
import { fieldValue } from './fields';
import { notesFrom, type Worksheet } from './worksheet';

function savedNote({ values, notes }: Worksheet, field: ReviewField): FieldNote {
  const { suggestion, alternatives, ...note } = notes[field];
  // A field left empty loses its marker, but stays open to a later reading unless it was cleared.
  if (fieldValue(field, values) === null) return { confirmed: note.confirmed };
  return note.doubt ? { ...note, alternatives } : { ...note, confirmed: true };
}

/** Save confirms every value that has no marker. A doubtful one keeps its marker. */
export function confirmUnmarked(sheet: Worksheet): Worksheet {
  return {
    ...sheet,
    notes: notesFrom((field) => savedNote(sheet, field)),
    metadata: sheet.metadata.map((item) =>
      item.standing === 'read' ? { ...item, standing: 'confirmed' } : item,
    ),
  };
}
