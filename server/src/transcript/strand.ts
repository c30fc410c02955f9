import { plainPrint } from '@/core/plainPrint';

import { TWIN_CHARACTERS } from '../knowledge/lookAlikes';
import type { Glyph, PhotoText, TextLine } from '../recognition/types';
import type { FlatLine } from './flatten';
import type { Box } from './geometry';
import { bestBy, sum } from './statistics';
import type { Fragment } from './types';

/** One view's reading of one printed character. */
interface Vote {
  image: number;
  line: TextLine;
  index: number;
  glyph: Glyph;
  /** How wide the print is here for its height. It narrows as a bottle curves away. */
  breadth: number;
  /** The photo ends here, perhaps through this character. */
  isAtFrame: boolean;
}

/** One printed character, as the views have it. */
export interface Slot {
  votes: Vote[];
  offset: number;
  char: string;
  /** The same for characters that no reader tells apart by shape. */
  shape: string;
  confidence: number;
  /** Better views saw nothing here. */
  isOutvoted: boolean;
}

/** A printed line, as far as it has been joined. */
export interface Strand {
  text: string;
  slots: Slot[];
  box: Box;
}

/** So many characters before the edge of a bottle are squeezed, and often misread. */
export const EDGE_GLYPHS = 3;
/** Away from an edge, readers miss characters more often than they invent them. */
const ABSENCE_WEIGHT = 0.4;

/** From 1 down towards 0 as a character nears the place where its line is cut off. */
export const edgeTrust = (distance: number) => Math.min(1, (distance + 1) / (EDGE_GLYPHS + 1));

const SHAPES = new Map(
  [...TWIN_CHARACTERS, '1/', 'uμ'].flatMap((twins) =>
    [...twins].map((char) => [char, twins.charAt(0)]),
  ),
);
const shapeOf = (text: string) =>
  plainPrint(text).replace(/./g, (char) => SHAPES.get(char) ?? char);

export function strandOf(
  { line, box, offsets }: FlatLine,
  photo: PhotoText,
  image: number,
): Strand {
  const shapes = shapeOf(line.text);
  const slots = line.glyphs.map((glyph, index) => {
    const around = offsets.slice(Math.max(0, index - 2), index + 3);
    const pitch = (Math.max(...around) - Math.min(...around)) / (around.length - 1) || 1;
    const [x, y] = glyph.at;
    const isAtFrame = Math.min(x, y, photo.width - x, photo.height - y) < line.height;
    return {
      votes: [{ image, line, index, glyph, breadth: pitch / line.height, isAtFrame }],
      offset: offsets[index] ?? box.left,
      char: glyph.char,
      shape: shapes.charAt(index),
      confidence: glyph.confidence,
      isOutvoted: false,
    };
  });
  return { text: line.text, slots, box };
}

/** Decides each character by how sure each view is of it and how squarely the view faces it. */
export function elect(ballots: Pick<Slot, 'votes' | 'offset'>[], box: Box): Strand {
  const cast = ballots.flatMap(({ votes }, at) => votes.map((vote) => ({ ...vote, at })));
  const weighed = cast.map((vote) => {
    const own = cast.filter(({ line }) => line === vote.line).map(({ at }) => at);
    const toCut = Math.min(
      own.includes(0) ? Infinity : vote.index,
      own.includes(ballots.length - 1) ? Infinity : own.length - 1 - vote.index,
    );
    const weight = vote.glyph.confidence ** 3 * vote.breadth * edgeTrust(toCut);
    return {
      ...vote,
      weight,
      isAtEdge: toCut < EDGE_GLYPHS,
      nextAt: own[vote.index + 1] ?? vote.at,
    };
  });
  const weightOf = (votes: typeof weighed) => sum(votes.map(({ weight }) => weight));

  const slots = ballots.map(({ votes, offset }, at) => {
    const here = weighed.filter((vote) => vote.at === at);
    const backers = (char: string) => here.filter(({ glyph }) => glyph.char === char);
    const char =
      bestBy(
        here.map(({ glyph }) => glyph.char),
        (read) => weightOf(backers(read)),
      ) ?? '';
    const skipping = weighed.filter((vote) => vote.at < at && vote.nextAt > at);
    const absence = weightOf(skipping) * (here.every((vote) => vote.isAtEdge) ? 1 : ABSENCE_WEIGHT);
    return {
      votes,
      offset,
      char,
      shape: shapeOf(char),
      confidence: Math.max(...backers(char).map(({ glyph }) => glyph.confidence)),
      isOutvoted: absence > weightOf(here),
    };
  });
  // A space that an outvoted character leaves stranded goes with it.
  const kept = slots.filter((slot) => !slot.isOutvoted);
  for (const [at, slot] of kept.entries()) {
    slot.isOutvoted = slot.char === ' ' && kept[at - 1]?.char === ' ';
  }
  return { text: slots.map((slot) => (slot.isOutvoted ? '' : slot.char)).join(''), slots, box };
}

export function fragmentsOf({ slots }: Strand): Fragment[] {
  const fragments = new Map<TextLine, Fragment>();
  let length = 0;
  for (const { votes, isOutvoted } of slots) {
    const position = isOutvoted ? -1 : length++;
    for (const { image, line } of votes) {
      const fragment = fragments.get(line) ?? { image, line, indexes: [] };
      fragment.indexes.push(position);
      fragments.set(line, fragment);
    }
  }
  return [...fragments.values()];
}
