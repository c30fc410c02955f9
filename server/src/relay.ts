import type { RelayConfig } from './config';
import type { EndpointOptions } from './http/endpoint';
import { checkExposure, type ExposureOptions } from './http/exposure';
import { listen, type RunningRelay } from './http/listen';
import { Refusal, type LabelReader } from './port';
import { createVisionReader } from './provider/visionReader';

/** Resolves once the relay can read labels. Rejects with a `ConfigError` for a wrong setting. */
export async function startRelay(
  config: RelayConfig,
  options: EndpointOptions & ExposureOptions = {},
): Promise<RunningRelay> {
  checkExposure(config, options);
  const reader: LabelReader = {
    read: () => Promise.reject(new Refusal('readerFault', 'No reader is connected.')),
  };
  return listen(config.provider ? createVisionReader(config.provider) : reader, config, options);
}
