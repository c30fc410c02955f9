import { createBuiltInReader } from './builtInReader';
import type { RelayConfig } from './config';
import type { EndpointOptions } from './http/endpoint';
import { checkExposure, type ExposureOptions } from './http/exposure';
import { listen, type RunningRelay } from './http/listen';
import { createVisionReader } from './provider/visionReader';
import { withSecondWitness } from './provider/witness/witnessedReader';
import { startRecognizer } from './recognition/recognizer';

/** Resolves once the relay can read labels. Rejects with a `ConfigError` for a wrong setting. */
export async function startRelay(
  config: RelayConfig,
  options: EndpointOptions & ExposureOptions = {},
): Promise<RunningRelay> {
  checkExposure(config, options);
  const recognizer = await startRecognizer();
  try {
    const reader = config.provider
      ? withSecondWitness(createVisionReader(config.provider), recognizer)
      : createBuiltInReader(recognizer);
    const relay = await listen(reader, config, options);
    return { ...relay, close: () => relay.close().then(() => recognizer.close()) };
  } catch (error) {
    await recognizer.close();
    throw error;
  }
}
