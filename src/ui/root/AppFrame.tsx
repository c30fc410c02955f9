import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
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

/** What every screen stands on. It takes over from the splash screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? darkTheme : lightTheme;
  const { background } = theme.colors;

  // The navigator's and the window's own backgrounds show in transitions and rotations.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useEffect(() => hideSplash(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="auto" />
            <ToastHost>{children}</ToastHost>
          </ThemeProvider>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
