import { SUGGESTED_UNITS } from '@/core/quantity';
import { typeEntry } from '@/core/review/edits';
import { fieldText } from '@/i18n/review';
import { Pill, PillRow } from '@/ui/components/Pill';

import type { ReviewForm } from '../useReviewForm';

export function UnitPills({ form }: { form: ReviewForm }) {
  return (
    <PillRow role="radiogroup" aria-label={fieldText.units}>
      {SUGGESTED_UNITS.map((unit) => (
        <Pill
          key={unit}
          role="radio"
          checked={unit === form.values.unit}
          onPress={() =>
            unit !== form.values.unit && form.edit((sheet) => typeEntry(sheet, 'unit', unit))
          }
        >
          {unit}
        </Pill>
      ))}
    </PillRow>
  );
}
