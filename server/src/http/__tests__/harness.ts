import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';

import sharp from 'sharp';

import { REFUSAL_STATUSES, refusalSchema } from '@/core/contract';

import { loadConfig } from '../../config';
import { listen } from '../listen';

export const TOKEN = 'a-token-for-the-tests';
export const AUTHORIZED = { authorization: `Bearer ${TOKEN}` };
export const TEST_TLS = {
  TLS_CERT_FILE: 'dev/tls/loopback.crt',
  TLS_KEY_FILE: 'dev/tls/loopback.key',
};

export const SODIUM_CHLORIDE = {
  rawText: 'SIGMA-ALDRICH\nS9888-500G  Lot # SLCD1234\nSodium chloride\nExp. 2026-03\n500 g',
  reagentName: 'Sodium chloride',
  manufacturer: 'Sigma-Aldrich',
  catalogNumber: 'S9888-500G',
  lotNumber: 'SLCD1234',
  expirationRaw: '2026-03',
  quantity: 500,
  unit: 'g',
  metadata: [{ kind: 'qc_stamp', label: 'QC', value: 'Passed' }],
  uncertain: [],
};
export const READING = { ...SODIUM_CHLORIDE, modelVersion: 'v1' };

export const blankPicture = (width = 32, height = 32) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
export const JPEG = await blankPicture().jpeg().toBuffer();

export const scanOf = (photos, mode = photos.length > 1 ? 'advanced' : 'standard') => ({
  mode,
  images: photos.map((photo) => photo.toString('base64')),
});

export const instantReader = { read: async () => READING };

/** A reader that answers only once `release` is called. */
export function heldReader() {
  const events = new EventEmitter();
  const released = once(events, 'release');
  const signals = [];
  return {
    signals,
    release: () => events.emit('release'),
    async holding(count) {
      while (signals.length < count) await once(events, 'read');
    },
    async read(_photos, _mode, signal) {
      signals.push(signal);
      events.emit('read');
      await Promise.race([released, once(signal, 'abort')]);
      signal.throwIfAborted();
      return READING;
    },
  };
}

export const posterTo =
  (url) =>
  (body = scanOf([JPEG]), { headers, ...init } = {}) =>
    fetch(`${url}/extract`, {
      method: 'POST',
      headers: { ...AUTHORIZED, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      ...init,
    });

/** Serves the reader on a free loopback port until the test ends. */
export async function serve(t, reader = instantReader, settings = {}, options = {}) {
  const records = [];
  const config = loadConfig({ RELAY_TOKEN: TOKEN, PORT: '0', ...settings });
  const relay = await listen(reader, config, { log: (record) => records.push(record), ...options });
  t.after(() => relay.close());
  return { ...relay, post: posterTo(relay.url), records };
}

export async function assertRefused(response, code, cause = /./) {
  const { error, message } = refusalSchema.parse(await response.json());
  assert.deepEqual([response.status, error], [REFUSAL_STATUSES[code], code]);
  assert.match(message, cause);
}
