import { confirmUnmarked } from '../confirmation';
import { acceptField, choose, typeEntry } from '../edits';
import { checkEntries } from '../entries';
import { putMetadata } from '../metadata';
import { reread, sheetRead } from './sheets';

const valuesOf = (sheet) => checkEntries(sheet, 'iso').values;
const item = (label, value) => ({ kind: 'other', label, value });
const standings = ({ metadata }) => metadata.map(({ value, standing }) => `${value} ${standing}`);

test('a null field is marked even when the reader forgets to list it', () => {
  expect(sheetRead({ lotNumber: null }).notes.lotNumber.doubt).toBe('notFound');
});

test.each([
  ['03/04/26', ['2026-04-03', '2026-03-04', '2003-04-26']],
  ['31/06/27', ['2031-06-27']],
  ['31 APR 26', ['2031-04-26']],
  ['see CoA', []],
  ['2026-02-30', []],
])('the printed expiry %s gives no date until the user settles it', (expirationRaw, dates) => {
  const sheet = confirmUnmarked(sheetRead({ expirationRaw }));
  const { doubt, alternatives } = sheet.notes.expirationDate;

  expect(sheet.values).toMatchObject({ expirationDate: null, expirationRaw });
  expect(doubt).toBe('unresolvedDate');
  expect(alternatives.map(({ values }) => values.expirationDate).sort()).toEqual(dates.sort());
});

test('an offered size keeps its exact number', () => {
  const evidence = { quantity: { doubt: 'ambiguousNumber', alternatives: ['1.125 g'] } };
  const sheet = sheetRead({ quantity: 1125, uncertain: ['quantity'], evidence });
  const chosen = choose(sheet, 'quantity', sheet.notes.quantity.alternatives[0]);

  expect(checkEntries(chosen, 'iso')).toMatchObject({ values: { quantity: 1.125 }, problems: {} });
});

test('a new reading replaces unconfirmed values, and only suggests for the rest', () => {
  let sheet = sheetRead({ uncertain: ['lotNumber'] });
  sheet = typeEntry(acceptField(sheet, 'lotNumber'), 'manufacturer', '');
  sheet = reread(sheet, { lotNumber: 'OTHER1', catalogNumber: 'S7653' });

  expect(valuesOf(sheet)).toMatchObject({
    lotNumber: 'SLCD1234',
    manufacturer: null,
    catalogNumber: 'S7653',
  });
  expect(sheet.notes.lotNumber.suggestion.values).toEqual({ lotNumber: 'OTHER1' });
});

test('a value that the new reading lacks stays, marked', () => {
  const sheet = reread(sheetRead(), { lotNumber: null });

  expect(sheet.values.lotNumber).toBe('SLCD1234');
  expect(sheet.notes.lotNumber.doubt).toBe('goneFromReading');
});

test('a typed quantity never takes the unit of another reading', () => {
  const sheet = reread(typeEntry(sheetRead(), 'quantity', '250'), { quantity: 0.25, unit: 'kg' });

  expect(valuesOf(sheet)).toMatchObject({ quantity: 250, unit: 'g' });
});

test('after Save, a new reading may change only marked and empty fields', () => {
  const saved = confirmUnmarked(sheetRead({ manufacturer: null, uncertain: ['lotNumber'] }));
  expect(saved.notes.manufacturer.doubt).toBeUndefined();

  expect(reread(saved, { lotNumber: 'NEW1', catalogNumber: 'NEW2' }).values).toMatchObject({
    manufacturer: 'Sigma-Aldrich',
    lotNumber: 'NEW1',
    catalogNumber: 'S9888',
  });
});

test('metadata follows the rules of the fields, and what was removed stays out', () => {
  const metadata = [item('CAS', 'a'), item('Storage', 'b'), item('Purity', 'c'), item('Junk', 'd')];
  let sheet = putMetadata(sheetRead({ metadata }), metadata[0], item('CAS', 'mine'));
  sheet = putMetadata(sheet, metadata[3], null);
  sheet = reread(sheet, { metadata: [item('CAS', 'e'), item('Storage', 'f'), item('Junk', 'd')] });

  expect(standings(sheet)).toEqual(['mine confirmed', 'c doubted', 'e doubted', 'f read']);
});

test('a reading with half a size or half a date blanks nothing', () => {
  const sheet = reread(sheetRead(), { quantity: null, expirationRaw: '2026-0' });

  expect(sheet.values).toMatchObject({ quantity: 500, unit: 'g', expirationDate: '2026-03-31' });
  expect(sheet.notes.quantity.doubt).toBe('goneFromReading');
});

test('a suggestion carries the doubt of its own reading', () => {
  const cutOff = {
    lotNumber: 'SLC',
    uncertain: ['lotNumber'],
    evidence: { lotNumber: { doubt: 'cutOff' } },
  };

  expect(reread(confirmUnmarked(sheetRead()), cutOff).notes.lotNumber.suggestion.doubt).toBe(
    'cutOff',
  );
});

test.each([
  ['lookAlike', 'the old crop'],
  ['severalCandidates', undefined],
])('taking the other reading of a %s value leaves its place as %s', (doubt, place) => {
  const evidence = { lotNumber: { doubt, place: 'the old crop', alternatives: ['X1'] } };
  const sheet = sheetRead({ uncertain: ['lotNumber'], evidence });

  expect(
    choose(sheet, 'lotNumber', sheet.notes.lotNumber.alternatives[0]).notes.lotNumber.place,
  ).toBe(place);
});

test('changing the unit does not settle a number with two meanings', () => {
  const evidence = { quantity: { doubt: 'ambiguousNumber', alternatives: ['1.25 g', '5OO g'] } };
  const { notes } = typeEntry(sheetRead({ uncertain: ['quantity'], evidence }), 'unit', 'mg');

  expect(notes.quantity.doubt).toBe('ambiguousNumber');
  expect(notes.quantity.alternatives).toEqual([{ values: { quantity: 1.25, unit: 'g' } }]);
});
