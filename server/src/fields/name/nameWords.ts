import { plainPrint } from '@/core/plainPrint';

import { sum } from '../../transcript/statistics';
import { ramp } from '../ramp';
import { listedWord, lookUpWord, type KnownWord, type WordKind } from '../wording/lexicon';
import { bonesOf } from '../wording/skeleton';

export interface NameWord {
  text: string;
  known?: KnownWord;
}

/** Letters, and any digit among them that may be a misread letter. */
const WORD = /\p{L}(?:\p{L}|[01](?=\p{L})|(?<=\p{Ll}{3})[01]\b)+/gu;
const SPACE_BETWEEN_WORDS = /(?<=(\p{L}+)) (?=(\p{L}{2,}))/gu;
const ROMAN_NUMERAL = /(?<=\( ?)(?:[Il1i]{2,3}|[Il1]V|V[Il1]{1,2})(?= ?\))|(?<= )[Il]{1,3}(?= |$)/g;
const NAMING: Record<WordKind, number> = {
  substance: 1,
  product: 0.85,
  foreign: 0.85,
  form: 0,
  joining: 0,
};

export const nameWordsOf = (text: string): NameWord[] =>
  (text.match(WORD) ?? []).map((word) => ({ text: word, known: lookUpWord(word) }));

const lettersOf = (words: NameWord[]) => sum(words.map(({ text }) => text.length));

export const knownShare = (words: NameWord[]) =>
  lettersOf(words.filter(({ known }) => known)) / lettersOf(words);

/** From 0 to 1: how surely one of these words names something. */
export const namingOf = (words: NameWord[]) =>
  Math.max(
    0,
    ...words.map(({ text, known }) =>
      known ? NAMING[known.kind] * (known.isGuess ? 0.7 * ramp(text.length, 4, 6) : 1) : 0,
    ),
  );

function mendedWord(word: string, isClear: boolean): string {
  const { spelling = word } = lookUpWord(word) ?? {};
  // A clear reading may still lose a thin letter or swap twins, but otherwise it is another word.
  const isAnotherWord =
    isClear && spelling.length <= word.length && bonesOf(spelling) !== bonesOf(word);
  if (isAnotherWord || plainPrint(spelling) === plainPrint(word)) return word;
  if (/\p{Lu}/u.test(spelling)) return spelling;
  if (word.replace(/\P{Lu}/gu, '').length > word.length / 2) return spelling.toUpperCase();
  return /^\p{Lu}/u.test(word) || /^l/.test(word) !== /^l/.test(spelling)
    ? spelling.charAt(0).toUpperCase() + spelling.slice(1)
    : spelling;
}

function withoutStraySpace(space: string, before: string, after: string): string {
  const isOneWord = listedWord(before + after) && !(listedWord(before) && listedWord(after));
  return isOneWord ? '' : space;
}

/** A name as it was printed, as far as the vocabulary can tell: "Dimethyi" is "Dimethyl". */
export function mendedName(name: string, clearWords: string[]): string {
  return name
    .replace(SPACE_BETWEEN_WORDS, withoutStraySpace)
    .replace(WORD, (word) => mendedWord(word, clearWords.includes(word)))
    .replace(/(?<=\p{L})(?: -|- )(?=\p{L})/gu, '-')
    .replace(ROMAN_NUMERAL, (numeral) => numeral.replace(/[^V]/g, 'I'))
    .replace(/\(([^()[\]]*)\]/g, '($1)');
}
