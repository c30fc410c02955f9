import { REVIEW_FIELDS } from '@/core/review/fields';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/components/Notice';

import type { FormPart } from './useFieldTargets';
import type { ReviewForm } from './useReviewForm';

interface Props {
  form: ReviewForm;
  onShow(part: FormPart): void;
}

export function CheckSummary({ form, onShow }: Props) {
  const text = reviewText.summary;
  const missing = REVIEW_FIELDS.filter((field) => form.markerOf(field) === 'missing');
  const doubtedItems = form.sheet.metadata.some(({ standing }) => standing === 'doubted');
  const doubtful: FormPart[] = doubtedItems
    ? [...form.fieldsToCheck, 'metadata']
    : form.fieldsToCheck;
  const [next] = [...doubtful, ...missing];
  if (!next) return null;

  const action = { label: text.show, spokenLabel: text.showSpoken, onPress: () => onShow(next) };
  return doubtful.length > 0 ? (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={text.doubtful(doubtful.length)}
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
