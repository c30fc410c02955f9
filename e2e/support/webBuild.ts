import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expoExport } from '../../dev/expoCli';

const ROOT = path.join(__dirname, '../..');
const BUILD_FOLDER = path.join(ROOT, 'dev/dist');
const SOURCES = ['app', 'assets', 'dev', 'src', 'app.json', 'package-lock.json'];
const NOT_BUILT = /^(\.|node_modules$|__tests__$|samples$|dist$)/;

/** Where the build looks for the relay. Its server passes that on, whatever the relay's port. */
export const RELAY_PATH = '/relay';

function filesUnder(entry: string): string[] {
  if (statSync(entry).isFile()) return [entry];
  const names = readdirSync(entry).filter((name) => !NOT_BUILT.test(name));
  return names.flatMap((name) => filesUnder(path.join(entry, name)));
}

function sourceDigest(): string {
  const hash = createHash('sha1');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The folder of a static export of the dev entry, made again only when a source has changed. */
export async function webBuild(): Promise<string> {
  const stamp = path.join(BUILD_FOLDER, `.built-from-${sourceDigest()}`);
  if (existsSync(stamp)) return BUILD_FOLDER;

  console.log('Building the app for the browser…');
  await expoExport(path.dirname(BUILD_FOLDER), ['--platform', 'web'], {
    EXPO_PUBLIC_RELAY_URL: RELAY_PATH,
    EXPO_PUBLIC_RELAY_TOKEN: '',
  });
  writeFileSync(stamp, '');
  return BUILD_FOLDER;
}
