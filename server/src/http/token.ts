import { createHash, timingSafeEqual } from 'node:crypto';

import { Refusal } from '../port';
import type { RelayMiddleware } from './context';

// Digests are of one length, so the comparison's time tells nothing of the token's.
const digest = (text: string) => createHash('sha256').update(text).digest();

export function requireToken(token: string): RelayMiddleware {
  const expected = digest(token);
  return (c, next) => {
    const given = /^Bearer +(.*)/i.exec(c.req.header('Authorization') ?? '')?.[1] ?? '';
    if (timingSafeEqual(digest(given), expected)) return next();
    c.header('WWW-Authenticate', 'Bearer');
    throw new Refusal('unauthorized', 'The token is missing or wrong.');
  };
}
