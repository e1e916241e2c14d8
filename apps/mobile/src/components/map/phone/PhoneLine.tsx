import { encodeLine } from '@winery-guide/rules';
import { Fragment, useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import { useColors } from '@/lib/theme';
import { LINE_WIDTH } from '../palette';
import type { MapLine } from '../types';
import { toLatLng } from './PhoneMarker';

export function PhoneLine({ line }: { line: MapLine }): ReactElement {
  const { surface, primary } = useColors();
  const [path, shape] = useMemo(() => [line.map(toLatLng), encodeLine(line)] as const, [line]);
  // When its screen comes back, Android draws a line as it first was, so a changed line must be a new one.
  return (
    <Fragment key={primary + shape}>
      <Polyline coordinates={path} strokeColor={surface} strokeWidth={LINE_WIDTH.casing} zIndex={0} />
      <Polyline coordinates={path} strokeColor={primary} strokeWidth={LINE_WIDTH.core} zIndex={1} />
    </Fragment>
  );
}
