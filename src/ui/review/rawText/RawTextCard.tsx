import { useState } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { LabelReading } from '@/core/contract';
import { piecesOf, rowsOf, sourceSpans } from '@/core/review/rawTextRows';
import type { ScanImage, ScanValues } from '@/core/scan';
import { rawTextText } from '@/i18n/review';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { MutedText } from '@/ui/components/Typography';
import { space, typeface, useColors } from '@/ui/theme';

import { LineDialog, type TakePrint } from './LineDialog';
import { RawTextPanel, useCopyAction } from './RawTextPanel';

const ROWS_AT_FIRST = 6;

interface Props {
  reply: LabelReading;
  values: ScanValues;
  images: ScanImage[];
  onTake: TakePrint;
}

export function RawTextCard({ reply, values, images, onTake }: Props) {
  const colors = useColors();
  const [expanded, setExpanded] = useState(false);
  const [openRow, setOpenRow] = useState<number | null>(null);
  const { rawText } = reply;
  const rows = rowsOf(rawText);
  const marks = sourceSpans(reply, values);
  const rule = { borderTopWidth: 1, borderColor: colors.outlineVariant };
  const markStyle = [styles.marked, { color: colors.primary }];

  return (
    <Card title={rawTextText.title} action={useCopyAction(rawText)}>
      <MutedText variant="bodySmall">{rawTextText.hint}</MutedText>
      <RawTextPanel>
        {(expanded ? rows : rows.slice(0, ROWS_AT_FIRST)).map((row, index) => (
          <Text
            key={row.start}
            role="button"
            selectable
            onPress={() => setOpenRow(index)}
            // Without a handler, the long press that selects text would also count as a tap.
            onLongPress={() => {}}
            style={[styles.row, index > 0 && rule]}
          >
            {piecesOf(row, marks).map(({ start, end, marked }) => (
              <NativeText key={start} style={marked && markStyle}>
                {rawText.slice(start, end)}
              </NativeText>
            ))}
          </Text>
        ))}
      </RawTextPanel>
      {rows.length > ROWS_AT_FIRST && (
        <ActionButton
          kind="link"
          label={expanded ? rawTextText.showFewer : rawTextText.showAll(rows.length)}
          onPress={() => setExpanded(!expanded)}
          style={styles.toggle}
        />
      )}
      {openRow !== null && (
        <LineDialog
          key={openRow}
          reply={reply}
          images={images}
          index={openRow}
          onMove={setOpenRow}
          onTake={onTake}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { fontFamily: typeface.mono, fontSize: 14, lineHeight: 20, paddingVertical: space.md },
  marked: { textDecorationLine: 'underline' },
  toggle: { alignSelf: 'flex-start', margin: -space.sm },
});
