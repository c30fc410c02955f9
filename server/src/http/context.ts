import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

export interface RelayEnv {
  Bindings: HttpBindings;
  Variables: {
    /** Aborts once nobody waits for the work: the client left, or already has its answer. */
    signal: AbortSignal;
    photoCount?: number;
  };
}

export type RelayMiddleware = MiddlewareHandler<RelayEnv>;
