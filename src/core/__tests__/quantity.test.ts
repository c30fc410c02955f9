import * as fc from 'fast-check';

import {
  findPrintedSizes,
  readPrintedSize,
  readTypedNumber,
  standardUnit,
  SUGGESTED_UNITS,
} from '../quantity';

const seeded = { seed: 500, numRuns: 300 };
const all = (texts, ...expected) => texts.split(' | ').map((text) => [text, ...expected]);

describe('a printed size', () => {
  it.each([
    ...all('500G | 500 GM | 500 grms | ５００ｇ | 500克 | NET500G | Wt.500 g', 500, 'g'),
    ...all('S9888-500G | 71376-500G-F | 500 g/bottle | 500 g / 1.1 lb | 1 x 500 g', 500, 'g'),
    ['2,5 L', 2.5, 'L'],
    ...all('1l | 1 litre | 1ℓ', 1, 'L'),
    ['5 ltrs', 5, 'L'],
    ...all('100 UL | 100 μl | 100 µL', 100, 'µL'),
    ['100 UG', 100, 'µg'],
    ...all('1 KU | 1,000 units | 1.000 U | 1 000 units', 1000, 'units'),
    ...all('Pk/100 | 100/pk | pack of 100', 100, 'pcs'),
    ...all('96 tests | Box of 96 tests', 96, 'tests'),
    ['100 rxn', 100, 'rxn'],
    ...all('0.125 mL | 0,125ml | .125 mL', 0.125, 'mL'),
    ['PBS 10X 500 mL', 500, 'mL'],
  ])('reads "%s" as %d %s', (text, quantity, unit) => {
    expect(readPrintedSize(text)).toEqual({ quantity, unit });
  });

  it.each(['6 x 500 mL', '6X500ML', '500 mL × 6'])('flags the multipack "%s"', (pack) => {
    expect(readPrintedSize(pack)).toEqual({ quantity: 500, unit: 'mL', doubt: 'multipack', pack });
  });

  it.each([
    ['1.000 g', 1000, 1, 'g'],
    ['1,250 L', 1.25, 1250, 'L'],
  ])('flags the separator of "%s"', (text, quantity, otherQuantity, unit) => {
    const doubt = 'ambiguousNumber';
    expect(readPrintedSize(text)).toEqual({ quantity, otherQuantity, unit, doubt });
  });

  it.each([
    ...all('10 mg/mL | 1 M | 10X | 99% | 58.44 g/mol | for 10 mL sample | 0 g'),
    ...all('5 g/100 mL | 1 L = 0.79 kg | 58.44 g mol-1 | 20,000 U/ml | MW: 58.44 g'),
    ...all('SLBT5647G | MO 63103 U.S.A. | 2 L-Glutamine | 10-20 mL | max. 5 mg | 2 Lot'),
  ])('finds no size in "%s"', (text) => {
    expect(readPrintedSize(text)).toBeNull();
  });

  it('is found with its place among other amounts', () => {
    const line = 'Größe: 100 µg (1 mg/mL), Pk/25';
    const found = findPrintedSizes(line).map(({ start, end }) => line.slice(start, end));
    expect(found).toEqual(['100 µg', 'Pk/25']);
  });

  it('reads the same in any case and spacing, with either decimal mark', () => {
    const amount = fc.integer({ min: 1, max: 999_999 }).map((hundredths) => hundredths / 100);
    const style = fc.tuple(fc.constantFrom('.', ','), fc.constantFrom('', ' '), fc.boolean());
    fc.assert(
      fc.property(amount, fc.constantFrom(...SUGGESTED_UNITS), style, (quantity, unit, how) => {
        const [mark, gap, capitals] = how;
        const text = String(quantity).replace('.', mark) + gap + unit;
        expect(readPrintedSize(capitals ? text.toUpperCase() : text)).toEqual({ quantity, unit });
      }),
      seeded,
    );
  });
});

describe('a typed unit', () => {
  it.each([
    ...all('UL | ul | μl | microlitres', 'µL'),
    ...all('ML |  ml.  | ㎖', 'mL'),
    ['Grams', 'g'],
    ['ku', 'KU'],
    ['mM', 'mM'],
    [' Petri dishes ', 'Petri dishes'],
    ['constructor', 'constructor'],
  ])('turns "%s" into %s', (text, unit) => {
    expect(standardUnit(text)).toBe(unit);
  });

  it('leaves the suggested units as they are', () => {
    expect(SUGGESTED_UNITS.map(standardUnit)).toEqual(SUGGESTED_UNITS);
  });
});

describe('a typed number', () => {
  it.each([
    ...all('2,5 | 2.5 |  2.50  | ２．５', 2.5),
    ...all('0.125 | 0,125 | .125', 0.125),
    ...all("1,250.5 | 1.250,5 | 1 250,5 | 1'250.5 | 1250.500", 1250.5),
    ...all('1,000,000 | 1.000.000 | 1e6', 1e6),
    ['5.', 5],
    ['-5', -5],
  ])('reads "%s" as %d', (text, value) => {
    expect(readTypedNumber(text)).toEqual({ kind: 'number', value });
  });

  it.each(['1,250', '1.250'])('asks about "%s"', (text) => {
    expect(readTypedNumber(text)).toEqual({ kind: 'ambiguous', values: [1.25, 1250] });
  });

  it.each(['', '.', 'ten', '1,2,3', '1.000.5', '12 34', '0x10', '1e999', 'Infinity', '5 g'])(
    'refuses "%s"',
    (text) => expect(readTypedNumber(text)).toEqual({ kind: 'invalid' }),
  );

  it('always offers the value that was meant, in any country', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(1, 10, 1000), locale, (digits, divisor, country) => {
        const reading = readTypedNumber((digits / divisor).toLocaleString(country));
        expect(reading.values ?? [reading.value]).toContain(digits / divisor);
      }),
      seeded,
    );
  });
});
