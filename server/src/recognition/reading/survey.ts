import { sum } from '../../transcript/statistics';
import type { PrintFinder } from '../findPrint';
import { cornersOf, coveredShare, slendernessOf, type Ribbon } from '../geometry/ribbon';
import type { TextLine } from '../types';
import { surenessOf, textOf, weightOf, type Read, type Reading } from './glyphs';
import { createOrienter } from './orientation';
import { PROSE_LENGTH, retakeIfDoubtful } from './retakes';
import { restoreTrademarks } from './trademarks';

/** More than any label has: these bound the work on a photo of a newspaper, or of gravel. */
const MAX_LINES = 250;
const MAX_CLOSE_UPS = 30;
/** In pixels. Lower prose comes out as nonsense, at great cost. */
const MIN_PROSE_HEIGHT = 8;
const LEGIBLE = 0.5;
/** A ribbon that reads worse than this, and has the pixels for two lines, may hold two. */
const GARBLED = 0.65;
const MIN_HEIGHT_OF_TWO_LINES = 26;
const MIN_SLENDERNESS = 1.5;
const MIN_GAIN_FROM_CLOSE_UP = 1.2;

function toLine({ ribbon, ...reading }: Reading): TextLine {
  const glyphs = restoreTrademarks(reading.glyphs);
  return { text: textOf(glyphs), glyphs, corners: cornersOf(ribbon), height: ribbon.height };
}

const mayBeLegible = (ribbon: Ribbon) =>
  ribbon.height >= MIN_PROSE_HEIGHT || slendernessOf(ribbon) <= PROSE_LENGTH;

const deservesCloseUp = ({ ribbon, glyphs }: Reading) =>
  surenessOf(glyphs) < GARBLED &&
  ribbon.height >= MIN_HEIGHT_OF_TWO_LINES &&
  slendernessOf(ribbon) >= MIN_SLENDERNESS;

/** Finds the print and the direction in which it reads. `readLines` then reads it, in no order. */
export async function surveyPrint(finder: PrintFinder, read: Read) {
  const tallestFirst = (await finder.findAll())
    .filter(mayBeLegible)
    .sort((a, b) => b.height - a.height);
  const ribbons = tallestFirst.slice(0, MAX_LINES);
  const orienter = createOrienter(read);
  const direction = await orienter.findDirection(ribbons);
  const readUpright = (ribbon: Ribbon) => orienter.readUpright(ribbon, direction);

  async function untangle(ribbon: Ribbon): Promise<Reading[]> {
    const whole = await readUpright(ribbon);
    if (!deservesCloseUp(whole) || tallestFirst.indexOf(ribbon) >= MAX_CLOSE_UPS) return [whole];
    const others = ribbons.filter((other) => other !== ribbon);
    const found = await finder.findWithin(ribbon);
    const unread = found.filter((part) => coveredShare(part, others) < 0.5);
    const parts = await Promise.all(unread.map(readUpright));
    const weight = sum(parts.map(({ glyphs }) => weightOf(glyphs)));
    return weight > MIN_GAIN_FROM_CLOSE_UP * weightOf(whole.glyphs) ? parts : [whole];
  }

  async function readFully(ribbon: Ribbon): Promise<Reading[]> {
    const parts = await untangle(ribbon);
    return Promise.all(parts.map((part) => retakeIfDoubtful(part, read, direction)));
  }

  async function readLines(): Promise<TextLine[]> {
    // Long lines go first, so that no worker starts one as the others finish.
    ribbons.sort((a, b) => slendernessOf(b) - slendernessOf(a));
    const readings = await Promise.all(ribbons.map(readFully));
    return readings
      .flat()
      .filter(
        ({ glyphs }) => surenessOf(glyphs) >= LEGIBLE && /[\p{L}\p{N}%]/u.test(textOf(glyphs)),
      )
      .map(toLine);
  }

  return { direction, readLines };
}
