import { DAY_FIELDS, type ListChoices, type ListColumn, type ListField } from '@winery-guide/schemas';
import { capitalsMender } from './capitals';
import { understandColumns, type Column } from './columns/columns';
import { periodIn } from './columns/headings';
import { withContactApart } from './contact';
import { readReference, type Reference } from './export/reference';
import { saysNothing } from './files/cell-text';
import { readTable, type Table } from './files/table';
import { isFlag, isNo } from './hours/access';
import { isDayWord, mentionsDays, wordsOf } from './hours/day-words';
import { limitsReader, type Limits } from './hours/limits';
import { sentenceOf, type Sentence } from './hours/sentence';
import { ImportError } from './import-error';
import { plainNumber } from './numbers';
import { shortHash, type Part } from './update/marks';

/** A field that the file has no column for is left out, and an empty cell is "". */
export type Cells = Partial<Record<ListField, string>>;

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: Cells;
  hours: Sentence & Limits;
  /** The parts of a room that the file has columns for. */
  parts: Set<Part>;
  /** Present on a row that an export wrote. */
  reference?: Reference;
  /** It has more cells than the header, so they may be under the wrong headings. */
  overflows: boolean;
}

export interface Sheet {
  /** Tells this list from others, by its headings, when it comes again. */
  key: string;
  columns: ListColumn[];
  /** Why there are no rows until a column is mapped. */
  problem?: string;
  notices: string[];
  rows: Row[];
}

const NUMBER_FIELDS = new Set<ListField>(['lat', 'lng', 'postalCode', 'fee']);
const HOURS_FIELDS = new Set<ListField>(['hours', 'periodHours', 'days', 'open']);
const DATED_WEEKDAY = /\w+day,? (?:\w+\.? \d{1,2}|\d{1,2} \w+),? \d{4}/g;

const isOfOneDay = (field: ListField): boolean => DAY_FIELDS.some((day) => field.startsWith(day));

/** "TBD" under Monday does not say that it is closed, and "None" under Closed says that it never is. */
function isBlank(field: ListField, cell: string): boolean {
  if (isOfOneDay(field) && /^(?:tbd|unknown|\?+)$/i.test(cell)) return false;
  return saysNothing(cell) && !(field === 'closedDays' && isNo(cell));
}

function cellsOf(columns: Column[], values: string[], verbatim: boolean): Cells {
  const cells: Cells = {};
  for (const { field, position } of columns) {
    const value = values[position] ?? '';
    const cell = verbatim
      ? value
      : isBlank(field, value)
        ? ''
        : NUMBER_FIELDS.has(field)
          ? plainNumber(value)
          : value;
    cells[field] = [cells[field], cell].filter(Boolean).join('; ');
  }
  if (cells.address2) cells.address = [cells.address, cells.address2].filter(Boolean).join(', ');
  return verbatim ? cells : withContactApart(cells);
}

/** Whether anything beside the hours themselves speaks of days, so that times alone cannot mean every day. */
function speaksOfDays({ title }: Table, columns: Column[]): boolean {
  const speaks = ({ field, basis, heading, cells }: Column): boolean => {
    if (field === 'periodHours') return wordsOf(heading).some(isDayWord);
    if (basis === 'none') return cells.some(mentionsDays);
    return field === 'days' || field === 'closedDays' || isOfOneDay(field);
  };
  return mentionsDays(title.replace(DATED_WEEKDAY, '')) || columns.some(speaks);
}

function partsGivenBy(field: ListField, isExport: boolean): Part[] {
  if (field === 'fee') return isExport ? ['fee'] : ['fee', 'feeNote'];
  if (field === 'feeNote') return ['feeNote'];
  if (field === 'exactHours') return ['dates'];
  const givesHours = HOURS_FIELDS.has(field) || isOfOneDay(field) || isFlag(field);
  return givesHours ? (isExport ? ['hours'] : ['hours', 'dates']) : [];
}

function rowsOf(table: Table, columns: Column[]): Row[] {
  const mapped = columns.filter(({ field }) => field !== 'ignore');
  const periods = mapped.filter(({ field }) => field === 'periodHours');
  const referenceAt = mapped.find(({ field }) => field === 'guideReference')?.position ?? -1;
  const width = Math.max(
    table.headings.length,
    (columns.findLast(({ basis }) => basis === 'choice')?.position ?? 0) + 1,
  );
  const [limitsOf, mendCapitals] = [limitsReader(columns), capitalsMender(mapped)];
  const parts = new Set(mapped.flatMap(({ field }) => partsGivenBy(field, referenceAt >= 0)));
  const daysMatter = speaksOfDays(table, columns);

  return table.rows.map(({ line, values }) => {
    const reference = readReference(values[referenceAt]);
    const cells = cellsOf(mapped, values, reference !== undefined);
    const sentence = sentenceOf(
      cells,
      periods.flatMap(({ heading, position }) =>
        saysNothing(values[position] ?? '') ? [] : [[periodIn(heading), values[position]!]],
      ),
    );
    const hours = { ...sentence, ...limitsOf(values) };
    if (hours.dayless && (daysMatter || mentionsDays(cells.description ?? '')))
      hours.doubt ??= 'they name no days, and the file speaks of days elsewhere';
    const overflows = values.slice(width).some(Boolean);
    return { line, cells: reference ? cells : mendCapitals(cells), hours, parts, reference, overflows };
  });
}

/** A CSV file or a workbook as rows of known fields. */
export async function readSheet(bytes: Buffer, choices?: ListChoices['columns']): Promise<Sheet> {
  const table = await readTable(bytes);
  const { columns, problem } = understandColumns(table, choices);
  if (!problem && table.rows.length === 0) throw new ImportError('The file has no rows below its header.');
  const rows = problem ? [] : rowsOf(table, columns);
  const unsure = new Set(
    rows.flatMap(({ hours, overflows }) => (hours.text && !overflows ? hours.unsure : [])),
  );
  return {
    key: shortHash(table.headings.toSorted().join()),
    columns: columns.map((column) => {
      const { heading, field, basis, samples } = column;
      return { heading, field, basis: unsure.has(column) ? 'unsure' : basis, samples };
    }),
    problem,
    notices: table.notices,
    rows,
  };
}
