import { isIP } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import { rateLimiter } from 'hono-rate-limiter';

import { Refusal } from '../port';
import { within } from './addresses';
import type { RelayEnv, RelayMiddleware } from './context';

/**
 * Each proxy appends the address that called it to X-Forwarded-For. The header is believed from
 * its end only as far as our own proxies wrote it, since a client can invent the rest.
 */
function clientBehind(peer: string, forwardedFor: string, isProxy: (address: string) => boolean) {
  let client = peer;
  for (const hop of forwardedFor.split(',').reverse()) {
    if (!isProxy(client) || !isIP(hop.trim())) break;
    client = hop.trim();
  }
  return client;
}

export function limitRate(perMinute: number, proxies: string[]): RelayMiddleware {
  const isProxy = within(proxies);
  return rateLimiter<RelayEnv>({
    windowMs: 60_000,
    limit: perMinute,
    keyGenerator(c) {
      const { address = '' } = getConnInfo(c).remote;
      return clientBehind(address, c.req.header('X-Forwarded-For') ?? '', isProxy);
    },
    handler() {
      throw new Refusal('busy', `A client may send ${perMinute} requests a minute.`);
    },
  });
}
