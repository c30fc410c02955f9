import { createStore, keys, promisifyRequest } from 'idb-keyval';

import type { FileStore } from '@/services/device/deviceServices';

// A file is a run of parts under the keys [name, position], so appending rewrites nothing.
const parts = createStore('lotmark-files', 'parts');
const partsOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity]);
const addresses = new Map<string, string>();

function addPart(name: string, part: Blob) {
  addresses.delete(name);
  return parts('readwrite', async (store) => {
    store.put(part, [name, await promisifyRequest(store.count(partsOf(name)))]);
    await promisifyRequest(store.transaction);
  });
}

async function contentOf(name: string): Promise<Blob | null> {
  const found = await parts('readonly', (store) =>
    promisifyRequest<Blob[]>(store.getAll(partsOf(name))),
  );
  return found[0] ? new Blob(found, { type: found[0].type }) : null;
}

function base64Of(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const browserFiles: FileStore = {
  async adopt(temporaryUri, name) {
    const content = await (await fetch(temporaryUri)).blob();
    await addPart(name, content);
    URL.revokeObjectURL(temporaryUri);
    return content.size;
  },
  append: (name, content) => addPart(name, new Blob([content.slice()])),
  async readBase64(name) {
    const content = await contentOf(name);
    if (!content) throw new Error(`There is no file ${name}.`);
    return base64Of(content);
  },
  async uriOf(name) {
    const content = await contentOf(name);
    if (content && !addresses.has(name)) addresses.set(name, URL.createObjectURL(content));
    return addresses.get(name) ?? null;
  },
  remove: (names) =>
    parts('readwrite', async (store) => {
      for (const name of names) store.delete(partsOf(name));
      await promisifyRequest(store.transaction);
      // Not revoked: a row that is on its way off the screen may still be loading its photo.
      for (const name of names) addresses.delete(name);
    }),
  list: async () => [...new Set((await keys<[string, number]>(parts)).map(([name]) => name))],
  // A browser's temporary copies go with the page.
  clearTemporary: async () => {},
};
