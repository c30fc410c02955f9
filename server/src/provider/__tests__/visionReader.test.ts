import assert from 'node:assert/strict';
import { test } from 'node:test';

import { completionOf, startMockProvider } from '../../../../dev/mockProvider';
import { loadConfig } from '../../config';
import {
  assertRefused,
  JPEG,
  scanOf,
  serve,
  SODIUM_CHLORIDE,
  TOKEN,
} from '../../http/__tests__/harness';
import { createVisionReader } from '../visionReader';

const saying = (changes = {}) => completionOf({ ...SODIUM_CHLORIDE, ...changes });
const THREE_VIEWS = scanOf([JPEG, JPEG, JPEG]);

async function relayTo(t, reply, settings = {}) {
  const calls = [];
  const provider = await startMockProvider((call) => {
    calls.push(call);
    return typeof reply === 'function' ? reply(call) : reply;
  });
  t.after(provider.close);
  const config = loadConfig({ RELAY_TOKEN: TOKEN, ...provider.settings, ...settings });
  return { ...(await serve(t, createVisionReader(config.provider))), provider, calls };
}

async function readingFrom(t, reply, scan) {
  const relay = await relayTo(t, reply);
  return (await relay.post(scan)).json();
}

async function callFor(t, scan, settings) {
  const relay = await relayTo(t, saying(), settings);
  await relay.post(scan);
  assert.equal(relay.calls.length, 1);
  return relay.calls[0];
}

test("answers with the model's values and the version that served them", async (t) => {
  const expected = { ...SODIUM_CHLORIDE, modelVersion: 'mock-vision-2026-01-01' };
  assert.deepEqual(await readingFrom(t, saying()), expected);
});

test('sends the key, the opt-out and no key that some provider refuses', async (t) => {
  const { url, headers, body } = await callFor(t);
  assert.equal(url, '/v1/chat/completions');
  assert.equal(headers.authorization, 'Bearer mock-provider-key');
  const { messages, response_format, ...rest } = body;
  assert.deepEqual(rest, { model: 'mock-vision', store: false });
  assert.doesNotMatch(JSON.stringify(messages), /different angles/);
});

test('sends all views in one request, as one label from different angles', async (t) => {
  const [task, ...images] = (await callFor(t, THREE_VIEWS)).body.messages[1].content;
  const url = `data:image/jpeg;base64,${JPEG.toString('base64')}`;
  assert.match(task.text, /one label from different angles/);
  assert.deepEqual(images, Array(3).fill({ type: 'image_url', image_url: { url } }));
});

