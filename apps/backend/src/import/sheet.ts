import { stripVTControlCharacters } from 'node:util';
import Papa from 'papaparse';
import { knownColumns, positionsOf, type Column } from './columns';
import { ImportError } from './import-error';
import { plainNumber } from './numbers';

export type Cells = Partial<Record<Column, string>>;

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  /** Only those that hold something. */
  cells: Cells;
  /** It has more cells than the header, so they may be under the wrong headings. */
  overflows: boolean;
}

export interface Sheet {
  rows: Row[];
  unusedHeadings: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_ROWS_ABOVE_HEADER = 50;
const HEADER_SEARCH_CHARACTERS = 256 * 1024;
const PLACE_COLUMNS: Column[] = ['address', 'town', 'postalCode', 'lat', 'coordinates'];
const NUMBER_COLUMNS = new Set<Column>(['lat', 'lng', 'postalCode', 'fee']);
const NOTHING = /^(?:#?n\/a|na|null|nan|none|unknown|tbd|[-–—?]+)$/i;

function tidy(cell: string): string {
  return (
    stripVTControlCharacters(cell)
      .normalize()
      .replace(/[\u200b\ufeff]|(?![\n\t])\p{Cc}/gu, '')
      .replace(/[^\S\n]+/g, ' ')
      .trim()
      // The two ways to make a spreadsheet keep a leading zero.
      .replace(/^="(.*)"$|^'([-+\d][-\d .,()]*)$/, '$1$2')
  );
}

/** The separator and row that give the most known headings. */
function findHeader(text: string): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: 0, columns: new Set<Column>() };
  for (const delimiter of SEPARATORS) {
    const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
    const { data } = Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: MOST_ROWS_ABOVE_HEADER,
    });
    for (const [index, headings] of data.entries()) {
      const columns = knownColumns(headings);
      if (columns.size > best.columns.size) best = { delimiter, index, columns };
    }
  }
  if (!best.columns.has('name') || !PLACE_COLUMNS.some((column) => best.columns.has(column))) {
    throw new ImportError(
      'Found no header row. It needs a "name" column, and "lat" and "lng" or one of "address", "town" and "postalCode".',
    );
  }
  return best;
}

function forEachRecord(
  text: string,
  delimiter: string,
  visit: (cells: string[], line: number) => void,
): void {
  let [line, position] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // A stray quote swallows the rows after it, so skipping one row would not do.
      if (errors.length > 0)
        throw new ImportError(`Line ${line} has a quotation mark that is not closed properly.`);
      visit(data, line);
      for (; position < meta.cursor; position++) if (text[position] === '\n') line++;
    },
  });
}

export function readSheet(typed: string): Sheet {
  const text = typed.replace(/\r\r?\n?/g, '\n');
  if (text.trim() === '') throw new ImportError('The file is empty.');
  const header = findHeader(text);
  const rows: Row[] = [];
  let headings: string[] = [];
  let positions = new Map<Column, number>();
  let index = 0;

  forEachRecord(text, header.delimiter, (record, line) => {
    if (index++ < header.index) return;
    const values = record.map(tidy);
    if (positions.size === 0) [headings, positions] = [values, positionsOf(values, line)];
    const isHeader = headings.every((heading, position) => heading === values[position]);
    if (isHeader || values.every((value) => value === '')) return;
    const cells: Cells = {};
    for (const [column, position] of positions) {
      const value = values[position];
      if (value && !NOTHING.test(value))
        cells[column] = NUMBER_COLUMNS.has(column) ? plainNumber(value) : value;
    }
    rows.push({ line, cells, overflows: values.slice(headings.length).some(Boolean) });
  });

  const used = new Set(positions.values());
  return { rows, unusedHeadings: headings.filter((heading, position) => heading && !used.has(position)) };
}
