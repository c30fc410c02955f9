import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const project = mkdtempSync(path.join(tmpdir(), 'lotmark-'));
const generated = (file) => readFileSync(path.join(project, file), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

// Prebuild only writes the native projects' source: it needs neither Xcode nor the Android SDK.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('iOS asks only for the camera and photos, in Lotmark’s own words', () => {
  const plist = generated('ios/Lotmark/Info.plist');
  const asked = [...plist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g)];
  expect(asked.map((match) => match.slice(1)).sort()).toEqual([
    ['Camera', 'Lotmark'],
    ['PhotoLibrary', 'Lotmark'],
  ]);
});

test('Android asks only for the camera, also once the libraries’ manifests are merged in', () => {
  const libraries = readdirSync(path.join(project, 'node_modules'))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(path.join(project, file)));
  const entries = [manifest(), ...libraries.map(generated)].join().match(/<uses-permission[^>]+/g);
  const nameOf = (entry) => /name="[^"]*\.(\w+)"/.exec(entry)[1];
  const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);

  const kept = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
  const grantedWithoutAsking = ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'];
  expect(kept).toEqual(new Set(['CAMERA', ...grantedWithoutAsking]));
});

test.each(['cloud-backup', 'device-transfer'])('Android keeps the files out of a %s', (way) => {
  expect(manifest()).toContain('android:allowBackup="false"');
  const [, rules] = /android:dataExtractionRules="@([\w/]+)"/.exec(manifest());
  const [, section] = generated(`android/app/src/main/res/${rules}.xml`).split(way);
  expect(section).toContain('<exclude domain="file" path="." />');
});

test('iOS keeps the documents folder out of backups before the app’s code runs', () => {
  expect(generated('ios/Lotmark/AppDelegate.swift')).toMatch(
    /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});
