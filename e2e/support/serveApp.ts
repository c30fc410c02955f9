import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startRelayProcess } from '../../bench/relayProcess';
import { RELAY_PATH, webBuild } from './webBuild';

/** Serves the built app and the real relay, each on a free loopback port. */
export async function serveApp() {
  const root = await webBuild();
  const relay = await startRelayProcess();

  const site = new Hono()
    .post(`${RELAY_PATH}/extract`, async ({ req }) => relay.post(await req.text()))
    .use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const server = createServer(getRequestListener(site.fetch)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await relay.stop();
    },
  };
}
