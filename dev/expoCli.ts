import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs an Expo command on the dev project, unless the arguments name another. */
export function runExpo(args: string[], env: Record<string, string>, stdio: StdioOptions) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}

export async function expoExport(args: string[], env: Record<string, string> = {}) {
  const expo = runExpo(['export', ...args], env, ['ignore', 'ignore', 'inherit']);
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The app could not be bundled.');
}
