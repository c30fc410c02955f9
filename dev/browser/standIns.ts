import type { DeviceServices } from '@/services/device/deviceServices';

import { browserFiles } from './files';

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 2000;

let ownsDatabase = false;

/** One tab can hold the database, and a SQLite worker that has been refused never recovers. */
function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilTheTabCloses = () => {
      ownsDatabase = true;
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilTheTabCloses)
      .catch(() => reject(new Error('database is locked')));
  });
}

async function download(name: string) {
  const href = await browserFiles.uriOf(name);
  if (!href) throw new Error(`There is no file ${name}.`);
  Object.assign(document.createElement('a'), { href, download: name.split('/').pop() }).click();
}

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function withBrowserStandIns(phone: DeviceServices): DeviceServices {
  return {
    ...phone,
    async connect() {
      if (!ownsDatabase) await claimDatabase();
      return phone.connect();
    },
    files: browserFiles,
    shareFile: download,
    openSettings: async () =>
      alert('In a browser, permissions are under the icon to the left of the address.'),
  };
}
