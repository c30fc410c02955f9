import { TRADE_WORDS } from '../../knowledge/companies';
import type { Maker } from '../../knowledge/makers/maker';
import { rawSpanOf } from '../../transcript/places';
import type { Excerpt } from '../label/excerpt';
import type { Label } from '../label/label';
import { lookUpWord } from '../wording/lexicon';
import { phraseFinder, type FoundPhrase } from '../wording/phraseFinder';
import { bonesOf } from '../wording/skeleton';
import { overlaps } from '../wording/spans';

interface Listing {
  maker: Maker;
  /** A product line or an address rather than the maker's name. */
  isSign: boolean;
}

export type Mention = Excerpt & FoundPhrase<Listing>;

const tradeWords = new Set(TRADE_WORDS.map(bonesOf));

/** "Reagent", "Biochem" and two short words in a row are no slips for a maker one letter away. */
const isChanceLikeness = (text: string) =>
  tradeWords.has(bonesOf(text)) ||
  lookUpWord(text)?.isGuess === false ||
  (/\n| {2}/.test(text) && text.length < 12);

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
