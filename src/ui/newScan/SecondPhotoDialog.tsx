import { StyleSheet, View } from 'react-native';

import { newScanText } from '@/i18n/newScan';
import { photoText } from '@/i18n/photos';
import { AppDialog } from '@/ui/components/AppDialog';
import { Photo } from '@/ui/components/Photo';
import { corner, space } from '@/ui/theme';

import type { NewScan } from './useNewScan';

/** Both photos are stored already, so dismissing it loses neither. */
export function SecondPhotoDialog({ scan }: { scan: NewScan }) {
  const { images } = scan.draft;
  const [first] = images;
  const text = newScanText.secondPhoto;
  if (!first) return null;

  return (
    <AppDialog
      title={text.title}
      body={text.body}
      onDismiss={scan.dismissSecondPhoto}
      actions={[
        { label: text.keepBoth, kind: 'secondary', onPress: () => scan.changeMode('advanced') },
        { label: text.replace, onPress: () => scan.remove(first.id) },
      ]}
    >
      <View style={styles.pair}>
        {images.map(({ id, localUri, order }) => (
          <Photo
            key={id}
            name={localUri}
            description={photoText.numbered(order + 1, images.length)}
            style={styles.photo}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  photo: { flex: 1, aspectRatio: 1, borderRadius: corner.control },
});
