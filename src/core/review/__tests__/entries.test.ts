import { takePrint, typeEntry } from '../edits';
import { checkEntries } from '../entries';
import { sheetRead } from './sheets';

const typed = (box, text, format = 'iso') =>
  checkEntries(typeEntry(sheetRead(), box, text), format);

test.each([
  ['lotNumber', ' 0000123456 ', { lotNumber: '0000123456' }],
  ['lotNumber', 'AB\u200b1234\t', { lotNumber: 'AB1234' }],
  ['quantity', '2,5', { quantity: 2.5, unit: 'g' }],
  ['quantity', '100 UL', { quantity: 100, unit: 'µL' }],
  ['unit', 'ML', { unit: 'mL' }],
  ['unit', 'Drums', { unit: 'Drums' }],
  ['expirationDate', 'feb 2028', { expirationDate: '2028-02-29', expirationRaw: 'feb 2028' }],
  ['expirationDate', '31.3.2026', { expirationDate: '2026-03-31', expirationRaw: '2026-03' }],
  ['expirationDate', '2027-05-01', { expirationDate: '2027-05-01', expirationRaw: '2026-03' }],
  ['expirationDate', '', { expirationDate: null, expirationRaw: null }],
])('%s typed as "%s" is stored as %j', (box, text, values) => {
  expect(typed(box, text).values).toMatchObject(values);
  expect(typed(box, text).problems).toEqual({});
});

test.each([
  ['quantity', '0', 'notPositive'],
  ['quantity', '-5', 'notPositive'],
  ['quantity', '5OO', 'notPositive'],
  ['quantity', 'half', 'notPositive'],
  ['quantity', '1,250', 'ambiguousNumber'],
  ['expirationDate', '2026-02-30', 'impossibleDate'],
  ['expirationDate', '31/02/26', 'ambiguousDate'],
  ['expirationDate', 'soon', 'notADate'],
  ['expirationDate', '03/04/2026', 'ambiguousDate'],
])('%s typed as "%s" is held back as %s', (box, text, kind) => {
  expect(typed(box, text).problems[box].kind).toBe(kind);
});

test('the display format decides a typed date, and never a printed one', () => {
  expect(typed('expirationDate', '03/04/2026', 'dmy').values.expirationDate).toBe('2026-04-03');
  expect(typed('expirationDate', '03/04/2026', 'mdy').values.expirationDate).toBe('2026-03-04');
  const printed = sheetRead({ expirationRaw: '03/04/2026' });
  expect(checkEntries(printed, 'dmy').values.expirationDate).toBeNull();
});

test('a stray space does not clear a marker', () => {
  const sheet = typeEntry(sheetRead({ uncertain: ['lotNumber'] }), 'lotNumber', 'SLCD1234 ');
  expect(sheet.notes.lotNumber.doubt).toBe('readerUnsure');
});

test('a record needs a name or a catalog number', () => {
  const nameless = typeEntry(sheetRead(), 'reagentName', ' ');
  expect(checkEntries(nameless, 'iso').problems).toEqual({});
  expect(checkEntries(typeEntry(nameless, 'catalogNumber', ''), 'iso').problems).toEqual({
    reagentName: { kind: 'needsNameOrCatalog' },
  });
});

test.each([
  ['expirationDate', 'Use by 15MAR2027', { expirationDate: '2027-03-15' }, undefined],
  ['expirationDate', 'EXP 03/04/2027', { expirationDate: null }, 'unresolvedDate'],
  ['expirationDate', 'MFG 2025-01 EXP 2027-01', {}, 'severalCandidates'],
  ['quantity', 'Net 2,5 L', { quantity: 2.5, unit: 'L' }, undefined],
  ['quantity', '1.000 g', { unit: 'g' }, 'severalCandidates'],
])('%s taken from the line "%s" asks only if it must', (field, line, values, doubt) => {
  const sheet = takePrint(sheetRead(), field, line);
  expect(sheet.values).toMatchObject(values);
  expect(sheet.notes[field].doubt).toBe(doubt);
});
