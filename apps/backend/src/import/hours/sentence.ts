import { DAY_FIELDS, type DayField } from '@winery-guide/schemas';
import { readHours } from '../../written-hours/read-hours';
import { mightLimitHours } from '../columns/contents';
import { plainNumber } from '../numbers';
import type { Cells } from '../cells';
import { isNo, isYes, mentionsBooking } from './access';
import { isDayWord, wordsOf } from './day-words';

/** A row's hours, gathered from its columns into one text for the reader of written hours. */
export interface Sentence {
  text: string;
  /** The days that a column of their own gives, with which the text must agree. */
  days?: string;
  /** It has times for which no days are given. */
  dayless: boolean;
}

const ALL_YEAR = /^(?:open )?(?:all year|year[- ]?round|all)(?: round)?$/i;
const NEVER_CLOSED = /^(?:open )?(?:daily|every ?day|7 days)$/i;

const nameOf = (day: DayField): string => day[0]!.toUpperCase() + day.slice(1);

/** Keeps a cell's clauses under the days or season that are put before it. */
const asOneClause = (cell: string): string => cell.replace(/,? ?[;\n]\s*/g, ', ');

/** "10:30:00" and "1030" as "10:30", and "17.0" as "17". */
const clockOf = (cell: string): string =>
  plainNumber(cell)
    .replace(/(?<=:\d\d):00|[.,]0$/, '')
    .replace(/^(\d\d?)([0-5]\d)$/, '$1:$2');

function rangeOf(open = '', close = ''): string {
  // "Closed" stands in both cells. So does 0:00 on a closed day, which as a range would be all day.
  if (!open || !close || open.toLowerCase() === close.toLowerCase()) return open || close;
  return `${clockOf(open)}-${clockOf(close)}`;
}

const firstWord = (text: string): string => /^(?:open )?(\p{L}*)/iu.exec(text)![1]!.toLowerCase();

function onDays(days: string | undefined, times: string): string {
  if (!days || days.toLowerCase() === times.toLowerCase()) return times;
  if (mentionsBooking(days) && !wordsOf(days).some(isDayWord)) return `${times}; by appointment only`;
  const first = firstWord(times);
  return isDayWord(first) && first !== 'daily' ? times : `${days} ${times.replace(/^daily:? /i, '')}`;
}

const lacksDays = (times: string): boolean =>
  /\d|noon/i.test(times) && !isDayWord(firstWord(times)) && !readHours(times).namesDays;

/** `periods` are the cells under headings such as "Weekend Hours", each with its heading's days or season. */
export function sentenceOf(cells: Cells, periods: [period: string, cell: string][]): Sentence {
  const byDay = DAY_FIELDS.map((day) => {
    const range = rangeOf(cells[`${day}Open`], cells[`${day}Close`]);
    const own = cells[day] ?? '';
    return { day: nameOf(day), cell: range && (!own || isYes(own)) ? range : own };
  });
  const ticked = byDay.filter(({ cell }) => isYes(cell)).map(({ day }) => day);
  const closed = cells.closedDays && !isNo(cells.closedDays) && !NEVER_CLOSED.test(cells.closedDays);
  const days = cells.days || ticked.join(', ') || undefined;

  let dayless = false;
  const withDays = (times: string, period = ''): string => {
    if (wordsOf(period).some(isDayWord)) return times;
    if (days) return onDays(days, times);
    if (!lacksDays(times)) return times;
    dayless ||= !cells.closedDays;
    return cells.closedDays ? `Daily ${times}` : times;
  };

  const clauses = [
    ...[cells.hours, rangeOf(cells.open, cells.close)].flatMap((times) => (times ? withDays(times) : [])),
    ...periods.map(([period, cell]) => `${period}: ${asOneClause(withDays(cell, period))}`),
    ...byDay.flatMap(({ day, cell }) => {
      if (!cell || isYes(cell) || (isNo(cell) && ticked.length > 0)) return [];
      return `${day}: ${isNo(cell) ? 'closed' : asOneClause(cell)}`;
    }),
  ];
  if (clauses.length === 0 && days) clauses.push(days);
  if (closed) clauses.push(`closed ${asOneClause(cells.closedDays!.replace(/^closed:? /i, ''))}`);

  let text = clauses.join('; ');
  if (text && cells.season && !ALL_YEAR.test(cells.season)) text = `${cells.season}: ${asOneClause(text)}`;
  // An export's note stood beside these hours in the guide. Any other may overrule them.
  if (text && !cells.guideReference && mightLimitHours(cells.hoursNote ?? '')) text += `; ${cells.hoursNote}`;
  return { text, days, dayless };
}
