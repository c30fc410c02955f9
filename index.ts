import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/device/phoneServices';
import { secureExtractor } from '@/services/device/secureExtractor';

const extractor = secureExtractor(
  process.env.EXPO_PUBLIC_RELAY_URL,
  process.env.EXPO_PUBLIC_RELAY_TOKEN,
);

registerApp(createPhoneServices(extractor));
