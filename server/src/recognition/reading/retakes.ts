import { clamp } from '../geometry/area';
import { directionOf, slendernessOf, type Ribbon } from '../geometry/ribbon';
import type { Take } from '../pixels/strip';
import { consensus } from './consensus';
import { confidencesOf, inkOf, surenessOf, textOf, type Read, type Reading } from './glyphs';

/** In ribbon heights. Longer lines are prose: most of the work, so they are drawn narrower. */
export const PROSE_LENGTH = 13;

export const firstTake = (ribbon: Ribbon): Take => ({
  padding: 1.12,
  stretch: slendernessOf(ribbon) > PROSE_LENGTH ? 0.95 : 1.1,
});

/** `pitch` is the width given to each character, in strip heights. */
const SECOND_TAKE = { padding: 1.3, pitch: 0.48 };
const THIRD_TAKE = { padding: 1, pitch: 0.55 };
/** A line with more small letters is prose or an address, where a slip misleads nobody. */
const MAX_SMALL_LETTERS = 12;
const MAX_GLYPHS = 40;
const HOPELESS = 0.55;
const SURE_IN_WORDS = 0.6;
const SURE_IN_CODES = 0.95;
/** A word with three digits or more, or a number with its unit. */
const CODE = /(?:[A-Za-z.-]*\d){3}[\w.-]*|\d ?\p{L}?[glL]\b/gu;
/** Characters that stand closer than this, in ribbon heights, are lost without a trace. */
const CROWDED_PITCH = 0.3;
/** In pixels. Of words, only the large ones of a name or a brand are worth another take. */
const MIN_HEIGHT_FOR_WORDS = 40;
/** A line that slopes less against its label is taken to be turning around a bottle. */
const MAX_LEAN = Math.PI / 5;

const pitchOf = ({ ribbon, glyphs }: Reading) => slendernessOf(ribbon) / (glyphs.length + 1);

function isDoubtful(reading: Reading): boolean {
  const { ribbon, glyphs } = reading;
  if (glyphs.length > MAX_GLYPHS || surenessOf(glyphs) < HOPELESS) return false;
  const text = textOf(glyphs);
  if (text.replace(/[^a-z]/g, '').length > MAX_SMALL_LETTERS) return false;
  const inCodes = [...text.matchAll(CODE)].flatMap(({ index, 0: code }) =>
    confidencesOf(glyphs.slice(index, index + code.length)),
  );
  if (inCodes.length > 0 && pitchOf(reading) < CROWDED_PITCH) return true;
  if (Math.min(...inCodes) < SURE_IN_CODES) return true;
  return (
    ribbon.height >= MIN_HEIGHT_FOR_WORDS && Math.min(...confidencesOf(glyphs)) < SURE_IN_WORDS
  );
}

/** Reads a short, doubtful line again, framed differently, and a third time if the two differ. */
export async function retakeIfDoubtful(
  first: Reading,
  read: Read,
  labelDirection: number,
): Promise<Reading> {
  if (!isDoubtful(first)) return first;
  const { ribbon, glyphs } = first;
  const leans = Math.cos(directionOf(ribbon) - labelDirection) > Math.cos(MAX_LEAN);
  const retake = ({ padding, pitch }: typeof SECOND_TAKE) =>
    read(ribbon, {
      padding,
      stretch: clamp((pitch * padding) / pitchOf(first), 0.8, 3),
      down: leans ? labelDirection + Math.PI / 2 : undefined,
    });
  const second = await retake(SECOND_TAKE);
  const takes = [glyphs, second];
  if (textOf(inkOf(second)) !== textOf(inkOf(glyphs))) takes.push(await retake(THIRD_TAKE));
  return { ribbon, glyphs: consensus(takes, ribbon.height) };
}
