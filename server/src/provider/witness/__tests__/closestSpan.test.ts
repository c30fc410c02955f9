import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { closestSpan } from '../closestSpan';

const code = fc.stringMatching(/^[A-M\d]{6,12}$/);
const filler = fc.stringMatching(/^[n-z :\n]{0,20}$/);

test('finds a code wherever it stands, whatever its case and spacing', () => {
  const property = fc.property(filler, code, filler, (before, wanted, after) => {
    const printed = `${wanted.slice(0, 3)} ${wanted.slice(3)}`.toLowerCase();
    const span = { start: before.length, end: before.length + printed.length, errors: 0 };
    assert.deepEqual(closestSpan(wanted, before + printed + after), span);
  });
  fc.assert(property, { seed: 5 });
});

test('counts a changed or a dropped character as one error', () => {
  const slip = fc.constantFrom('#', '');
  const property = fc.property(filler, code, fc.nat(5), slip, (around, wanted, at, char) => {
    const printed = wanted.slice(0, at) + char + wanted.slice(at + 1);
    assert.equal(closestSpan(wanted, around + printed + around).errors, 1);
  });
  fc.assert(property, { seed: 5 });
});

test('finds nothing in text that is unlike it or empty', () => {
  assert.equal(closestSpan('SLCD1234', 'Sodium chloride 1234'), undefined);
  assert.equal(closestSpan('SLCD1234', ''), undefined);
  assert.equal(closestSpan(' ', 'Sodium chloride'), undefined);
});
