import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { MetadataEntry } from '@/core/contract';
import { formatDay, formatMoment } from '@/core/dateDisplay';
import type { DateFormat } from '@/core/expiry';
import type { Change, KeptChange } from '@/core/review/history';
import { printedExpiry } from '@/core/review/printedValues';
import type { ReviewField } from '@/core/scan';
import { fieldNames, metadataKindNames } from '@/i18n/common';
import { historyText, metadataText } from '@/i18n/review';
import { MutedText } from '@/ui/components/Typography';

import { FieldValueText } from '../fields/FieldValueText';
import { ListLine } from '../ListLine';

interface Props {
  change: KeptChange;
  dateFormat: DateFormat;
}

function verbOf({ cause, subject, oldValue, newValue }: Change): keyof typeof historyText.verbs {
  if (cause !== 'edit') return cause;
  if (subject === 'status') return 'saved';
  if (oldValue === null) return 'added';
  return newValue === null ? 'removed' : 'corrected';
}

function shown(subject: ReviewField | 'metadata', value: string, dateFormat: DateFormat) {
  if (subject === 'metadata') {
    const item: MetadataEntry = JSON.parse(value);
    const kind = item.kind === 'other' ? '' : ` (${metadataKindNames[item.kind]})`;
    return `${item.label}: ${item.value}${kind}`;
  }
  if (subject !== 'expirationDate') return <FieldValueText field={subject} value={value} />;
  const isDay = printedExpiry(value).expirationDate === value;
  return isDay ? formatDay(value, dateFormat) : `“${value}”`;
}

function WhatChanged({ change: { subject, oldValue, newValue }, dateFormat }: Props) {
  if (subject === 'status' || subject === 'rawText') return historyText.subjects[subject];
  const replaced = oldValue !== null && oldValue !== newValue;
  return (
    <>
      {subject === 'metadata' ? metadataText.title : fieldNames[subject]}{' '}
      {replaced && <MutedText style={styles.old}>{shown(subject, oldValue, dateFormat)}</MutedText>}
      {replaced && newValue !== null && ' → '}
      {newValue !== null && shown(subject, newValue, dateFormat)}
    </>
  );
}

export function ChangeLine({ change, dateFormat }: Props) {
  return (
    <ListLine>
      <Text variant="bodyMedium">
        <WhatChanged change={change} dateFormat={dateFormat} />
      </Text>
      <MutedText variant="bodySmall">
        {historyText.verbs[verbOf(change)]} · {formatMoment(change.createdAt, dateFormat)}
      </MutedText>
    </ListLine>
  );
}

const styles = StyleSheet.create({ old: { textDecorationLine: 'line-through' } });
