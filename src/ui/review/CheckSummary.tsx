import { REVIEW_FIELDS } from '@/core/review/fields';
import type { ReviewField } from '@/core/scan';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/components/Notice';

import type { ReviewForm } from './useReviewForm';

interface Props {
  form: ReviewForm;
  onShow(field: ReviewField): void;
}

export function CheckSummary({ form, onShow }: Props) {
  const text = reviewText.summary;
  const missing = REVIEW_FIELDS.filter((field) => form.markerOf(field) === 'missing');
  const [next] = [...form.fieldsToCheck, ...missing];
  if (!next) return null;

  const action = { label: text.show, spokenLabel: text.showSpoken, onPress: () => onShow(next) };
  return form.fieldsToCheck.length > 0 ? (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={text.doubtful(form.fieldsToCheck.length)}
      action={action}
    />
  ) : (
    <Notice
      tone="neutral"
      icon="information-outline"
      title={text.missing(missing.length)}
      action={action}
    />
  );
}
