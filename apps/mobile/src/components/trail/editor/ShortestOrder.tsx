import {
  formatDuration,
  lacksDrives,
  minutesAtTheWheel,
  shortestOrder,
  withLeftOut,
  type Legs,
} from '@winery-guide/rules';
import type { Drives } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { notify } from '@/lib/notices';
import { ask } from '@/stores/question';
import { isVisible, type StopDraft } from './stop-drafts';

interface Props {
  stops: StopDraft[];
  drives: Drives | undefined;
  legs: Legs;
  onChange(stops: StopDraft[]): void;
}

function drivingTime(ids: string[], legs: Legs): string {
  const drives = ids.slice(1).map((id, index) => legs.drive(ids[index]!, id));
  const known = drives.flatMap((drive) => (drive?.minutes == null ? [] : minutesAtTheWheel(drive)));
  const total = formatDuration(known.reduce((sum, minutes) => sum + minutes, 0));
  return known.length < drives.length ? `over ${total}` : total;
}

/** Offers the order that drives least. A stop that visitors cannot see stays behind the one before it. */
export function ShortestOrder({ stops, drives, legs, onChange }: Props): ReactElement | null {
  const shown = stops.filter(isVisible);
  if (shown.length < 3) return null;

  async function offer(table: Drives): Promise<void> {
    const ids = shown.map(({ id }) => id);
    const shortest = shortestOrder(ids, table);
    if (shortest.join() === ids.join()) return notify('No shorter order was found.');
    const message = `The trail would take ${drivingTime(shortest, legs)} to drive, instead of ${drivingTime(ids, legs)}.`;
    if (await ask({ title: 'Use the shortest order?', message, action: 'Reorder' })) {
      onChange(
        withLeftOut(
          stops,
          shortest.map((id) => shown[ids.indexOf(id)]!),
        ),
      );
    }
  }

  return (
    <Action
      label="Shortest order"
      icon="map-marker-path"
      disabled={lacksDrives(drives, shown)}
      onPress={() => drives && void offer(drives)}
    />
  );
}
