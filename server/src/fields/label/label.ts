import type { Transcript } from '../../transcript/types';
import { findCaptions, type Caption } from './captions';
import type { Excerpt, LabelLine } from './excerpt';
import { layOut } from './layout';
import { findSlots, type Slot } from './slots';

/** A transcript as a person sees it: lines of some size and position, captions and their values. */
export interface Label extends Transcript {
  lines: LabelLine[];
  captions: Caption[];
  /** Strongest first. */
  slots: Slot[];
}

/** A translation of the caption or a misread symbol may stand before the value. */
const MAY_PRECEDE_VALUE = /^\D{0,12}$/;

export function surveyLabel(transcript: Transcript): Label {
  const lines = layOut(transcript);
  const captions = lines.flatMap(findCaptions);
  return { ...transcript, lines, captions, slots: findSlots(lines, captions) };
}

/** The slots whose value this is, strongest first: the first one's caption says what it is. */
export function slotsHolding({ slots }: Label, { line, start }: Excerpt): Slot[] {
  return slots
    .filter((slot) => slot.line === line && slot.start <= start && start < slot.end)
    .flatMap((slot) => {
      const before = line.text.slice(slot.start, start);
      if (!MAY_PRECEDE_VALUE.test(before)) return [];
      return /\p{L}{2}/u.test(before) ? { ...slot, strength: 0.7 * slot.strength } : slot;
    })
    .sort((a, b) => b.strength - a.strength);
}
