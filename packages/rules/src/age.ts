import { LIMITS, calendarDate } from '@winery-guide/schemas';
import { monthNumberOf } from './time/months';

/** Both dates are YYYY-MM-DD. Someone born on 29 February comes of age on 1 March. */
export function isOfAge(birthDate: string, today: string): boolean {
  const comingOfAge = String(Number(birthDate.slice(0, 4)) + LIMITS.minimumAge).padStart(4, '0');
  return comingOfAge.length === 4 && comingOfAge + birthDate.slice(4) <= today;
}

export interface DateParts {
  year: string;
  month: string;
  day: string;
}

const EARLIEST_BIRTH = '1900-01-01';

/** A date of birth as YYYY-MM-DD, or what is wrong with it. */
export function readBirthDate(parts: DateParts, today: string): { date?: string; problem?: string } {
  const [year = '', month = '', day = ''] = [parts.year, parts.month, parts.day].map((part) => part.trim());
  if (!year || !month || !day) return { problem: 'Enter the month, the day and the year' };
  if (!/^\d{4}$/.test(year)) return { problem: 'Enter the year with four digits' };
  const monthNumber = monthNumberOf(month.slice(0, 3)) ?? month;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!calendarDate.safeParse(date).success || date < EARLIEST_BIRTH) return { problem: 'Enter a real date' };
  return date > today ? { problem: 'That date is in the future' } : { date };
}
