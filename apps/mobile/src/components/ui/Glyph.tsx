import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { useColors } from '@/lib/theme';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorValue;
}

/** An icon beside words that say the same, so screen readers skip it. */
export function Glyph({ name, size = 20, color }: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      selectable={false}
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}
