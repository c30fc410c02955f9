import { mean } from '../../transcript/statistics';
import { weigh, type Candidate } from '../candidate';
import type { Excerpt } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { ramp } from '../ramp';
import { nameDoubt } from './nameDoubt';
import { knownShare, mendedName, namingOf } from './nameWords';
import { piecesOf, type Piece } from './pieces';
import { isForeign, isUnfinished, joined, wrappedFrom } from './wrapping';

const WEIGHTS = {
  caption: 4,
  /** It holds a word that names a substance or a kind of product. */
  naming: 2.5,
  knownWords: 1.5,
  largestPrint: 3,
  smallPrint: -1,
  /** Translations and synonyms come after the name. */
  firstNamed: 1.2,
  /** No headline has a known word, so the name is a coined one. */
  coined: 1.4,
  foreign: -1,
  /** "Potassium" or "Reagent" alone is more likely a scrap of a name than all of one. */
  scrap: -2,
  boilerplate: -5,
  prose: -3,
  company: -2.5,

  measured: -2.5,
  fewCharacters: -3,
  garbled: -2.5,
  remote: -5,
};

const LEGIBLE = 0.75;

const sizeOf = (pieces: Piece[]) => Math.max(0, ...pieces.map(({ line }) => line.size));

/** The size of the print that a name on this label would have, and the first name in that size. */
function headlineOf(pieces: Piece[]) {
  const legible = pieces.filter(
    ({ line, text, clarity }) => line.remoteness < 0.3 && text.length > 3 && clarity > LEGIBLE,
  );
  const allNamed = legible.filter(({ words }) => namingOf(words) > 0);
  const english = allNamed.filter((piece) => !isForeign(piece));
  const named = sizeOf(english) > 0.65 * sizeOf(allNamed) ? english : allNamed;
  // An unknown logo may dwarf the name, so the very largest print has only half a say.
  const size = Math.sqrt(sizeOf(legible) * (sizeOf(named) || sizeOf(legible))) || 1;
  return {
    size,
    first: named.find(({ line }) => line.size > 0.8 * sizeOf(named) && line.size > 0.65 * size),
  };
}

/** Candidates for the product's name, from the print that other fields have not `taken`. */
export function nameCandidates(label: Label, taken: Excerpt[]): Candidate[] {
  const pieces = label.lines.flatMap((line) => piecesOf(line, label, taken));
  const plain = pieces.filter(
    (piece) => !piece.isBoilerplate && !piece.isCompany && !piece.isMeasured,
  );
  const headline = headlineOf(plain);

  const joinable = plain.filter(
    ({ words, clarity, line }) =>
      line.size > 0.45 * headline.size && (knownShare(words) > 0 || clarity > 0.9),
  );
  const names = pieces.map((piece) =>
    joinable.includes(piece) ? wrappedFrom(piece, joinable) : [piece],
  );
  const continuations = new Set(names.flatMap((name) => name.slice(1)));

  return names.flatMap((name) => {
    const [first] = name;
    if (!first || continuations.has(first)) return [];
    const text = joined(name);
    const words = name.flatMap((piece) => piece.words);
    const naming = namingOf(words);
    const score = weigh(WEIGHTS, {
      caption: captionsOn(label, first, ['name']).caption,
      naming,
      knownWords: naming && knownShare(words),
      largestPrint: ramp(sizeOf(name) / headline.size, 0.5, 1),
      smallPrint: ramp(sizeOf(name), 1, 0.7),
      firstNamed: name.some((piece) => piece === headline.first),
      coined: !headline.first && ramp(sizeOf(name) / headline.size, 0.7, 1),
      foreign: name.some(isForeign),
      scrap: !/[\d\s-]/.test(text) && (isUnfinished(text) || words[0]?.known?.kind === 'product'),
      boilerplate: first.isBoilerplate,
      prose: Math.max(
        ramp(first.words.length, 6, 10),
        /^\p{Ll}{3,}[ ,]+\p{Ll}/u.test(text) ? 0.5 : 0,
      ),
      company: first.isCompany,
      measured: first.isMeasured,
      fewCharacters: !naming && (!/\p{L}{3}|^\p{L}+-?\d{3}/u.test(text) || ramp(text.length, 4, 2)),
      garbled: ramp(mean(name.map(({ clarity }) => clarity)), 0.85, 0.5),
      remote: first.line.remoteness,
    });
    const clearWords = name.flatMap((piece) => piece.clearWords);
    // The name unmended or with a stroke more, and without a last line that may not belong.
    const asRead = text.replace(/\([Il1]{2}\)/, (numeral) =>
      numeral === '(II)' ? numeral : '(III)',
    );
    const alternatives = [asRead, mendedName(joined(name.slice(0, -1)), clearWords)].filter(
      (other) => other && !isUnfinished(other),
    );
    return {
      value: mendedName(text, clearWords),
      excerpts: name,
      score,
      doubt: nameDoubt(label, name),
      alternatives,
    };
  });
}
