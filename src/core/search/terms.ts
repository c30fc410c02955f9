import type { Scan } from '../scan';
import { foldLine, HYPHENS } from './folding';

export type Searched = Pick<
  Scan,
  'reagentName' | 'manufacturer' | 'catalogNumber' | 'lotNumber' | 'rawText'
>;

/** The folded spellings of one typed word. A scan matches when it holds one of each term's. */
export type Term = string[];

export function termsOf(search: string): Term[] {
  return search
    .split(/\s+/)
    .map((word) => [...new Set([word, word.replace(HYPHENS, ' ')].map(foldLine))])
    .filter(([spelling]) => spelling);
}

/** What terms are looked for in. No term holds a line break, so none matches across two lines. */
export function searchableText(scan: Searched): string {
  const codes = [scan.catalogNumber, scan.lotNumber].map((code) => code?.replace(/\s/g, ''));
  const lines = [scan.reagentName, scan.manufacturer, ...codes, ...scan.rawText.split('\n')];
  return [...new Set(lines.map((line) => foldLine(line ?? '')))].join('\n');
}
