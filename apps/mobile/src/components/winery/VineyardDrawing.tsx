import { memo, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const WIDTH = 400;
const HEIGHT = 200;

// Sky, sun, far hills, near hills, lake, field, vines.
const DAYS = [
  ['#F8E3DC', '#F2BE6B', '#DDB0B5', '#B9798A', '#F3D3CF', '#7C3145', '#5D1D2E'],
  ['#F6EBD5', '#E9A95C', '#C5C7A2', '#94A478', '#DCE6DA', '#5F7A4D', '#3F5836'],
  ['#F3E4EC', '#F4CF8E', '#CBB2CC', '#9E7FA6', '#E4D6E8', '#6B4670', '#4B2C52'],
] as const;
const NIGHTS = [
  ['#33202A', '#F2D9A8', '#4D2C3A', '#68384A', '#452A38', '#5D1D2E', '#A55D72'],
  ['#20292B', '#F2D9A8', '#2F3F3B', '#40554A', '#2B3B40', '#2C4030', '#63845B'],
  ['#272236', '#F2D9A8', '#3A3150', '#514269', '#342D4A', '#3B2745', '#7F5F8D'],
] as const;

/** A repeatable stream of numbers from 0 to 1, so that a winery always gets the same landscape. */
function numbersFrom(seed: string): () => number {
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 2147483647, 7) || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function ridge(level: number, swell: number, next: () => number): string {
  const height = (): number => Math.round(level - next() * swell);
  return `M0 ${height()}C70 ${height() - swell / 2} 130 ${height()} 200 ${level - swell / 3}S330 ${height() - swell / 2} ${WIDTH} ${height()}V${HEIGHT}H0Z`;
}

/** Vines above a lake, drawn for a winery that has no photo. */
export const VineyardDrawing = memo(function VineyardDrawing({ seed }: { seed: string }): ReactElement {
  const next = numbersFrom(seed);
  const palettes = useTheme().dark ? NIGHTS : DAYS;
  const [sky, sun, far, near, lake, field, vines] =
    palettes[Math.floor(next() * palettes.length)] ?? palettes[0];
  const vanishing = 120 + next() * 160;
  const rows = Array.from({ length: 23 }, (_, index) => {
    const offset = index - 11;
    const top = vanishing + offset * 24;
    // Each row starts on the field's curved edge.
    const brow = 150 - 64 * (top / WIDTH) * (1 - top / WIDTH) + 4;
    const foot = vanishing + offset * 62;
    return `M${top - 2} ${brow}h4L${foot + 11} ${HEIGHT}h-22Z`;
  });
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={WIDTH} height={HEIGHT} fill={sky} />
      <Circle cx={70 + next() * 260} cy={62} r={20} fill={sun} />
      <Path d={ridge(100, 30, next)} fill={far} />
      <Path d={ridge(116, 20, next)} fill={near} />
      <Rect y={120} width={WIDTH} height={80} fill={lake} />
      <Path d={`M0 150Q200 118 ${WIDTH} 150V${HEIGHT}H0Z`} fill={field} />
      <Path d={rows.join('')} fill={vines} />
    </Svg>
  );
});
