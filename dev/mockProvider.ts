import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { LabelContent } from '@/core/contract';

export interface MockReply {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, anything else as JSON. */
  body: unknown;
}

interface MockCall extends Pick<IncomingMessage, 'url' | 'headers'> {
  body: unknown;
  /** Resolves when the call is answered or the caller hangs up. */
  ended: Promise<unknown>;
}

/** A chat completion whose message is the given content. */
export function completionOf(content: LabelContent | string, finishReason = 'stop'): MockReply {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  const message = { role: 'assistant', content: text, refusal: null };
  return {
    body: {
      id: 'chatcmpl-mock',
      object: 'chat.completion',
      created: 0,
      model: 'mock-vision-2026-01-01',
      choices: [{ index: 0, finish_reason: finishReason, logprobs: null, message }],
    },
  };
}

/** A vision provider on loopback that says whatever `answer` tells it to. */
export async function startMockProvider(
  answer: (call: MockCall) => MockReply | Promise<MockReply>,
) {
  const server = createServer(async (request, response) => {
    const ended = once(response, 'close');
    const body = await json(request).catch(() => undefined);
    const reply = await answer({ url: request.url, headers: request.headers, body, ended });
    response
      .writeHead(reply.status ?? 200, { 'content-type': 'application/json', ...reply.headers })
      .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    settings: {
      VISION_BASE_URL: `http://127.0.0.1:${port}/v1`,
      VISION_MODEL: 'mock-vision',
      VISION_API_KEY: 'mock-provider-key',
    },
    close: () => server.close().closeAllConnections(),
  };
}
