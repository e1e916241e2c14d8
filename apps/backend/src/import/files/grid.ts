import { MEMBER_LIST_LIMITS } from '@winery-guide/schemas';
import { ImportError } from '../import-error';

export interface GridRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  values: string[];
}

/** One way to see a file as rows: a workbook's sheet, or text cut at one separator. */
export interface Grid {
  sheet?: string;
  /** The first rows, among which the header is sought. */
  top: string[][];
  rows(): GridRow[];
}

export const TOP_ROWS = 50;

export function checkSize(rows: number, columns: number): void {
  if (rows > MEMBER_LIST_LIMITS.rows) {
    const limit = MEMBER_LIST_LIMITS.rows.toLocaleString('en-US');
    throw new ImportError(`The file has more rows than the limit of ${limit}. Split it in parts.`);
  }
  if (columns > MEMBER_LIST_LIMITS.columns) {
    throw new ImportError(
      `The file has more columns than the limit of ${MEMBER_LIST_LIMITS.columns}. Delete those that are not needed.`,
    );
  }
}
