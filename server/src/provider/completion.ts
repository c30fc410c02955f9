import { z } from 'zod';

import { labelContentSchema, type LabelContent } from '@/core/contract';

import { Refusal } from '../port';
import { providerRefusal } from './failures';

/** Lenient, since compatible services each leave out a different part of OpenAI's reply. */
const completionSchema = z.object({
  model: z.string().nullish(),
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        error: z.unknown().optional(),
        message: z
          .object({ content: z.string().nullish(), refusal: z.string().nullish() })
          .nullish(),
      }),
    )
    .nullish(),
});

/** A model that was not held to the schema may wrap its JSON in a code fence or a sentence. */
function labelContentIn(answer: string): LabelContent {
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    return labelContentSchema.parse(JSON.parse(json));
  } catch {
    throw new Refusal('unreadable', "The model's answer does not follow the schema.");
  }
}

/** The model's validated answer. HTTP 200 can be a failure too. */
export async function readCompletion(response: Response) {
  const { data } = completionSchema.safeParse(await response.json().catch(() => undefined));
  const choice = data?.choices?.[0];
  const error = data?.error ?? choice?.error;
  if (!response.ok || error || !choice) throw providerRefusal(response.status, error);

  const { message, finish_reason: ending } = choice;
  if (message?.refusal || ending === 'content_filter') {
    throw new Refusal('unreadable', 'The model declined to read the label.');
  }
  if (ending === 'length') throw new Refusal('unreadable', "The model's answer was cut off.");
  if (!message?.content) throw new Refusal('unreadable', "The model's answer was empty.");
  return { content: labelContentIn(message.content), servedModel: data.model };
}
