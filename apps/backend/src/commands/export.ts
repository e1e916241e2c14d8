import { listFormatSchema } from '@winery-guide/schemas';
import { statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { openDatabase } from '../database/open';
import { exportList } from '../import/export/export-list';
import { REFERENCE_HEADING } from '../import/export/reference';
import { readBytes } from '../import/files/read-bytes';
import { readTable } from '../import/files/table';
import { readSettings } from '../settings';

/** An earlier export may be replaced, but not the association's own list. */
async function mayWriteOver(file: string): Promise<boolean> {
  if (!statSync(file, { throwIfNoEntry: false })?.size) return true;
  const table = await readBytes(file)
    .then(readTable)
    .catch(() => undefined);
  return table?.headings.includes(REFERENCE_HEADING) ?? false;
}

export async function exportCommand(file: string): Promise<void> {
  const format = listFormatSchema.safeParse(extname(file).slice(1).toLowerCase()).data;
  if (!format) throw new Error('End the file’s name in .csv or .xlsx, to say which to write.');
  if (!(await mayWriteOver(file)))
    throw new Error(`${file} already exists, and is not an export. Choose another name.`);
  const db = await openDatabase(readSettings());
  const { wineries, bytes } = await exportList(db, format).finally(() => db.destroy());
  // It holds contact addresses and drafts.
  await writeFile(file, bytes, { mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot write ${file}: ${error.code === 'ENOENT' ? 'no such folder' : error.message}`);
  });
  console.log(`Exported ${wineries} ${wineries === 1 ? 'winery' : 'wineries'} to ${file}.`);
}
