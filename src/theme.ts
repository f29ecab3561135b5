import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular'
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold'
import { Vollkorn_600SemiBold } from '@expo-google-fonts/vollkorn/600SemiBold'
import { Vollkorn_900Black } from '@expo-google-fonts/vollkorn/900Black'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { TextStyle } from 'react-native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

export const FONT_ASSETS = {
  Lato_400Regular,
  Lato_700Bold,
  Vollkorn_600SemiBold,
  Vollkorn_900Black,
  ...MaterialCommunityIcons.font,
}

export const REGULAR_FONT = 'Lato_400Regular'
export const BOLD_FONT = 'Lato_700Bold'

// Vollkorn's default old-style "11" reads as "II".
const serif: TextStyle = { fontFamily: 'Vollkorn_600SemiBold', fontVariant: ['lining-nums'] }

export const TEXT_STYLES = {
  wordmark: { fontFamily: 'Vollkorn_900Black', fontSize: 29, lineHeight: 38 },
  display: { ...serif, fontSize: 28, lineHeight: 34 },
  headline: { ...serif, fontSize: 23, lineHeight: 30 },
  title: { ...serif, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: REGULAR_FONT, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: BOLD_FONT, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: BOLD_FONT, fontSize: 14, lineHeight: 19 },
  statistic: { fontFamily: BOLD_FONT, fontSize: 22, lineHeight: 26 },
  largeStatistic: { fontFamily: BOLD_FONT, fontSize: 34, lineHeight: 40 },
  overline: {
    fontFamily: BOLD_FONT,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>

const lightPalette = {
  header: '#0E5560',
  onHeader: '#FFFFFF',
  primary: '#0E5F6B',
  onPrimary: '#FFFFFF',
  background: '#E6EFEF',
  surface: '#FFFFFF',
  onSurface: '#13201F',
  onSurfaceVariant: '#526365',
  outline: '#6F8284',
  outlineVariant: '#D8E2E2',
  primaryContainer: '#DCEEF0',
  onPrimaryContainer: '#0A434C',
  carriedContainer: '#FCE6DF',
  onCarriedContainer: '#9A3412',
  warningContainer: '#FDF1D3',
  onWarningContainer: '#6B4700',
  favorite: '#B06F00',
  error: '#B3261E',
  onError: '#FFFFFF',
}

export type ColorName = keyof typeof lightPalette
type Palette = Record<ColorName, string>

const darkPalette: Palette = {
  header: '#10353B',
  onHeader: '#FFFFFF',
  primary: '#7FD3DE',
  onPrimary: '#00363D',
  background: '#0C1415',
  surface: '#172325',
  onSurface: '#E2ECEC',
  onSurfaceVariant: '#9DB0B2',
  outline: '#73878A',
  outlineVariant: '#293A3C',
  primaryContainer: '#1B3B40',
  onPrimaryContainer: '#BFE9EE',
  carriedContainer: '#46241A',
  onCarriedContainer: '#FFB59E',
  warningContainer: '#3A2F12',
  onWarningContainer: '#F3D48B',
  favorite: '#F5BE4F',
  error: '#FFB4AB',
  onError: '#690005',
}

export type AppTheme = MD3Theme & { colors: Palette }

/** Assigns every Paper color role from `palette`, so that none keeps Paper's default. */
function createTheme(base: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, onSurface } = palette
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: REGULAR_FONT, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...palette,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      errorContainer: palette.carriedContainer,
      onErrorContainer: palette.onCarriedContainer,
      onBackground: onSurface,
      surfaceVariant: palette.outlineVariant,
      surfaceDisabled: `${onSurface}1F`,
      onSurfaceDisabled: `${onSurface}61`,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: '#00000080',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette)
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette)
