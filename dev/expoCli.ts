import { spawn, type StdioOptions } from 'node:child_process';

/** Runs an Expo command on the dev project. */
export function runExpo(args: string[], env: Record<string, string>, stdio: StdioOptions) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}
