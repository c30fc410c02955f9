import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { FIXTURE_READING } from '../../../../dev/standInExtractor';
import { createRelayExtractor } from '../relayExtractor';

/** Extracts against a server on loopback that gives one answer. */
async function extractAgainst(status, body, headers = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      token: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${server.address().port}/lab/`;

  const [{ value, reason }] = await Promise.allSettled([
    createRelayExtractor({ address, token: 'secret' }).extract(['AAAA'], 'standard'),
  ]);
  server.close().closeAllConnections();
  return { reading: value, error: reason, requests };
}

test('photos are posted with the token, and the reading comes back', async () => {
  const { reading, requests } = await extractAgainst(200, FIXTURE_READING);
  expect(reading).toEqual(FIXTURE_READING);
  expect(requests).toEqual([
    { url: '/lab/extract', token: 'Bearer secret', body: { mode: 'standard', images: ['AAAA'] } },
  ]);
});

test.each([
  [200, '<html>', 'unreadable'],
  [200, { reagentName: 'Half a reply' }, 'unreadable'],
  [400, { error: 'malformedRequest', message: '' }, 'requestRefused'],
  [400, { error: 'wrongImageCount', message: '' }, 'wrongPhotoCount'],
  [400, { error: 'notJpeg', message: '' }, 'photoDamaged'],
  [401, '', 'notAllowed'],
  [404, 'Not found', 'serviceFault'],
  [413, '<html>', 'photoTooLarge'],
  [422, '', 'unreadable'],
  [429, '', 'busy'],
  [502, '<html>', 'serviceFault'],
  [504, '', 'timedOut'],
])('a %i with %j counts as %s', async (status, body, failure) => {
  expect((await extractAgainst(status, body)).error.failure).toBe(failure);
});

test('photos do not follow a redirect', async () => {
  const { error, requests } = await extractAgainst(307, '', { Location: '/elsewhere' });
  expect(error).toBeDefined();
  expect(requests).toHaveLength(1);
});
