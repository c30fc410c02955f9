import { once } from 'node:events';
import { createServer } from 'node:net';

/** Counts upwards, so the address tends to stay the same: a browser keeps records by address. */
export async function freePort(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort(port + 1);
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
