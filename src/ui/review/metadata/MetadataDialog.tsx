import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { METADATA_KINDS, type MetadataEntry } from '@/core/contract';
import type { WorksheetItem } from '@/core/review/worksheet';
import { commonText, metadataKindNames } from '@/i18n/common';
import { metadataText } from '@/i18n/review';
import type { Action } from '@/ui/components/ActionButton';
import { AppDialog } from '@/ui/components/AppDialog';
import { Pill, PillRow } from '@/ui/components/Pill';
import { TextBox } from '@/ui/components/TextBox';
import { Eyebrow, ProblemText } from '@/ui/components/Typography';
import { space } from '@/ui/theme';

const TEXT_PARTS = ['label', 'value'] as const;

interface Props {
  /** Left out for a new item. */
  item?: WorksheetItem;
  /** Null removes the item. */
  onPut(entry: MetadataEntry | null): void;
  onDismiss(): void;
}

export function MetadataDialog({ item, onPut, onDismiss }: Props) {
  const [edited, setEdited] = useState<MetadataEntry | null>(null);
  const [doneTried, setDoneTried] = useState(false);
  const entry = edited ?? item ?? { kind: 'other', label: '', value: '' };
  const trimmed = { kind: entry.kind, label: entry.label.trim(), value: entry.value.trim() };

  const removal: Action[] = item
    ? [{ label: metadataText.remove, kind: 'dangerLink', onPress: () => onPut(null) }]
    : [];
  const finish = () => (trimmed.label && trimmed.value ? onPut(trimmed) : setDoneTried(true));

  return (
    <AppDialog
      title={item ? metadataText.editTitle : metadataText.addTitle}
      body={item?.standing === 'doubted' ? metadataText.doubted : undefined}
      // A stray tap beside the dialog must not throw typed text away.
      onDismiss={() => edited === null && onDismiss()}
      actions={[
        ...removal,
        { label: commonText.cancel, kind: 'secondary', onPress: onDismiss },
        { label: commonText.done, onPress: finish },
      ]}
    >
      {TEXT_PARTS.map((part) => {
        const isMissing = doneTried && !trimmed[part];
        return (
          <View key={part} style={styles.part}>
            <Eyebrow>{metadataText[part]}</Eyebrow>
            <TextBox
              label={metadataText[part]}
              defaultValue={item?.[part]}
              error={isMissing}
              onChangeText={(text) => setEdited({ ...entry, [part]: text })}
            />
            {isMissing && <ProblemText>{metadataText.missing[part]}</ProblemText>}
          </View>
        );
      })}
      <View style={styles.part}>
        <Eyebrow>{metadataText.kind}</Eyebrow>
        <PillRow role="radiogroup" aria-label={metadataText.kind}>
          {METADATA_KINDS.map((kind) => (
            <Pill
              key={kind}
              role="radio"
              checked={kind === entry.kind}
              onPress={() => setEdited({ ...entry, kind })}
            >
              {metadataKindNames[kind]}
            </Pill>
          ))}
        </PillRow>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs } });
