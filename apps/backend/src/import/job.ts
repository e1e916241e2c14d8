// The far end of `runJob`: a process of its own, started by the server.
import type { ListFormat, ListUpload } from '@winery-guide/schemas';
import { openServices, type Services } from '../services';
import type { Settings } from '../settings';
import { exportList } from './export/export-list';
import { ImportError } from './import-error';
import { importList } from './import-list';
import { readSheet } from './sheet';

export type Job = { settings: Settings } & ({ upload: ListUpload } | { format: ListFormat });
/** The reply is JSON already, which the server then only passes on. */
export type JobAnswer = { json: Uint8Array } | { refusal: string } | { fault: unknown };

async function replyTo(services: Services, job: Job): Promise<unknown> {
  if ('format' in job) {
    const { wineries, bytes } = await exportList(services.db, job.format);
    return { wineries, data: bytes.toString('base64') };
  }
  const { data, ...choices } = job.upload;
  const sheet = await readSheet(Buffer.from(data, 'base64'), choices.columns);
  if (sheet.problem && !choices.dryRun) throw new ImportError(sheet.problem);
  return importList(services, sheet, choices);
}

async function answer(job: Job): Promise<JobAnswer> {
  try {
    const services = await openServices(job.settings);
    const reply = await replyTo(services, job).finally(() => services.close());
    return { json: Buffer.from(JSON.stringify(reply)) };
  } catch (fault) {
    return fault instanceof ImportError ? { refusal: fault.message } : { fault };
  }
}

process.on('message', async (job: Job) => process.send?.(await answer(job)));
process.on('disconnect', () => process.exit());
