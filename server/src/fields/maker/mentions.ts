import type { Maker } from '../../knowledge/makers/maker';
import type { Excerpt } from '../label/excerpt';
import type { Label } from '../label/label';
import { lookUpWord } from '../wording/lexicon';
import { phraseFinder, type FoundPhrase } from '../wording/phraseFinder';

interface Listing {
  maker: Maker;
  /** A product line or an address rather than the maker's name. */
  isSign: boolean;
}

export type Mention = Excerpt & FoundPhrase<Listing>;

/** Finds where a label names a maker of the table. */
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
  return ({ lines }: Label): Mention[] =>
    lines.flatMap((line) =>
      find(line.text)
        // "Reagent" is a word in its own right, not a slip for a maker one letter away.
        .filter(
          ({ slips, start, end }) =>
            !slips || lookUpWord(line.text.slice(start, end))?.isGuess !== false,
        )
        .map((phrase) => ({ line, ...phrase })),
    );
}
