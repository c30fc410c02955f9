import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { failureWording } from '@/i18n/failures';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { openServices } from '@/services/appServices';
import type { DeviceServices } from '@/services/device/deviceServices';

/** Starts the app on the services that an entry point hands in. */
export function registerApp(device: DeviceServices) {
  const routes = require.context('../app');
  const open = () => openServices(device, failureWording);

  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesProvider open={open}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  ));
}
