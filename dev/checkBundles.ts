// Builds the iOS and Android bundles, and fails if they hold anything that is not the app.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expoExport } from './expoCli';

const ROOT = path.dirname(__dirname);
const PLATFORMS = ['ios', 'android'];
const NOT_SHIPPED = /^\/(dev|server|e2e|bench)\/|^\/(app|src)\/(.*\/)?__tests__\//;

function sourcesOf(platform: string): string[] {
  const folder = path.join(ROOT, 'dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);
}

async function main() {
  // Hermes ships no compiler for Linux on Arm.
  const canCompile = process.platform !== 'linux' || process.arch === 'x64';
  await expoExport(ROOT, [
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompile ? [] : ['--no-bytecode']),
  ]);

  for (const platform of PLATFORMS) {
    const sources = sourcesOf(platform);
    if (!sources.includes('/app/_layout.tsx')) throw new Error(`No routes found for ${platform}.`);
    const strays = sources.filter((source) => NOT_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or server/`);
  }
}

void main();
