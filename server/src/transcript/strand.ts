import { plainPrint } from '@/core/plainPrint';

import { TWIN_CHARACTERS } from '../knowledge/lookAlikes';
import type { Glyph, PhotoText, TextLine } from '../recognition/types';
import type { FlatLine } from './flatten';
import type { Box } from './geometry';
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

/** From 1 down towards 0 as a character nears the place where its line is cut off. */
export const edgeTrust = (distance: number) => Math.min(1, (distance + 1) / (EDGE_GLYPHS + 1));

const SHAPES = new Map(
  [...TWIN_CHARACTERS, '1/', 'uμ'].flatMap((twins) =>
    [...twins].map((char) => [char, twins.charAt(0)]),
  ),
);
export const shapeOf = (text: string) =>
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
