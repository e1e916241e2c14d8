import { readText } from '../import/file';
import { ImportError } from '../import/import-error';
import { importRows } from '../import/import-rows';
import { showProgress } from '../import/progress';
import { reportOf, type ImportOptions } from '../import/report';
import { readSheet } from '../import/sheet';
import { openServices } from '../services';

export async function importCommand(file: string, options: ImportOptions): Promise<void> {
  const { rows, unusedHeadings } = readSheet(await readText(file));
  if (rows.length === 0) throw new ImportError('The file has no rows below its header.');
  const services = await openServices();
  try {
    const plan = await importRows(services, rows, options, showProgress(process.stderr));
    console.log(reportOf(plan, unusedHeadings, options));
    if (plan.wineries.length === 0 && !plan.remarks.some(({ kind }) => kind === 'known')) {
      throw new ImportError('No row could be used.');
    }
  } finally {
    await services.close();
  }
}
