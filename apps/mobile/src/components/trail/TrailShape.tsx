import type { Point } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { toPixel, unwrapped } from '@/components/map/projection';
import { RADIUS, useColors } from '@/lib/theme';

const SIZE = 96;
const MARGIN = 14;

/** A small drawing of a trail's shape, north up, with a ring at its first stop. */
export function TrailShape({ points }: { points: Point[] }): ReactElement {
  const colors = useColors();
  const pixels = unwrapped(points).map((point) => toPixel(point, 0));
  const range = (axis: 'x' | 'y'): { middle: number; length: number } => {
    const values = pixels.map((pixel) => pixel[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, length: most - least };
  };
  const [across, down] = [range('x'), range('y')];
  const scale = (SIZE - 2 * MARGIN) / (Math.max(across.length, down.length) || 1);
  const dots = pixels.map(({ x, y }) => ({
    cx: SIZE / 2 + (x - across.middle) * scale,
    cy: SIZE / 2 + (y - down.middle) * scale,
  }));
  const ink = colors.onPrimaryContainer;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Svg width={SIZE} height={SIZE}>
        <Polyline
          points={dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {dots.slice(1).map((dot, index) => (
          <Circle key={index} {...dot} r={dots.length > 12 ? 2 : 3.2} fill={ink} />
        ))}
        <Circle {...dots[0]} r={4.5} fill={colors.primaryContainer} stroke={ink} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: SIZE, height: SIZE, borderRadius: RADIUS } });
