import {
  allSeasons,
  describeHours,
  nameMonthlyDay,
  nameSeason,
  nameYearlyDay,
  nextDateOf,
  seasonOn,
  type Reader,
} from '@winery-guide/rules';
import type { HolidayHours, Schedule } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { GlyphName } from '@/components/ui/Glyph';
import { Fact } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';
import { describeWeek, grouped } from './describe-week';

/** A line for each set of hours, the soonest first: "Closed on Thanksgiving, Christmas Day". */
function describeHolidays(holidays: HolidayHours[], today: string, reader: Reader): string {
  const next = ({ on }: HolidayHours): string => nextDateOf(on, today) ?? '';
  const soonestFirst = [...holidays].sort((a, b) => (next(a) < next(b) ? -1 : 1));
  return grouped(soonestFirst, (day) => describeHours(day, reader))
    .map(([hours, days]) => `${hours} on ${days.map(({ on }) => nameYearlyDay(on, reader)).join(', ')}`)
    .join('\n');
}

function Titled({
  icon,
  title,
  children,
}: {
  icon: GlyphName;
  title: string;
  children: string;
}): ReactElement {
  return (
    <Fact icon={icon}>
      <Text variant="labelLarge">{title}</Text>
      {`\n${children}`}
    </Fact>
  );
}

interface Props {
  room: Schedule;
  today: string;
  /** Without seasons, the usual week is left out unless this asks for it. */
  withWeek?: boolean;
}

/** What comes round every year in a room's hours. */
export function YearOfHours({ room, today, withWeek }: Props): ReactElement {
  const reader = useReader();
  const seasons = allSeasons(room);
  const current = seasonOn(room, today);
  const periods = seasons.map((season) => ({
    name: nameSeason(season, reader),
    week: season.hours,
    now: season === current,
  }));
  if (seasons.length > 0) periods.push({ name: 'The rest of the year', week: room.hours, now: !current });
  else if (withWeek) periods.push({ name: 'Usual hours', week: room.hours, now: false });
  return (
    <>
      {room.holidays?.length ? (
        <Titled icon="calendar-star" title="Holidays">
          {describeHolidays(room.holidays, today, reader)}
        </Titled>
      ) : null}
      {room.monthlyDays?.map((day, index) => (
        <Titled key={index} icon="calendar-sync-outline" title={nameMonthlyDay(day, reader)}>
          {describeHours(day, reader)}
        </Titled>
      ))}
      {periods.map(({ name, week, now }, index) => (
        <Titled key={index} icon="calendar-range-outline" title={now ? `${name} (now)` : name}>
          {describeWeek(week, reader)}
        </Titled>
      ))}
    </>
  );
}
