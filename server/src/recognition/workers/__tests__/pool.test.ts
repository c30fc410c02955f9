import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startPool } from '../pool';

const pool = startPool('__tests__/fragileWorker.js', 1, undefined);
after(pool.close);

test('a crashed worker fails only the job in hand', async () => {
  const jobs = ['a', 'crash', 'b', 'crash', 'c'];
  const outcomes = await Promise.all(jobs.map((job) => pool.run(() => job).catch(() => 'failed')));
  assert.deepEqual(outcomes, ['a', 'failed', 'b', 'failed', 'c']);
});

test('jobs that wait when their signal aborts are never prepared', async () => {
  const client = new AbortController();
  let prepared = 0;
  const jobs = Array.from({ length: 50 }, () => pool.run(() => ++prepared, client.signal));
  await jobs[0];
  client.abort();
  await assert.rejects(Promise.all(jobs), { name: 'AbortError' });
  assert.ok(prepared < 5);
});
