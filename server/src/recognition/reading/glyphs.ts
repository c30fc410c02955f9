import { mean, sum } from '../../transcript/statistics';
import type { Ribbon } from '../geometry/ribbon';
import type { Take } from '../pixels/strip';
import type { Glyph } from '../types';

export type Read = (ribbon: Ribbon, take: Take) => Promise<Glyph[]>;

/** A ribbon, the way round that it was read, with what it said. */
export interface Reading {
  ribbon: Ribbon;
  glyphs: Glyph[];
}

export const textOf = (glyphs: Glyph[]) => glyphs.map(({ char }) => char).join('');

export const inkOf = (glyphs: Glyph[]) => glyphs.filter(({ char }) => char !== ' ');

export const confidencesOf = (glyphs: Glyph[]) => inkOf(glyphs).map((glyph) => glyph.confidence);

export const surenessOf = (glyphs: Glyph[]) => mean(confidencesOf(glyphs)) || 0;

/** Roughly, how many characters were read with conviction. */
export const weightOf = (glyphs: Glyph[]) => sum(confidencesOf(glyphs).map((value) => value ** 4));
