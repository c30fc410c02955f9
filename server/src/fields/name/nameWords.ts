import { plainPrint } from '@/core/plainPrint';

import { lookUpWord, type KnownWord } from '../wording/lexicon';

export interface NameWord {
  text: string;
  known?: KnownWord;
}

/** Letters, and any digit among them that may be a misread letter. */
const WORD = /\p{L}(?:\p{L}|[01](?=\p{L})|(?<=\p{Ll}{3})[01]\b)+/gu;
const OXIDATION_STATE = /\( ?([Il1|i]{1,3}|[Il1|]V|V[Il1|]{1,2}) ?\)/g;

export const nameWordsOf = (text: string): NameWord[] =>
  (text.match(WORD) ?? []).map((word) => ({ text: word, known: lookUpWord(word) }));

function mendedWord(word: string): string {
  const { spelling } = lookUpWord(word) ?? {};
  if (!spelling || spelling === plainPrint(word)) return word;
  const capitals = word.replace(/\P{Lu}/gu, '').length;
  if (word.length <= 3) return word.replace(/^HC[I1]$/, 'HCl');
  if (capitals > word.length / 2) return spelling.toUpperCase();
  return /^\p{Lu}/u.test(word) ? spelling.charAt(0).toUpperCase() + spelling.slice(1) : spelling;
}

/** A name as it was printed, as far as the vocabulary can tell: "Dimethyi" is "Dimethyl". */
export function mendedName(name: string): string {
  return name
    .replace(WORD, mendedWord)
    .replace(OXIDATION_STATE, (_, numeral: string) => `(${numeral.replace(/[^V]/g, 'I')})`)
    .replace(/\(([^()[\]]*)\]/g, '($1)');
}
