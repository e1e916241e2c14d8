import {
  decodeLine,
  describeOpenCounts,
  distanceKm,
  formatDistance,
  formatDuration,
  groupByOpening,
} from '@winery-guide/rules';
import type { Course, Point, TrailListing } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useNow, useReader, type DeviceReader } from '@/stores/clock';

/** How far it is to a trail's nearest stop. */
export function kmToTrail({ stops }: TrailListing, from: Point): number {
  return Math.min(...stops.map(({ winery }) => distanceKm(from, winery)));
}

export function courseLines(trail: TrailListing): Point[][] {
  return trail.course?.lines.filter(Boolean).map(decodeLine) ?? [];
}

function describeCourse(
  { km, minutes, kinds }: Course,
  reader: DeviceReader,
  timed: boolean,
): string | undefined {
  if (km === 0) return undefined;
  const whole = kinds.every((kind) => kind === 'road' || kind === 'estimate');
  if (!whole) return `over ${formatDistance(km, reader)}`;
  return dotted(
    formatDistance(km, reader, kinds.includes('estimate')),
    timed && `${formatDuration(Math.ceil(minutes))} drive`,
  );
}

export function TrailLength({
  trail,
  timed = false,
}: {
  trail: TrailListing;
  timed?: boolean;
}): ReactElement {
  const reader = useReader();
  const { course } = trail;
  return (
    <Fact icon="map-marker-path">
      {dotted(counted(trail.stops.length, 'stop'), course && describeCourse(course, reader, timed))}
    </Fact>
  );
}

export function OpenCount({ trail }: { trail: TrailListing }): ReactElement {
  const colors = useColors();
  const wineries = trail.stops.map(({ winery }) => winery);
  const groups = groupByOpening(wineries, useNow());
  const anyOpen = groups.open.length > 0;
  return (
    <Fact icon={anyOpen ? 'check-circle' : 'clock-outline'} color={anyOpen ? colors.open : undefined}>
      {describeOpenCounts(groups)}
    </Fact>
  );
}
