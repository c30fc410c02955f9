import type { BarcodeClaim } from '../../barcodes/claims';
import type { Maker } from '../../knowledge/makers/maker';
import { barcodeVerdict } from '../barcodeCheck';
import { PLAUSIBLE, weigh, type Candidate } from '../candidate';
import { captionsOn, type Label } from '../label/label';
import { clarityOf } from '../label/legibility';
import { ramp } from '../ramp';
import { codeDoubt } from './codeDoubt';
import { packSuffixOf, withPackSuffixMended } from './packSuffix';
import { findPrintedCodes, type PrintedCode } from './printedCodes';
import { fitsShape, readingThatFits } from './readings';

const SHARED_WEIGHTS = {
  caption: 6,
  otherCaption: -6,
  barcode: 5,
  makerShape: 2.5,
  nearMakerShape: 1.3,
  decoy: -4.5,
  partial: -1,
  looseGroups: -2.5,
  short: -2.5,
  noDigit: -3,
  amongWords: -2,
  garbled: -1.5,
  remote: -6,
};
const WEIGHTS = {
  lot: {
    ...SHARED_WEIGHTS,
    weakCaption: 2.5,
    codeLike: 1.4,
    packSuffix: -3,
    largePrint: 0,
    date: -2.5,
  },
  catalog: {
    ...SHARED_WEIGHTS,
    weakCaption: 3,
    codeLike: 2,
    packSuffix: 3,
    largePrint: 1,
    date: -4,
  },
};
/** With no lot in sight, the source batch is the nearest thing to one. */
const WEAK_CAPTIONS = { lot: 'source', catalog: 'perhapsCatalog' } as const;
const FIELDS = { lot: 'lotNumber', catalog: 'catalogNumber' } as const;

type CodeKind = keyof typeof WEIGHTS;

/** Candidates for the lot and for the catalog number. `makers` are those that the label names. */
export function codeCandidates(label: Label, makers: Maker[], claims: BarcodeClaim[]) {
  const codes = findPrintedCodes(label);

  const candidateFor = (kind: CodeKind, code: PrintedCode): Candidate[] => {
    const shapes = makers.flatMap((maker) => maker[kind] ?? []);
    const text = kind === 'catalog' ? withPackSuffixMended(code.text) : code.text;
    const characters = text.replace(/[^A-Z\d]/gi, '').length;
    const digits = text.replace(/\D/g, '').length;
    const { caption } = captionsOn(label, code, [kind]);
    const either = captionsOn(label, code, [kind, WEAK_CAPTIONS[kind]]);
    if (digits === 0 && (characters < 4 || caption < 0.6)) return [];

    const makerShape = fitsShape(text, shapes);
    const mended = makerShape || code.isDecoy ? undefined : readingThatFits(text, shapes);
    const followsHash = kind === 'catalog' && /^# ?$/.test(code.line.text.slice(0, code.start));
    const score = weigh(WEIGHTS[kind], {
      caption,
      weakCaption: followsHash || (either.caption > caption && either.caption - caption),
      otherCaption: either.otherCaption,
      barcode: barcodeVerdict(
        FIELDS[kind],
        text,
        claims.filter((claim) => claim.kind === kind),
      ).agrees,
      makerShape: makerShape && ramp(characters + 4 * caption, 3, 6),
      nearMakerShape: mended !== undefined && ramp(characters + 4 * caption, 4, 8),
      codeLike: digits >= 3 && ramp(characters + Number(digits < text.length), 3, 6),
      packSuffix: packSuffixOf(text) !== undefined,
      largePrint: ramp(code.line.size, 0.9, 1.4),
      decoy: code.isDecoy,
      date: code.isDate,
      partial: code.isPartial,
      looseGroups: / \D| \S{6}/.test(text),
      short: ramp(characters, 4, 2),
      noDigit: digits === 0,
      amongWords: ramp(code.wordsAround, 0, 3) * (1 - either.caption),
      garbled: ramp(clarityOf(code), 0.92, 0.6),
      remote: code.line.remoteness,
    });
    if (score < PLAUSIBLE) return [];
    const value = mended ?? text;
    return [
      {
        value,
        excerpts: [code],
        score,
        ...codeDoubt(label, code, { kind, value, shapes, caption }),
      },
    ];
  };

  return {
    lotNumber: codes.flatMap((code) => candidateFor('lot', code)),
    catalogNumber: codes.flatMap((code) => candidateFor('catalog', code)),
  };
}
