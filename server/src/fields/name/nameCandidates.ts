import { mean, sum } from '../../transcript/statistics';
import { weigh, type Candidate } from '../candidate';
import type { Excerpt } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { clarityOf, isFaint, mayBeCutOff } from '../label/legibility';
import { findCompanyWords } from '../maker/companies';
import { ramp } from '../ramp';
import type { WordKind } from '../wording/lexicon';
import { mendedName } from './nameWords';
import { piecesOf, type Piece } from './pieces';
import { joined, wrappedFrom } from './wrapping';

const WEIGHTS = {
  caption: 4,
  /** It holds a word that names a substance or a kind of product. */
  naming: 2.5,
  knownWords: 1.5,
  largestPrint: 3,
  smallPrint: -1.5,
  /** Translations and synonyms come after the name. */
  firstNamed: 1.2,
  foreign: -1,
  boilerplate: -5,
  prose: -3,
  company: -2.5,
  /** A row of a table of impurities or ingredients. */
  measured: -2.5,
  fewLetters: -3,
  garbled: -3,
  remote: -6,
};
const NAMING: Record<WordKind, number> = {
  substance: 1,
  product: 0.85,
  foreign: 0.85,
  form: 0,
  joining: 0,
};
const MEASURED = /[<≤=]|\b0[.,]0\d* ?%|\bmax\b|\bppm\b|\.{3}|\[[+-]\]/i;
const ADDRESS = /www|@\w|\.com\b/i;
const NEEDED_CONFIDENCE = 0.8;

const namingOf = ({ words }: Piece) =>
  Math.max(
    ...words.map(({ known }) => (known ? NAMING[known.kind] * (known.isGuess ? 0.8 : 1) : 0)),
  );

function doubtAbout(label: Label, name: Piece[]): Candidate['doubt'] {
  const words = name.flatMap((piece) => piece.words);
  if (words.some(({ known }) => known?.isGuess)) return 'faint';
  // The vocabulary vouches for the words that it knows.
  const unvouched = name.filter(
    (piece) => /\d/.test(piece.text) || piece.words.some(({ known }) => !known),
  );
  if (unvouched.some((piece) => isFaint(piece, NEEDED_CONFIDENCE))) return 'faint';
  return unvouched.some((piece) => piece.line.fragments.length === 1 && mayBeCutOff(label, piece))
    ? 'cutOff'
    : undefined;
}

/** Candidates for the product's name, from the print that other fields have not `taken`. */
export function nameCandidates(label: Label, taken: Excerpt[]): Candidate[] {
  const pieces = label.lines.flatMap((line) => piecesOf(line, label, taken));
  const isBoilerplate = ({ line }: Piece) =>
    label.wording.some((found) => found.line === line && found.kind === 'boilerplate');
  const plain = pieces.filter((piece) => !isBoilerplate(piece));
  const headlines = plain.filter(
    (piece) => piece.line.remoteness < 0.3 && piece.text.length > 3 && clarityOf(piece) > 0.75,
  );
  const named = headlines.filter((piece) => namingOf(piece) > 0);
  const sizeOf = (group: Piece[]) => Math.max(0, ...group.map(({ line }) => line.size));
  // An unknown logo may dwarf the name, so the largest print counts for only half of the scale.
  const largest = Math.sqrt(sizeOf(headlines) * (sizeOf(named) || sizeOf(headlines))) || 1;
  const firstNamed = named.find(({ line }) => line.size > 0.8 * sizeOf(named));

  const names = pieces.map((piece) =>
    piece.line.size > 0.55 * largest && plain.includes(piece) ? wrappedFrom(piece, plain) : [piece],
  );
  const continuations = new Set(names.flatMap((name) => name.slice(1)));

  return names.flatMap((name) => {
    const [first] = name;
    if (!first || continuations.has(first)) return [];
    const text = joined(name);
    const words = name.flatMap((piece) => piece.words);
    const lettersOf = (some: typeof words) => sum(some.map((word) => word.text.length));
    const size = mean(name.map(({ line }) => line.size));
    const naming = Math.max(...name.map(namingOf));
    const score = weigh(WEIGHTS, {
      caption: captionsOn(label, first, ['name']).caption,
      naming,
      knownWords: naming && lettersOf(words.filter(({ known }) => known)) / lettersOf(words),
      largestPrint: ramp(size / largest, 0.5, 1),
      smallPrint: ramp(size, 1.05, 0.75),
      firstNamed: name.some((piece) => piece === firstNamed),
      foreign: words.some(({ known }) => known?.kind === 'foreign'),
      boilerplate: isBoilerplate(first),
      prose: Math.max(ramp(first.words.length, 5, 9), /^\p{Ll}{3,}\b(?!-)/u.test(text) ? 0.5 : 0),
      company:
        ADDRESS.test(first.line.text) || findCompanyWords(text).some(({ length }) => length > 2),
      measured: MEASURED.test(first.line.text),
      fewLetters: !naming && ramp(lettersOf(words), 5, 2),
      garbled: ramp(mean(name.map(clarityOf)), 0.9, 0.55),
      remote: first.line.remoteness,
    });
    return { value: mendedName(text), excerpts: name, score, doubt: doubtAbout(label, name) };
  });
}
