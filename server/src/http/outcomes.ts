import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { REFUSAL_STATUSES, type RefusalCode } from '@/core/contract';

import { Refusal } from '../port';
import type { RelayEnv, RelayMiddleware } from './context';

const RETRY_AFTER_SECONDS = 5;

/** All that is logged of a request. */
export interface RequestRecord {
  time: string;
  outcome: 'read' | 'clientLeft' | RefusalCode;
  ms: number;
  photos?: number;
  cause?: string;
}

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status === REFUSAL_STATUSES.timedOut) {
    return new Refusal('timedOut', 'The label was not read in time.');
  }
  // An unexpected error's own message may quote the label, so only its kind gets out.
  return new Refusal('readerFault', `The reader failed (${error.name}).`);
}

export function answerWithRefusal(error: Error, c: Context<RelayEnv>): Response {
  const { code, message } = asRefusal(error);
  const response = c.json({ error: code, message }, REFUSAL_STATUSES[code]);
  if (code === 'busy' && !response.headers.has('Retry-After')) {
    response.headers.set('Retry-After', String(RETRY_AFTER_SECONDS));
  }
  return response;
}

function outcomeOf(c: Context<RelayEnv>): Pick<RequestRecord, 'outcome' | 'cause'> {
  if (c.env.incoming.socket.destroyed) return { outcome: 'clientLeft' };
  if (!c.error) return { outcome: 'read' };
  const { code, message } = asRefusal(c.error);
  return { outcome: code, cause: message };
}

export function recordOutcomes(log: (record: RequestRecord) => void): RelayMiddleware {
  return async (c, next) => {
    const time = new Date().toISOString();
    const start = performance.now();
    await next();
    const ms = Math.round(performance.now() - start);
    log({ time, ms, photos: c.var.photoCount, ...outcomeOf(c) });
  };
}
