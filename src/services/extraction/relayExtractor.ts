import { refusalSchema, type ExtractRequest, type RefusalCode } from '@/core/contract';
import { ExtractionError, type ExtractionFailure } from '@/core/extractionFailure';

import { checkedReading, type LabelExtractor } from './labelExtractor';

// By status, because a proxy in front of the relay refuses in words of its own.
const STATUS_FAILURES: Partial<Record<number, ExtractionFailure>> = {
  400: 'requestRefused',
  401: 'notAllowed',
  403: 'notAllowed',
  408: 'timedOut',
  413: 'photoTooLarge',
  422: 'unreadable',
  429: 'busy',
  504: 'timedOut',
};

// The causes that share a status.
const CODE_FAILURES = new Map<string | undefined, ExtractionFailure>([
  ['wrongImageCount', 'wrongPhotoCount'],
  ['notJpeg', 'photoDamaged'],
] satisfies [RefusalCode, ExtractionFailure][]);

function failureOf(status: number, body: unknown): ExtractionFailure {
  const code = refusalSchema.safeParse(body).data?.error;
  return CODE_FAILURES.get(code) ?? STATUS_FAILURES[status] ?? 'serviceFault';
}

function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createRelayExtractor(relay: { address: string; token: string }): LabelExtractor {
  const endpoint = `${relay.address.replace(/\/+$/, '')}/extract`;
  return {
    async extract(images, mode, signal) {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { Authorization: `Bearer ${relay.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ mode, images } satisfies ExtractRequest),
        // Photos go to the address that the app was built with, and nowhere else.
        redirect: 'error',
        signal,
      });
      // Read as text first: a reply that breaks off is a network error, not an unreadable label.
      const body = jsonOrNothing(await response.text());
      if (!response.ok) throw new ExtractionError(failureOf(response.status, body));
      return checkedReading(body);
    },
  };
}
