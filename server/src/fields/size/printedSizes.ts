import { matchesOf, spansOf } from '@/core/matches';
import { findPrintedSizes, readPrintedSize, type PrintedSize } from '@/core/quantity';

import { onLine, type Excerpt, type LabelLine } from '../label/excerpt';
import type { Label } from '../label/label';
import { blanked } from '../wording/spans';

export interface SizeOnLabel extends PrintedSize, Excerpt {
  /** Set when the unit's letters were misread or lost: what else it may be. */
  otherUnits?: string[];
}

const AMOUNT = String.raw`(?<![\w.,/-])((?:[1-5]|25|12)0{0,3}|125|[0-2][.,][1-9]5?)`;
const before = (unit: string) =>
  new RegExp(String.raw`${AMOUNT} ?${unit}(?![\p{L}\d/.,%°-])`, 'gu');
const alone = (unit: string) => new RegExp(String.raw`(?<=^\W*)${AMOUNT} ?${unit}$`, 'gu');

/** How units are misread, and what they may have been, likeliest first. */
const MISREAD_UNITS: [RegExp, string, ...string[]][] = [
  [alone(String.raw`(?<!\d\d ?)[1I|!]`), 'L'],
  [alone('[9q]'), 'g'],
  [alone('m'), 'mL', 'mg'],
  [before('(?:mi[lL]?|mt|rn[lL]|nl)'), 'mL'],
  [before('k[9qa]'), 'kg'],
  [before('[pPyH][lLI1]'), 'µL'],
  [before('(?:[pPyH]g|[µu][9q])'), 'µg'],
  [before('m[9q]'), 'mg'],
  [before('µ'), 'µL', 'µg'],
];
/** Counts of things that have no unit of their own. */
const COUNTED_THINGS: [RegExp, string][] = [
  [
    /\b([1-9]\d{0,3}) ?(?:[a-z]+ )?(?:packs|packets|pillows|plates|cuvettes|sheets|tubes|columns|cassettes|count|nos)\b/gi,
    'pcs',
  ],
  [/(?<![\w-])([1-9]\d{1,2}) ?(?:[Dd]et(?:erminations|erminaciones)?|T)\b/g, 'tests'],
];
/** The tail of a µ is easily lost, and no bottle holds this many litres. */
const TOO_MANY_LITRES = 50;
const SOLD_IN_MICROGRAMS = /antibod|anti-|recombinant|-[278]0 ?°/i;

/** "For 10 mL" is an instruction, but "for 100 tests" is a size. */
const ENOUGH_FOR = /\b(?:for|pour|para|f.r)(?= \d+ ?(?:test|assay|reac|prep|rxn))/gi;

/** Undoes the misreadings that leave no doubt ("5OO g", "2 Itrs", "50 m1"), index for index. */
const legible = (text: string) =>
  text
    .replace(/\b(?:\d|S(?=[0O]))[\dO]+(?= ?(?:[mk]?[gl]|gms?)\b)/gi, (amount) =>
      amount.replace(/o/gi, '0').replace(/s/i, '5'),
    )
    .replace(/(?<=\d ?[mµu])[I1|](?![\w/])|(?<=\d ?)I(?=trs?\b|it|bs?\b)/g, 'l')
    .replace(/\b[Il](?= ?[kK][gG]\b)/g, '1');

function withLostPrefix(size: SizeOnLabel, { rawText }: Label): SizeOnLabel {
  const isOneLetter = /[\d ][gl]$/i.test(size.line.text.slice(size.start, size.end));
  if (!isOneLetter) return size;
  if (size.unit === 'L' && size.quantity >= TOO_MANY_LITRES)
    return { ...size, unit: 'µL', otherUnits: ['mL', 'L'] };
  return size.unit === 'g' && SOLD_IN_MICROGRAMS.test(rawText)
    ? { ...size, otherUnits: ['µg'] }
    : size;
}

function sizesIn(line: LabelLine, label: Label): SizeOnLabel[] {
  const words = [...label.wording, ...label.captions].filter(
    ({ kind }) => kind === 'size' || kind === 'boilerplate',
  );
  const text = legible(
    blanked(line.text, [...onLine(line, words), ...spansOf(ENOUGH_FOR, line.text)]),
  );
  const sizes = findPrintedSizes(text).map((size) => withLostPrefix({ line, ...size }, label));
  if (sizes.length > 0) return sizes;

  const sizesLike = (pattern: RegExp, unit: string) =>
    matchesOf(pattern, text).flatMap(({ 0: print, 1: amount, index }) => {
      const size = readPrintedSize(`${amount} ${unit}`);
      return size ? { ...size, line, start: index, end: index + print.length } : [];
    });
  return [
    ...COUNTED_THINGS.flatMap(([pattern, unit]) => sizesLike(pattern, unit)),
    ...MISREAD_UNITS.flatMap(([pattern, unit, ...otherUnits]) =>
      sizesLike(pattern, unit).map((size) => ({ ...size, otherUnits })),
    ),
  ];
}

export const findSizes = (label: Label) => label.lines.flatMap((line) => sizesIn(line, label));
