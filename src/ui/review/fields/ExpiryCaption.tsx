import { spellDay } from '@/core/dateDisplay';
import { readPrintedDate } from '@/core/expiry';
import { couldMean } from '@/core/review/entries';
import { fieldText } from '@/i18n/review';
import { MutedText } from '@/ui/components/Typography';

import type { ReviewForm } from '../useReviewForm';

function captionOf(text: string, date: string | null, isPrinted: boolean): string {
  const source = isPrinted ? fieldText.printed(text) : fieldText.entered(text);
  if (!date) return `${source}.`;
  if (isPrinted && !couldMean(text, date)) return fieldText.corrected(text, spellDay(date));
  const reading = readPrintedDate(text);
  const monthOnly = reading.kind === 'date' && reading.monthOnly;
  return `${source}: ${monthOnly ? fieldText.monthEnd(spellDay(date)) : spellDay(date)}.`;
}

/** The date's original text, and in words the day that it was taken for. */
export function ExpiryCaption({ form: { values, reply } }: { form: ReviewForm }) {
  const { expirationRaw: text, expirationDate } = values;
  if (!text) return null;
  const isPrinted = !!reply && (text === reply.expirationRaw || reply.rawText.includes(text));
  return <MutedText variant="bodySmall">{captionOf(text, expirationDate, isPrinted)}</MutedText>;
}
