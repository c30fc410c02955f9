import { findPrintedDates, readPrintedDate, type DateReading } from '@/core/expiry';

import type { BarcodeClaim } from '../barcodes/claims';
import { barcodeVerdict } from './barcodeCheck';
import { weigh, type Candidate } from './candidate';
import { sharePrint, textOf, type Excerpt } from './label/excerpt';
import { captionsOn, type Label } from './label/label';
import { clarityOf, isFaint, mayBeCutOff } from './label/legibility';
import { ramp } from './ramp';

const WEIGHTS = {
  caption: 6,
  otherCaption: -7,
  barcode: 5,
  fullYear: 2.1,
  standsAlone: 1,
  /** Of two dates marked only by symbols, the later is the expiry and the earlier the making. */
  laterOfTwo: 1.5,
  earlierOfTwo: -2.5,
  implausible: -2,
  garbled: -2,
  remote: -5,
};
const NEEDED_CONFIDENCE = 0.8;
const LATEST_PLAUSIBLE_DAY = '2060';

interface PrintedDate extends Excerpt {
  text: string;
  reading: DateReading;
}

/** Undoes the usual misreadings in a date ("2O25", "0CT", "10.06,2030"), index for index. */
const legible = (text: string) =>
  text
    .replace(/(?<![a-z])O(?=\d)|(?<=\d)O(?![a-z])/gi, '0')
    .replace(/0(?=ct)|(?<=n)0(?=v)/gi, 'O')
    .replace(/(?<=\.\d\d),(?=\d)|(?<=\b\d\d),(?=\d\d\.|20\d\d\b)/g, '.');

function datesOn(label: Label): PrintedDate[] {
  const dates = label.lines.flatMap((line) =>
    findPrintedDates(legible(line.text)).map((date) => ({ line, ...date })),
  );
  // After its caption, a date may be too bare or too damaged to be found by its form alone.
  const captioned = label.slots.flatMap((slot) => {
    const [text] =
      /^(?:\p{L}{3}[ ./-]?)?\d[\w./-]{2,}\d|^\p{L}{3}[ ./-]?\d\d\b/u.exec(textOf(slot)) ?? [];
    if (!text || slot.caption.kind !== 'expiry' || slot.strength < 0.7) return [];
    const date = { ...slot, text, end: slot.start + text.length, reading: readPrintedDate(text) };
    const isDateLike = date.reading.kind !== 'none' || /\D|20\d\d/.test(text);
    return isDateLike && !dates.some((other) => sharePrint(other, date)) ? [date] : [];
  });
  return [...dates, ...captioned];
}

const dayOf = ({ reading }: PrintedDate) =>
  reading.kind === 'date'
    ? reading.date
    : reading.kind === 'ambiguous'
      ? reading.dates[0]
      : undefined;

function doubtAbout(label: Label, date: PrintedDate, isExplained: boolean): Candidate['doubt'] {
  const day = dayOf(date);
  if (!day || day > LATEST_PLAUSIBLE_DAY || /^ ?[,.:/-] ?\d/.test(date.line.text.slice(date.end)))
    return 'unusualShape';
  if (date.text !== textOf(date)) return 'lookAlike';
  if (mayBeCutOff(label, date)) return 'cutOff';
  if (isFaint(date, NEEDED_CONFIDENCE)) return 'faint';
  return isExplained ? undefined : 'noCaption';
}

export function expiryCandidates(label: Label, claims: BarcodeClaim[]): Candidate[] {
  const dates = datesOn(label);
  const hasFullYear = (date: PrintedDate) => /(?:19|20)\d\d|\p{L}{3}/u.test(date.text);
  const days = dates
    .filter((date) => hasFullYear(date) && date.line.remoteness < 0.5)
    .flatMap((date) => dayOf(date) ?? [])
    .filter((day) => day < LATEST_PLAUSIBLE_DAY);

  return dates.map((date) => {
    const [value, day] = [date.text, dayOf(date)];
    const captions = captionsOn(label, date, ['expiry']);
    const laterOfTwo = days.some((other) => day && other < day);
    const earlierOfTwo = days.some((other) => day && other > day);
    // Beside the factory and hourglass symbols, dates are printed year first.
    const isBesideSymbols =
      laterOfTwo && days.length === 2 && /^20\d\d-/.test(value) && !captions.otherCaption;
    const score = weigh(WEIGHTS, {
      ...captions,
      barcode: barcodeVerdict('expirationRaw', value, claims).agrees,
      fullYear: hasFullYear(date),
      standsAlone: ramp(
        date.line.text.replace(textOf(date), '').replace(/\P{L}/gu, '').length,
        12,
        3,
      ),
      laterOfTwo,
      earlierOfTwo,
      implausible: !day || day > LATEST_PLAUSIBLE_DAY,
      garbled: ramp(clarityOf(date), 0.9, 0.6),
      remote: date.line.remoteness,
    });
    return {
      value,
      excerpts: [date],
      score,
      doubt: doubtAbout(label, date, captions.caption >= 0.6 || isBesideSymbols),
    };
  });
}
