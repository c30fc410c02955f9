import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { completionOf, startMockProvider } from '../../../dev/mockProvider';
import { assertRefused, posterTo, scanOf, SODIUM_CHLORIDE, TOKEN } from '../http/__tests__/harness';

const PHOTO = readFileSync('dev/samples/dimethyl-sulfoxide-curved.jpg');
const LOT = '23I262512';

/** Runs `npm run relay` with an empty home and temp folder, watching what it writes and dials. */
function runRelay(t, settings) {
  const folder = mkdtempSync(join(tmpdir(), 'lotmark-'));
  const child = spawn('npm', ['run', 'relay', '--silent', '--logs-max=0', '--no-update-notifier'], {
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      TMPDIR: folder,
      NODE_DISABLE_COMPILE_CACHE: '1',
      NODE_OPTIONS: '--require ./server/src/__tests__/watchEffects.cjs',
      PORT: '0',
      RELAY_TOKEN: TOKEN,
      ...settings,
    },
  });
  const output = { stdout: '', stderr: '' };
  for (const name in output) child[name].on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([exitCode]) => {
    const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
    rmSync(folder, { recursive: true });
    return { ...output, exitCode, files: entries.filter((entry) => entry.isFile()) };
  });
  const stop = () => child.kill('SIGTERM');
  t.after(stop);
  const listening = async () => {
    await Promise.race([once(child.stdout, 'data'), ended]);
    return /listening on (\S+)/.exec(output.stdout)?.[1] ?? assert.fail(output.stderr);
  };
  return { listening, stop, ended };
}

test('a wrong setting stops the start with one line', async (t) => {
  const { exitCode, stdout, stderr } = await runRelay(t, { RELAY_TOKEN: '' }).ended;
  assert.deepEqual([exitCode, stdout, stderr], [1, '', 'RELAY_TOKEN is required.\n']);
});

test('with a token alone it reads a label, and writes, dials and logs nothing of it', async (t) => {
  const relay = runRelay(t);
  const post = posterTo(await relay.listening());
  const response = await post(scanOf([PHOTO]), { headers: { origin: 'http://localhost:8081' } });
  assert.equal((await response.json()).lotNumber, LOT);
  assert.equal(response.headers.get('access-control-allow-origin'), null);
  await assertRefused(await post(scanOf([PHOTO.subarray(0, 2000)])), 'notJpeg');
  await assertRefused(await post(`{"${LOT}`), 'malformedRequest');
  relay.stop();

  const { stdout, ...rest } = await relay.ended;
  assert.deepEqual(rest, { exitCode: 0, stderr: '', files: [] });
  const records = stdout
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    records.map(({ outcome }) => outcome),
    ['read', 'notJpeg', 'malformedRequest'],
  );
  assert.doesNotMatch(stdout, new RegExp(`${LOT}|sulfoxide|/9j/|${TOKEN}`, 'i'));
});

test('with a provider it dials only that, hides no failure, and finishes on SIGTERM', async (t) => {
  const calls = new EventEmitter();
  const provider = await startMockProvider(() => new Promise((reply) => calls.emit('call', reply)));
  t.after(provider.close);
  const relay = runRelay(t, provider.settings);
  const url = await relay.listening();
  async function send() {
    const response = posterTo(url)(scanOf([PHOTO]));
    const [reply] = await once(calls, 'call');
    return { response, reply };
  }

  const failed = await send();
  failed.reply({ status: 401, body: { error: { message: provider.settings.VISION_API_KEY } } });
  await assertRefused(await failed.response, 'readerFault');

  const inFlight = await send();
  relay.stop();
  while (await fetch(url).catch(() => false));
  inFlight.reply(completionOf({ ...SODIUM_CHLORIDE, lotNumber: '23I262572' }));
  const { evidence } = await (await inFlight.response).json();
  assert.equal(evidence.lotNumber.alternatives[0], LOT);

  const { exitCode, files, stdout, stderr } = await relay.ended;
  const { host } = new URL(provider.settings.VISION_BASE_URL);
  assert.deepEqual([exitCode, files], [0, []]);
  assert.deepEqual(new Set(stderr.trim().split('\n')), new Set([`effect: connected ${host}`]));
  assert.doesNotMatch(stdout, /23I2625|Sodium|mock-provider-key/);
});
