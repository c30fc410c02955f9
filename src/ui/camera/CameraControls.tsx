import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { photoShortfall } from '@/core/photoRules';
import { cameraText } from '@/i18n/camera';
import { commonText } from '@/i18n/common';
import { newScanText } from '@/i18n/newScan';
import { ActionButton } from '@/ui/components/ActionButton';
import { IconAction } from '@/ui/components/IconAction';
import { PhotoStrip } from '@/ui/newScan/PhotoStrip';
import type { NewScan } from '@/ui/newScan/useNewScan';
import { corner, overPhoto, space } from '@/ui/theme';

const SHUTTER_SIZE = 76;
const WIDEST = 400;

interface Props {
  scan: NewScan;
  busy: boolean;
  onShoot(): void;
}

export function CameraControls({ scan, busy, onShoot }: Props) {
  const { mode, images } = scan.draft;
  const several = mode === 'advanced';

  return (
    <View style={styles.controls}>
      {several && (
        <>
          <PhotoStrip mode={mode} images={images} onRemove={scan.remove} />
          <Text variant="labelMedium" aria-live="polite" style={styles.count}>
            {cameraText.count(images.length)}
          </Text>
        </>
      )}
      <View style={styles.row}>
        <View style={styles.side}>
          <IconAction
            icon="image-multiple-outline"
            label={newScanText.library}
            disabled={busy}
            onPress={scan.openLibrary}
          />
        </View>
        <Pressable
          role="button"
          aria-label={cameraText.shutter}
          disabled={busy}
          onPress={onShoot}
          style={styles.shutter}
        >
          {({ pressed }) => <View style={[styles.release, (pressed || busy) && styles.dimmed]} />}
        </Pressable>
        <View style={styles.side}>
          {several && (
            <ActionButton
              label={commonText.done}
              kind={photoShortfall(mode, images.length) === 0 ? 'primary' : 'secondary'}
              onPress={scan.closeCamera}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  count: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: overPhoto.text,
  },
  release: { flex: 1, borderRadius: corner.pill, backgroundColor: overPhoto.text },
  dimmed: { opacity: 0.4 },
});
