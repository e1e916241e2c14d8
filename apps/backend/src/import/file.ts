import { LIMITS } from '@winery-guide/schemas';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ImportError } from './import-error';

const ENCODINGS = new Set(['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ASCII', 'windows-1252', 'ISO-8859-1']);
// The first bytes of .xlsx, .ods and .numbers files, and of .xls files.
const WORKBOOK_MARKS = ['504b0304', 'd0cf11e0'];

export function decode(bytes: Buffer): string {
  if (WORKBOOK_MARKS.includes(bytes.toString('hex', 0, 4))) {
    throw new ImportError('This is a workbook, not a CSV file. Open it and choose Save As, CSV.');
  }
  const encoding = analyse(bytes).find(({ name }) => ENCODINGS.has(name))?.name;
  if (!encoding) throw new ImportError('This is not a text file. Save it as CSV UTF-8.');
  return iconv.decode(bytes, encoding);
}

export async function readText(path: string): Promise<string> {
  // Reading one byte past the limit also bounds a pipe, which has no size to check.
  const bytes = await buffer(createReadStream(path, { end: LIMITS.importBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new ImportError(
        `Cannot read ${path}: ${error.code === 'ENOENT' ? 'no such file' : error.message}`,
      );
    },
  );
  if (bytes.length > LIMITS.importBytes) {
    throw new ImportError(
      `The file is larger than the limit of ${LIMITS.importBytes / 2 ** 20} MB. Split it in parts.`,
    );
  }
  return decode(bytes);
}
