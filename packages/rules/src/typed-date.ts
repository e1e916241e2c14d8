import { calendarDate } from '@winery-guide/schemas';
import { addDays } from './time/calendar';
import { monthNumberOf } from './time/months';

/** A date, or what is wrong with the text. */
export type DateReading = { date: string; problem?: undefined } | { date?: undefined; problem: string };

const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/;
const LEAP_YEAR = '2000';
const YEARS_BETWEEN_LEAP_DAYS = 8;
const RECENT_DAYS = 30;
const UNREAD = 'Enter a date, such as May 14';

/** The month and day as MM-DD, which need not exist, and the year where there is one. */
function readParts(typed: string): { monthDay: string; year?: string } | { problem: string } {
  const plain = typed
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)|\bof\b/g, '$1');
  const words = plain.match(/\d+|\p{L}+/gu) ?? [];
  const year = words.find((word) => /^[12]\d{3}$/.test(word));
  const rest = words.filter((word) => word !== year);
  if (rest.length === 3 && !year && /^\d\d$/.test(rest[2] ?? '')) {
    return { problem: 'Enter the year with four digits' };
  }
  const named = rest.map(monthNumberOf);
  const [first, second] = rest.map((word, index) => named[index] || Number(word));
  if (rest.length !== 2 || !first || !second || (named[0] && named[1])) return { problem: UNREAD };

  const monthFirst = named[0] || (!named[1] && (words[0] === year || second > 12 || first === second));
  if (!monthFirst && !named[1] && first <= 12) {
    return { problem: 'The day and month could be either way round. Name the month, as in May 14' };
  }
  const parts = monthFirst ? [first, second] : [second, first];
  return { monthDay: parts.map((part) => String(part).padStart(2, '0')).join('-'), year };
}

function firstReal(years: (string | number)[], monthDay: string): DateReading {
  const date = years.map((year) => `${year}-${monthDay}`).find((day) => calendarDate.safeParse(day).success);
  return date ? { date } : { problem: 'Enter a real date' };
}

/**
 * "2027-05-14", "May 14, 2027", "14th May" or "14/5/2027", as YYYY-MM-DD.
 * Without a year, it is the next such day after `from`, unless one has only just passed.
 */
export function readDate(typed: string, from: string): DateReading {
  const parts = readParts(typed);
  if ('problem' in parts) return parts;
  const { year, monthDay } = parts;
  const earliest = addDays(from, -RECENT_DAYS);
  const soonest = Number(earliest.slice(0, 4)) + Number(monthDay < earliest.slice(5));
  const coming = Array.from({ length: YEARS_BETWEEN_LEAP_DAYS }, (_, ahead) => soonest + ahead);
  return firstReal(year ? [year] : coming, monthDay);
}

/** A day that comes round every year, as MM-DD. */
export function readMonthDay(typed: string): DateReading {
  const parts = readParts(typed);
  if ('problem' in parts) return parts;
  if (parts.year) return { problem: 'This comes round every year, so leave the year out' };
  const reading = firstReal([LEAP_YEAR], parts.monthDay);
  return reading.date ? { date: parts.monthDay } : reading;
}
