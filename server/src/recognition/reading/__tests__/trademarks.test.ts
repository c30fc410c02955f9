import assert from 'node:assert/strict';
import { test } from 'node:test';

import { textOf } from '../glyphs';
import { restoreTrademarks } from '../trademarks';

const restore = (text, confidence, second = 'e') =>
  textOf(
    restoreTrademarks(
      [...text].map((char) => ({ char, confidence, runnerUp: { char: second, confidence: 0.01 } })),
    ),
  );

test('a hesitant question mark or at sign after a word is a registered mark', () => {
  assert.equal(restore('EMSURE? ACS, Tween ? 20', 0.6), 'EMSURE® ACS, Tween® 20');
  assert.equal(restore('ROTIPURAN@ ≥99%', 0.8, '?'), 'ROTIPURAN® ≥99%');
});

test('TM after a name is a trademark', () => {
  assert.equal(restore('PierceTM BCA, TrueCut TM Cas9', 0.9), 'Pierce™ BCA, TrueCut™ Cas9');
});

test('questions, addresses, standards and melting points stay as they are', () => {
  assert.equal(restore('Questions? Store @ 4°C', 0.99, '?'), 'Questions? Store @ 4°C');
  assert.equal(
    restore('info@lab.com ASTM Primer Tm 58', 0.7, '?'),
    'info@lab.com ASTM Primer Tm 58',
  );
});
