import {
  formatDateNear,
  formatTime,
  formatZonedTime,
  localDate,
  localTime,
  type Reader,
} from '@winery-guide/rules';
import type { Wine, WineryEvent } from '@winery-guide/schemas';
import { dotted } from '@/lib/wording';

export const wineKindNames: Record<Wine['type'], string> = {
  red: 'Red',
  white: 'White',
  rosé: 'Rosé',
  sparkling: 'Sparkling',
  dessert: 'Dessert',
  other: 'Other',
};

/** "2024 · White · 12.5% ABV". */
export function describeWine({ vintage, type, abv }: Wine): string {
  return dotted(vintage?.toString(), wineKindNames[type], `${abv}% ABV`);
}

/** "Sat, Jan 9, 6 PM – 9 PM", in the event's own zone. */
export function describeEventTime(
  { startsAt, endsAt, timezone }: WineryEvent,
  now: number,
  reader: Reader,
): string {
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
  const day = (instant: number): string =>
    `${formatDateNear(localDate(timezone, instant), localDate(timezone, now), 'weekdayMonthDay', reader)}, `;
  const endDay = day(end) === day(start) ? '' : day(end);
  return `${day(start)}${formatTime(localTime(timezone, start), reader)} – ${endDay}${formatZonedTime(timezone, end, reader)}`;
}
