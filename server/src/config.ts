import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { z } from 'zod';

import { isLoopback } from './http/addresses';

/** A wrong setting. Its message is the one line that the operator sees, so it holds no secret. */
export class ConfigError extends Error {}

export interface ProviderConfig {
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** Request keys that ask the provider not to keep the photos. */
  optOut: Record<string, unknown>;
}

export interface RelayConfig {
  host: string;
  port: number;
  token: string;
  rateLimitPerMinute: number;
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses and subnets of the proxies that end TLS in front of the relay. */
  tlsProxies: string[];
  provider?: ProviderConfig;
}

const wholeNumber = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const subnet = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const subnets = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .refine(
    (list) => list.every((entry) => subnet.safeParse(entry).success),
    "must list the proxy's addresses or subnets, such as 10.0.0.5 or 10.0.0.0/24",
  );

const providerAddress = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
  .transform((address) => new URL(address))
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname),
    'must be an https:// address, unless the provider runs on this machine',
  )
  .refine(({ username, password }) => !username && !password, 'must not hold a name or password');

const jsonObject = z.string().transform((text, context) => {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(text));
  } catch {
    context.addIssue('must be a JSON object, such as {"store":false}');
    return z.NEVER;
  }
});

const headerValue = z.string('is required').regex(/^[ -~]+$/, 'must be ASCII text on one line');

const settingsSchema = z.object({
  RELAY_TOKEN: headerValue,
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8787),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(600),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TLS_PROXY: subnets.default([]),
  VISION_BASE_URL: providerAddress.optional(),
  VISION_MODEL: z.string().optional(),
  VISION_API_KEY: headerValue.optional(),
  VISION_OPT_OUT: jsonObject.default({ store: false }),
});
type Settings = z.infer<typeof settingsSchema>;

function loadTls({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): RelayConfig['tls'] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new ConfigError('TLS needs both TLS_CERT_FILE and TLS_KEY_FILE.');
  }
  try {
    const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new ConfigError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key (${error}).`,
    );
  }
}

function loadProvider(settings: Settings): ProviderConfig | undefined {
  const { VISION_BASE_URL: address, VISION_MODEL: model, VISION_API_KEY: apiKey } = settings;
  if (!address && !model && !apiKey) return undefined;
  if (!address || !model) {
    throw new ConfigError('A vision provider needs both VISION_BASE_URL and VISION_MODEL.');
  }
  if (!apiKey && !isLoopback(address.hostname)) {
    throw new ConfigError('VISION_API_KEY is required, unless the provider runs on this machine.');
  }
  return { baseUrl: address.href, model, apiKey, optOut: settings.VISION_OPT_OUT };
}

export function loadConfig(env: Record<string, string | undefined>): RelayConfig {
  // Service managers and .env files often leave a setting blank to mean "not set".
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new ConfigError(faults.join(' '));
  }
  return {
    host: settings.HOST,
    port: settings.PORT,
    token: settings.RELAY_TOKEN,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    tls: loadTls(settings),
    tlsProxies: settings.TLS_PROXY,
    provider: loadProvider(settings),
  };
}