test('asks with a strict schema for the reply keys, the transcript first', async (t) => {
  const { strict, schema } = (await callFor(t)).body.response_format.json_schema;
  assert.equal(strict, true);
  assert.deepEqual(Object.keys(schema.properties), Object.keys(SODIUM_CHLORIDE));
  for (const object of [schema, schema.properties.metadata.items]) {
    assert.deepEqual(object.required, Object.keys(object.properties));
    assert.equal(object.additionalProperties, false);
  }
  assert.doesNotMatch(JSON.stringify(schema), /"(min|max|exclusive|pattern|format|\$)/);
});

test("sends the operator's opt-out keys in place of the default", async (t) => {
  const { body } = await callFor(t, undefined, { VISION_OPT_OUT: '{"provider":{"zdr":true}}' });
  assert.deepEqual([body.provider, body.store], [{ zdr: true }, undefined]);
});

test('removes repeated lines in Advanced mode only', async (t) => {
  const rawText = 'Sodium chloride\nLot A1\nSODIUM  chloride\nLot A2\nLot A1';
  const merged = await readingFrom(t, saying({ rawText }), THREE_VIEWS);
  assert.equal(merged.rawText, 'Sodium chloride\nLot A1\nLot A2');
  assert.equal((await readingFrom(t, saying({ rawText }))).rawText, rawText);
});

test('lists null, blank and impossible values as uncertain', async (t) => {
  const changes = { lotNumber: null, manufacturer: ' ', quantity: 0, uncertain: ['unit', 'unit'] };
  const reading = await readingFrom(t, saying({ ...changes, unit: 'ML' }));
  assert.deepEqual([reading.manufacturer, reading.quantity, reading.unit], [null, null, 'mL']);
  assert.deepEqual(reading.uncertain, ['manufacturer', 'lotNumber', 'quantity', 'unit']);
});

test('reads a bare reply from a provider that ignores the schema and fences its JSON', async (t) => {
  const content = ['Here it is:', '```json', JSON.stringify(SODIUM_CHLORIDE), '```'].join('\n');
  const reading = await readingFrom(t, { body: { choices: [{ message: { content } }] } });
  assert.deepEqual(reading, { ...SODIUM_CHLORIDE, modelVersion: 'mock-vision' });
});

const QUOTE = 'mock-provider-key SLCD1234';
const failing = (status, error = {}) => ({ status, body: { error: { message: QUOTE, ...error } } });
const choosing = (choice) => ({ body: { choices: [choice] } });
const CUT_OFF = JSON.stringify(SODIUM_CHLORIDE).slice(0, -5);
const FAILURES = {
  'a refusal': [choosing({ message: { content: null, refusal: QUOTE } }), 'unreadable', /declined/],
  'a filtered answer': [completionOf(SODIUM_CHLORIDE, 'content_filter'), 'unreadable', /declined/],
  'filtered photos': [failing(400, { code: 'content_filter' }), 'unreadable', /filtered/],
  'an answer that ran out of room': [completionOf(SODIUM_CHLORIDE, 'length'), 'unreadable', /cut/],
  'cut-off JSON that claims to be whole': [completionOf(CUT_OFF), 'unreadable', /schema/],
  'empty content': [completionOf(''), 'unreadable', /empty/],
  prose: [completionOf(QUOTE), 'unreadable', /schema/],
  'a lot given as a number': [saying({ lotNumber: 123456 }), 'unreadable', /schema/],
  'a missing key': [saying({ uncertain: undefined }), 'unreadable', /schema/],
  'no text': [saying({ rawText: ' ' }), 'unreadable', /no text/],
  'an error under HTTP 200': [failing(200), 'readerFault', /no completion/],
  'a rate limit under HTTP 200': [failing(200, { code: 429 }), 'busy', /busy/],
  'an error inside the choice': [choosing({ error: { code: 502 } }), 'readerFault', /502/],
  'a web page': [{ body: `<html>${QUOTE}</html>` }, 'readerFault', /no completion/],
  'a rejected opt-out key': [{ status: 400, body: [failing(400).body] }, 'readerFault', /OPT_OUT/],
  'a wrong key': [failing(401), 'readerFault', /VISION_API_KEY/],
  'an unknown model': [{ status: 404, body: { error: QUOTE } }, 'readerFault', /VISION_MODEL/],
  'no credit as 402': [failing(402), 'readerFault', /no credit/],
  'no credit as 429': [failing(429, { type: 'insufficient_quota' }), 'readerFault', /no credit/],
  'a request over its size limit': [failing(413), 'bodyTooLarge', /provider/],
  'a rate limit': [failing(429, { type: 'rate_limit_error' }), 'busy', /busy/],
  'an outage': [failing(503), 'readerFault', /503/],
  'a gateway timeout': [failing(504), 'timedOut', /timed out/],
};

for (const [what, [reply, code, cause]] of Object.entries(FAILURES)) {
  test(`reports ${what} as ${code}, asks only once and logs none of it`, async (t) => {
    const relay = await relayTo(t, reply);
    await assertRefused(await relay.post(), code, cause);
    assert.equal(relay.calls.length, 1);
    assert.equal(relay.records[0].outcome, code);
    assert.doesNotMatch(JSON.stringify(relay.records), /mock-provider-key|SLCD|Sodium|\/9j\//);
  });
}

test('reports a provider that is down', async (t) => {
  const relay = await relayTo(t, saying());
  relay.provider.close();
  await assertRefused(await relay.post(), 'readerFault', /cannot be reached \(ECONNREFUSED\)/);
});

test('follows no redirect with the photos', async (t) => {
  const relay = await relayTo(t, { status: 307, headers: { location: '/elsewhere' }, body: '' });
  await assertRefused(await relay.post(), 'readerFault', /redirects/);
  assert.equal(relay.calls.length, 1);
});

test('hangs up on the provider when the client leaves', async (t) => {
  const leaving = new AbortController();
  const relay = await relayTo(t, ({ ended }) => {
    leaving.abort();
    return ended.then(() => saying());
  });
  await assert.rejects(relay.post(undefined, { signal: leaving.signal }));
  await relay.calls[0].ended;
  assert.equal(relay.records[0].outcome, 'clientLeft');
});
