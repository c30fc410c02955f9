import { spansOf } from '@/core/matches';

import { SIMILAR_CHARACTERS, TWIN_CHARACTERS } from '../../knowledge/lookAlikes';
import { textOf, type Excerpt } from '../label/excerpt';
import { clearestSighting, isFaint } from '../label/legibility';

/** A runner-up that the model gives this much belief is worth offering. */
const LIKELY_RUNNER_UP = 0.04;
/** A 1 read this surely has a flag that no I has. Nothing like it tells a 0 from an O. */
const PLAIN_ONE = 0.995;
const LONGEST_CODE = 24;
/** A twin where letters meet digits or between marks, a lone leading zero, or a stray small letter. */
const OPEN_TWIN = /(?<=[A-Z])[01]|[01](?=[A-Z])|(?<=\d)[OI]|[OI](?=\d)|\b[0OI]\b|^0(?=[1-9])|[ol]/g;

const replaced = (text: string, index: number, char: string) =>
  text.slice(0, index) + char + text.slice(index + 1);

/** The code with the character at `index` swapped for each capital or digit that looks like it. */
function swapsAt(code: string, index: number, groups: string[]): string[] {
  const char = code.charAt(index);
  const others =
    groups
      .filter((group) => group.includes(char))
      .join('')
      .match(/[A-Z\d.]/g) ?? [];
  return [...new Set(others)]
    .filter((o) => o !== char)
    .map((other) => replaced(code, index, other));
}

const oneSwapFrom = (code: string, groups: string[]) =>
  [...code].flatMap((_, index) => swapsAt(code, index, groups));

export const digitsIn = (code: string) => code.replace(/\D/g, '').length;

export const fitsShape = (code: string, shapes: RegExp[]) =>
  shapes.some((shape) => shape.test(code.toUpperCase()));

/** The nearest look-alike of a code that has one of these shapes. A faint dot is read as a space. */
export function readingThatFits(code: string, shapes: RegExp[]): string | undefined {
  if (shapes.length === 0 || code.length < 4 || code.length > LONGEST_CODE) return undefined;
  const fits = (reading: string) => fitsShape(reading, shapes);
  const twins = oneSwapFrom(code, TWIN_CHARACTERS);
  return (
    [...twins, ...oneSwapFrom(code, [...SIMILAR_CHARACTERS, ' ,.'])].find(fits) ??
    twins.flatMap((twin) => oneSwapFrom(twin, TWIN_CHARACTERS)).find(fits)
  );
}

/** Readings with a twin character swapped, where nothing in the code tells which it is. */
export function twinReadings(code: Excerpt): string[] {
  const text = textOf(code);
  const isPlainOne = (index: number) =>
    text[index] === '1' &&
    !isFaint({ ...code, start: code.start + index, end: code.start + index + 1 }, PLAIN_ONE);
  return spansOf(OPEN_TWIN, text).flatMap(({ start }) =>
    isPlainOne(start) ? [] : swapsAt(text, start, TWIN_CHARACTERS),
  );
}

/** Readings with one character swapped for the model's second choice, likeliest first. */
export function runnerUpReadings(excerpt: Excerpt): string[] {
  const { text = '', glyphs = [] } = clearestSighting(excerpt) ?? {};
  return glyphs
    .flatMap(({ char, runnerUp }, index) =>
      runnerUp &&
      runnerUp.confidence >= LIKELY_RUNNER_UP &&
      /[A-Z\d]/.test(runnerUp.char) &&
      runnerUp.char !== char.toUpperCase()
        ? [{ reading: replaced(text, index, runnerUp.char), belief: runnerUp.confidence }]
        : [],
    )
    .sort((a, b) => b.belief - a.belief)
    .map(({ reading }) => reading);
}
