import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';

import { Refusal } from '../../port';
import {
  assertRefused,
  heldReader,
  instantReader,
  JPEG,
  READING,
  scanOf,
  serve,
  TOKEN,
} from './harness';

const aborted = (signal) => signal.aborted || once(signal, 'abort');

test('hands the photos and the mode to the reader and answers with its reading', async (t) => {
  const read = t.mock.fn(instantReader.read);
  const relay = await serve(t, { read });
  const response = await relay.post(scanOf([JPEG, JPEG, JPEG]));
  assert.deepEqual(await response.json(), READING);
  assert.equal(response.headers.get('cache-control'), 'no-store');
  assert.deepEqual(read.mock.calls[0].arguments.slice(0, 2), [[JPEG, JPEG, JPEG], 'advanced']);
});

test('has no endpoint but POST /extract', async (t) => {
  const { url } = await serve(t);
  await assertRefused(await fetch(`${url}/extract`), 'noSuchEndpoint');
  await assertRefused(await fetch(`${url}/health`, { method: 'POST' }), 'noSuchEndpoint');
});

test('refuses a missing, wrong, partial or longer token', async (t) => {
  const relay = await serve(t);
  const nearMisses = [TOKEN.slice(0, -1), `${TOKEN}x`, TOKEN.toUpperCase()];
  for (const authorization of [
    '',
    'Bearer',
    TOKEN,
    ...nearMisses.map((miss) => `Bearer ${miss}`),
  ]) {
    await assertRefused(
      await relay.post(undefined, { headers: { authorization } }),
      'unauthorized',
    );
  }
});

test('refuses a wrong token before any of the body has come', async (t) => {
  const { url } = await serve(t);
  const request = http.request(`${url}/extract`, {
    method: 'POST',
    headers: { 'content-length': 1000 },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  assert.equal(response.statusCode, 401);
});

test('takes a token with any punctuation', async (t) => {
  const relay = await serve(t, instantReader, { RELAY_TOKEN: 'p@ss word!' });
  const response = await relay.post(undefined, { headers: { authorization: 'bearer p@ss word!' } });
  assert.equal(response.status, 200);
});

test('allows only the browser origins that it was handed', async (t) => {
  const allowedOrigin = async ({ url }, origin) => {
    const headers = { origin, 'access-control-request-method': 'POST' };
    const response = await fetch(`${url}/extract`, { method: 'OPTIONS', headers });
    return response.headers.get('access-control-allow-origin');
  };
  const origin = 'http://localhost:8081';
  const development = await serve(t, instantReader, {}, { allowedOrigins: [origin] });
  assert.equal(await allowedOrigin(development, origin), origin);
  assert.equal(await allowedOrigin(development, 'http://localhost:8082'), null);
  assert.equal(await allowedOrigin(await serve(t), origin), null);

  const refusal = await development.post('{', { headers: { origin } });
  assert.equal(refusal.headers.get('access-control-allow-origin'), origin);
});

test("passes on the reader's refusal", async (t) => {
  const relay = await serve(t, {
    read: () => Promise.reject(new Refusal('unreadable', 'No text.')),
  });
  await assertRefused(await relay.post(), 'unreadable', /^No text\.$/);
});

test('a crash in the reader fails one request and quotes nothing', async (t) => {
  const read = t.mock.fn(instantReader.read);
  read.mock.mockImplementationOnce(() => Promise.reject(new TypeError('bad lot SLCD1234')));
  const relay = await serve(t, { read });
  await assertRefused(await relay.post(), 'readerFault', /^The reader failed \(TypeError\)\.$/);
  assert.equal((await relay.post()).status, 200);
  assert.deepEqual(
    relay.records.map(({ time, ms, ...rest }) => rest),
    [
      { photos: 1, outcome: 'readerFault', cause: 'The reader failed (TypeError).' },
      { photos: 1, outcome: 'read' },
    ],
  );
});

test('answers 504 at the deadline and cancels the work', async (t) => {
  const reader = heldReader();
  const relay = await serve(t, reader, {}, { deadlineMs: 1000 });
  await assertRefused(await relay.post(), 'timedOut');
  await reader.holding(1);
  assert.ok(await aborted(reader.signals[0]));
});

test('a client that leaves cancels its own work only', async (t) => {
  const reader = heldReader();
  const relay = await serve(t, reader);
  const leaving = new AbortController();
  const left = assert.rejects(relay.post(undefined, { signal: leaving.signal }));
  await reader.holding(1);
  const staying = relay.post();
  await reader.holding(2);
  leaving.abort();
  await Promise.all([left, aborted(reader.signals[0])]);
  reader.release();
  assert.equal((await staying).status, 200);
  assert.deepEqual(relay.records.map(({ outcome }) => outcome).sort(), ['clientLeft', 'read']);
});
