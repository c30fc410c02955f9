import { SIMILAR_CHARACTERS, TWIN_CHARACTERS } from '../../knowledge/lookAlikes';
import type { Excerpt } from '../label/excerpt';
import { clearestSighting } from '../label/legibility';

/** A runner-up that the model gives this much belief is worth offering. */
const LIKELY_RUNNER_UP = 0.04;
const LONGEST_CODE = 24;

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

/**
 * Readings with a twin character swapped, where the code gives no way to tell: the maker's shape
 * allows both, or the character stands where letters meet digits.
 */
export function twinReadings(code: string, shapes: RegExp[]): string[] {
  if (fitsShape(code, shapes) && /^\d+$/.test(code)) return [];
  const readings = [...code].flatMap((char, index) => {
    const neighbours = code.charAt(index - 1) + code.charAt(index + 1);
    const isOpen = (/\d/.test(char) ? /[A-Z]/i : /\d/).test(neighbours) || /[ol]/.test(char);
    return isOpen ? swapsAt(code, index, TWIN_CHARACTERS) : [];
  });
  return fitsShape(code, shapes)
    ? readings.filter((reading) => fitsShape(reading, shapes))
    : readings;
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
