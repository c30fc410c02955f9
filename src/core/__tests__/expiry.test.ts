import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { DATE_FORMATS, findPrintedDates, readPrintedDate, readTypedDate } from '../expiry';

const day = (date) => ({ kind: 'date', date, monthOnly: false });
const month = (date) => ({ kind: 'date', date, monthOnly: true });
const either = (...dates) => ({ kind: 'ambiguous', dates });
const all = (texts, reading) => texts.split(' | ').map((text) => [text, reading]);

const DATES = [
  ...all('2026-03-15 | 2026/03/15 | 2026.03.15 | 20260315 | 2026-MAR-15', day('2026-03-15')),
  ...all('15MAR2026 | 15-Mar-2026 | Mar 15, 2026 | 15.03.2026 | 03/15/2026', day('2026-03-15')),
  ...all('15/03/2026 | 2026年3月15日 | 2026년 3월 15일 | ２０２６／０３／１５', day('2026-03-15')),
  ...all('15th March 2026 | 15. März 2026 | 15 de marzo de 2026 | 2026–3–15', day('2026-03-15')),
  ...all('2026-03 | 2026/03 | 2026-MAR | 2026MAR | 03/2026 | 03.2026', month('2026-03-31')),
  ...all('MAR 2026 | mar-2026 | März 2026 | mars 2026 | 2026年3月', month('2026-03-31')),
  ...all("3/26 | MAR 26 | Mar '26 | 03 2026 | МАРТ 2026", month('2026-03-31')),
  ['May-29', month('2029-05-31')],
  ['2028-02', month('2028-02-29')],
  ['12/98', month('1998-12-31')],
  ['10.06.2030', day('2030-06-10')],
  ['04/04/2026', day('2026-04-04')],
  ['03/04/2026', either('2026-04-03', '2026-03-04')],
  ['03/04/26', either('2026-04-03', '2026-03-04', '2003-04-26')],
  ['06 MAR 04', either('2004-03-06', '2006-03-04')],
  ...all('2026-02-30 | 2026-15-03 | 31 APR 2026 | 29.02.2027', { kind: 'invalid' }),
];
const PRINTED = [
  ...DATES,
  ...all('2026 | 12 | see CoA | N/A | YYYY-MM-DD |  | 15 MAR | MFG 2024-01', { kind: 'none' }),
  ...all('13/2026 | 2026-00 | 15/03/3026', { kind: 'invalid' }),
  ...all('EXP2026-03-15 | Exp. date: 15032026. | 2026-03-15T23:30:00Z', day('2026-03-15')),
  ...all('202603 | 03-26 | Use by  3.2026', month('2026-03-31')),
];

const seeded = { seed: 20260315, numRuns: 150 };
const anyDay = fc.nat(36_500).map((days) => DateTime.utc(2000, 1, 1).plus({ days }));
const anyLocale = fc.constantFrom('en', 'de', 'fr', 'es', 'it', 'pt', 'nl');

