import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

export const SCREEN_MARGIN = 16;
export const SECTION_GAP = 20;
export const CORNER_RADIUS = 14;
export const ROW_HEIGHT = 56;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;

// Each weight is its own family, so that Android does not synthesise one.
export const FONTS = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter-Bold', fontWeight: 'normal' },
} as const;

export type Tone = 'primary' | 'ok' | 'warning' | 'violation' | 'muted';

interface Palette {
  background: string;
  surface: string;
  text: string;
  separator: string;
  outline: string;
  onPrimary: string;
  inversePrimary: string;
  tones: Record<Tone, { color: string; container: string }>;
}

const LIGHT_PALETTE: Palette = {
  background: '#F1F4F7',
  surface: '#FFFFFF',
  text: '#111A22',
  separator: '#DDE3E9',
  outline: '#7F8A96',
  onPrimary: '#FFFFFF',
  inversePrimary: '#5FA8D6',
  tones: {
    primary: { color: '#0B5C8A', container: '#DAEAF5' },
    ok: { color: '#1A7340', container: '#DFF2E6' },
    warning: { color: '#8A5700', container: '#FCEED0' },
    violation: { color: '#B3261E', container: '#FCE4E1' },
    muted: { color: '#5B6570', container: '#E6EAEE' },
  },
};

const DARK_PALETTE: Palette = {
  background: '#0C1014',
  surface: '#1A2027',
  text: '#EDF1F5',
  separator: '#2E3740',
  outline: '#76818D',
  onPrimary: '#04283D',
  inversePrimary: '#2F78A6',
  tones: {
    primary: { color: '#7CC4F2', container: '#1A3546' },
    ok: { color: '#63D18F', container: '#183727' },
    warning: { color: '#F5BE4F', container: '#3B2F14' },
    violation: { color: '#FF8F85', container: '#452120' },
    muted: { color: '#A3ADB8', container: '#29313A' },
  },
};

function createFont(
  font: (typeof FONTS)[keyof typeof FONTS],
  fontSize: number,
  lineHeight: number,
) {
  return { ...font, fontSize, lineHeight, letterSpacing: 0 };
}

const fonts = {
  ...configureFonts({ config: FONTS.regular }),
  default: { ...FONTS.regular, letterSpacing: 0 },
  displayLarge: createFont(FONTS.heavy, 72, 80),
  headlineLarge: createFont(FONTS.heavy, 32, 40),
  headlineSmall: createFont(FONTS.bold, 22, 28),
  titleLarge: createFont(FONTS.bold, 19, 26),
  titleMedium: createFont(FONTS.bold, 16, 22),
  titleSmall: createFont(FONTS.medium, 16, 22),
  bodyLarge: createFont(FONTS.regular, 16, 22),
  bodyMedium: createFont(FONTS.regular, 14, 20),
  bodySmall: createFont(FONTS.regular, 13, 18),
  labelLarge: createFont(FONTS.bold, 15, 20),
  labelMedium: createFont(FONTS.bold, 13, 18),
  labelSmall: createFont(FONTS.medium, 12, 16),
};

function createTheme(base: MD3Theme, palette: Palette) {
  const { background, surface, text, separator, tones } = palette;
  return {
    ...base,
    fonts,
    tones,
    colors: {
      ...base.colors,
      primary: tones.primary.color,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.primary.container,
      onPrimaryContainer: tones.primary.color,
      secondaryContainer: tones.primary.container,
      onSecondaryContainer: tones.primary.color,
      inversePrimary: palette.inversePrimary,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: tones.muted.container,
      onSurfaceVariant: tones.muted.color,
      outline: palette.outline,
      outlineVariant: separator,
      error: tones.violation.color,
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: { ...base.colors.elevation, level2: surface, level3: surface },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const darkTheme = createTheme(MD3DarkTheme, DARK_PALETTE);

export type AppTheme = typeof lightTheme;

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
