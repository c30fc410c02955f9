import { expiryWarning } from '../shelfLife';

test.each([
  ['2026-02-28', 'expired'],
  ['2026-03-01', 'expiresSoon'],
  ['2026-03-31', 'expiresSoon'],
  ['2026-04-01', null],
  [null, null],
])('on 1 March 2026 an expiry of %s warns %s', (date, warning) => {
  expect(expiryWarning(date, '2026-03-01')).toBe(warning);
});
