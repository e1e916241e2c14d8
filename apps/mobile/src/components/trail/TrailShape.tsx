import type { TrailListing } from '@winery-guide/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { toPixel, unwrapped } from '@/components/map/projection';
import { RADIUS, useColors } from '@/lib/theme';
import { courseLines } from './TrailFacts';

const SIZE = 96;
const MARGIN = 14;

/** A small drawing of a trail's roads, north up, with a ring at its first stop. */
export const TrailShape = memo(function TrailShape({ trail }: { trail: TrailListing }): ReactElement {
  const colors = useColors();
  const lines = courseLines(trail);
  const stops = trail.stops.map(({ winery }) => winery);
  const pixels = unwrapped([...stops, ...lines.flat()]).map((point) => toPixel(point, 0));
  const range = (axis: 'x' | 'y'): { middle: number; length: number } => {
    const values = pixels.map((pixel) => pixel[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, length: most - least };
  };
  const [across, down] = [range('x'), range('y')];
  const scale = (SIZE - 2 * MARGIN) / (Math.max(across.length, down.length) || 1);
  const placed = pixels.map(({ x, y }) => ({
    cx: SIZE / 2 + (x - across.middle) * scale,
    cy: SIZE / 2 + (y - down.middle) * scale,
  }));
  const dots = placed.splice(0, stops.length);
  const roads = lines.map(({ length }) => placed.splice(0, length).map(({ cx, cy }) => `${cx},${cy}`));
  const ink = colors.onPrimaryContainer;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={roads.map((road) => `M${road.join(' L')}`).join(' ')}
          fill="none"
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {dots.slice(1).map((dot, index) => (
          <Circle key={index} {...dot} r={dots.length > 12 ? 2 : 3.2} fill={ink} />
        ))}
        <Circle {...dots[0]} r={4.5} fill={colors.primaryContainer} stroke={ink} strokeWidth={2.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { width: SIZE, height: SIZE, borderRadius: RADIUS } });
