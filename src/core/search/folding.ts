import type { Span } from '../contract';

// Accents, and the invisible characters that come along with pasted text.
const SILENT = /[\0\u00ad\u0300-\u036f\u200b-\u200d\u2060]/g;
export const HYPHENS = /[-\u2010-\u2015\u2212\uff0d]/g;

// What Unicode does not decompose, and the curly quotes that phone keyboards type by themselves.
const STAND_INS: Record<string, string> = {
  μ: 'u',
  ς: 'σ',
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '′': "'",
  '“': '"',
  '”': '"',
};

function foldWord(word: string): string {
  return word
    .replace(/[®™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(HYPHENS, '')
    .replace(/[^!-~]/g, (char) => STAND_INS[char] ?? char.trim());
}

/** `folded` begins with a space where the word stays apart from the one before it. */
export type FoldedWord = Span & { folded: string };

/**
 * A space closes beside a word with a digit, so that a code is found however it was spaced.
 * Between plain words it stays, or "urea" would be found in "temperature and".
 */
export function foldedWords(line: string): FoldedWord[] {
  const words: FoldedWord[] = [];
  let afterPlainWord = false;
  for (const { 0: word, index: start } of line.matchAll(/\S+/g)) {
    const folded = foldWord(word);
    if (!folded) continue;
    const plain = !/\d/.test(folded);
    const gap = plain && afterPlainWord ? ' ' : '';
    words.push({ start, end: start + word.length, folded: gap + folded });
    afterPlainWord = plain;
  }
  return words;
}

export function foldLine(line: string): string {
  return foldedWords(line)
    .map(({ folded }) => folded)
    .join('');
}
