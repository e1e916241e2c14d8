import { foldText } from '@winery-guide/rules';
import type { ListChoices, ListColumn, ListField } from '@winery-guide/schemas';
import { quoted, shortened } from '../../quoted';
import { saysNothing } from '../files/cell-text';
import type { Table } from '../files/table';
import { isFlag, isNo } from '../hours/access';
import { guessField } from './guess';
import { withWeekSpelledOut } from './headings';

export interface Column extends ListColumn {
  position: number;
  /** Its first filled cells. */
  cells: string[];
}

type Ranked = Column & { rank: number; written: string };

const CELLS_JUDGED = 200;
const SAMPLES_SHOWN = 3;
const LONGEST_SAMPLE = 60;
const LONGEST_LABEL = 120;
const PLACE_FIELDS: ListField[] = ['address', 'town', 'postalCode', 'lat', 'coordinates'];

/** A, B, … Z, AA, as a spreadsheet names it. */
function lettersOf(position: number): string {
  const letter = String.fromCharCode(65 + (position % 26));
  return position < 26 ? letter : lettersOf(Math.floor(position / 26) - 1) + letter;
}

function filledCells({ rows }: Table, position: number): string[] {
  const cells: string[] = [];
  for (const { values } of rows) {
    const cell = values[position];
    if (cell && (!saysNothing(cell) || isNo(cell)) && cells.push(cell) === CELLS_JUDGED) break;
  }
  return cells;
}

function guessedColumns(table: Table): Ranked[] {
  const width = table.rows.reduce((most, { values }) => Math.max(most, values.length), table.headings.length);
  const headings = withWeekSpelledOut(table.headings);
  const labels = new Set<string>();
  return Array.from({ length: width }, (_, position): Ranked => {
    const written = shortened(headings[position]?.replace(/\s+/g, ' ') ?? '', LONGEST_LABEL);
    let heading = written || `Column ${lettersOf(position)}`;
    for (let nth = 2; labels.has(heading.toLowerCase()); nth++) heading = `${written} (${nth})`;
    labels.add(heading.toLowerCase());
    const cells = filledCells(table, position);
    const samples = [...new Set(cells)]
      .slice(0, SAMPLES_SHOWN)
      .map((cell) => shortened(cell, LONGEST_SAMPLE));
    // Cells past the header's end were most likely pushed there by a stray separator.
    const guess = position < table.headings.length ? guessField(written, cells) : undefined;
    return { heading, written, position, cells, samples, field: 'ignore', basis: 'none', rank: 0, ...guess };
  }).filter(({ written, cells }) => written || cells.length > 0);
}

function mayRepeat({ field, basis }: Column): boolean {
  return (
    isFlag(field) ||
    field === 'ignore' ||
    field === 'periodHours' ||
    (field === 'hours' && basis === 'choice')
  );
}

/** Leaves each field to its surest column, and gives one that has its rival's very heading. */
function settleRivals(columns: Ranked[]): Ranked | undefined {
  const winners = new Map<ListField, Ranked>();
  let shared: Ranked | undefined;
  for (const column of columns.filter((one) => !mayRepeat(one)).toSorted((a, b) => a.rank - b.rank)) {
    const winner = winners.get(column.field);
    if (!winner) winners.set(column.field, column);
    else Object.assign(column, { field: 'ignore', basis: 'none' });
    if (winner?.basis === 'heading' && foldText(winner.written) === foldText(column.written)) shared = column;
  }
  return shared;
}

/** How each column is understood, and what must be put right before rows can be read. */
export function understandColumns(
  table: Table,
  choices: ListChoices['columns'] = {},
): { columns: Column[]; problem?: string } {
  const columns = guessedColumns(table);
  const problems: string[] = [];
  for (const [heading, field] of Object.entries(choices)) {
    const column =
      columns.find((one) => one.heading === heading) ??
      columns.find((one) => foldText(one.heading) === foldText(heading));
    if (column) Object.assign(column, { field, basis: 'choice', rank: -1 });
    else problems.push(`No column is called ${quoted(heading)}.`);
  }
  const shared = settleRivals(columns);
  if (shared)
    problems.push(
      `The file has two columns called ${quoted(shared.written)}. Say what the second, ${quoted(shared.heading)}, holds.`,
    );
  const has = (wanted: ListField): boolean => columns.some(({ field }) => field === wanted);
  if (!has('name')) problems.push('Found no column with the wineries’ names.');
  if (!PLACE_FIELDS.some(has))
    problems.push('Found no column with coordinates, an address, a town or a postal code.');
  return { columns, problem: problems[0] };
}
