import type { Span } from '@/core/contract';

import { bonesOf, skeletonOf } from './skeleton';
import { lengthOf, overlaps } from './spans';
import { prefixesAt, trieOf } from './trie';

export interface FoundPhrase<T> extends Span {
  meaning: T;
  /** The number of letters and digits in the phrase as listed. */
  length: number;
  slips: number;
}

/** Phrases this long do not turn up by chance, so they are found even inside glued words. */
const UNMISTAKABLE_LENGTH = 9;
const LENGTH_FOR_SLIPS = [6, 11];
const WITHIN_WORD = /^(?:\p{Ll}\p{Ll}|\p{Lu}\p{Lu}|\p{Lu}\p{Ll}|\d\d)$/u;
const GLUED_CODE = /^[A-Z]{0,4}\d/;

const isWordEdge = (text: string, index: number) =>
  index === 0 || !WITHIN_WORD.test(text.slice(index - 1, index + 1));

/**
 * Finds a table's phrases in a line of print, whatever their case and spacing, and despite a
 * misread letter in the longer ones. Of phrases that overlap, the fullest is kept.
 */
export function phraseFinder<T>(table: (readonly [string, T])[], maxSlips = 2) {
  const trie = trieOf(
    table.map(([phrase, meaning]) => {
      const key = bonesOf(phrase);
      const slipsAllowed = LENGTH_FOR_SLIPS.filter((length) => key.length >= length).length;
      return [key, { meaning, length: key.length, slipsAllowed }];
    }),
  );

  return (text: string): FoundPhrase<T>[] => {
    const { bones, indexes } = skeletonOf(text);
    const found: FoundPhrase<T>[] = [];
    for (const [from, start] of indexes.entries()) {
      const startsWord = isWordEdge(text, start);
      for (const prefix of prefixesAt(trie, bones, from, startsWord ? maxSlips : 0)) {
        const { entry, slips } = prefix;
        if (slips > entry.slipsAllowed) continue;
        const end = (indexes[prefix.end - 1] ?? start) + 1;
        const endsWord =
          isWordEdge(text, end) || (entry.length > 2 && !slips && GLUED_CODE.test(text.slice(end)));
        const isWhole = (startsWord && endsWord) || (!slips && entry.length >= UNMISTAKABLE_LENGTH);
        // A digit stands in for a letter only inside a word: "L0T", never the 1 of "Lot 1D45".
        const eatsNumber = /(?<!\p{L})\d|\d\d/u.test(text.slice(start, end));
        const splitsNumber = /^\d[\d/.-]/.test(text.slice(end - 1));
        if (isWhole && !eatsNumber && !splitsNumber) {
          found.push({ meaning: entry.meaning, length: entry.length, slips, start, end });
        }
      }
    }

    const fullness = ({ length, slips }: FoundPhrase<T>) => length - 2.5 * slips;
    const kept: FoundPhrase<T>[] = [];
    for (const phrase of found.sort(
      (a, b) => fullness(b) - fullness(a) || lengthOf(a) - lengthOf(b),
    )) {
      if (!kept.some((other) => overlaps(phrase, other))) kept.push(phrase);
    }
    return kept.sort((a, b) => a.start - b.start);
  };
}

/** A table of phrases under headings, as pairs of phrase and heading. */
export function byHeading<Heading extends string>(table: Record<Heading, string[]>) {
  const headings = Object.keys(table) as Heading[];
  return headings.flatMap((heading) => table[heading].map((phrase) => [phrase, heading] as const));
}
