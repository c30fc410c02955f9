import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cameraText } from '@/i18n/camera';
import { IconAction } from '@/ui/components/IconAction';
import { Problems } from '@/ui/newScan/Problems';
import type { NewScan } from '@/ui/newScan/useNewScan';
import { darkTheme, overPhoto, space } from '@/ui/theme';

import { CameraControls } from './CameraControls';
import { expose } from './expose';
import { Viewfinder } from './Viewfinder';

// About twice as close. iOS reads `zoom` as a power of the lens's limit, Android as a share of it.
const CLOSE_UP = Platform.select({ ios: 0.16, default: 0.3 });
// A camera's first frames are black, or dark until it has metered the light.
const FIRST_FRAMES_MS = 500;

export function CameraSheet({ scan }: { scan: NewScan }) {
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [shooting, setShooting] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useState(false);
  const { mode, images, adding } = scan.draft;
  const close = () => scan.closeCamera();

  async function shoot() {
    setShooting(true);
    await scan.shoot(() => expose(camera.current));
    setShooting(false);
  }

  return (
    <Modal
      aria-label={cameraText.title}
      onRequestClose={close}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeProvider theme={darkTheme}>
        <StatusBar style="light" />
        <View
          style={[
            styles.page,
            {
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <View style={styles.top}>
            <IconAction icon="close" label={cameraText.close} onPress={close} />
            <Text
              variant="titleSmall"
              aria-live="polite"
              maxFontSizeMultiplier={1.4}
              style={styles.advice}
            >
              {mode === 'advanced' && images.length > 0
                ? cameraText.turnVial
                : cameraText.frameLabel}
            </Text>
            <IconAction
              icon={torch ? 'flashlight' : 'flashlight-off'}
              label={torch ? cameraText.torchOff : cameraText.torchOn}
              onPress={() => setTorch(!torch)}
            />
          </View>
          <Viewfinder
            picture={
              <CameraView
                ref={camera}
                enableTorch={torch}
                zoom={zoomed ? CLOSE_UP : 0}
                responsiveOrientationWhenOrientationLocked
                onCameraReady={() => setTimeout(() => setReady(true), FIRST_FRAMES_MS)}
                onMountError={() => scan.closeCamera('noCamera')}
                style={StyleSheet.absoluteFill}
              />
            }
          >
            <Problems problems={scan.problems} />
            <IconAction
              icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={zoomed ? cameraText.zoomOut : cameraText.zoomIn}
              onPress={() => setZoomed(!zoomed)}
              onPhoto
              style={styles.zoom}
            />
          </Viewfinder>
          <CameraControls scan={scan} busy={!ready || shooting || adding} onShoot={shoot} />
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: overPhoto.page },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  advice: { flex: 1, textAlign: 'center' },
  zoom: { alignSelf: 'center' },
});
