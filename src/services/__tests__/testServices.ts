import { randomUUID } from 'node:crypto';

import { memoryConnection } from '@/db/__tests__/memoryConnection';
import { failureWording } from '@/i18n/failures';

import { openServices } from '../appServices';

function memoryFiles() {
  const stored = new Map();
  return {
    stored,
    adopt: async (uri, name) => stored.set(name, Buffer.from(uri)).get(name).length,
    append: async (name, content) =>
      void stored.set(
        name,
        Buffer.concat([stored.get(name) ?? '', content].map((part) => Buffer.from(part))),
      ),
    readBase64: async (name) => stored.get(name).toString('base64'),
    uriOf: async (name) => (stored.has(name) ? name : null),
    remove: async (names) => names.forEach((name) => stored.delete(name)),
    list: async () => [...stored.keys()],
    clearTemporary: async () => {},
  };
}

/** The app's services on real SQL and files in memory. Pass earlier services to restart the app. */
export async function testServices(overrides = {}) {
  const connection = await memoryConnection();
  const device = {
    connect: async () => connection,
    files: memoryFiles(),
    makeId: randomUUID,
    extractor: null,
    ...overrides,
  };
  return openServices(device, failureWording);
}
