import { findPrintedSizes, readPrintedSize, type PrintedSize } from '@/core/quantity';

import { weigh, type Candidate } from './candidate';
import { packSuffixOf } from './codes/packSuffix';
import { sharePrint, textOf, type Excerpt, type LabelLine } from './label/excerpt';
import { captionsOn, type Label } from './label/label';
import { clarityOf, isFaint, mayBeCutOff } from './label/legibility';
import { ramp } from './ramp';
import { blanked } from './wording/spans';

export interface SizeCandidate extends Candidate {
  size: PrintedSize;
}

const WEIGHTS = {
  isSize: 2,
  caption: 4,
  otherCaption: -2,
  standsAlone: 2,
  amongWords: -2.5,
  roundNumber: 1,
  oddNumber: -1.5,
  largePrint: 1,
  /** Far larger than any print on the label, as a marker pen is. */
  outsize: -4,
  packSuffix: 3,
  garbled: -3,
  remote: -6,
};
const SUFFIX_SCORE = 5;
const NEEDED_CONFIDENCE = 0.7;
const ROUND_NUMBER = /^(?:[1-6]|12|15|25|45|75|96|125)$/;

const spelled = (quantity: number, { unit }: PrintedSize) => `${quantity} ${unit}`;

/** Undoes the usual misreadings in a size ("5OO g", "2 Itrs", "50 m1"), index for index. */
const legible = (text: string) =>
  text
    .replace(/\b\d[\dOo]+(?= ?(?:[mk]?[gl]|gms?)\b)/gi, (amount) => amount.replace(/o/gi, '0'))
    .replace(/(?<=\d ?[mµu])[I1|](?![\w/])|(?<=\d ?)I(?=trs?\b|it)|(?<=^[\d.,]{1,3} )[I|]$/g, 'l');

function sizesIn(line: LabelLine) {
  return findPrintedSizes(legible(line.text)).map((size) => ({ line, ...size }));
}

function doubtAbout(label: Label, size: PrintedSize & Excerpt): Candidate['doubt'] {
  if (size.doubt) return size.doubt;
  if (mayBeCutOff(label, size)) return 'cutOff';
  const amount = { ...size, end: size.start + textOf(size).search(/\D*$/) };
  return isFaint(amount, NEEDED_CONFIDENCE) ? 'faint' : undefined;
}

/** Candidates for the container's size, which may be printed only in the catalog number. */
export function sizeCandidates(label: Label, catalog?: Candidate): SizeCandidate[] {
  const packed = readPrintedSize(packSuffixOf(catalog?.value ?? '') ?? '');
  const packedValue = packed && spelled(packed.quantity, packed);

  const candidates = label.lines
    .flatMap(sizesIn)
    .filter((size) => !catalog?.excerpts.some((code) => sharePrint(code, size)))
    .map((size): SizeCandidate => {
      const { line, quantity, otherQuantity } = size;
      const value = spelled(quantity, size);
      const rest = blanked(line.text, [size, ...label.captions.filter((c) => c.line === line)]);
      const words = rest.match(/\p{L}{3,}/gu)?.length ?? 0;
      const captions = captionsOn(label, size, ['size']);
      const figures = String(quantity)
        .replace('.', '')
        .replace(/^0+|0+$/g, '');
      const score = weigh(WEIGHTS, {
        isSize: true,
        ...captions,
        standsAlone: words === 0,
        amongWords: ramp(words, 1, 5) * (1 - captions.caption),
        roundNumber: ROUND_NUMBER.test(figures),
        oddNumber: ramp(figures.length, 2, 4),
        largePrint: ramp(line.size, 0.8, 1.4),
        outsize: ramp(line.size, 3, 4.5),
        packSuffix: value === packedValue,
        garbled: ramp(clarityOf(size), 0.85, 0.5),
        remote: line.remoteness,
      });
      const alternatives = otherQuantity ? [spelled(otherQuantity, size)] : [];
      return { value, size, excerpts: [size], score, doubt: doubtAbout(label, size), alternatives };
    });

  if (!catalog || !packed || !packedValue) return candidates;
  const { excerpts, place } = catalog;
  const doubt = packed.doubt ?? (catalog.doubt && 'faint');
  return [
    ...candidates,
    { value: packedValue, size: packed, excerpts, place, score: SUFFIX_SCORE, doubt },
  ];
}
