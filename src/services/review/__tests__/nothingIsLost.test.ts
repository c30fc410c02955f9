import * as fc from 'fast-check';

import { REPLY_FIELDS } from '@/core/contract';
import { replyWith } from '@/core/review/__tests__/sheets';
import { acceptField, typeEntry } from '@/core/review/edits';
import { fieldValue, REVIEW_FIELDS } from '@/core/review/fields';
import { putMetadata } from '@/core/review/metadata';

import { reviewBench } from './reviewBench';

const orNull = (...values) => fc.constantFrom(...values, null);
const entry = fc.record({
  kind: fc.constant('other'),
  label: fc.constantFrom('CAS', 'Storage'),
  value: fc.constantFrom('a', 'b', 'c'),
});
const reply = fc
  .record({
    manufacturer: orNull('Acme', 'Zenith'),
    lotNumber: orNull('L1', 'LI', 'L7'),
    expirationRaw: orNull('2026-03', '03/04/26', '11/2030'),
    quantity: orNull(5, 500),
    unit: orNull('g', 'mL'),
    metadata: fc.array(entry, { maxLength: 2 }),
    uncertain: fc.subarray([...REPLY_FIELDS]),
    rawText: fc.string(),
  })
  .map(replyWith);
const typing = fc.constantFrom(
  ['lotNumber', '007'],
  ['lotNumber', ''],
  ['manufacturer', 'Mine'],
  ['expirationDate', 'Feb 2028'],
  ['quantity', '2,5'],
);
const step = fc.oneof(
  fc.tuple(fc.constant('type'), typing),
  fc.tuple(fc.constant('accept'), fc.constantFrom(...REVIEW_FIELDS)),
  fc.tuple(fc.constant('addItem'), entry),
  { weight: 2, arbitrary: fc.tuple(fc.constant('answer'), reply) },
  { weight: 3, arbitrary: fc.constant(['extract']) },
  { weight: 2, arbitrary: fc.constant(['save']) },
  { weight: 2, arbitrary: fc.constantFrom(['fail'], ['cancel'], ['restart']) },
);

const byField = (values) =>
  Object.fromEntries(REVIEW_FIELDS.map((field) => [field, fieldValue(field, values)]));

/** Each step acts on the app, and notes in `owed` what the user may count on from then on. */
function stepsOn(bench, owed) {
  async function editAndOwe(field, change) {
    await bench.edit(change);
    owed.form.values[field] = fieldValue(field, (await bench.form()).values);
  }
  const endingRequest = (act) => async (argument) => {
    await act(argument);
    owed.waiting = false;
  };

  return {
    type: ([box, text]) => editAndOwe(box, (sheet) => typeEntry(sheet, box, text)),
    accept: (field) => editAndOwe(field, (sheet) => acceptField(sheet, field)),
    async addItem(item) {
      await bench.edit((sheet) => putMetadata(sheet, undefined, item));
      owed.form.items.push(item);
    },
    async extract() {
      await bench.extract();
      owed.waiting = true;
    },
    async save() {
      const { values, notes, problems } = await bench.form();
      if (Object.keys(problems).length > 0) return;
      await bench.save();
      for (const [field, value] of Object.entries(byField(values))) {
        if (value !== null && !notes[field].doubt) owed.form.values[field] = value;
      }
      owed.record = { ...structuredClone(owed.form), saved: true };
    },
    answer: endingRequest(async (answer) => {
      const { values: before } = await bench.form();
      await bench.answer(answer);
      if (owed.waiting) owed.readings.push(answer);
      const { values: after } = await bench.form();
      expect(Object.keys(before).filter((key) => before[key] && !after[key])).toEqual([]);
    }),
    fail: endingRequest(bench.fail),
    cancel: endingRequest(bench.cancel),
    restart: endingRequest(async () => {
      await bench.restart();
      owed.form = structuredClone(owed.record);
    }),
  };
}

function expectToHold(values, metadata, owed) {
  expect(byField(values)).toMatchObject(owed.values);
  for (const item of owed.items) expect(metadata).toContainEqual(expect.objectContaining(item));
}

test('no order of edit, accept, save, re-extract, cancel and restart loses a confirmed value or a reading', async () => {
  async function run(plan) {
    const bench = await reviewBench();
    const nothing = () => ({ values: {}, items: [], saved: false });
    const owed = { form: nothing(), record: nothing(), readings: [], waiting: false };
    const steps = stepsOn(bench, owed);

    for (const [name, argument] of [...plan, ['restart']]) {
      await steps[name](argument);
      const [form, record] = [await bench.form(), await bench.record()];
      expectToHold(form.values, form.metadata, owed.form);
      expectToHold(record, record.metadata, owed.record);
      expect(record.status === 'confirmed').toBe(owed.record.saved);
      expect((await bench.history()).readings.map(({ reply }) => reply)).toEqual(owed.readings);
    }
  }
  const plans = fc.array(step, { minLength: 10, maxLength: 30 });
  await fc.assert(fc.asyncProperty(plans, run), { seed: 20270107, numRuns: 150 });
}, 60_000);
