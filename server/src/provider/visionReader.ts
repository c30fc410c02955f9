import type { ScanMode } from '@/core/photoRules';

import type { ProviderConfig } from '../config';
import { Refusal, type LabelReader } from '../port';
import { readCompletion } from './completion';
import { ANSWER_FORMAT, READING_INSTRUCTIONS, TASKS } from './prompt';
import { tidyContent } from './tidyContent';

const networkCodeOf = ({ cause }: Error) =>
  cause instanceof Error && 'code' in cause ? cause.code : 'no answer';

function completionsUrl(baseUrl: string): URL {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/*$/, '/chat/completions');
  return url;
}

/** No `temperature`, token cap or image `detail`: each is refused by some model or server. */
function chatRequest({ model, optOut }: ProviderConfig, photos: Uint8Array[], mode: ScanMode) {
  const images = photos.map((photo) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${Buffer.from(photo).toString('base64')}` },
  }));
  return {
    ...optOut,
    model,
    messages: [
      { role: 'system', content: READING_INSTRUCTIONS },
      { role: 'user', content: [{ type: 'text', text: TASKS[mode] }, ...images] },
    ],
    response_format: ANSWER_FORMAT,
  };
}

/** Reads with any service that speaks OpenAI's chat completions. */
export function createVisionReader(provider: ProviderConfig): LabelReader {
  const url = completionsUrl(provider.baseUrl);
  const headers = {
    'Content-Type': 'application/json',
    ...(provider.apiKey && { Authorization: `Bearer ${provider.apiKey}` }),
  };
  return {
    async read(photos, mode, signal) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(chatRequest(provider, photos, mode)),
        // The photos go to the address that the lab set, and nowhere that it points to.
        redirect: 'manual',
        signal,
      }).catch((error: Error) => {
        const code = networkCodeOf(error);
        throw new Refusal('readerFault', `The vision provider cannot be reached (${code}).`);
      });
      const { content, servedModel } = await readCompletion(response);
      // An alias moves on; the dated snapshot behind it is what a record can be traced to.
      const modelVersion = servedModel?.startsWith(provider.model) ? servedModel : provider.model;
      return { ...tidyContent(content, mode), modelVersion };
    },
  };
}
