import { sharedWidth } from '../../transcript/geometry';
import { bestBy } from '../../transcript/statistics';
import { boxPairs } from '../label/excerpt';
import { bonesOf } from '../wording/skeleton';
import type { Piece } from './pieces';

const MOST_LINES = 4;
/** Endings that leave a name unfinished: a cation, an acid's adjective, a radical, a joining word. */
const UNFINISHED =
  /(?:ium|ic|ous|yl|ylene|hydrogen|zinc|silver|copper|lead|iron|nickel|cobalt|\([IVl]+\)|\b(?:and|for|with|of|de|di)|[-&])$/i;

/** How far `lower` is below `upper`, in line heights, if it is the next line of the same column. */
function dropTo(upper: Piece, lower: Piece): number | undefined {
  return boxPairs(upper, lower)
    .filter(([a, b]) => sharedWidth(a, b) > 0.4 * Math.min(a.right - a.left, b.right - b.left))
    .map(([a, b]) => (2 * (b.middle - a.middle)) / (a.height + b.height))
    .find((drop) => drop > 0.45 && drop < 1.7);
}

const stemsOf = ({ words }: Piece) =>
  words
    .filter(({ text }) => text.length > 3)
    .map(({ text, known }) => bonesOf(known?.spelling || text).slice(0, 4));

const isForeign = ({ words }: Piece) => words.some(({ known }) => known?.kind === 'foreign');

/** Labels repeat the name in other languages, in the same print, right under it. */
function restates(name: Piece[], next: Piece): boolean {
  const stems = name.flatMap(stemsOf);
  return (
    stemsOf(next).some((stem) => stems.includes(stem)) || name.some(isForeign) !== isForeign(next)
  );
}

function continues(name: Piece[], last: Piece, next: Piece): boolean {
  const sizeRatio = next.line.size / last.line.size;
  if (/\p{L}/u.test(last.line.text.slice(last.end) + next.line.text.slice(0, next.start)))
    return false;
  if (sizeRatio < 0.6 || sizeRatio > 1.5) return false;
  if (/(?:-|\bd[ei])$/i.test(last.text)) return true;
  if (restates(name, next)) return false;
  const firstKind = next.words[0]?.known?.kind;
  if (UNFINISHED.test(last.text) && firstKind) return true;
  return sizeRatio > 0.84 && sizeRatio < 1.2 && next.words.some(({ known }) => known);
}

/** The piece and those that carry its name on over the next lines. */
export function wrappedFrom(first: Piece, pieces: Piece[]): Piece[] {
  const name = [first];
  for (const last of name) {
    const next = bestBy(pieces, (piece) => -(dropTo(last, piece) ?? Infinity));
    if (next && name.length < MOST_LINES && continues(name, last, next)) name.push(next);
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
