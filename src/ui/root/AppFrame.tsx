import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { Icon, type IconName } from '@/ui/components/Icon';
import { ToastHost } from '@/ui/components/Toast';
import { darkTheme, lightTheme } from '@/ui/theme';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

export function AppFrame({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <StatusBar style="auto" />
          <ToastHost>{children}</ToastHost>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