describe('a printed date', () => {
  it.each(PRINTED)('reads "%s"', (text, reading) => {
    expect(readPrintedDate(text)).toEqual(reading);
  });

  // Jest's process.env is a copy, so only a new process really changes zone.
  it.each([
    ['Pacific/Kiritimati', -840],
    ['America/Los_Angeles', 480],
  ])('is the same day in %s', (TZ, offset) => {
    const script = `JSON.stringify([
      new Date(2026, 0).getTimezoneOffset(),
      JSON.parse(process.argv[1]).map(require('../expiry.ts').readPrintedDate),
    ])`;
    const texts = JSON.stringify(PRINTED.map(([text]) => text));
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-p', script, texts], {
      cwd: __dirname,
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(output)).toEqual([offset, PRINTED.map(([, reading]) => reading)]);
  });

  it('survives any clear layout, language and case', () => {
    const layouts = ['yyyy-MM-dd', 'yyyyMMdd', 'd.M.yyyy', 'ddMMMyyyy', 'MMMM d, yyyy', 'DDD'];
    const cases = fc.constantFrom('toUpperCase', 'toLowerCase');
    fc.assert(
      fc.property(
        anyDay,
        fc.constantFrom(...layouts),
        anyLocale,
        cases,
        (at, layout, locale, to) => {
          expect(readPrintedDate(at.toFormat(layout, { locale })[to]())).toEqual(
            day(at.toISODate()),
          );
        },
      ),
      seeded,
    );
  });

  it('runs to the end of a month that has no day', () => {
    const layouts = fc.constantFrom('yyyy-MM', 'M/yyyy', 'MMM yyyy', 'yyyy MMMM');
    fc.assert(
      fc.property(anyDay, layouts, anyLocale, (at, layout, locale) => {
        const lastDay = at.set({ day: at.daysInMonth }).toISODate();
        expect(readPrintedDate(at.toFormat(layout, { locale }))).toEqual(month(lastDay));
      }),
      seeded,
    );
  });

  it('always offers the day that was meant, whatever the order', () => {
    const layouts = fc.constantFrom('dd/MM/yy', 'MM/dd/yy', 'yy/MM/dd', 'M-d-yyyy', 'yy MMM dd');
    fc.assert(
      fc.property(anyDay, layouts, (at, layout) => {
        fc.pre(at.year < 2070);
        const reading = readPrintedDate(at.toFormat(layout, { locale: 'en' }));
        expect(reading.dates ?? [reading.date]).toContain(at.toISODate());
      }),
      seeded,
    );
  });
});

describe('a typed date', () => {
  it.each([
    ['03/04/2026', 'dmy', day('2026-04-03')],
    ['03/04/2026', 'mdy', day('2026-03-04')],
    ['03/04/2026', 'iso', either('2026-04-03', '2026-03-04')],
    ['3/4/26', 'dmy', day('2026-04-03')],
    ['030426', 'mdy', day('2026-03-04')],
    ['06 MAR 27', 'mdy', day('2027-03-06')],
    ['15/03/2026', 'mdy', day('2026-03-15')],
    ['10.06.2030', 'dmy', day('2030-06-10')],
    ['10.06.2030', 'mdy', either('2030-06-10', '2030-10-06')],
    ['31/02/26', 'dmy', { kind: 'invalid' }],
  ])('reads "%s" under %s', (text, format, reading) => {
    expect(readTypedDate(text, format)).toEqual(reading);
  });

  it.each(DATE_FORMATS)('is never reordered under %s when the year comes first', (format) => {
    expect(readTypedDate('2026-03-04', format)).toEqual(day('2026-03-04'));
    expect(readTypedDate('2026-13-04', format)).toEqual({ kind: 'invalid' });
    expect(readTypedDate('2026-03', format)).toEqual(month('2026-03-31'));
  });
});

describe('dates within a line', () => {
  it.each(DATES)('finds "%s" glued to its caption', (text, reading) => {
    expect(findPrintedDates(`EXP${text} Lot 7`)).toEqual([
      { start: 3, end: 3 + text.length, text, reading },
    ]);
  });

  it('finds each of several, in order', () => {
    const found = findPrintedDates('Lot A12B4 MAR 2024 Exp.03/2026 - 04/2027');
    expect(found.map(({ text }) => text)).toEqual(['MAR 2024', '03/2026', '04/2027']);
  });

  it.each([
    'CAS 75-09-2 EC 200-838-9',
    '1.07243.0050',
    'Store at 10-25°C, d 1.2025',
    'Tel. 314-771-5765 © 2019',
    'Regulation 1907/2006, R 36/37/38',
    'PCode 1020260315, Lot 20269999',
    'Offset 25',
  ])('finds none in "%s"', (line) => {
    expect(findPrintedDates(line)).toEqual([]);
  });

  it('gives spans that read the same on their own', () => {
    const piece = fc.constantFrom('2026', '03', '15', '4', 'MÄR', 'İ', '😀', '/', '-', '.', ' ');
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 12 }), (line) => {
        for (const { start, end, reading } of findPrintedDates(line)) {
          expect(readPrintedDate(line.slice(start, end))).toEqual(reading);
        }
      }),
      { ...seeded, numRuns: 1000 },
    );
  });
});
