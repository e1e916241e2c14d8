import { MEMBER_LIST_LIMITS } from '@winery-guide/schemas';
import { quoted } from '../../quoted';
import { headerScore } from '../columns/headings';
import { REFERENCE_HEADING } from '../export/reference';
import { ImportError } from '../import-error';
import { tidy, unguarded } from './cell-text';
import { checkSize, type Grid, type GridRow } from './grid';

export interface Table {
  /** The text above the header. */
  title: string;
  headings: string[];
  rows: GridRow[];
  notices: string[];
}

const ZIP_MARK = '504b0304';
const OLD_OR_LOCKED_WORKBOOK_MARK = 'd0cf11e0';

// Each reader is loaded for its own kind of file only.
async function gridsOf(bytes: Buffer): Promise<Grid[]> {
  if (bytes.length === 0) return [];
  const mark = bytes.toString('hex', 0, 4);
  if (mark === OLD_OR_LOCKED_WORKBOOK_MARK) {
    throw new ImportError(
      'This is an old .xls workbook, or one with a password. Open it and save it as xlsx or CSV, without a password.',
    );
  }
  return mark === ZIP_MARK
    ? (await import('./xlsx')).xlsxGrids(bytes)
    : (await import('./csv')).csvGrids(bytes);
}

const filledIn = (values: string[]): number => values.filter((value) => value.trim()).length;

/** The row with the most known headings. Short of two, it is the first row that is wider than a title. */
function headerOf(grid: Grid): { grid: Grid; index: number; known: number; width: number } {
  const top = grid.top.map((values) => values.slice(0, MEMBER_LIST_LIMITS.columns));
  const [scores, widths] = [top.map(headerScore), top.map(filledIn)];
  const [known, widest] = [Math.max(1, ...scores), Math.max(...widths)];
  const index = known > 1 ? scores.indexOf(known) : widths.findIndex((width) => width > widest / 2);
  return { grid, index, known, width: widths[index] ?? 0 };
}

const isSecondHeaderRow = (values: string[]): boolean =>
  filledIn(values) > 1 && values.every((value) => /^(?:opens?|closes?|from|to|)$/i.test(value));

/** "Friday" across "Open" and "Close", as merged cells have it. */
function joinedHeadings(upper: string[], lower: string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) =>
    lower[at] ? `${upper[at] || upper[at - 1] || ''} ${lower[at]}`.trim() : (upper[at] ?? ''),
  );
}

/** Finds the list in a CSV file or a workbook. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const headers = (await gridsOf(bytes)).map(headerOf).filter(({ width }) => width > 0);
  // A workbook's later sheets are more likely former members than a better list.
  const header =
    headers.find(({ grid, known }) => grid.sheet !== undefined && known > 1) ??
    headers.toSorted((a, b) => b.known - a.known || b.width - a.width)[0];
  if (!header) throw new ImportError('The file is empty.');
  if (header.known < 2 && header.grid.top.join().includes('\0'))
    throw new ImportError('This is neither text nor a workbook. Save it as CSV UTF-8 or xlsx.');

  const all = header.grid.rows();
  const [upper = [], lower = []] = all
    .slice(header.index, header.index + 2)
    .map(({ values }) => values.map(tidy));
  const headings = isSecondHeaderRow(lower) ? joinedHeadings(upper, lower) : upper;
  const referenceAt = headings.indexOf(REFERENCE_HEADING);
  const rows = all
    .slice(header.index + (headings === upper ? 1 : 2))
    // What the guide wrote itself comes back as it was.
    .map(({ line, values }) => ({
      line,
      values: values.map((value) => (values[referenceAt] ? unguarded(value.trim()) : tidy(value))),
    }))
    .filter(({ values }) => values.some(Boolean) && headings.some((heading, at) => heading !== values[at]));
  checkSize(rows.length, headings.length);

  const others = headers.flatMap(({ grid }) =>
    grid.sheet && grid !== header.grid ? quoted(grid.sheet) : [],
  );
  return {
    title: all
      .slice(0, header.index)
      .flatMap(({ values }) => values)
      .join(' '),
    headings,
    rows,
    notices:
      others.length > 0
        ? [`Read the sheet ${quoted(header.grid.sheet!)}, and not ${others.join(', ')}.`]
        : [],
  };
}
