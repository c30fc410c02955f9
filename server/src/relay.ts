import { ConfigError, type RelayConfig } from './config';
import { isLoopback } from './http/addresses';
import type { EndpointOptions } from './http/endpoint';
import { listen, type RunningRelay } from './http/listen';
import { Refusal, type LabelReader } from './port';

const EXPOSED_TOKEN_LENGTH = 16;

interface RelayOptions extends EndpointOptions {
  /** Serves other machines without TLS. No setting turns this on. */
  allowPlainHttp?: boolean;
}

function checkExposure({ host, tls, tlsProxies, token }: RelayConfig, allowPlainHttp = false) {
  const behindProxy = tlsProxies.length > 0;
  if (isLoopback(host) && !behindProxy) return;
  if (!tls && !behindProxy && !allowPlainHttp) {
    throw new ConfigError(
      `HOST ${host} is beyond loopback, so it needs TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY.`,
    );
  }
  if (token.length < EXPOSED_TOKEN_LENGTH) {
    throw new ConfigError(
      `RELAY_TOKEN needs ${EXPOSED_TOKEN_LENGTH} characters or more when other machines can reach the relay.`,
    );
  }
}

/** Resolves once the relay can read labels. Rejects with a `ConfigError` for a wrong setting. */
export async function startRelay(
  config: RelayConfig,
  options: RelayOptions = {},
): Promise<RunningRelay> {
  checkExposure(config, options.allowPlainHttp);
  const reader: LabelReader = {
    read: () => Promise.reject(new Refusal('readerFault', 'No reader is connected.')),
  };
  return listen(reader, config, options);
}
