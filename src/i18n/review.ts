import type { Problem } from '@/core/review/entries';
import type { Doubt } from '@/core/scan';

import { counted } from './common';

export const reviewText = {
  title: 'Review',
  save: 'Save',
  saveAndNext: 'Save and scan next',
  saved: 'Saved',
  saveFailed: 'Not saved. Your edits are still here.',
  loadFailed: 'This scan did not open',
  gone: { title: 'This scan is gone', body: 'It may have been deleted.', action: 'Go to Scans' },
  restored: {
    title: 'Your unsaved edits are back',
    body: 'They are not in the record until you save.',
  },
  unsaved: {
    title: 'Leave without saving?',
    body: 'Your changes to this record will be lost.',
    stay: 'Keep editing',
    leave: 'Discard changes',
  },
  menu: {
    reExtract: 'Re-extract',
    reExtractOffline: 'Re-extract (offline)',
  },
  deletion: {
    title: 'Delete this scan?',
    body: 'Its photos, raw text and history are deleted with it. This cannot be undone.',
    failed: 'Not deleted',
    done: 'Scan deleted',
  },
  reading: 'Reading the label…',
  typeInstead: 'You can also type the record.',
  unchanged: 'The record is unchanged.',
  newReading: 'The new reading takes effect when you save',
  sameLot: {
    title: 'Same catalog and lot as another record',
    body: (when: string) => `Scanned ${when}. A second bottle is fine.`,
    open: 'Open',
    openSpoken: 'Open the other record',
  },
  summary: {
    doubtful: (count: number) => `${counted(count, 'field')} to check`,
    missing: (count: number) => `${counted(count, 'field')} not found`,
    show: 'Show',
    showSpoken: 'Show the next field to check',
  },
};

export const fieldText = {
  check: 'Check',
  barcodeAgrees: 'Barcode agrees',
  use: 'Use',
  looksRight: 'Looks right',
  leaveEmpty: 'Leave empty',
  keepMine: 'Keep mine',
  suggestion: (doubt?: Doubt) =>
    doubt
      ? `The new reading differs, but is itself in doubt. ${doubtText[doubt]}`
      : 'The new reading differs from your value.',
  units: 'Suggested units',
  printed: (text: string) => `Label says “${text}”`,
  entered: (text: string) => `From “${text}”`,
  corrected: (text: string, day: string) => `Read as “${text}”, changed to ${day}.`,
  monthEnd: (day: string) => `${day}, the last day of that month`,
};

export const doubtText: Record<Doubt, string> = {
  notFound: 'Not found on the label',
  lookAlike: 'Some characters look alike. Compare them with the photo.',
  cutOff: 'This may be cut off at the edge.',
  faint: 'The print is faint or blurred here.',
  noCaption: 'No caption on the label says that this is the value.',
  unusualShape: 'This is not the usual shape for such a code.',
  severalCandidates: 'The label has more than one likely value.',
  multipack: 'The pack holds several containers. This is the size of one.',
  ambiguousNumber: 'The separator could mark decimals or thousands.',
  viewsDisagree: 'The photos disagree. They may show different labels.',
  barcodeDisagrees: 'The barcode says something else.',
  readersDisagree: 'Two readers read this differently.',
  notOnPhoto: 'This value could not be found on the photo.',
  readerUnsure: 'This was hard to read. Compare it with the label.',
  goneFromReading: 'The latest reading did not find all of this value.',
  unresolvedDate: 'The printed text does not give one certain date.',
  partialSize: 'Only part of the size was read.',
};

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

/** Names the character, where two readings differ in only one. */
export function lookAlikeText(value: string, other: string): string {
  const differing = [...value].flatMap((char, index) => (char === other[index] ? [] : [index]));
  const [index] = differing;
  if (index === undefined || differing.length > 1 || value.length !== other.length) {
    return doubtText.lookAlike;
  }
  const which = ORDINALS[index] ? `The ${ORDINALS[index]} character` : `Character ${index + 1}`;
  return `${which} could be ${spokenCharacter(value.charAt(index))} or ${spokenCharacter(other.charAt(index))}.`;
}

function spokenCharacter(char: string): string {
  if (/\d/.test(char)) return `the digit\u00A0${char}`;
  return /\p{L}/u.test(char) ? `the letter\u00A0${char}` : `“${char}”`;
}

export const problemText: Record<Problem['kind'], string> = {
  needsNameOrCatalog: 'Enter a reagent name or a catalog number',
  notADate: 'Enter a date such as 2026-03-31 or Mar 2026, or leave it empty',
  impossibleDate: 'That date is not in the calendar',
  ambiguousDate: 'Which date do you mean?',
  notPositive: 'Enter a number greater than 0',
  twoUnits: 'The two boxes name different units',
  ambiguousNumber: 'Which number do you mean?',
};

export const metadataText = {
  title: 'Metadata',
  none: 'No QC stamps, batch codes or certifications yet.',
  add: 'Add',
  addTitle: 'Add metadata',
  editTitle: 'Edit metadata',
  doubted: 'The latest reading does not agree with this item. Tap Done to keep it.',
  kind: 'Kind',
  label: 'Label',
  value: 'Value',
  missing: { label: 'Enter a label', value: 'Enter a value' },
  remove: 'Remove',
};

export const rawTextText = {
  title: 'Raw text',
  hint: 'Tap a line to see it on the photo or use it for a field.',
  copy: 'Copy',
  copied: 'Raw text copied',
  copyFailed: 'Could not copy. Select the text instead.',
  showAll: (count: number) => `Show all ${counted(count, 'line')}`,
  showFewer: 'Show fewer lines',
  line: (index: number, count: number) => `Line ${index + 1} of ${count}`,
  words: 'Tap words, or use the whole line',
  useFor: 'Use for',
  spokenUse: (field: string) => `Use for ${field.toLowerCase()}`,
  previous: 'Previous',
  next: 'Next',
};

export const historyText = {
  title: 'History',
  readFrom: (count: number) => `Read from ${counted(count, 'photo')}`,
  reader: 'Model version',
  notFound: 'Not found',
  subjects: { status: 'Record confirmed', rawText: 'Raw text replaced' },
  verbs: {
    corrected: 'Corrected',
    added: 'Added',
    removed: 'Removed',
    accept: 'Accepted as read',
    saved: 'Saved',
    reading: 'From a new reading',
  },
};
