import type { Maker } from '../../knowledge/makers/maker';
import { rawSpanOf } from '../../transcript/places';
import type { Excerpt } from '../label/excerpt';
import type { Label } from '../label/label';
import { lookUpWord } from '../wording/lexicon';
import { phraseFinder, type FoundPhrase } from '../wording/phraseFinder';
import { bonesOf } from '../wording/skeleton';
import { blanked, overlaps } from '../wording/spans';
import { findCompanyWords } from './companies';

interface Listing {
  maker: Maker;
  /** A product line or an address rather than the maker's name. */
  isSign: boolean;
}

export type Mention = Excerpt & FoundPhrase<Listing>;

/** "Reagent", "para Laboratorios" and two short lines are no slips for a maker a letter away. */
function isChanceLikeness(text: string): boolean {
  const ownLetters = bonesOf(blanked(text, findCompanyWords(text))).length;
  const spansLines = /\n| {2}/.test(text);
  return ownLetters < (spansLines ? 9 : 5) || lookUpWord(text)?.isGuess === false;
}

/** Finds where a label names a maker of the table. A logo set in two lines is a mention in each. */
export function mentionFinder(makers: Maker[]) {
  const find = phraseFinder(
    makers.flatMap((maker): [string, Listing][] => {
      const { name, aliases = [], signs = [] } = maker;
      return [name, ...aliases, ...signs].map((phrase) => [
        phrase,
        { maker, isSign: signs.includes(phrase) },
      ]);
    }),
  );
  return ({ rawText, lines }: Label): Mention[] =>
    find(rawText)
      .filter(({ slips, start, end }) => !slips || !isChanceLikeness(rawText.slice(start, end)))
      .flatMap((phrase) =>
        lines
          .filter((line) => overlaps(rawSpanOf(line), phrase))
          .map((line) => ({
            ...phrase,
            line,
            start: Math.max(phrase.start - line.start, 0),
            end: Math.min(phrase.end - line.start, line.text.length),
          })),
      );
}
