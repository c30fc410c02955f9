import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import { useStartup } from '@/hooks/services';
import { iconFont } from '@/ui/components/Icon';
import { fontFiles } from '@/ui/theme';

import { AppFrame } from './AppFrame';

export function RootLayout() {
  const [fontsLoaded] = useFonts({ ...fontFiles, ...iconFont });
  const { services } = useStartup();

  return (
    <AppFrame>
      {fontsLoaded && services && <Stack screenOptions={{ headerShown: false }} />}
    </AppFrame>
  );
}
