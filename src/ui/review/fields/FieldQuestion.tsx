import { Text } from 'react-native-paper';

import { spellDay } from '@/core/dateDisplay';
import { acceptField, choose } from '@/core/review/edits';
import { fieldValue } from '@/core/review/fields';
import type { Choice, ReviewField } from '@/core/scan';
import { doubtText, fieldText, lookAlikeText, problemText } from '@/i18n/review';
import { Pill, PillRow } from '@/ui/components/Pill';
import { MutedText, ProblemText } from '@/ui/components/Typography';
import { useColors } from '@/ui/theme';

import type { Marker, ReviewForm } from '../useReviewForm';
import { FieldValueText } from './FieldValueText';

interface Props {
  field: ReviewField;
  form: ReviewForm;
}

function ChoicePills({ field, form, choices }: Props & { choices: Choice[] }) {
  return choices.map((choice, index) => {
    const { expirationDate } = choice.values;
    const value = expirationDate ? spellDay(expirationDate) : fieldValue(field, choice.values);
    return (
      <Pill key={index} onPress={() => form.edit((sheet) => choose(sheet, field, choice))}>
        {fieldText.use} <FieldValueText field={field} value={value ?? ''} />
      </Pill>
    );
  });
}

/** Why typed text cannot be saved, with its meanings where it has several. */
export function FieldProblem({ field, form }: Props) {
  const problem = form.problemOf(field);
  if (!problem) return null;
  return (
    <>
      <ProblemText>{problemText[problem.kind]}</ProblemText>
      {problem.choices && (
        <PillRow>
          <ChoicePills field={field} form={form} choices={problem.choices} />
        </PillRow>
      )}
    </>
  );
}

function reasonFor({ field, form }: Props): string {
  const { doubt, suggestion, alternatives: [other] = [] } = form.sheet.notes[field];
  if (!doubt) return fieldText.suggestion(suggestion?.doubt);
  if (doubt !== 'lookAlike' || !other || field === 'expirationDate') return doubtText[doubt];
  return lookAlikeText(fieldValue(field, form.values) ?? '', fieldValue(field, other.values) ?? '');
}

/** The reason for a field's marker, and the taps that settle it. */
export function FieldQuestion({ field, form, marker }: Props & { marker: Marker }) {
  const colors = useColors();
  const { alternatives = [], suggestion } = form.sheet.notes[field];
  const choices = suggestion ? [...alternatives, suggestion] : alternatives;
  const pills = <ChoicePills field={field} form={form} choices={choices} />;

  if (marker === 'missing') {
    return (
      <>
        <MutedText variant="bodySmall">{doubtText.notFound}</MutedText>
        {choices.length > 0 && <PillRow>{pills}</PillRow>}
      </>
    );
  }

  const keep = marker === 'suggested' ? fieldText.keepMine : fieldText.looksRight;
  return (
    <>
      <Text variant="bodyMedium" style={{ color: colors.warning }}>
        {reasonFor({ field, form })}
      </Text>
      <PillRow>
        {pills}
        <Pill icon="check" onPress={() => form.edit((sheet) => acceptField(sheet, field))}>
          {form.textOf(field) ? keep : fieldText.leaveEmpty}
        </Pill>
      </PillRow>
    </>
  );
}
