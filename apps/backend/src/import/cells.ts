import type { ListField } from '@winery-guide/schemas';
import type { Column } from './columns/columns';
import { withContactApart } from './contact';
import { saysNothing, saysUnknown } from './files/cell-text';
import { isNo } from './hours/access';
import { isOfOneDay } from './hours/day-words';
import { plainNumber } from './numbers';

/** A field that the file has no column for is left out, and an empty cell is "". */
export type Cells = Partial<Record<ListField, string>>;

const NUMBER_FIELDS = new Set<ListField>(['lat', 'lng', 'postalCode', 'fee']);

function cellOf(field: ListField, value: string): string {
  // "TBD" under Monday does not say that it is closed, and "None" under Closed says that it never is.
  const matters = isOfOneDay(field) ? saysUnknown(value) : field === 'closedDays' && isNo(value);
  if (saysNothing(value) && !matters) return '';
  return NUMBER_FIELDS.has(field) ? plainNumber(value) : value;
}

/** A row's values by field. Those that an export wrote are taken `verbatim`. */
export function cellsOf(columns: Column[], values: string[], verbatim: boolean): Cells {
  const cells: Cells = {};
  for (const { field, position } of columns) {
    const value = values[position] ?? '';
    const cell = verbatim ? value : cellOf(field, value);
    cells[field] = cells[field] && cell ? `${cells[field]}; ${cell}` : cells[field] || cell;
  }
  if (cells.address2) cells.address = [cells.address, cells.address2].filter(Boolean).join(', ');
  return verbatim ? cells : withContactApart(cells);
}
