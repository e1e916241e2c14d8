import { dateRanges, describeHours, formatDateNear, spanOf } from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

const MOST_SHOWN = 6;

const firstFew = (lines: string[]): string[] =>
  lines.length > MOST_SHOWN
    ? [...lines.slice(0, MOST_SHOWN), `and ${lines.length - MOST_SHOWN} more`]
    : lines;

/** The dates from today on that a room closes, or has hours of their own. */
export function ComingDates({ room, today }: { room: Schedule; today: string }): ReactElement {
  const reader = useReader();
  const { caution } = useColors();
  const write = (date: string): string => formatDateNear(date, today, 'monthDay', reader);
  const closures = dateRanges(room.closedDates.filter((date) => date >= today)).map(({ from, to }) =>
    spanOf(write(from), write(to)),
  );
  const otherHours = (room.dateHours ?? [])
    .filter(({ date }) => date >= today && !room.closedDates.includes(date))
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map((day) => `${write(day.date)} only: ${describeHours(day, reader)}`);
  return (
    <>
      {closures.length > 0 && (
        <Fact icon="calendar-remove-outline" color={caution}>
          {`Closed ${firstFew(closures).join('; ')}`}
        </Fact>
      )}
      {otherHours.length > 0 && (
        <Fact icon="calendar-clock-outline" color={caution}>
          {firstFew(otherHours).join('\n')}
        </Fact>
      )}
    </>
  );
}
