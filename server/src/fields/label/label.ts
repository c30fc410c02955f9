import type { CaptionKind } from '../../knowledge/captions';
import { WORDING, type WordingKind } from '../../knowledge/wording';
import { partition } from '../../transcript/statistics';
import type { Transcript } from '../../transcript/types';
import { byHeading, phraseFinder } from '../wording/phraseFinder';
import { findCaptions, type Caption } from './captions';
import { textOf, type Excerpt, type LabelLine } from './excerpt';
import { layOut } from './layout';
import { findSlots, type Slot } from './slots';

/** A transcript as a person sees it: lines of some size and position, captions and their values. */
export interface Label extends Transcript {
  lines: LabelLine[];
  captions: Caption[];
  /** Grades and boilerplate. */
  wording: (Excerpt & { kind: WordingKind })[];
  /** Strongest first. */
  slots: Slot[];
}

/** A translation of the caption or a misread symbol may stand before the value. */
const MAY_PRECEDE_VALUE = /^\D{0,20}$/;

const findWording = phraseFinder(byHeading(WORDING));

function wordingIn(line: LabelLine): Label['wording'] {
  return findWording(line.text)
    .map(({ start, end, meaning }) => ({ line, start, end, kind: meaning }))
    .filter((found) => !/^[a-z]{2}$/.test(textOf(found))); // "BP" is a grade, but "bp" is a length.
}

export function surveyLabel(transcript: Transcript): Label {
  const lines = layOut(transcript);
  const captions = lines.flatMap(findCaptions);
  const wording = lines.flatMap(wordingIn);
  return { ...transcript, lines, captions, wording, slots: findSlots({ lines, captions }) };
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

/** How surely a caption of these kinds claims the excerpt, and how much more surely another does. */
export function captionsOn(label: Label, excerpt: Excerpt, kinds: CaptionKind[]) {
  const [own, others] = partition(slotsHolding(label, excerpt), (slot) =>
    kinds.includes(slot.caption.kind),
  );
  const [ownStrength = 0, otherStrength = 0] = [own[0]?.strength, others[0]?.strength];
  if (ownStrength >= otherStrength) return { caption: ownStrength, otherCaption: 0 };
  return { caption: ownStrength / 2, otherCaption: otherStrength - ownStrength / 2 };
}
