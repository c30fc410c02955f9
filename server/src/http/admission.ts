import { Refusal } from '../port';
import type { RelayMiddleware } from './context';
import { BODY_BYTE_LIMIT, MEGABYTE, QUEUE_LIMITS } from './limits';

export function refuseLargeBody(): never {
  throw new Refusal('bodyTooLarge', `The request is over ${BODY_BYTE_LIMIT / MEGABYTE} MB.`);
}

/** Bounds the queue before a body is read, so that a burst of uploads cannot fill the memory. */
export function admitWhileRoom(): RelayMiddleware {
  const held = { requests: 0, bytes: 0 };
  return async (c, next) => {
    const bytes = Number(c.req.header('Content-Length') ?? BODY_BYTE_LIMIT);
    // Waiting would not help such a request, so it is never told that the relay is busy.
    if (bytes > BODY_BYTE_LIMIT) refuseLargeBody();
    if (held.requests >= QUEUE_LIMITS.requests || held.bytes + bytes > QUEUE_LIMITS.bytes) {
      throw new Refusal('busy', "The relay's queue is full.");
    }
    held.requests += 1;
    held.bytes += bytes;
    try {
      await next();
    } finally {
      held.requests -= 1;
      held.bytes -= bytes;
    }
  };
}
