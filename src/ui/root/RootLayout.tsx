import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import { useStartup } from '@/hooks/services';
import { iconFont } from '@/ui/components/Icon';
import { Recovery } from '@/ui/recovery/Recovery';
import { fontFiles } from '@/ui/theme';

import { AppFrame } from './AppFrame';
import { CannotOpenPage } from './FaultPages';

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const { services, error, retry } = useStartup();

  // Records in the system's typeface are better than a splash screen that never ends.
  const settled = (fontsLoaded || fontError) && (services || error);
  if (!settled) return null;

  return (
    <AppFrame>
      {services ? (
        <>
          <Stack screenOptions={{ headerShown: false }} />
          <Recovery />
        </>
      ) : (
        <CannotOpenPage error={error} retry={retry} />
      )}
    </AppFrame>
  );
}
