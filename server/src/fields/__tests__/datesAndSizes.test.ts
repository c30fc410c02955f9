import assert from 'node:assert/strict';
import { test } from 'node:test';

import { read } from './printedLabel';

function expiryIn(rows) {
  const { expirationRaw, evidence } = read(`^Sodium acetate\n${rows}`);
  return [expirationRaw, evidence.expirationRaw.doubt];
}

function sizeIn(rows) {
  const { quantity, unit, evidence } = read(`^Sodium acetate\n${rows}`);
  return [quantity, unit, evidence.quantity.doubt, ...(evidence.quantity.alternatives ?? [])];
}

test('gives the expiry as printed, without its caption', () => {
  assert.deepEqual(expiryIn('Mfg: Dec 01, 2025 Use by: Dec 31, 2030'), ['Dec 31, 2030', undefined]);
  assert.deepEqual(expiryIn('有效期至 2029年3月'), ['2029年3月', undefined]);
});

test('takes no other date for the expiry', () => {
  for (const caption of ['Retest Date', 'Mfg. Date', 'Packing Date:', 'Date opened', '生产日期']) {
    assert.deepEqual(expiryIn(`${caption} 2027-04-21`), [null, 'notFound'], caption);
  }
});

test('takes the later of two dates marked only by symbols, and doubts a lone one', () => {
  assert.deepEqual(expiryIn('2024-06\n2027-12'), ['2027-12', undefined]);
  assert.deepEqual(expiryIn('2027-12\n2024-06'), ['2027-12', undefined]);
  assert.deepEqual(expiryIn('2027-12'), ['2027-12', 'noCaption']);
});

test('mends a misread date in the open, and doubts one that is not in the calendar', () => {
  assert.deepEqual(expiryIn('EXP 0CT 2O28'), ['OCT 2028', 'lookAlike']);
  assert.deepEqual(expiryIn('EXP 2028-02-30'), ['2028-02-30', 'unusualShape']);
});

test('tells the size from amounts in directions and concentrations', () => {
  assert.deepEqual(sizeIn('Suspend 28 g in 1000 ml water\n10 mg/mL\n250 g'), [250, 'g', undefined]);
  assert.deepEqual(sizeIn('Suspend 28 g in 1000 ml water'), [null, null, 'notFound']);
});

test('reads the size from the catalog number', () => {
  assert.deepEqual(sizeIn('W4827-2.5KG'), [2.5, 'kg', undefined]);
});

test('doubts a multipack and a separator of either kind', () => {
  assert.deepEqual(sizeIn('6 x 500 mL'), [500, 'mL', 'multipack']);
  assert.deepEqual(sizeIn('1.000 g'), [1000, 'g', 'ambiguousNumber', '1 g']);
});

test('guesses a misread unit, and says so', () => {
  assert.deepEqual(sizeIn('2,51'), [2.5, 'L', 'lookAlike']);
  assert.deepEqual(sizeIn('100 l'), [100, 'µL', 'lookAlike', '100 mL', '100 L']);
  assert.deepEqual(sizeIn('250 m9'), [250, 'mg', 'lookAlike']);
  assert.deepEqual(sizeIn('50 µ'), [50, 'µL', 'lookAlike', '50 µg']);
});
