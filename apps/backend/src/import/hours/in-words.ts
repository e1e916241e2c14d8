import {
  allSeasons,
  describeHours,
  formatDate,
  formatWeekday,
  nameMonthlyDay,
  nameSeason,
  nameYearlyDay,
  type Reader,
} from '@winery-guide/rules';
import type { DayHours, Hours, Schedule } from '@winery-guide/schemas';

// The language of the reader of written hours.
const ENGLISH: Reader = { locale: 'en-US', timezone: 'UTC', uses24HourClock: false };
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const DAY_NAMES = MONDAY_FIRST.map((day) => formatWeekday(day, 'weekday', ENGLISH));

function dayInWords(hours: Hours): string {
  if (!hours.open) return describeHours(hours, ENGLISH).toLowerCase();
  const times = describeHours({ ...hours, byAppointment: false }, ENGLISH).replace('Open ', '');
  return hours.byAppointment ? `by appointment ${times}` : times;
}

/** Runs of like days, without the closed ones. */
function weekInWords(week: DayHours[]): string[] {
  const days = MONDAY_FIRST.map((wanted) => dayInWords(week.find(({ day }) => day === wanted) ?? {}));
  return days.flatMap((words, first) => {
    if (words === 'closed' || words === days[first - 1]) return [];
    let last = first;
    while (days[last + 1] === words) last++;
    const run = first === last ? DAY_NAMES[first] : `${DAY_NAMES[first]}–${DAY_NAMES[last]}`;
    return `${last - first === 6 ? 'Daily' : run} ${words}`;
  });
}

/** What holds every year, a clause to a line. */
export function hoursInWords(schedule: Schedule): string[] {
  const seasons = allSeasons(schedule).map(
    (season) => `${nameSeason(season, ENGLISH)}: ${weekInWords(season.hours).join(', ') || 'closed'}`,
  );
  const week = weekInWords(schedule.hours);
  return [
    ...seasons,
    ...(seasons.length > 0 ? [`Rest of the year: ${week.join(', ') || 'closed'}`] : week),
    ...(schedule.monthlyDays ?? []).map((day) => `${nameMonthlyDay(day, ENGLISH)} ${dayInWords(day)}`),
    ...(schedule.holidays ?? []).map((day) => `${nameYearlyDay(day.on, ENGLISH)} ${dayInWords(day)}`),
  ];
}

export function datesInWords({ closedDates, dateHours }: Schedule): string[] {
  const dates = [...closedDates.map((date) => ({ date })), ...(dateHours ?? [])];
  return dates.map(({ date, ...hours }) => `${formatDate(date, 'full', ENGLISH)} ${dayInWords(hours)}`);
}
