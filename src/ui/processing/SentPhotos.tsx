import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScanImage } from '@/core/scan';
import { photoText } from '@/i18n/photos';
import { pageStyles } from '@/ui/components/PageScroll';
import { Photo } from '@/ui/components/Photo';
import { corner, space } from '@/ui/theme';

/** The scan's photos, which fill the room that the message over them leaves. */
export function SentPhotos({ images, children }: { images: ScanImage[]; children: ReactNode }) {
  const half = Math.floor(images.length / 2);
  const rows = [images.slice(0, half), images.slice(half)].filter((row) => row.length > 0);

  return (
    <ScrollView contentContainerStyle={[pageStyles.column, styles.content]}>
      {children}
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ id, localUri, order }) => (
            <Photo
              key={id}
              name={localUri}
              description={photoText.numbered(order + 1, images.length)}
              fit={images.length === 1 ? 'contain' : 'cover'}
              style={styles.photo}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md },
  row: { flexGrow: 1, minHeight: 96, flexDirection: 'row', gap: space.md },
  photo: { flex: 1, borderRadius: corner.card },
});
