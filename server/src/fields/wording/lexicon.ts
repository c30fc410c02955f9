import { plainPrint } from '@/core/plainPrint';

import { SIMILAR_LETTERS, THIN_LETTERS } from '../../knowledge/lookAlikes';
import { FORM_WORDS, JOINING_WORDS, PRODUCT_WORDS } from '../../knowledge/vocabulary/products';
import { SUBSTANCES } from '../../knowledge/vocabulary/substances';
import {
  AFFIXES,
  FOREIGN_WORDS,
  STEMS,
  SUBSTANCE_CHARACTERS,
  SUBSTANCE_ENDINGS,
} from '../../knowledge/vocabulary/wordParts';
import { byHeading } from './phraseFinder';
import { bonesOf } from './skeleton';
import { nearestTo, prefixesAt, slipsAllowedIn, trieOf } from './trie';

const WORDS = {
  substance: SUBSTANCES,
  product: PRODUCT_WORDS,
  form: FORM_WORDS,
  joining: JOINING_WORDS,
  foreign: FOREIGN_WORDS,
};

export type WordKind = keyof typeof WORDS;

export interface KnownWord {
  kind: WordKind;
  /** The right spelling: in lower case, unless its capitals are part of it. */
  spelling: string;
  /** Whether the word only resembles a known one. */
  isGuess: boolean;
}

const SHORTEST_SYSTEMATIC_NAME = 6;
/** What it costs to spell a word from parts, in letters. A dearer spelling is a coincidence. */
const COSTS = { stem: 0.1, affix: 0.5, changedLetter: 1.2, mostPerLetter: 0.62 };
const FOREIGN_ENDING =
  /(?:[ai]t[oa]?|id[oa]?|ic[oa]|[aeo]n[oa]?|ina|uro|eto|il[oa]?|io|[ao]sa|ique|ure)$/;

const trieOfWords = <Kind extends string>(table: Record<Kind, string[]>) =>
  trieOf(byHeading(table).map(([spelling, kind]) => [bonesOf(spelling), { spelling, kind }]));
const wholeWords = trieOfWords(WORDS);
const wordParts = trieOfWords({
  stem: [...STEMS, ...[...SUBSTANCES, ...FOREIGN_WORDS].filter((word) => /^[a-z]{5,}$/.test(word))],
  affix: AFFIXES,
});

/** What is left of a word in blurred print. */
const outlineOf = (word: string) =>
  [...plainPrint(word)]
    .filter((letter) => !THIN_LETTERS.includes(letter))
    .map((letter) => SIMILAR_LETTERS.find((group) => group.includes(letter)) ?? letter)
    .join();

/** The last vowels tell butanal from butanol, and lactosa from lactose. */
const endingOf = (word: string) =>
  plainPrint(word)
    .slice(-3)
    .replace(/c$/, 'e')
    .replace(/[^aeo]/g, '') + outlineOf(word.slice(-1));

export function listedWord(word: string): KnownWord | undefined {
  const [listed] = nearestTo(wholeWords, bonesOf(word), 0);
  return listed && { ...listed, isGuess: false };
}

function systematicName(word: string): KnownWord | undefined {
  const [bones, plain] = [bonesOf(word), plainPrint(word)];
  if (bones.length < SHORTEST_SYSTEMATIC_NAME) return undefined;
  const cheapest = [{ spelling: '', cost: 0 }];
  for (let start = 0; start < bones.length; start++) {
    const head = cheapest[start];
    if (!head) continue;
    for (const { entry, end } of prefixesAt(wordParts, bones, start)) {
      const changes = [...entry.spelling].filter(
        (letter, at) => letter !== plain[start + at],
      ).length;
      const ownCost = entry.kind === 'stem' ? COSTS.stem : COSTS.affix + end - start;
      const cost = head.cost + ownCost + changes * COSTS.changedLetter;
      if (cost < (cheapest[end]?.cost ?? Infinity))
        cheapest[end] = { spelling: head.spelling + entry.spelling, cost };
    }
  }
  const { spelling, cost = Infinity } = cheapest[bones.length] ?? {};
  if (!spelling || cost > COSTS.mostPerLetter * bones.length) return undefined;
  return {
    kind: FOREIGN_ENDING.test(spelling) ? 'foreign' : 'substance',
    spelling,
    isGuess: spelling !== plain,
  };
}

function misreadWord(word: string): KnownWord | undefined {
  const near = nearestTo(
    wholeWords,
    bonesOf(word.replace('rn', 'm')),
    slipsAllowedIn(word.length + 2),
  );
  // Blur turns "hydroxide" into "hydroxde", but never "insulin" into "inulin".
  const blurred = near.filter(({ spelling }) => outlineOf(spelling) === outlineOf(word));
  const [like, rival] = blurred.length > 0 || word.length <= 6 ? blurred : near;
  if (!like) return undefined;
  const isSameSubstance = blurred.length > 0 && endingOf(like.spelling) === endingOf(word);
  const isMendable =
    !rival &&
    like.spelling.length > 4 &&
    (isSameSubstance ||
      (like.kind === 'product' && word.length > 7 && word.endsWith(like.spelling.slice(-1))));
  return { kind: like.kind, spelling: isMendable ? like.spelling : word, isGuess: true };
}

function byItsLook(word: string): KnownWord | undefined {
  if ([...word].some((char) => SUBSTANCE_CHARACTERS.includes(char))) {
    return { kind: 'foreign', spelling: word, isGuess: false };
  }
  const plain = plainPrint(word);
  const endsLikeOne = SUBSTANCE_ENDINGS.some(
    (ending) => plain.endsWith(ending) && plain.length > ending.length + 2,
  );
  return endsLikeOne ? { kind: 'substance', spelling: word, isGuess: true } : undefined;
}

/** What a word of a product's name is, even if it was misread a little. */
export const lookUpWord = (word: string) =>
  listedWord(word) ?? systematicName(word) ?? misreadWord(word) ?? byItsLook(word);
