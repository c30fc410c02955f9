import { anyOf } from './plainPrint';
import { UNIT_BY_SPELLING } from './units';

// All of these are patterns over `plainPrint` text.
const NUMBER = "(?:[1-9]\\d{0,2}(?: 000)+|(?:[1-9]\\d*|0)(?:[.,']\\d+)*|(?<![a-z.])\\.\\d+)";
const UNIT = anyOf(UNIT_BY_SPELLING.keys());
const TIMES = ' ?[x×*] ?';
const PACK = '(?:pk|pkg|pack|package|box|bx|case|cs)';
const CONTAINER = `(?:${PACK}|vial|bottle|btl|tube|bag|kit|ea|amp|瓶|支)`;
const CAPTION = 'net|wt|weight|qty|quantity|size|vol|volume|contents?|amount|pack';
const START = `(?<=^|[^a-z\\d]|${CAPTION})(?<!\\d[.,])`;
const END = '(?![a-zа-я\\d])';

/** Groups: containers in the pack, amount, unit, and containers when they come last. */
export const AMOUNT = new RegExp(
  `${START}(?:(\\d{1,3})${TIMES})?(${NUMBER}) {0,2}(${UNIT})(?:${TIMES}(\\d{1,3}))?${END}`,
  'g',
);

/** "Pk/100", "pack of 100" or "100/pk". One of the two groups holds the count. */
export const PIECES = new RegExp(
  `\\b${PACK}\\.? ?(?:/|of) ?(${NUMBER})(?![.,]?\\d|${TIMES}\\d| ?(?:${UNIT})${END})` +
    `|${START}(${NUMBER}) ?(?:/|per) ?${PACK}${END}`,
  'g',
);

/** What stands before an amount that is not the container's size. */
export const OTHER_AMOUNT_BEFORE = [
  /\b(?:for|in|into|per|to|with|add|dissolve|suspend|fur|pour|para|dans) $/, // an instruction
  /(?:[<>≤≥±]|\bmax\.?) ?$/, // a limit
  new RegExp(`\\d ?(?:${UNIT}) ?[/=] ?$`), // the second half of a ratio
  /(?:^|[ (])\d{1,3}(?:[.,]\d)?-$/, // the end of a range
  /\b(?:[mf]\.? ?w|mol\.? ?wt|m ?=)[.:= ]*$/, // a molar mass
];

/** What follows an amount that is not the container's size. */
export const OTHER_AMOUNT_AFTER = [
  new RegExp(`^ ?(?:/|per\\b)(?! ?(?:${CONTAINER}|[\\d.,]+ ?(?:lb|oz|fl|gal)))`), // a ratio
  /^[ .·]?(?:mol\b|[mμd]?l-1|cm-3|%)/, // a ratio without its slash
  /^ ?= ?\d/, // a density: 1 L = 0.79 kg
  /^(?:-[a-z]{4}|\.[a-z]\.)/, // the start of a word: L-Glutamine, U.S.A.
];
