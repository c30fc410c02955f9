import { readPrintedSize, type PrintedSize } from '@/core/quantity';

import { weigh, type Candidate } from '../candidate';
import { packSuffixOf } from '../codes/packSuffix';
import { onLine, sharePrint, textOf } from '../label/excerpt';
import { captionsOn, type Label } from '../label/label';
import { clarityOf, isFaint, mayBeCutOff } from '../label/legibility';
import { ramp } from '../ramp';
import { blanked } from '../wording/spans';
import { findSizes, type SizeOnLabel } from './printedSizes';

interface SizeCandidate extends Candidate {
  size: PrintedSize;
}

const WEIGHTS = {
  isSize: 2.3,
  caption: 4,
  otherCaption: -2,
  standsAlone: 2,
  amongWords: -1,
  midSentence: -1.5,
  /** The same amount in other terms: "1 mL (100 µg)". */
  afterAnother: -1,
  imperial: -1.5,
  guessedUnit: -1.2,
  roundNumber: 1,
  oddNumber: -1.5,
  largePrint: 1,
  /** Far larger than any print on the label, as a marker pen is. */
  outsize: -4,
  packSuffix: 3,
  garbled: -2,
  remote: -5,
};
const SUFFIX_SCORE = 5;
const NEEDED_CONFIDENCE = 0.7;
const ROUND_NUMBER = /^(?:[1-6]|12|15|25|45|75|96|125)$/;

const spelled = (quantity: number, unit: string) => `${quantity} ${unit}`;

function doubtAbout(label: Label, size: SizeOnLabel): Candidate['doubt'] {
  if (size.otherUnits) return 'lookAlike';
  if (size.doubt) return size.doubt;
  if (mayBeCutOff(label, size)) return 'cutOff';
  const amount = { ...size, end: size.start + textOf(size).search(/\D*$/) };
  return isFaint(amount, NEEDED_CONFIDENCE) ? 'faint' : undefined;
}

/** Candidates for the container's size, which may be printed only in the catalog number. */
export function sizeCandidates(
  label: Label,
  catalog?: Candidate,
  lot?: Candidate,
): SizeCandidate[] {
  const packed = readPrintedSize(packSuffixOf(catalog?.value ?? '') ?? '');
  const packedValue = packed && spelled(packed.quantity, packed.unit);

  const candidates = findSizes(label)
    .filter(
      (size) =>
        ![catalog, lot].some((code) => code?.excerpts.some((print) => sharePrint(print, size))),
    )
    .map((size): SizeCandidate => {
      const { line, quantity, unit, otherQuantity, otherUnits } = size;
      const value = spelled(quantity, unit);
      const rest = blanked(line.text, [size, ...onLine(line, label.captions)]);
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
        midSentence: /\p{L}{3}.*\t.*\p{L}{3}/u.test(rest) && 1 - captions.caption,
        afterAnother:
          /\d ?[mµuk]?[gl]\b/i.test(rest.slice(0, size.start)) &&
          /[(|[/] ?$/.test(rest.slice(0, size.start)),
        imperial: /oz|lb|pint|gal/.test(unit),
        guessedUnit: otherUnits !== undefined,
        roundNumber: ROUND_NUMBER.test(figures),
        oddNumber: !ROUND_NUMBER.test(figures) && ramp(figures.length, 2, 4),
        largePrint: ramp(line.size, 0.8, 1.4),
        outsize: ramp(line.size, 3, 4.5),
        packSuffix: value === packedValue,
        garbled: ramp(clarityOf(size), 0.85, 0.5),
        remote: line.remoteness,
      });
      const alternatives = otherQuantity
        ? [spelled(otherQuantity, unit)]
        : otherUnits?.map((other) => spelled(quantity, other));
      return { value, size, excerpts: [size], score, doubt: doubtAbout(label, size), alternatives };
    });

  if (!catalog || !packed || !packedValue) return candidates;
  const { excerpts, place } = catalog;
  const doubt = packed.doubt ?? catalog.doubt;
  return [
    ...candidates,
    { value: packedValue, size: packed, excerpts, place, score: SUFFIX_SCORE, doubt },
  ];
}
