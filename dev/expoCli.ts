import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs an Expo command. Its errors go to the terminal; the caller reads its other output. */
export function runExpo(project: string, args: string[], env: Record<string, string> = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Bundles a project into its dist folder. */
export async function expoExport(project: string, args: string[], env?: Record<string, string>) {
  const expo = runExpo(project, ['export', ...args], env);
  expo.stdout.resume();
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The app could not be bundled.');
}
