import { nextStatus } from '../status';

test.each([
  ['draft', 'extract', 'processing'],
  ['failed', 'extract', 'processing'],
  ['processing', 'read', 'extracted'],
  ['processing', 'fail', 'failed'],
  ['processing', 'cancel', 'draft'],
  ['failed', 'cancel', 'draft'],
  ['extracted', 'save', 'confirmed'],
  ['draft', 'save', 'confirmed'],
  ['failed', 'save', 'confirmed'],
  ['confirmed', 'save', 'confirmed'],
])('a scan that is %s becomes, on %s, %s', (from, event, to) => {
  expect(nextStatus(from, event)).toBe(to);
});

test.each(['extracted', 'confirmed'])('a re-extract leaves a scan %s however it ends', (status) => {
  for (const event of ['extract', 'read', 'fail', 'cancel']) {
    expect(nextStatus(status, event)).toBe(status);
  }
});
