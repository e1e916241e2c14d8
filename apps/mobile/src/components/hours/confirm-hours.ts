import {
  describeHours,
  formatMonthDay,
  formatWeekday,
  looksLikeSlip,
  type Reader,
} from '@winery-guide/rules';
import type { DayHours, Schedule } from '@winery-guide/schemas';
import { ask } from '@/stores/question';
import { MONDAY_FIRST, dayOf, spanOf } from './describe-week';

/** A line for each set of doubtful hours: "Mon, Tue: 11 AM – 5 AM". */
function slipsIn(week: DayHours[], reader: Reader): string[] {
  const daysByHours = new Map<string, string[]>();
  for (const hours of MONDAY_FIRST.map((day) => dayOf(week, day)).filter(looksLikeSlip)) {
    const text = describeHours(hours, reader);
    daysByHours.set(text, [...(daysByHours.get(text) ?? []), formatWeekday(hours.day, 'weekday', reader)]);
  }
  return [...daysByHours].map(
    ([text, days]) => `${days.length === 7 ? 'Every day' : days.join(', ')}: ${text}`,
  );
}

/** Asks before hours that are usually an am/pm slip are saved. */
export async function confirmHours({ hours, seasons }: Schedule, reader: Reader): Promise<boolean> {
  const slips = slipsIn(hours, reader);
  for (const { from, to, hours: week } of seasons ?? []) {
    const season = spanOf(formatMonthDay(from, reader), formatMonthDay(to, reader));
    slips.push(...slipsIn(week, reader).map((slip) => `${season}, ${slip}`));
  }
  if (slips.length === 0) return true;
  return ask({
    title: 'Are these hours right?',
    message: `${slips.join('\n')}\n\nAM and PM may be mixed up. Visitors would see you as open at night.`,
    action: 'Save anyway',
    dismissal: 'Change them',
  });
}
