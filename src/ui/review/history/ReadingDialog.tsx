import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMoment } from '@/core/dateDisplay';
import { fieldValue, REVIEW_FIELDS } from '@/core/review/fields';
import type { KeptReading } from '@/core/review/history';
import { noteRead } from '@/core/review/readField';
import { useSettings } from '@/hooks/settings';
import { commonText, fieldNames } from '@/i18n/common';
import { historyText, rawTextText } from '@/i18n/review';
import { AppDialog } from '@/ui/components/AppDialog';
import { Code, Eyebrow, MutedText } from '@/ui/components/Typography';

import { FieldValueText } from '../fields/FieldValueText';
import { LabelledValue } from '../LabelledValue';
import { ListLine } from '../ListLine';
import { RawTextPanel, useCopyAction } from '../rawText/RawTextPanel';

/** A reading exactly as it arrived. */
export function ReadingDialog({ reading, onClose }: { reading: KeptReading; onClose(): void }) {
  const { dateFormat } = useSettings();
  const { reply } = reading;
  const copy = useCopyAction(reply.rawText);

  return (
    <AppDialog
      title={historyText.readFrom(reading.photoCount)}
      body={formatMoment(reading.createdAt, dateFormat)}
      onDismiss={onClose}
      actions={[
        { ...copy, kind: 'secondary' },
        { label: commonText.close, onPress: onClose },
      ]}
    >
      <View>
        <ListLine>
          <LabelledValue label={historyText.reader}>{reply.modelVersion}</LabelledValue>
        </ListLine>
        {REVIEW_FIELDS.map((field) => {
          const value = fieldValue(field, reply);
          return (
            <ListLine key={field}>
              <LabelledValue
                label={fieldNames[field]}
                marked={!!value && !!noteRead(reply, field).doubt}
              >
                {value ? (
                  <FieldValueText field={field} value={value} />
                ) : (
                  <MutedText>{historyText.notFound}</MutedText>
                )}
              </LabelledValue>
            </ListLine>
          );
        })}
        {reply.metadata.map(({ label, value }, index) => (
          <ListLine key={index}>
            <LabelledValue label={label}>{value}</LabelledValue>
          </ListLine>
        ))}
      </View>
      <Eyebrow>{rawTextText.title}</Eyebrow>
      <RawTextPanel>
        <Text variant="bodySmall" selectable>
          <Code>{reply.rawText}</Code>
        </Text>
      </RawTextPanel>
    </AppDialog>
  );
}
