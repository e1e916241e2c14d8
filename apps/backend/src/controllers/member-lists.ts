import type { ListFormat, ListUpload } from '@winery-guide/schemas';
import { Mutex } from 'async-mutex';
import { fork, type ChildProcess } from 'node:child_process';
import type { Job, JobAnswer } from '../import/job';
import { MEMBER_LIST_JOB } from '../paths';
import { invalid } from '../refusal';
import type { Services } from '../services';

/** Long enough to map a column or read a preview without waiting for a new process each time. */
const IDLE_MS = 120_000;

const oneAtATime = new Mutex();
let helper: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;

function startHelper(): ChildProcess {
  const execArgv = MEMBER_LIST_JOB.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = fork(MEMBER_LIST_JOB, { execArgv, serialization: 'advanced' });
  // The request that waits for it keeps the server alive, and an idle one must not.
  child.unref();
  child.channel?.unref();
  return child;
}

function ask(child: ChildProcess, job: Job): Promise<JobAnswer> {
  return new Promise<JobAnswer>((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    child.once('exit', (code, signal) =>
      reject(new Error(`The member list process ended with ${signal ?? code}`)),
    );
    child.send(job);
  }).finally(() => ['message', 'error', 'exit'].forEach((event) => child.removeAllListeners(event)));
}

/** A large list takes seconds and much memory. In a process of its own, it costs the server's readers neither. */
function runJob(job: Job): Promise<Buffer> {
  return oneAtATime.runExclusive(async () => {
    clearTimeout(idle);
    const child = (helper = helper?.connected ? helper : startHelper());
    const answer = await ask(child, job);
    idle = setTimeout(() => child.connected && child.disconnect(), IDLE_MS).unref();
    if ('refusal' in answer) throw invalid('data', answer.refusal);
    if ('fault' in answer) throw answer.fault;
    return Buffer.from(answer.json.buffer, answer.json.byteOffset, answer.json.length);
  });
}

/** A `ListReport`, as JSON. */
export async function importUpload({ settings, catalog }: Services, upload: ListUpload): Promise<Buffer> {
  const report = await runJob({ settings, upload });
  await catalog.catchUp();
  return report;
}

/** A `ListDownload`, as JSON. */
export function downloadList({ settings }: Services, format: ListFormat): Promise<Buffer> {
  return runJob({ settings, format });
}
