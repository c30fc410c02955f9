import { matchingLine } from '../matchingLine';
import { termsOf } from '../terms';

const scan = {
  reagentName: 'Sodium chloride',
  manufacturer: 'Merck',
  catalogNumber: 'S9888',
  lotNumber: 'SLCD1234',
  rawText: 'Sodium chloride\nNatriumchlorid Lösung, 100 µL\nCAS 7647-14-5\nLot SLCD1234',
};

const lineFor = (search, values = {}) => matchingLine({ ...scan, ...values }, termsOf(search));

test('a match in the raw text gives its line as printed, with the matching words apart', () => {
  expect(lineFor('losung')).toEqual({
    before: 'Natriumchlorid ',
    match: 'Lösung,',
    after: ' 100 µL',
  });
  expect(lineFor('100ul')).toMatchObject({ match: '100 µL', after: '' });
});

test('a match that the name or lot number already shows needs no line', () => {
  expect(lineFor('sodium slcd')).toBeNull();
});

test('of several words, the line explains the one that the row does not show', () => {
  expect(lineFor('sodium 764714')).toEqual({ before: 'CAS ', match: '7647-14-5', after: '' });
});

test('a typed field that is not in the raw text stands in as the line', () => {
  expect(lineFor('merck').match).toBe('Merck');
});

test('a long line starts shortly before its match', () => {
  const rawText = `${'Keep cool. '.repeat(50)}Store under argon.`;
  expect(lineFor('argon', { rawText }).before).toBe('… Keep cool. Store under ');
});
