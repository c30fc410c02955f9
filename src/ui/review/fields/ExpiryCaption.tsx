import { spellDay } from '@/core/dateDisplay';
import { readPrintedDate } from '@/core/expiry';
import { fieldText } from '@/i18n/review';
import { MutedText } from '@/ui/components/Typography';

import type { ReviewForm } from '../useReviewForm';

function meaningOf(text: string, date: string): string {
  const reading = readPrintedDate(text);
  const monthOnly = reading.kind === 'date' && reading.monthOnly;
  return monthOnly ? fieldText.monthEnd(spellDay(date)) : spellDay(date);
}

/** The date's original text, and in words the day that it was taken for. */
export function ExpiryCaption({ form }: { form: ReviewForm }) {
  const { expirationRaw, expirationDate } = form.values;
  if (!expirationRaw) return null;
  const printed =
    expirationRaw === form.reply?.expirationRaw || form.sheet.rawText.includes(expirationRaw);
  const source = printed ? fieldText.printed(expirationRaw) : fieldText.entered(expirationRaw);

  return (
    <MutedText variant="bodySmall">
      {expirationDate ? `${source}: ${meaningOf(expirationRaw, expirationDate)}.` : `${source}.`}
    </MutedText>
  );
}
