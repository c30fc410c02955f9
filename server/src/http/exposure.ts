import { ConfigError, type RelayConfig } from '../config';
import { isLoopback } from './addresses';

const EXPOSED_TOKEN_LENGTH = 16;

export interface ExposureOptions {
  /** Serves other machines without TLS. No setting turns this on. */
  allowPlainHttp?: boolean;
}

/** A relay that other machines can reach needs TLS, and a token too long to guess. */
export function checkExposure(config: RelayConfig, { allowPlainHttp }: ExposureOptions = {}) {
  const behindProxy = config.tlsProxies.length > 0;
  if (isLoopback(config.host) && !behindProxy) return;
  if (!config.tls && !behindProxy && !allowPlainHttp) {
    throw new ConfigError(
      `HOST ${config.host} is beyond loopback, so it needs TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY.`,
    );
  }
  if (config.token.length < EXPOSED_TOKEN_LENGTH) {
    throw new ConfigError(
      `RELAY_TOKEN needs ${EXPOSED_TOKEN_LENGTH} characters or more when other machines can reach the relay.`,
    );
  }
}
