import type { ListChoices, ListColumn, ListField } from '@winery-guide/schemas';
import { capitalsMender } from './capitals';
import { cellsOf, type Cells } from './cells';
import { understandColumns, type Column } from './columns/columns';
import { readReference, type Reference } from './export/reference';
import { readTable, type Table } from './files/table';
import { isFlag } from './hours/access';
import { isOfOneDay } from './hours/day-words';
import { hoursGatherer, type WrittenHours } from './hours/gather';
import { ImportError } from './import-error';
import { shortHash, type Part } from './update/marks';

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: Cells;
  hours: WrittenHours;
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

const HOURS_FIELDS = new Set<ListField>(['hours', 'periodHours', 'days', 'open']);

function partsGivenBy(field: ListField, isExport: boolean): Part[] {
  if (field === 'fee') return isExport ? ['fee'] : ['fee', 'feeNote'];
  if (field === 'feeNote') return ['feeNote'];
  if (field === 'exactHours') return ['dates'];
  const givesHours = HOURS_FIELDS.has(field) || isOfOneDay(field) || isFlag(field);
  return givesHours ? (isExport ? ['hours'] : ['hours', 'dates']) : [];
}

function rowsOf(table: Table, columns: Column[]): Row[] {
  const mapped = columns.filter(({ field }) => field !== 'ignore');
  const referenceAt = mapped.find(({ field }) => field === 'guideReference')?.position ?? -1;
  const lastChosen = columns.findLast(({ basis }) => basis === 'choice')?.position ?? 0;
  const width = Math.max(table.headings.length, lastChosen + 1);
  const [hoursOf, mendCapitals] = [hoursGatherer(table.title, columns), capitalsMender(mapped)];
  const parts = new Set(mapped.flatMap(({ field }) => partsGivenBy(field, referenceAt >= 0)));

  return table.rows.map(({ line, values }) => {
    const reference = readReference(values[referenceAt]);
    const cells = reference ? cellsOf(mapped, values, true) : mendCapitals(cellsOf(mapped, values, false));
    const overflows = values.slice(width).some(Boolean);
    return { line, cells, hours: hoursOf(cells, values), parts, reference, overflows };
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
