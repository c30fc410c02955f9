import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import {
  AUTHORIZED,
  heldReader,
  instantReader,
  JPEG,
  READING,
  scanOf,
  serve,
  TEST_TLS,
} from './harness';

test('serves TLS from the given certificate, and no plain HTTP beside it', async (t) => {
  const { url, port } = await serve(t, instantReader, TEST_TLS);
  const ca = readFileSync(TEST_TLS.TLS_CERT_FILE);
  const request = https.request(`${url}/extract`, { method: 'POST', headers: AUTHORIZED, ca });
  const [response] = await once(request.end(JSON.stringify(scanOf([JPEG]))), 'response');
  assert.deepEqual(await json(response), READING);
  await assert.rejects(fetch(`http://127.0.0.1:${port}/extract`));
});

test('names a port that is taken', async (t) => {
  const { port } = await serve(t);
  await assert.rejects(serve(t, instantReader, { PORT: String(port) }), /PORT.*EADDRINUSE/);
});

test('closing answers what is in flight, and does not wait for a silent connection', async (t) => {
  const reader = heldReader();
  const relay = await serve(t, reader);
  const silent = connect(relay.port, '127.0.0.1');
  const inFlight = relay.post();
  await reader.holding(1);
  const closed = Promise.all([relay.close(), once(silent, 'close')]);
  await assert.rejects(relay.post());
  reader.release();
  assert.deepEqual(await (await inFlight).json(), READING);
  await closed;
});
