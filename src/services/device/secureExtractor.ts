import type { LabelExtractor } from '../extraction/labelExtractor';
import { createRelayExtractor } from '../extraction/relayExtractor';

/** Photos travel only over TLS: without an HTTPS address the app sends nothing. */
export function secureExtractor(address = '', token = ''): LabelExtractor | null {
  if (!/^\s*https:\/\//i.test(address)) return null;
  return createRelayExtractor({ address: address.trim(), token: token.trim() });
}
