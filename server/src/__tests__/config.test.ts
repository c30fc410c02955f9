import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ConfigError, loadConfig } from '../config';
import { TEST_TLS, TOKEN } from '../http/__tests__/harness';
import { checkExposure } from '../http/exposure';

const PROVIDER = {
  VISION_BASE_URL: 'https://vision.example/v1',
  VISION_MODEL: 'm',
  VISION_API_KEY: 'secret',
};
const configWith = (settings) => loadConfig({ RELAY_TOKEN: TOKEN, ...settings });

test('needs only a token, and then stays on loopback with the built-in reader', () => {
  const config = loadConfig({ RELAY_TOKEN: 'x', VISION_BASE_URL: '', HOST: ' ' });
  assert.deepEqual([config.host, config.port, config.provider], ['127.0.0.1', 8787, undefined]);
  assert.doesNotThrow(() => checkExposure(config));
});

test('opts out of retention unless the operator gives other keys', () => {
  assert.deepEqual(configWith(PROVIDER).provider.optOut, { store: false });
  assert.deepEqual(configWith({ ...PROVIDER, VISION_OPT_OUT: '{}' }).provider.optOut, {});
});

test('a provider on this machine needs neither TLS nor a key', () => {
  for (const host of ['localhost', '127.0.0.1', '[::1]']) {
    const baseUrl = `http://${host}:11434/v1`;
    assert.equal(
      configWith({ VISION_BASE_URL: baseUrl, VISION_MODEL: 'm' }).provider.baseUrl,
      baseUrl,
    );
  }
});

test('may serve other machines with TLS, behind a TLS proxy, or when its caller says so', () => {
  const exposed = (settings) => configWith({ HOST: '0.0.0.0', ...settings });
  assert.doesNotThrow(() => checkExposure(exposed(TEST_TLS)));
  assert.doesNotThrow(() => checkExposure(exposed({ TLS_PROXY: '192.0.2.0/24' })));
  assert.doesNotThrow(() => checkExposure(exposed({}), { allowPlainHttp: true }));
});

const addressed = (VISION_BASE_URL) => ({ ...PROVIDER, VISION_BASE_URL });
const WRONG_SETTINGS = {
  'no token': [{ RELAY_TOKEN: undefined }, /^RELAY_TOKEN is required/],
  'a blank token': [{ RELAY_TOKEN: ' ' }, /^RELAY_TOKEN is required/],
  'a token that no header can carry': [{ RELAY_TOKEN: 'secret密' }, /^RELAY_TOKEN must be ASCII/],
  'a short token behind a proxy': [{ RELAY_TOKEN: 'secret', TLS_PROXY: '::1' }, /16 characters/],
  'plain HTTP beyond loopback': [{ HOST: '0.0.0.0' }, /needs TLS/],
  'plain HTTP on every IPv6 address': [{ HOST: '::' }, /needs TLS/],
  'a port that is no number': [{ PORT: 'http' }, /^PORT must be a whole number/],
  'a port out of range': [{ PORT: '70000' }, /^PORT must be a whole number/],
  'a rate limit of nothing': [{ RATE_LIMIT_PER_MINUTE: '0' }, /^RATE_LIMIT_PER_MINUTE must be/],
  'a proxy with no address': [{ TLS_PROXY: 'true' }, /^TLS_PROXY must list/],
  'a certificate with no key': [{ ...TEST_TLS, TLS_KEY_FILE: '' }, /needs both/],
  'a missing key file': [{ ...TEST_TLS, TLS_KEY_FILE: 'dev/tls/none.key' }, /ENOENT/],
  'a key file with no key': [{ ...TEST_TLS, TLS_KEY_FILE: TEST_TLS.TLS_CERT_FILE }, /PEM/],
  'a provider with no address': [addressed(''), /needs both/],
  'a provider with no model': [{ ...PROVIDER, VISION_MODEL: '' }, /needs both/],
  'a hosted provider with no key': [{ ...PROVIDER, VISION_API_KEY: '' }, /^VISION_API_KEY is/],
  'a key with a line break': [{ ...PROVIDER, VISION_API_KEY: 'secret\nx' }, /^VISION_API_KEY/],
  'a provider over plain HTTP': [addressed('http://vision.example/v1'), /https:/],
  'a provider named like loopback': [addressed('http://127.0.0.1.example/v1'), /https:/],
  'a provider address with no scheme': [addressed('vision.example'), /https:/],
  'a password in the address': [addressed('https://lab:secret@vision.example'), /password/],
  'an opt-out that is no object': [{ ...PROVIDER, VISION_OPT_OUT: 'store=false' }, /JSON object/],
};

for (const [what, [settings, cause]] of Object.entries(WRONG_SETTINGS)) {
  test(`stops with one line, and no secret in it, for ${what}`, () => {
    assert.throws(
      () => checkExposure(configWith(settings)),
      (error) => {
        assert.match(error.message, cause);
        assert.doesNotMatch(error.message, /\n|secret/);
        return error instanceof ConfigError;
      },
    );
  });
}
