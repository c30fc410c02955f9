import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import type { ScanImage } from '@/core/scan';
import { usePastDoubleTap } from '@/hooks/doubleTap';
import { commonText } from '@/i18n/common';
import { processingText } from '@/i18n/processing';
import { ActionBar } from '@/ui/components/ActionBar';
import { Card } from '@/ui/components/Card';
import { MutedText } from '@/ui/components/Typography';
import { space } from '@/ui/theme';

import { SentPhotos } from './SentPhotos';

export function Reading({ images, onCancel }: { images: ScanImage[]; onCancel(): void }) {
  const armed = usePastDoubleTap();

  return (
    <>
      <SentPhotos images={images}>
        <Card style={styles.status}>
          <ActivityIndicator size={32} aria-label={processingText.reading} />
          <View style={styles.words}>
            <Text variant="titleMedium">{processingText.reading}</Text>
            <MutedText>{processingText.readingBody(images.length)}</MutedText>
          </View>
        </Card>
      </SentPhotos>
      <ActionBar
        actions={[
          { label: commonText.cancel, kind: 'secondary', disabled: !armed, onPress: onCancel },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
