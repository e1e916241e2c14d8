import { listFieldSchema, type ListField } from '@winery-guide/schemas';
import { meaningOf } from '../import/columns/headings';
import { readBytes } from '../import/files/read-bytes';
import { ImportError } from '../import/import-error';
import { importList } from '../import/import-list';
import { showProgress } from '../import/progress';
import { reportOf, type ReportOptions } from '../import/report';
import { readSheet, type Sheet } from '../import/sheet';
import { quoted } from '../quoted';
import { openServices } from '../services';

const DISMISSING = /^(?:none|skip|-|)$/i;

/** "HEADING=FIELD". A field may also go by any heading that it is known under, such as "zip". */
function readChoice(typed: string): [string, ListField] {
  const [, heading, name = ''] = /^(.+)=(.*)$/s.exec(typed) ?? [];
  if (!heading) throw new ImportError(`--column takes HEADING=FIELD, not ${quoted(typed)}.`);
  const field = DISMISSING.test(name.trim()) ? 'ignore' : meaningOf(name)?.field;
  if (!field)
    throw new ImportError(
      `${quoted(name)} is not a field. The fields are: ${listFieldSchema.options.join(', ')}.`,
    );
  return [heading.trim(), field];
}

function refusalOf({ problem, columns }: Sheet): ImportError {
  const seen = columns.map(({ heading }) => JSON.stringify(heading)).join(', ');
  return new ImportError(
    `${problem}\nThe headings are: ${seen}.\n` +
      `Say what a column holds with --column HEADING=FIELD, such as --column "Estate=name". The field "ignore" leaves one out.`,
  );
}

export async function importCommand(
  file: string,
  options: ReportOptions & { column?: string[] },
): Promise<void> {
  const columns = Object.fromEntries(options.column?.map(readChoice) ?? []);
  const sheet = await readSheet(await readBytes(file), columns);
  if (sheet.problem) throw refusalOf(sheet);
  const services = await openServices();
  try {
    const report = await importList(services, sheet, options, showProgress(process.stderr));
    console.log(reportOf(report, options));
    if (report.rows.every(({ outcome }) => outcome === 'skipped'))
      throw new ImportError('No row could be used.');
  } finally {
    await services.close();
  }
}
