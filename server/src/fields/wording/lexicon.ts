import { plainPrint } from '@/core/plainPrint';

import { FORM_WORDS, JOINING_WORDS, PRODUCT_WORDS } from '../../knowledge/vocabulary/products';
import { SUBSTANCES } from '../../knowledge/vocabulary/substances';
import {
  AFFIXES,
  FOREIGN_WORDS,
  STEMS,
  SUBSTANCE_CHARACTERS,
} from '../../knowledge/vocabulary/wordParts';
import { byHeading } from './phraseFinder';
import { bonesOf } from './skeleton';
import { prefixesAt, trieOf } from './trie';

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
  /** The right spelling, in lower case. */
  spelling: string;
  /** Whether more than a twin character had to be mended. */
  isGuess: boolean;
}

const LENGTH_FOR_SLIPS = [6, 10];
const SHORTEST_SYSTEMATIC_NAME = 6;
const ENGLISH_ENDING =
  /(?:[aeiyo]ne|ate|ite|ide|yde|ase|ose|ile|ole?|yl|ic|ous|ium|oxy|in|al|ro|mo)$/;

const keyed = <Kind>(table: (readonly [string, Kind])[]) =>
  trieOf(table.map(([word, kind]) => [bonesOf(word), { spelling: plainPrint(word), kind }]));
const wholeWords = keyed(byHeading(WORDS));
const wordParts = keyed(
  byHeading({
    stem: [...STEMS, ...[...SUBSTANCES, ...FOREIGN_WORDS].filter((word) => word.length > 4)],
    affix: AFFIXES,
  }),
);

function listedWord(bones: string, slips: number): KnownWord | undefined {
  const matches = prefixesAt(wholeWords, bones, 0, slips).filter(({ end }) => end === bones.length);
  const fewest = Math.min(...matches.map((match) => match.slips));
  const [word, rival] = new Set(
    matches.filter((m) => m.slips === fewest).map(({ entry }) => entry),
  );
  // "sulfte" is as near to sulfite as to sulfate, so it is known but left as it was read.
  return (
    word && { kind: word.kind, spelling: rival && slips ? '' : word.spelling, isGuess: slips > 0 }
  );
}

/** Spells a word out of stems and affixes, with as few affixes as will do. */
function systematicName(bones: string): KnownWord | undefined {
  const reached = [{ spelling: '', affixLetters: 0 }];
  for (let start = 0; start < bones.length; start++) {
    const head = reached[start];
    if (!head) continue;
    for (const { entry, end } of prefixesAt(wordParts, bones, start)) {
      const affixLetters = head.affixLetters + (entry.kind === 'affix' ? end - start + 0.5 : 0.1);
      if (affixLetters >= (reached[end]?.affixLetters ?? Infinity)) continue;
      reached[end] = { spelling: head.spelling + entry.spelling, affixLetters };
    }
  }
  const whole = reached[bones.length];
  if (!whole || bones.length < SHORTEST_SYSTEMATIC_NAME || whole.affixLetters > 0.62 * bones.length)
    return undefined;
  const kind = ENGLISH_ENDING.test(whole.spelling) ? 'substance' : 'foreign';
  return { kind, spelling: whole.spelling, isGuess: false };
}

/** What a word of a product's name is, even if it was misread a little. */
export function lookUpWord(word: string): KnownWord | undefined {
  if ([...word].some((char) => SUBSTANCE_CHARACTERS.includes(char))) {
    return { kind: 'foreign', spelling: word, isGuess: false };
  }
  const bones = bonesOf(word);
  const slips = LENGTH_FOR_SLIPS.filter((length) => bones.length >= length).length;
  return listedWord(bones, 0) ?? systematicName(bones) ?? listedWord(bones, slips);
}
