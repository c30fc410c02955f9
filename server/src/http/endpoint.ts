import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { timeout } from 'hono/timeout';

import type { RelayConfig } from '../config';
import { Refusal, type LabelReader } from '../port';
import { admitWhileRoom, refuseLargeBody } from './admission';
import type { RelayEnv, RelayMiddleware } from './context';
import { BODY_BYTE_LIMIT, DEADLINE_MS } from './limits';
import { answerWithRefusal, recordOutcomes, type RequestRecord } from './outcomes';
import { limitRate } from './rateLimit';
import { checkedScan } from './scanRequest';
import { requireToken } from './token';

export interface EndpointOptions {
  /** Browser origins that may call the relay. A phone needs none. */
  allowedOrigins?: string[];
  deadlineMs?: number;
  log?: (record: RequestRecord) => void;
}

const logAsJson = (record: RequestRecord) => console.log(JSON.stringify(record));

const cancelOnClose: RelayMiddleware = (c, next) => {
  const work = new AbortController();
  c.env.outgoing.once('close', () => work.abort());
  c.set('signal', work.signal);
  return next();
};

/** The relay's one endpoint. Guards that need no body come first. */
export function createEndpoint(
  reader: LabelReader,
  config: RelayConfig,
  { allowedOrigins, deadlineMs = DEADLINE_MS, log = logAsJson }: EndpointOptions,
) {
  const app = new Hono<RelayEnv>();
  if (allowedOrigins) app.use(cors({ origin: allowedOrigins, allowMethods: ['POST'] }));
  app.use(recordOutcomes(log));
  app.post(
    '/extract',
    cancelOnClose,
    limitRate(config.rateLimitPerMinute, config.tlsProxies),
    requireToken(config.token),
    admitWhileRoom(),
    timeout(deadlineMs),
    bodyLimit({ maxSize: BODY_BYTE_LIMIT, onError: refuseLargeBody }),
    async (c) => {
      const { mode, photos } = await checkedScan(await c.req.raw.json().catch(() => undefined));
      c.set('photoCount', photos.length);
      const reading = await reader.read(photos, mode, c.var.signal);
      return c.json(reading, 200, { 'Cache-Control': 'no-store' });
    },
  );
  app.all('*', () => {
    throw new Refusal('noSuchEndpoint', 'The only endpoint is POST /extract.');
  });
  return app.onError(answerWithRefusal);
}
