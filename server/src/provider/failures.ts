import { z } from 'zod';

import { Refusal } from '../port';

const providerErrorSchema = z
  .object({ type: z.unknown().optional(), code: z.unknown().optional() })
  .catch({});

/** A provider's own message may quote the key or the label, so the words here are all ours. */
export function providerRefusal(httpStatus: number, error: unknown): Refusal {
  const { type, code } = providerErrorSchema.parse(error);
  // A router that has already sent its 200 puts the real status in the body.
  const status = httpStatus === 200 && typeof code === 'number' ? code : httpStatus;
  const fault = (cause: string) =>
    new Refusal('readerFault', `The vision provider ${cause} (HTTP ${status}).`);

  if (status === 402 || [type, code].includes('insufficient_quota')) {
    return fault('reports that the account has no credit');
  }
  if (code === 'content_filter') return new Refusal('unreadable', 'The photos were filtered out.');
  if (status >= 300 && status < 400) return fault('redirects elsewhere: check VISION_BASE_URL');
  switch (status) {
    case 400:
    case 422:
      return fault('rejects the request: check VISION_MODEL, VISION_OPT_OUT and its size limit');
    case 401:
    case 403:
      return fault('rejects the key: check VISION_API_KEY');
    case 404:
      return fault('has no such address or model: check VISION_BASE_URL and VISION_MODEL');
    case 408:
    case 504:
      return new Refusal('timedOut', 'The vision provider timed out.');
    case 413:
      return new Refusal('bodyTooLarge', 'These photos are more than the vision provider takes.');
    case 429:
      return new Refusal('busy', 'The vision provider is busy.');
    default:
      return fault('gave no completion');
  }
}
