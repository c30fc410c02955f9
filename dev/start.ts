import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { ConfigError, loadConfig } from '../server/src/config';
import { startRelay } from '../server/src/relay';
import { runExpo } from './expoCli';
import { freePort } from './freePort';

const welcome = (app: string, relay: string) => `Lotmark is running. Open ${app}
The first visit builds the app, which can take a minute. Labels to try are in dev/samples.
Photos go to the development relay at ${relay}, without TLS.`;

async function main() {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      // This computer's address on the network that it shares with a phone.
      lan: { type: 'string' },
    },
  });
  const port = await freePort(Number(options.port));
  const address = `http://localhost:${port}`;

  const provider = Object.entries(process.env).filter(([name]) => name.startsWith('VISION_'));
  const config = loadConfig({
    ...Object.fromEntries(provider),
    HOST: options.lan,
    PORT: String(await freePort(port + 1)),
    RELAY_TOKEN: randomUUID(),
  });
  console.log('Starting the label reader…');
  const relay = await startRelay(config, {
    allowedOrigins: [address, `http://127.0.0.1:${port}`],
    allowPlainHttp: true,
  });

  const expo = runExpo(
    __dirname,
    ['start', '--port', String(port), options.lan ? '--lan' : '--localhost'],
    {
      EXPO_PUBLIC_RELAY_URL: relay.url,
      EXPO_PUBLIC_RELAY_TOKEN: config.token,
      // Keeps Expo from downloading its desktop debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  createInterface(expo.stdout).on('line', (line) => {
    console.log(line.includes('Waiting on') ? welcome(address, relay.url) : line);
  });

  await once(expo, 'exit');
  await relay.close();
  process.exitCode = expo.exitCode ?? 0;
}

main().catch((error) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
});
