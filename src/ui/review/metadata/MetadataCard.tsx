import { useState } from 'react';
import { View } from 'react-native';

import { putMetadata } from '@/core/review/metadata';
import type { WorksheetItem } from '@/core/review/worksheet';
import { metadataText } from '@/i18n/review';
import { Card } from '@/ui/components/Card';
import { MutedText } from '@/ui/components/Typography';

import { LabelledValue } from '../LabelledValue';
import { ListLine, listStyles } from '../ListLine';
import type { ReviewForm } from '../useReviewForm';
import { MetadataDialog } from './MetadataDialog';

export function MetadataCard({ form }: { form: ReviewForm }) {
  const [open, setOpen] = useState<{ item?: WorksheetItem } | null>(null);
  const { metadata } = form.sheet;
  const add = {
    label: metadataText.add,
    spokenLabel: metadataText.addTitle,
    onPress: () => setOpen({}),
  };

  return (
    <Card title={metadataText.title} action={add}>
      {metadata.length === 0 ? (
        <MutedText>{metadataText.none}</MutedText>
      ) : (
        <View style={listStyles.inCard}>
          {metadata.map((item, index) => (
            <ListLine key={index} onPress={() => setOpen({ item })}>
              <LabelledValue label={item.label} marked={item.standing === 'doubted'}>
                {item.value}
              </LabelledValue>
            </ListLine>
          ))}
        </View>
      )}
      {open && (
        <MetadataDialog
          item={open.item}
          onDismiss={() => setOpen(null)}
          onPut={(entry) => {
            form.edit((sheet) => putMetadata(sheet, open.item, entry));
            setOpen(null);
          }}
        />
      )}
    </Card>
  );
}
