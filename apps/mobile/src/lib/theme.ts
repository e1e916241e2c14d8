import type { OpeningTone } from '@winery-guide/rules';
import type { Wine } from '@winery-guide/schemas';
import { StyleSheet } from 'react-native';
import { useTheme, type MD3Theme } from 'react-native-paper';
// Paper's Babel plugin does not know where these two are, and would bring in the whole library.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 12;
export const TARGET = 44;
export const READABLE_WIDTH = 720;
/** From this window width, a trail's map sits beside its list. */
export const WIDE_WINDOW = 860;
export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.1)';

export const typeface = {
  title: 'Fraunces_600SemiBold',
  body: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
  glyphs: 'Glyphs',
} as const;

const light = {
  primary: '#5D1D2E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F5E6EA',
  onPrimaryContainer: '#5D1D2E',
  background: '#FBF8F8',
  surface: '#FFFFFF',
  surfaceVariant: '#F5EEEF',
  onSurface: '#1C1B1B',
  onSurfaceVariant: '#524344',
  outline: '#857374',
  outlineVariant: '#D8C2C4',
  inverseSurface: '#352F30',
  inverseOnSurface: '#F5EEEF',
  inversePrimary: '#F2B8C6',
  open: '#1B6B3A',
  openContainer: '#E2F2E7',
  caution: '#8A5300',
  cautionContainer: '#FCEFD9',
};

const dark: typeof light = {
  primary: '#D4899B',
  onPrimary: '#35101A',
  primaryContainer: '#5D1D2E',
  onPrimaryContainer: '#F5E6EA',
  background: '#1C1B1B',
  surface: '#252323',
  surfaceVariant: '#352F30',
  onSurface: '#E6E1E1',
  onSurfaceVariant: '#D8C2C4',
  outline: '#9F8C8E',
  outlineVariant: '#524344',
  inverseSurface: '#E6E1E1',
  inverseOnSurface: '#1C1B1B',
  inversePrimary: '#5D1D2E',
  open: '#7FD69B',
  openContainer: '#1E3526',
  caution: '#F2BE6B',
  cautionContainer: '#3D2F17',
};

export type Colors = MD3Theme['colors'] & typeof light;
export type GuideTheme = MD3Theme & { colors: Colors };

// Each weight is a font of its own, so asking for a weight as well would embolden it twice.
function fontsOf(base: MD3Theme): MD3Theme['fonts'] {
  const variants = Object.entries(base.fonts).map(([variant, font]) => {
    const role = /^(display|headline|titleLarge)/.test(variant)
      ? 'title'
      : /^(title|label)/.test(variant)
        ? 'strong'
        : 'body';
    return [
      variant,
      { ...font, fontFamily: typeface[role], fontWeight: '400', letterSpacing: 0, textAlign: 'left' },
    ];
  });
  // In a browser a sheet's styles become classes once, where plain objects are converted at every render.
  return StyleSheet.create(Object.fromEntries(variants));
}

export const fonts = fontsOf(MD3LightTheme);

function themeOf(base: MD3Theme, palette: typeof light): GuideTheme {
  const { surface, surfaceVariant } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      backdrop: 'rgba(28, 12, 16, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surfaceVariant,
        level4: surfaceVariant,
        level5: surfaceVariant,
      },
    },
  };
}

export const themes = { light: themeOf(MD3LightTheme, light), dark: themeOf(MD3DarkTheme, dark) };

export function useColors(): Colors {
  return useTheme<GuideTheme>().colors;
}

export function toneColor(tone: OpeningTone, colors: Colors): string {
  if (tone === 'open') return colors.open;
  return tone === 'closing' ? colors.caution : colors.onSurfaceVariant;
}

export const bottleColors: Record<Wine['type'], string> = {
  red: '#A32B47',
  white: '#C9AE4B',
  rosé: '#E58FA0',
  sparkling: '#8FB573',
  dessert: '#C67B2E',
  other: '#8D7F81',
};
