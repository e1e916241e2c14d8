import {
  MINUTE_MS,
  NOT_STARTED,
  dayLink,
  doorToDoorMinutes,
  formatDate,
  instantAt,
  isBreak,
  localTime,
  restOfDay,
  type Reader,
} from '@winery-guide/rules';
import type { ShownDay } from '@/hooks/days';
import { shareLink } from '@/lib/device/share';
import { saveDay } from '@/stores/days';

export function linkOf({ day, ground }: ShownDay): string {
  const steps = day.steps.filter(
    (step) => isBreak(step) || (ground.wineries.has(step.id) && !day.skipped.includes(step.id)),
  );
  // The link does not say where the visitor starts from, so its day begins at the first stop.
  const { next } = restOfDay({ ...day, ...NOT_STARTED, steps }, ground, 0);
  const setOut = instantAt(ground.timezone, day.date, day.start);
  const start = localTime(ground.timezone, setOut + doorToDoorMinutes(next?.leg?.drive) * MINUTE_MS);
  return dayLink({ ...day, start, steps });
}

export const titleOf = ({ trail }: ShownDay): string =>
  trail ? `A day on ${trail.name}` : 'A day of wine tasting';

export function shareDay(shown: ShownDay, reader: Reader): Promise<void> {
  const link = linkOf(shown);
  saveDay({ ...shown.day, link });
  return shareLink(`${titleOf(shown)}, ${formatDate(shown.day.date, 'weekdayMonthDay', reader)}`, link);
}
