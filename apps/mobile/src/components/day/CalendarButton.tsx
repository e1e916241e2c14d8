import { useMutation } from '@tanstack/react-query';
import { formatTime, formatZonedTime, type Reader } from '@winery-guide/rules';
import { START_ID } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { IconAction } from '@/components/ui/Action';
import type { ShownDay } from '@/hooks/days';
import { addToCalendar } from '@/lib/device/calendar';
import type { Occasion } from '@/lib/device/calendar-entry';
import { serverUrl } from '@/lib/device/server-url';
import { dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import { linkOf, titleOf } from './sharing';
import { breakName } from './wording';

/** One entry for the whole day, with its stops and its link in the notes. */
function occasionOf(shown: ShownDay, reader: Reader): Occasion | undefined {
  const { timezone } = shown.ground;
  const entries = shown.rest.ahead.filter((entry) => !entry.winery || entry.verdict !== 'closed');
  const times = entries.flatMap((entry) => entry.times ?? []);
  if (!times[0]) return undefined;
  const lines = entries.map((entry) =>
    dotted(
      entry.times && formatZonedTime(timezone, entry.times.startsAt, reader),
      entry.winery?.name ?? breakName(entry, timezone),
      entry.step.bookedAt && `booked at ${formatTime(entry.step.bookedAt, reader)}`,
    ),
  );
  return {
    id: shown.day.id,
    title: titleOf(shown),
    startsAt: new Date(
      shown.rest.next?.leg?.fromId === START_ID
        ? Math.min(shown.rest.outset.at, times[0].startsAt)
        : times[0].startsAt,
    ).toISOString(),
    endsAt: new Date(times.at(-1)!.endsAt).toISOString(),
    timezone,
    description: `${lines.join('\n')}\n\n${serverUrl()}${linkOf(shown)}`,
  };
}

export function CalendarButton({ shown }: { shown: ShownDay }): ReactElement | null {
  const occasion = occasionOf(shown, useReader());
  const venue = shown.rest.next?.winery;
  const { data, variables, isPending, mutate } = useMutation({
    mutationFn: (sent: Parameters<typeof addToCalendar>) => addToCalendar(...sent),
  });
  if (!occasion || !venue) return null;
  const added = data === true && variables?.[0].description === occasion.description;
  return (
    <IconAction
      icon={added ? 'calendar-check' : 'calendar-plus'}
      label={added ? 'Added to calendar' : 'Add to calendar'}
      disabled={added || isPending}
      onPress={() => mutate([occasion, venue])}
    />
  );
}
