import { mean } from '../../transcript/statistics';
import { weigh, type Candidate } from '../candidate';
import type { Excerpt } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { ramp } from '../ramp';
import { isScrap, nameDoubt } from './nameDoubt';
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
function headlineOf(pieces: Piece[], isMakerKnown: boolean) {
  const legible = pieces.filter(
    ({ line, text, clarity }) => line.remoteness < 0.3 && text.length > 3 && clarity > LEGIBLE,
  );
  const allNamed = legible.filter(({ words }) => namingOf(words) > 0);
  const english = allNamed.filter((piece) => !isForeign(piece));
  const named = sizeOf(english) > 0.65 * sizeOf(allNamed) ? english : allNamed;
  // A logo or a product line may dwarf a name, so the very largest print has only half a say. With
  // the maker known and no substance named, it is a coined name over a mere description.
  const isCoined =
    isMakerKnown &&
    named.every(
      ({ words }) =>
        !words.some(({ known }) => known?.kind === 'substance' || known?.kind === 'foreign'),
    );
  const size =
    Math.sqrt(sizeOf(legible) * sizeOf(isCoined || named.length === 0 ? legible : named)) || 1;
  return {
    size,
    first: named.find(({ line }) => line.size > 0.8 * sizeOf(named) && line.size > 0.65 * size),
  };
}

/** Candidates for the product's name, from the print that other fields have not `taken`. */
export function nameCandidates(label: Label, taken: Excerpt[], isMakerKnown: boolean): Candidate[] {
  const pieces = label.lines.flatMap((line) => piecesOf(line, label, taken));
  const plain = pieces.filter(
    (piece) => !piece.isBoilerplate && !piece.isCompany && !piece.isMeasured,
  );
  const headline = headlineOf(plain, isMakerKnown);

  const joinable = plain.filter(
    ({ words, clarity, line }) =>
      line.size > 0.45 * headline.size && (knownShare(words) > 0 || clarity > 0.9),
  );
  const names = pieces.map((piece) =>
    joinable.includes(piece) ? wrappedFrom(piece, joinable, label.lines) : [piece],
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
      scrap: isScrap(name),
      boilerplate: first.isBoilerplate,
      prose: Math.max(
        ramp(first.words.length, 6, 10),
        /^\p{Ll}{3,}[ ,]+\p{Ll}/u.test(text) ? 0.5 : 0,
      ),
      company: first.isCompany,
      measured: first.isMeasured,
      fewCharacters: !naming && (!/\p{L}{3}|^\p{L}+-?\d\d/u.test(text) || ramp(text.length, 4, 2)),
      garbled: ramp(mean(name.map(({ clarity }) => clarity)), 0.85, 0.5),
      remote: first.line.remoteness,
    });
    const clearWords = name.flatMap((piece) => piece.clearWords);
    // The name with a stroke more in its numeral, and without a last line that may not belong.
    const alternatives = [text.replace(/\((?!II)[Il1]{2}\)/, '(III)'), joined(name.slice(0, -1))]
      .filter((other) => other && !isUnfinished(other))
      .map((other) => mendedName(other, clearWords));
    const doubt =
      nameDoubt(label, name) ??
      (sizeOf(name) < 0.8 * headline.size ? 'severalCandidates' : undefined);
    return { value: mendedName(text, clearWords), excerpts: name, score, doubt, alternatives };
  });
}
