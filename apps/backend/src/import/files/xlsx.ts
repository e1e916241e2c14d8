import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { ImportError } from '../import-error';
import { checkSize, TOP_ROWS, type Grid } from './grid';

const MOST_UNPACKED_MB = 150;
// Deflate packs at most a thousandfold, so one step cannot run far past the limit.
const STEP_BYTES = 8 * 1024;
const FILLED_CELL = / r=["']([A-Z]+)(\d+)["'][^<>/]{0,80}><[^/]/g;
const LONGEST_CELL_TAG = 120;
/** A spreadsheet holds a time of day as a date before this. */
const FIRST_REAL_DATE = Date.UTC(1904, 0, 2);

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
}

/** A small workbook can unpack to a huge sheet, which the library would read whole. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  const archive = new Unzip((entry) => {
    if (!entry.name.includes('.xml')) return;
    let tail = '';
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      const xml = tail + Buffer.from(chunk).toString('latin1');
      for (const [, column = '', row] of xml.matchAll(FILLED_CELL))
        checkSize(Number(row) - TOP_ROWS, columnNumber(column));
      tail = xml.slice(-LONGEST_CELL_TAG);
      if ((unpacked += chunk.length) > MOST_UNPACKED_MB * 2 ** 20) {
        throw new ImportError(
          `The workbook unpacks to more than the limit of ${MOST_UNPACKED_MB} MB. Save the list's sheet as CSV.`,
        );
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES)
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
}

function textOf(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const written = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
  // Without a leading zero, which would make the 5:00 that someone typed five in the morning.
  return value.getTime() < FIRST_REAL_DATE ? written.slice(11, 16).replace(/^0/, '') : written.slice(0, 10);
}

export async function xlsxGrids(bytes: Buffer): Promise<Grid[]> {
  try {
    checkUnpackedSize(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
      sheet,
      top: data.slice(0, TOP_ROWS).map((values) => values.map(textOf)),
      rows: () => data.map((values, index) => ({ line: index + 1, values: values.map(textOf) })),
    }));
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(
      'This is not an xlsx workbook, or it is damaged. Open it and save it as xlsx or CSV.',
      {
        cause,
      },
    );
  }
}
