import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { queued } from '../queuedRecognizer';

test('starts scans two at a time, in order, and skips one whose client has left', async () => {
  const finishers = new Map();
  const { recognize } = queued({
    recognize: ([name]) => new Promise((finish) => finishers.set(name, finish)),
  });
  const [staying, leaving] = [new AbortController(), new AbortController()];
  recognize(['first'], staying.signal);
  recognize(['second'], staying.signal);
  const left = assert.rejects(recognize(['left'], leaving.signal), { name: 'AbortError' });
  recognize(['last'], staying.signal);
  await nextTurn();
  assert.deepEqual([...finishers.keys()], ['first', 'second']);

  leaving.abort();
  finishers.get('first')([]);
  await Promise.all([left, nextTurn()]);
  assert.deepEqual([...finishers.keys()], ['first', 'second', 'last']);
});
