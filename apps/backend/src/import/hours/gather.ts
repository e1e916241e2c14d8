import { quoted } from '../../quoted';
import type { Cells } from '../cells';
import type { Column } from '../columns/columns';
import { periodIn } from '../columns/headings';
import { saysNothing, saysUnknown } from '../files/cell-text';
import { limitSaidIn, mentionsBooking } from './access';
import { isDayWord, isOfOneDay, mentionsDays, wordsOf } from './day-words';
import { limitsReader, type Limits } from './limits';
import { sentenceOf, type Sentence } from './sentence';

/** A row's hours as written, with what the rest of the file says of them. */
export type WrittenHours = Sentence & Limits;

function speaksOfDays({ field, basis, heading, cells }: Column): boolean {
  if (field === 'periodHours') return wordsOf(heading).some(isDayWord);
  if (basis === 'none') return cells.some(mentionsDays);
  return field === 'days' || field === 'closedDays' || isOfOneDay(field);
}

/** `title` is the text above the header. */
export function hoursGatherer(
  title: string,
  columns: Column[],
): (cells: Cells, values: string[]) => WrittenHours {
  const periodColumns = columns.filter(({ field }) => field === 'periodHours');
  const limitsOf = limitsReader(columns);
  const daysMatter = mentionsDays(title) || columns.some(speaksOfDays);
  const limitInTitle = limitSaidIn(title);

  function doubtFromText({ name, tags, description = '' }: Cells, hours: WrittenHours): string | undefined {
    if (hours.dayless && (daysMatter || mentionsDays(description)))
      return 'they name no days, and the file speaks of days elsewhere';
    const said = limitInTitle ?? limitSaidIn([name, tags, description].join('\n'));
    const heeded =
      said && mentionsBooking(said) && (hours.access === 'appointment' || mentionsBooking(hours.text));
    return said && !heeded ? `the file also says ${quoted(said)}` : undefined;
  }

  return (cells, values) => {
    const periods = periodColumns.flatMap(({ heading, position }): [string, string][] => {
      const cell = values[position] ?? '';
      return saysNothing(cell) && !saysUnknown(cell) ? [] : [[periodIn(heading), cell]];
    });
    const hours = { ...sentenceOf(cells, periods), ...limitsOf(values) };
    // An export's texts stood beside these hours in the guide.
    if (hours.text && !cells.guideReference) hours.doubt ??= doubtFromText(cells, hours);
    return hours;
  };
}
