import { foldedWords, foldLine } from './folding';
import { searchableText, type Searched, type Term } from './terms';

// Little enough that the match is still in sight on a narrow row.
const LEAD_IN = 24;

export interface MatchingLine {
  before: string;
  /** The whole words that hold the match. */
  match: string;
  after: string;
}

function matchIn(line: string, spelling: string): MatchingLine | null {
  const from = foldLine(line).indexOf(spelling);
  if (from < 0) return null;

  let reached = 0;
  const words = foldedWords(line).filter(({ folded }) => {
    reached += folded.length;
    return reached > from && reached - folded.length < from + spelling.length;
  });
  const start = words[0]?.start ?? 0;
  const end = words.at(-1)?.end;
  const leadIn = line.slice(Math.max(0, start - LEAD_IN), start);
  return {
    before: start > LEAD_IN ? leadIn.replace(/^\S*/, '…') : leadIn,
    match: line.slice(start, end),
    after: line.slice(end),
  };
}

/** The line that explains a match which a row's own name and lot number do not. */
export function matchingLine(scan: Searched, terms: Term[]): MatchingLine | null {
  const shown = searchableText({ ...scan, manufacturer: null, catalogNumber: null, rawText: '' });
  const unexplained = terms.filter((term) => !term.some((spelling) => shown.includes(spelling)));
  const lines = [...scan.rawText.split('\n'), scan.manufacturer ?? '', scan.catalogNumber ?? ''];

  for (const spelling of unexplained.flat()) {
    for (const line of lines) {
      const found = matchIn(line, spelling);
      if (found) return found;
    }
  }
  return null;
}
