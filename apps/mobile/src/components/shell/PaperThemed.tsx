import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { themes } from '@/lib/theme';
import { useSettings } from '@/stores/settings';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Glyph name={name as GlyphName} size={size} color={color} />,
};

export function useScheme(): keyof typeof themes {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSettings((settings) => settings.appearance);
  return appearance === 'system' ? system : appearance;
}

/** The part of the theme that needs no router. */
export function PaperThemed({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={themes[useScheme()]} settings={paperSettings}>
      {children}
    </PaperProvider>
  );
}
