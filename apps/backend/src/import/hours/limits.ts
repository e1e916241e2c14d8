import { quoted } from '../../quoted';
import type { Column } from '../columns/columns';
import { mightLimitHours } from '../columns/contents';
import { headingMightLimitHours } from '../columns/guess';
import { saysNothing, saysUnknown } from '../files/cell-text';
import { ACCESSES, adviceIn, isFlag, isNo, readAccess, type Access, type FlagField } from './access';

/** What the columns around a row's hours say of them. */
export interface Limits {
  access?: Access;
  advice?: string;
  /** Why its hours cannot be trusted. */
  doubt?: string;
  /** The columns behind that doubt that nobody has mapped or dismissed. */
  unsure: Column[];
}

/** In a column of ticks that opens rooms, a blank may be a no. */
function blankMayClose({ field, cells }: Column & { field: FlagField }): boolean {
  const opensRooms = readAccess(field, 'yes') === 'public';
  return opensRooms && cells.length > 0 && cells.every((cell) => readAccess(field, cell) === 'public');
}

export function limitsReader(columns: Column[]): (values: string[]) => Limits {
  const flags = columns.filter((column): column is Column & { field: FlagField } => isFlag(column.field));
  const ticked = new Set(flags.filter(blankMayClose));
  const unmapped = columns.filter(({ basis }) => basis === 'none');
  const suspect = new Set(unmapped.filter(({ heading, cells }) => headingMightLimitHours(heading, cells)));

  return (values) => {
    const unsure = unmapped.filter(
      (column) => suspect.has(column) || mightLimitHours(values[column.position] ?? ''),
    );
    const limits: Limits = { unsure };
    if (unsure[0]) limits.doubt = `the column ${quoted(unsure[0].heading)} might limit them`;
    for (const column of flags) {
      const cell = values[column.position] ?? '';
      if (saysNothing(cell) && !isNo(cell) && !saysUnknown(cell)) {
        if (ticked.has(column)) limits.doubt ??= `${quoted(column.heading)} is empty`;
        continue;
      }
      const access = readAccess(column.field, cell);
      if (!access) limits.doubt ??= `${quoted(cell)} under ${quoted(column.heading)} is not understood`;
      else if (ACCESSES.indexOf(access) >= ACCESSES.indexOf(limits.access ?? 'public'))
        limits.access = access;
      if (access === 'public') limits.advice ??= adviceIn(cell);
    }
    return limits;
  };
}
