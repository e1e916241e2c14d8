import { distanceKm, formatDistance, isOpenAt, pathKm } from '@winery-guide/rules';
import type { Point, TrailListing } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';

/** How far it is to a trail's nearest stop. */
export function kmToTrail({ stops }: TrailListing, from: Point): number {
  return Math.min(...stops.map(({ winery }) => distanceKm(from, winery)));
}

export function TrailLength({ trail }: { trail: TrailListing }): ReactElement {
  const wineries = trail.stops.map(({ winery }) => winery);
  const length = formatDistance(
    pathKm(wineries),
    useReader(),
    wineries.some(({ approximate }) => approximate),
  );
  return (
    <Fact icon="map-marker-path">
      {dotted(counted(wineries.length, 'stop'), wineries.length > 1 && length)}
    </Fact>
  );
}

export function OpenCount({ trail }: { trail: TrailListing }): ReactElement {
  const now = useNow();
  const colors = useColors();
  const open = trail.stops.filter(({ winery }) => isOpenAt(winery, now)).length;
  return (
    <Fact icon={open > 0 ? 'check-circle' : 'clock-outline'} color={open > 0 ? colors.open : undefined}>
      {`${open} of ${trail.stops.length} open now`}
    </Fact>
  );
}
