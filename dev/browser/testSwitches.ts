import type { Sql, SqlConnection } from '@/db/sql';
import type { DeviceServices, FileStore } from '@/services/device/deviceServices';

import { standInExtractor, type StandInAnswer } from '../standInExtractor';

/** Each is a cookie, so that a test can set it before the page loads and keep it over a reload. */
export interface Switches {
  extractor: StandInAnswer;
  diskFull: 'files' | 'sql';
  photoLibrary: 'denied';
}

declare global {
  /** Lets browser tests and benchmarks see and seed what the app has stored. */
  var lotmarkStorage: { files: FileStore; sql: Sql };
}

function switched<Name extends keyof Switches>(name: Name) {
  const cookies = new URLSearchParams(document.cookie.replaceAll('; ', '&'));
  return cookies.get(`lotmark.${name}`) as Switches[Name] | null;
}

function filesThatFillUp(files: FileStore): FileStore {
  async function needRoom() {
    if (switched('diskFull') === 'files') throw new Error('ENOSPC (No space left on device)');
  }
  return {
    ...files,
    adopt: (uri, name) => needRoom().then(() => files.adopt(uri, name)),
    append: (name, content) => needRoom().then(() => files.append(name, content)),
  };
}

function sqlThatFillsUp(sql: SqlConnection): SqlConnection {
  return {
    ...sql,
    async run(statement, args) {
      await sql.run(statement, args);
      if (switched('diskFull') !== 'sql') return;
      // As on a real disk, a statement that changes nothing needs no room.
      const [changed] = await sql.rows('SELECT 1 WHERE changes() > 0');
      if (changed) throw new Error('database or disk is full');
    },
  };
}

export function withTestSwitches(device: DeviceServices): DeviceServices {
  const { files, photoLibrary, extractor } = device;
  return {
    ...device,
    async connect() {
      const sql = await device.connect();
      globalThis.lotmarkStorage = { files, sql };
      return sqlThatFillsUp(sql);
    },
    files: filesThatFillUp(files),
    photoLibrary: {
      ...photoLibrary,
      pick: async (limit) => switched('photoLibrary') ?? photoLibrary.pick(limit),
    },
    extractor: extractor && {
      extract(...request) {
        const answer = switched('extractor');
        return (answer ? standInExtractor(answer) : extractor).extract(...request);
      },
    },
  };
}
