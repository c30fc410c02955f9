import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/device/phoneServices';
import { createRelayExtractor } from '@/services/extraction/relayExtractor';

import { withBrowserStandIns } from './browser/standIns';
import { withTestSwitches } from './browser/testSwitches';

const phone = createPhoneServices(
  createRelayExtractor({
    address: process.env.EXPO_PUBLIC_RELAY_URL ?? '',
    token: process.env.EXPO_PUBLIC_RELAY_TOKEN ?? '',
  }),
);

registerApp(Platform.OS === 'web' ? withTestSwitches(withBrowserStandIns(phone)) : phone);
