import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ImportError } from '../import-error';
import { checkSize, TOP_ROWS, type Grid, type GridRow } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 256 * 1024;

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252'],
    maxBytes: bytes.length,
  });
  return legacyHookDecode(bytes, encoding ?? undefined);
}

function rowsOf(text: string, delimiter: string): GridRow[] {
  const rows: GridRow[] = [];
  let [line, position] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Its fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step({ data, errors, meta }) {
      // A stray quote swallows the rows after it, so skipping one row would not do.
      if (errors.length > 0)
        throw new ImportError(`Line ${line} has a quotation mark that is not closed properly.`);
      const values = data.slice(0, data.findLastIndex((value) => value.trim()) + 1);
      if (values.length > 0 || rows.length < TOP_ROWS) rows.push({ line, values });
      checkSize(rows.length - TOP_ROWS, values.length);
      for (; position < meta.cursor; position++) if (text[position] === '\n') line++;
    },
  });
  return rows;
}

export function csvGrids(bytes: Buffer): Grid[] {
  const text = decode(bytes).replace(/\r\r?\n?/g, '\n');
  const start = text.slice(0, TOP_CHARACTERS);
  return SEPARATORS.map((delimiter) => ({
    top: Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: TOP_ROWS }).data,
    rows: () => rowsOf(text, delimiter),
  }));
}
