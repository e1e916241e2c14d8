import {
  allSeasons,
  daysOfSeason,
  describeHours,
  formatDate,
  formatWeekday,
  looksLikeSlip,
  nameMonthlyDay,
  nameSeason,
  nameYearlyDay,
  seasonLooksReversed,
  type Reader,
} from '@winery-guide/rules';
import type { DayHours, Hours, Schedule } from '@winery-guide/schemas';
import { ask } from '@/stores/question';
import { MONDAY_FIRST, dayOf, grouped } from './describe-week';

export const MAY_BE_A_SLIP = 'AM and PM may be mixed up. Visitors would see you as open at night.';

/** A line for each set of doubtful hours: "Mon, Tue: 11 AM – 5 AM". */
function slipsInWeek(week: DayHours[], reader: Reader): string[] {
  const slips = MONDAY_FIRST.map((day) => dayOf(week, day)).filter(looksLikeSlip);
  return grouped(slips, (hours) => describeHours(hours, reader)).map(([hours, days]) => {
    const names = days.map(({ day }) => formatWeekday(day, 'weekday', reader));
    return `${days.length === 7 ? 'Every day' : names.join(', ')}: ${hours}`;
  });
}

function slipsIn(room: Schedule, reader: Reader): string[] {
  const among = <T extends Hours>(days: T[] | null | undefined, nameOf: (day: T) => string): string[] =>
    (days ?? []).filter(looksLikeSlip).map((day) => `${nameOf(day)}: ${describeHours(day, reader)}`);
  return [
    ...slipsInWeek(room.hours, reader),
    ...allSeasons(room).flatMap((season) =>
      slipsInWeek(season.hours, reader).map((slip) => `${nameSeason(season, reader)}, ${slip}`),
    ),
    ...among(room.holidays, ({ on }) => nameYearlyDay(on, reader)),
    ...among(room.monthlyDays, (day) => nameMonthlyDay(day, reader)),
    ...among(room.dateHours, ({ date }) => formatDate(date, 'full', reader)),
  ];
}

/** Asks before hours that are usually an am/pm slip, or a season that may be back to front, are saved. */
export async function confirmHours(room: Schedule, reader: Reader): Promise<boolean> {
  const slips = slipsIn(room, reader);
  const doubts = allSeasons(room)
    .filter(seasonLooksReversed)
    .map(
      (season) =>
        `${nameSeason(season, reader)} runs into the next year, for about ${Math.round(daysOfSeason(season).length / 30.5)} months. Its first and last days may be the wrong way round.`,
    );
  if (slips.length > 0) doubts.unshift(slips.join('\n'), MAY_BE_A_SLIP);
  if (doubts.length === 0) return true;
  return ask({
    title: 'Are these hours right?',
    message: doubts.join('\n\n'),
    action: 'Save anyway',
    dismissal: 'Change them',
  });
}
