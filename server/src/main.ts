import { ConfigError, loadConfig } from './config';
import { startRelay } from './relay';

/** The listeners stay, because a terminal and npm may each pass on the same signal. */
const stopSignal = () =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

try {
  const config = loadConfig(process.env);
  const relay = await startRelay(config);
  const stopped = stopSignal();
  const reader = config.provider?.model ?? 'the built-in reader';
  console.log(`Lotmark relay listening on ${relay.url} with ${reader}`);
  await stopped;
  await relay.close();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
