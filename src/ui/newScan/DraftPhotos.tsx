import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, TouchableRipple } from 'react-native-paper';

import { newScanText } from '@/i18n/newScan';
import { photoText } from '@/i18n/photos';
import { Icon } from '@/ui/components/Icon';
import { IconAction } from '@/ui/components/IconAction';
import { Photo } from '@/ui/components/Photo';
import { corner, overPhoto, space, useColors } from '@/ui/theme';

import { PhotoStrip } from './PhotoStrip';
import type { NewScan } from './useNewScan';

/** One photo large enough to judge its sharpness, and under it the strip of all. */
export function DraftPhotos({ scan }: { scan: NewScan }) {
  const colors = useColors();
  const { mode, images, adding } = scan.draft;
  // A choice holds until the photos change; then the newest shows.
  const [choice, setChoice] = useState({ among: images, id: '' });
  const shown =
    (choice.among === images && images.find(({ id }) => id === choice.id)) || images.at(-1);
  const hasStrip = mode === 'advanced' || images.length > 1;

  return (
    <>
      <View style={styles.stage}>
        {shown ? (
          <Photo
            name={shown.localUri}
            description={photoText.numbered(shown.order + 1, images.length)}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <TouchableRipple
            role="button"
            disabled={adding}
            onPress={scan.openCamera}
            style={[
              styles.invitation,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <View style={styles.centre}>
              <Icon name="camera-plus-outline" color={colors.primary} size={36} />
              <Text variant="titleSmall">{newScanText.firstPhoto}</Text>
            </View>
          </TouchableRipple>
        )}
        {shown && !hasStrip && (
          <IconAction
            icon="close"
            label={photoText.remove(1)}
            onPress={() => scan.remove(shown.id)}
            onPhoto
            style={styles.remove}
          />
        )}
        {adding && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.centre,
              { backgroundColor: shown ? overPhoto.scrim : colors.surfaceVariant },
            ]}
          >
            <ActivityIndicator
              size="large"
              color={shown && overPhoto.text}
              aria-label={newScanText.preparing}
            />
          </View>
        )}
      </View>
      {hasStrip && (
        <PhotoStrip
          mode={mode}
          images={images}
          onRemove={scan.remove}
          onShow={(id) => setChoice({ among: images, id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 112, borderRadius: corner.card, overflow: 'hidden' },
  invitation: { flexGrow: 1, borderRadius: corner.card, borderWidth: 1, borderStyle: 'dashed' },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
});
