import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHEMICAL_LAYOUTS } from './chemicalLayouts';
import { LIFE_SCIENCE_LAYOUTS } from './lifeScienceLayouts';
import { read, valuesOf } from './printedLabel';

for (const [kind, label, values] of [...CHEMICAL_LAYOUTS, ...LIFE_SCIENCE_LAYOUTS]) {
  test(`reads ${kind}`, () => assert.equal(valuesOf(read(label)).join('|'), values));
}
