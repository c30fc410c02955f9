import { sharedWidth, type Box } from '../../transcript/geometry';
import { bestBy } from '../../transcript/statistics';
import { boxPairs, wholeOf, type Excerpt, type LabelLine } from '../label/excerpt';
import { bonesOf } from '../wording/skeleton';
import { knownShare, type NameWord } from './nameWords';
import type { Piece } from './pieces';

const MOST_LINES = 4;
/** A name this long goes on only where its grammar demands it. */
const USUAL_WORDS = 10;
/** Endings that leave a name unfinished: a cation, an acid's adjective, a radical, a joining word. */
const UNFINISHED =
  /(?:(?<!med)ium|ic|(?<!anhydr)ous|yl|thylene|hydrogen|zinc|silver|copper|lead|iron|nickel|cobalt|\([IVl]+\)|\b(?:and|for|with|of|de|di)|[-&])$/i;

export const isUnfinished = (text: string) => UNFINISHED.test(text);

export const isForeign = ({ words }: Piece) => words.some(({ known }) => known?.kind === 'foreign');

/** How far on `next` is, in line heights, if it is the next print on the row or in the column. */
function stepTo(last: Box, next: Box): number {
  const height = (last.height + next.height) / 2;
  const [drop, gap] = [(next.middle - last.middle) / height, (next.left - last.right) / height];
  if (Math.abs(drop) < 0.4) return gap > -0.5 && gap < 1.1 ? 0 : Infinity;
  const narrower = Math.min(last.right - last.left, next.right - next.left);
  return drop > 0 && drop < 2.5 && sharedWidth(last, next) > 0.4 * narrower ? drop : Infinity;
}

const stemsOf = (words: NameWord[]) =>
  words
    .filter(({ text }) => text.length > 3)
    .map(({ text, known }) => bonesOf(known?.spelling ?? text).slice(0, 4));

/** Labels repeat the name in other languages, in the same print, right under it. */
function restates(name: Piece[], next: Piece): boolean {
  const stems = name.flatMap(({ words }) => stemsOf(words.filter(({ known }) => known)));
  const changesLanguage = name.some(isForeign) !== isForeign(next) && !/^d[ei] /i.test(next.text);
  return changesLanguage || stemsOf(next.words).some((stem) => stems.includes(stem));
}

function continues(name: Piece[], last: Piece, next: Piece): boolean {
  const sizeRatio = next.line.size / last.line.size;
  const between = last.line.text.slice(last.end) + next.line.text.slice(0, next.start);
  if (/[\p{L}\d]/u.test(between) || sizeRatio < 0.6 || sizeRatio > 1.6) return false;
  if (/(?:-|\bd[ei])$/i.test(last.text) || (/buffer/i.test(last.text) && /^pH/.test(next.text)))
    return true;
  const words = name.flatMap((piece) => piece.words);
  if (isUnfinished(last.text) && knownShare(last.words) > 0.3 && next.words[0]?.known)
    return words.length === 1 ? !isForeign(next) : !restates(name, next);

  const isOneName = words.length + next.words.length <= USUAL_WORDS && !restates(name, next);
  if (!isOneName || sizeRatio > 1.25 || next.clarity < 0.75) return false;
  // "Kit", "Agar" or "Solution" ends a name, even where it is set a little smaller.
  const endsName = next.words.at(-1)?.known?.kind === 'product' && /^\P{Ll}/u.test(next.text);
  const isForm = next.words.every(({ known }) => known?.kind === 'form');
  if ((endsName || isForm) && next.words.length <= 2) return true;
  const isDescription = /^\p{Ll}.*,/u.test(next.text);
  return (
    sizeRatio > 0.83 &&
    !isDescription &&
    (endsName || /^(?:for|and|with) /i.test(next.text) || knownShare(next.words) > 0.3)
  );
}

/** The piece and those that carry its name on, along the row and over the next lines. */
export function wrappedFrom(first: Piece, pieces: Piece[], lines: LabelLine[]): Piece[] {
  const name = [first];
  for (const last of name) {
    const step = (other: Excerpt) =>
      Math.min(...boxPairs(wholeOf(last.line), other).map((boxes) => stepTo(...boxes)));
    const next = bestBy(
      pieces.filter(({ line }) => !name.some((piece) => piece.line === line)),
      (piece) => -step(piece),
    );
    if (!next || name.length === MOST_LINES || !continues(name, last, next)) break;
    // An unknown word set well above a name is likelier a logo than its first line.
    if (knownShare(last.words) === 0 && step(next) > 1.8) break;
    const steps = lines.filter(({ text }) => text.length > 2).map((line) => step(wholeOf(line)));
    if (!steps.some((between) => between > 0 && between < step(next) - 0.6)) name.push(next);
  }
  return name;
}

/** A hyphen between two parts of a word was put there by the line break; "2-" keeps its own. */
export const joined = (pieces: Piece[]) =>
  pieces
    .map(({ text }) => text)
    .join('\n')
    .replace(/(?<=\p{Ll}{4})-\n(?=\p{Ll})|(?<=\p{Lu}{5})-\n(?=\p{Lu}{3})/gu, '')
    .replace(/-\n/g, '-')
    .replace(/\n/g, ' ')
    .replace(/(?: (?:and|for|with|of|in)| ?-| ?\([^)]{0,2})$/i, '');
