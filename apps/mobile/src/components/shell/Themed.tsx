import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { themes, type GuideTheme } from '@/lib/theme';
import { PaperThemed, useScheme } from './PaperThemed';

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
  const scheme = useScheme();
  return (
    <PaperThemed>
      <ThemeProvider value={navigationThemes[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperThemed>
  );
}
