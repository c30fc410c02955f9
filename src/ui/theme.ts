import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { inner: 8, control: 12, card: 16, pill: 999 } as const;
export const TOUCH_SIZE = 48;
export const READABLE_WIDTH = 680;

export const fontFiles = {
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  IBMPlexMono_400Regular,
};

/** `mono` is for codes and raw text, where 0/O and 1/I/l must differ. */
export const typeface = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  mono: 'IBMPlexMono_400Regular',
} satisfies Record<string, keyof typeof fontFiles>;

/** For what is drawn over a photo or the camera, the same in light and dark. */
export const overPhoto = {
  page: '#000000',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  outline: '#F5B400',
} as const;

// Each weight is a family of its own, so no platform may embolden it further.
function type(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: '400' } as const;
}

const fonts = {
  ...configureFonts({ config: { fontFamily: typeface.regular, fontWeight: '400' } }),
  headlineSmall: type(typeface.bold, 20, 26),
  titleLarge: type(typeface.bold, 20, 26),
  titleMedium: type(typeface.semibold, 17, 22),
  titleSmall: type(typeface.semibold, 15, 20),
  bodyLarge: type(typeface.regular, 16, 22),
  bodyMedium: type(typeface.regular, 15, 21),
  bodySmall: type(typeface.regular, 13, 18),
  labelLarge: type(typeface.semibold, 16, 22),
  labelMedium: type(typeface.semibold, 12, 16),
  labelSmall: type(typeface.semibold, 12, 16, 0.6),
};

const lightPalette = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF1F5',
  outlineVariant: '#DDE2E9',
  outline: '#808B99',
  onSurface: '#12161C',
  onSurfaceVariant: '#5A6675',
  primary: '#2563DB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EFFD',
  error: '#C7351B',
  errorContainer: '#FDECE8',
  warning: '#8A5A00',
  warningContainer: '#FFF6E0',
  success: '#17703D',
  successContainer: '#E6F4EC',
};

const darkPalette: typeof lightPalette = {
  background: '#0F1115',
  surface: '#181C23',
  surfaceVariant: '#222831',
  outlineVariant: '#2C333D',
  outline: '#66717F',
  onSurface: '#F2F4F7',
  onSurfaceVariant: '#9AA6B5',
  primary: '#6699FF',
  onPrimary: '#0B1220',
  primaryContainer: '#1A2742',
  error: '#FF7A66',
  errorContainer: '#3A1D18',
  warning: '#E8B44A',
  warningContainer: '#3A2E14',
  success: '#5BD08A',
  successContainer: '#15301F',
};

function paperTheme(base: typeof MD3LightTheme, palette: typeof lightPalette) {
  const { surface } = palette;
  const colors = {
    ...base.colors,
    ...palette,
    onBackground: palette.onSurface,
    onError: palette.onPrimary,
    onPrimaryContainer: palette.primary,
    secondaryContainer: palette.surfaceVariant,
    onSecondaryContainer: palette.onSurface,
    inverseSurface: palette.onSurface,
    inverseOnSurface: palette.background,
    backdrop: overPhoto.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
  return { ...base, fonts, colors };
}

export const lightTheme = paperTheme(MD3LightTheme, lightPalette);
export const darkTheme = paperTheme(MD3DarkTheme, darkPalette);

export function useColors() {
  return useTheme<typeof lightTheme>().colors;
}

const TONES = {
  neutral: ['onSurfaceVariant', 'surfaceVariant'],
  accent: ['primary', 'primaryContainer'],
  success: ['success', 'successContainer'],
  warning: ['warning', 'warningContainer'],
  danger: ['error', 'errorContainer'],
} as const;
export type Tone = keyof typeof TONES;

export function useTone(tone: Tone) {
  const colors = useColors();
  const [ink, fill] = TONES[tone];
  return { ink: colors[ink], fill: colors[fill] };
}
