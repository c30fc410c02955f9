import { StyleSheet } from 'react-native';

import { typeEntry } from '@/core/review/edits';
import { isCode, reviewFieldOf } from '@/core/review/fields';
import type { ScanField } from '@/core/scan';
import { fieldNames } from '@/i18n/common';
import { TextBox } from '@/ui/components/TextBox';
import { WrappingTextBox } from '@/ui/components/WrappingTextBox';
import { space } from '@/ui/theme';

import type { FieldTargets } from '../useFieldTargets';
import type { ReviewForm } from '../useReviewForm';

export const UNIT_BOX_WIDTH = 96;

interface Props {
  box: ScanField;
  form: ReviewForm;
  targets: FieldTargets;
  /** Room to leave at the right for a crop. */
  inset?: number;
}

export function FieldBox({ box, form, targets, inset = 0 }: Props) {
  const field = reviewFieldOf(box);
  // A name or code can outrun the box, and must be seen whole to be checked.
  const Box = field === 'expirationDate' || field === 'quantity' ? TextBox : WrappingTextBox;
  const isLast = box === 'unit';

  return (
    <Box
      ref={(input) => targets.attachBox(box, input)}
      label={fieldNames[box]}
      placeholder={isLast ? fieldNames.unit : undefined}
      code={isCode(box)}
      inputMode={box === 'quantity' ? 'decimal' : 'text'}
      error={form.problemOf(field) !== undefined && !isLast}
      value={form.textOf(box)}
      onChangeText={(text) => form.edit((sheet) => typeEntry(sheet, box, text))}
      onFocus={() => form.setActiveField(field)}
      enterKeyHint={isLast ? 'done' : 'next'}
      blurOnSubmit={isLast}
      onSubmitEditing={() => targets.focusAfter(box)}
      style={isLast ? styles.unit : styles.main}
      contentStyle={{ paddingRight: space.sm + inset }}
    />
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minWidth: 0 },
  unit: { width: UNIT_BOX_WIDTH },
});
