import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMoment } from '@/core/dateDisplay';
import type { History, KeptReading } from '@/core/review/history';
import { useSettings } from '@/hooks/settings';
import { historyText } from '@/i18n/review';
import { Card } from '@/ui/components/Card';
import { MutedText } from '@/ui/components/Typography';

import { ListLine, listStyles } from '../ListLine';
import { ChangeLine } from './ChangeLine';
import { ReadingDialog } from './ReadingDialog';

export function HistoryCard({ history }: { history: History }) {
  const { dateFormat } = useSettings();
  const [open, setOpen] = useState<KeptReading | null>(null);
  const newestFirst = [...history.readings, ...history.changes]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .reverse();
  if (newestFirst.length === 0) return null;

  return (
    <Card title={historyText.title}>
      <View role="group" aria-label={historyText.title} style={listStyles.inCard}>
        {newestFirst.map((event, index) =>
          'reply' in event ? (
            <ListLine key={index} onPress={() => setOpen(event)}>
              <Text variant="bodyMedium">{historyText.readFrom(event.photoCount)}</Text>
              <MutedText variant="bodySmall">{formatMoment(event.createdAt, dateFormat)}</MutedText>
            </ListLine>
          ) : (
            <ChangeLine key={index} change={event} dateFormat={dateFormat} />
          ),
        )}
      </View>
      {open && <ReadingDialog reading={open} onClose={() => setOpen(null)} />}
    </Card>
  );
}
