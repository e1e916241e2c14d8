import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { themes, type GuideTheme } from '@/lib/theme';
import { useSettings } from '@/stores/settings';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

function navigationTheme({ dark, colors }: GuideTheme): typeof DefaultTheme {
  const base = dark ? DarkTheme : DefaultTheme;
  const { primary, background, surface, onSurface, outlineVariant } = colors;
  return {
    ...base,
    colors: { ...base.colors, primary, background, card: surface, text: onSurface, border: outlineVariant },
  };
}

const navigationThemes = { light: navigationTheme(themes.light), dark: navigationTheme(themes.dark) };

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSettings((settings) => settings.appearance);
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <PaperProvider theme={themes[scheme]} settings={paperSettings}>
      <ThemeProvider value={navigationThemes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
