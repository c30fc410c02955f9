import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { PHOTO_BYTE_LIMIT } from '@/core/photoRules';

import { Refusal } from '../../port';
import { BODY_BYTE_LIMIT, QUEUE_LIMITS } from '../limits';
import { checkedScan } from '../scanRequest';
import {
  assertRefused,
  blankPicture,
  heldReader,
  instantReader,
  JPEG,
  scanOf,
  serve,
} from './harness';

const jpegOfBytes = (length) => Buffer.concat([JPEG], length);
const LARGEST_SCAN = JSON.stringify(scanOf(Array(5).fill(jpegOfBytes(PHOTO_BYTE_LIMIT))));

test('refuses a body that is not a request', async (t) => {
  const relay = await serve(t);
  const wrongShapes = [
    [],
    { mode: 'standard' },
    scanOf([JPEG], 'quick'),
    { mode: 'standard', images: [1] },
  ];
  for (const body of ['', '{"mode":', 'null', ...wrongShapes]) {
    await assertRefused(await relay.post(body), 'malformedRequest', /"mode".*"images"/);
  }
});

test('holds each mode to its image count', async (t) => {
  const relay = await serve(t);
  const send = (mode, count) => relay.post(scanOf(Array(count).fill(JPEG), mode));
  await assertRefused(await send('standard', 0), 'wrongImageCount', /exactly 1 image, not 0/);
  await assertRefused(await send('standard', 2), 'wrongImageCount', /exactly 1 image, not 2/);
  await assertRefused(await send('advanced', 2), 'wrongImageCount', /3 to 5 images, not 2/);
  await assertRefused(await send('advanced', 6), 'wrongImageCount', /3 to 5 images, not 6/);
});

test('names the image that is not a JPEG', async (t) => {
  const relay = await serve(t);
  const png = await blankPicture().png().toBuffer();
  for (const other of [png, Buffer.from('text'), Buffer.alloc(0), JPEG.subarray(0, 20)]) {
    await assertRefused(await relay.post(scanOf([JPEG, other, JPEG])), 'notJpeg', /^Image 2 /);
  }
});

test('a damaged JPEG header is taken or refused, never a crash', async () => {
  const damage = fc.array(fc.tuple(fc.nat(JPEG.length - 1), fc.nat(255)), { minLength: 1 });
  const property = fc.asyncProperty(damage, async (changes) => {
    const photo = Buffer.from(JPEG);
    for (const [index, byte] of changes) photo[index] = byte;
    await checkedScan(scanOf([photo])).catch((error) => assert.ok(error instanceof Refusal));
  });
  await fc.assert(property, { seed: 5 });
});

test('takes five images of 4 MB, and refuses an image one byte larger', async (t) => {
  const relay = await serve(t);
  assert.equal((await relay.post(LARGEST_SCAN)).status, 200);
  const response = await relay.post(scanOf([jpegOfBytes(PHOTO_BYTE_LIMIT + 1)]));
  await assertRefused(response, 'imageTooLarge', /over 4 MB/);
});

test('refuses too many pixels from the header alone', async (t) => {
  const relay = await serve(t);
  const widest = await blankPicture(4096, 8).jpeg().toBuffer();
  assert.equal((await relay.post(scanOf([widest]))).status, 200);

  const claimsMore = Buffer.from(JPEG);
  const frameHeader = claimsMore.indexOf(Buffer.from([0xff, 0xc0]));
  claimsMore.writeUInt16BE(30_000, frameHeader + 5);
  claimsMore.writeUInt16BE(40_000, frameHeader + 7);
  await assertRefused(await relay.post(scanOf([claimsMore])), 'tooManyPixels', /40000 × 30000/);
});

test('caps the body whether or not its length is declared', async (t) => {
  const relay = await serve(t);
  const oversized = ' '.repeat(BODY_BYTE_LIMIT + 1);
  await assertRefused(await relay.post(oversized), 'bodyTooLarge', /over 28 MB/);
  const streamed = await relay.post('', { body: new Blob([oversized]).stream(), duplex: 'half' });
  await assertRefused(streamed, 'bodyTooLarge');
});

test('a client that reads only after its whole upload still gets the refusal', async (t) => {
  const socket = connect((await serve(t)).port, '127.0.0.1');
  const head = `POST /extract HTTP/1.1\r\nHost: localhost\r\nContent-Length: ${LARGEST_SCAN.length}`;
  await new Promise((sent) => socket.write(`${head}\r\n\r\n${LARGEST_SCAN}`, sent));
  const [answer] = await once(socket, 'data');
  socket.destroy();
  assert.match(String(answer), /^HTTP\/1.1 401/);
});

for (const [what, body, room] of [
  ['requests', scanOf([JPEG]), QUEUE_LIMITS.requests],
  ['bytes', LARGEST_SCAN, Math.floor(QUEUE_LIMITS.bytes / LARGEST_SCAN.length)],
]) {
  test(`a queue full of ${what} answers 429 until there is room again`, async (t) => {
    const reader = heldReader();
    const relay = await serve(t, reader);
    const queued = Array.from({ length: room }, () => relay.post(body));
    await reader.holding(room);
    const refused = await relay.post(body);
    reader.release();
    assert.equal(refused.headers.get('retry-after'), '5');
    await assertRefused(refused, 'busy', /queue is full/);
    for (const response of await Promise.all(queued)) assert.equal(response.status, 200);
    assert.equal((await relay.post(body)).status, 200);
  });
}

test('limits the rate, and says when to come back', async (t) => {
  const relay = await serve(t, instantReader, { RATE_LIMIT_PER_MINUTE: '2' });
  assert.deepEqual([(await relay.post()).status, (await relay.post()).status], [200, 200]);
  const refused = await relay.post();
  assert.ok(Number(refused.headers.get('retry-after')) > 5);
  await assertRefused(refused, 'busy', /2 requests a minute/);
});

async function statusesFor(t, settings, forwardedFors) {
  const relay = await serve(t, instantReader, { RATE_LIMIT_PER_MINUTE: '1', ...settings });
  const statuses = [];
  for (const hops of forwardedFors) {
    statuses.push((await relay.post(undefined, { headers: { 'x-forwarded-for': hops } })).status);
  }
  return statuses;
}

test('ignores X-Forwarded-For from anyone but the named proxy', async (t) => {
  const clients = ['192.0.2.1', '192.0.2.2'];
  assert.deepEqual(await statusesFor(t, {}, clients), [200, 429]);
  assert.deepEqual(await statusesFor(t, { TLS_PROXY: '198.51.100.1' }, clients), [200, 429]);
  assert.deepEqual(await statusesFor(t, { TLS_PROXY: '127.0.0.1' }, clients), [200, 200]);
});

test('a client behind the proxies cannot pass for another', async (t) => {
  const statuses = await statusesFor(t, { TLS_PROXY: '127.0.0.1, 198.51.100.0/24' }, [
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    '192.0.2.8, 198.51.100.7, 192.0.2.1',
    '192.0.2.1, 198.51.100.7',
  ]);
  assert.deepEqual(statuses, [200, 429, 429, 429]);
});
