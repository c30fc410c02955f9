import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { ConfigError, type RelayConfig } from '../config';
import type { LabelReader } from '../port';
import { createEndpoint, type EndpointOptions } from './endpoint';

export interface RunningRelay {
  url: string;
  port: number;
  /** Takes no more requests, and resolves once those in flight are answered. */
  close(): Promise<void>;
}

const TIMEOUTS = {
  requestTimeout: 60_000,
  // Longer than load balancers keep an idle connection, so that they never reuse a closed one.
  keepAliveTimeout: 75_000,
};

/** A phone that is still uploading sees a refusal only if the rest of its upload is taken. */
function discardRest(request: http.IncomingMessage) {
  request.removeAllListeners('data').resume();
}

export async function listen(
  reader: LabelReader,
  config: RelayConfig,
  options: EndpointOptions,
): Promise<RunningRelay> {
  const { fetch } = createEndpoint(reader, config, options);
  const answer = getRequestListener(fetch, { autoCleanupIncoming: false });
  const inFlight = new Set<http.ServerResponse>();
  const onRequest: http.RequestListener = (request, response) => {
    inFlight.add(response);
    response.once('finish', () => discardRest(request));
    response.once('close', () => inFlight.delete(response));
    void answer(request, response);
  };
  const server = config.tls
    ? https.createServer({ ...TIMEOUTS, ...config.tls }, onRequest)
    : http.createServer(TIMEOUTS, onRequest);

  await once(server.listen(config.port, config.host), 'listening').catch((error: Error) => {
    throw new ConfigError(`HOST and PORT must name a free local address (${error.message}).`);
  });
  const { port } = server.address() as AddressInfo;
  const host = isIPv6(config.host) ? `[${config.host}]` : config.host;
  return {
    url: `${config.tls ? 'https' : 'http'}://${host}:${port}`,
    port,
    async close() {
      server.close();
      for (const response of inFlight) {
        if (!response.headersSent) response.setHeader('Connection', 'close');
      }
      await Promise.all([...inFlight].map((response) => once(response, 'close')));
      server.closeAllConnections();
    },
  };
}
