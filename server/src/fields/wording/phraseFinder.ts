import type { Span } from '@/core/contract';
import { plainPrint } from '@/core/plainPrint';

import { bonesOf, skeletonOf } from './skeleton';
import { lengthOf, overlaps } from './spans';
import { prefixesAt, slipsAllowedIn, trieOf } from './trie';

export interface FoundPhrase<T> extends Span {
  meaning: T;
  /** The number of letters and digits in the phrase as listed. */
  length: number;
  slips: number;
}

/** Phrases this long do not turn up by chance, so they are found even inside glued words. */
const UNMISTAKABLE_LENGTH = 9;
const WITHIN_WORD = /^(?:\p{Ll}\p{Ll}|\p{Lu}\p{Lu}|\p{Lu}\p{Ll}|\d\d)$/u;
const GLUED_CODE = /^[A-Z]{0,4}-?\d/;

const isWordEdge = (text: string, index: number) =>
  index === 0 || !WITHIN_WORD.test(text.slice(index - 1, index + 1));

/** Whether print that has a phrase's skeleton is that phrase, and no chance likeness. */
function isPhrase(
  text: string,
  phrase: string,
  { start, end, length, slips }: FoundPhrase<unknown>,
) {
  const print = text.slice(start, end);
  // A digit stands in for a letter only inside a word: "L0T", never the 1 of "Lot 1D45".
  if (/(?<!\p{L})\d|\d\d/u.test(print) || /^\d[\d/-]/.test(text.slice(end - 1))) return false;
  // "In" is not "L/N", "BnArt" holds no "BN", and "re F" is not "REF".
  if (length <= 2 && plainPrint(print).match(/[il]/)?.[0] !== plainPrint(phrase).match(/[il]/)?.[0])
    return false;
  if (length <= 2 && /^\p{Lu}\p{Ll}/u.test(text.slice(end))) return false;
  if (length <= 4 && /[a-z,] /i.test(print) && /^\w+$/.test(phrase)) return false;

  if (!slips && length >= UNMISTAKABLE_LENGTH) return true;
  const beforeCode = !slips && length > 2 && GLUED_CODE.test(text.slice(end));
  return isWordEdge(text, start) && (isWordEdge(text, end) || beforeCode);
}

const fullness = ({ length, slips }: FoundPhrase<unknown>) => length - 2.5 * slips;

/**
 * Finds a table's phrases in print, whatever their case and spacing, and despite a misread letter
 * in the longer ones. Of phrases that overlap, the fullest is kept.
 */
export function phraseFinder<T>(table: (readonly [string, T])[]) {
  const trie = trieOf(
    table.map(([phrase, meaning]) => {
      const key = bonesOf(phrase);
      return [key, { phrase, meaning, length: key.length }];
    }),
  );

  return (text: string): FoundPhrase<T>[] => {
    const { bones, indexes } = skeletonOf(text);
    const found: FoundPhrase<T>[] = [];
    for (const [from, start] of indexes.entries()) {
      const maxSlips = isWordEdge(text, start) ? slipsAllowedIn(bones.length - from + 2) : 0;
      for (const { entry, slips, end: to } of prefixesAt(trie, bones, from, maxSlips)) {
        const { phrase, meaning, length } = entry;
        if (slips > slipsAllowedIn(length)) continue;
        const match = { meaning, length, slips, start, end: (indexes[to - 1] ?? start) + 1 };
        if (isPhrase(text, phrase, match)) found.push(match);
      }
    }

    found.sort((a, b) => fullness(b) - fullness(a) || lengthOf(a) - lengthOf(b));
    const kept: FoundPhrase<T>[] = [];
    for (const match of found) if (!kept.some((other) => overlaps(match, other))) kept.push(match);
    return kept.sort((a, b) => a.start - b.start);
  };
}

/** A table of phrases under headings, as pairs of phrase and heading. */
export function byHeading<Heading extends string>(table: Record<Heading, string[]>) {
  const headings = Object.keys(table) as Heading[];
  return headings.flatMap((heading) => table[heading].map((phrase) => [phrase, heading] as const));
}
