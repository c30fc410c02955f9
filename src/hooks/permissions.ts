import { CameraView, useCameraPermissions } from 'expo-camera';

import { useServices } from './services';

export function usePermissions() {
  const services = useServices();
  const [, request] = useCameraPermissions({ get: false });

  async function askForCamera() {
    if ((await request()).granted) return 'granted';
    // Where the device cannot say, a missing camera shows when the viewfinder starts.
    const present = await CameraView.isAvailableAsync().catch(() => true);
    return present ? 'cameraDenied' : 'noCamera';
  }

  return { askForCamera, openSettings: () => void services.openSettings() };
}
