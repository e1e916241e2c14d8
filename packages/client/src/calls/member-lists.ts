import type { ListDownload, ListFormat, ListReport, ListUpload } from '@winery-guide/schemas';
import type { Send } from '../transport';

/** Ten megabytes on a poor line, and then every address geocoded. */
const TIMEOUT_MS = 300_000;

export interface MemberListCalls {
  /** Imports a list or, with `dryRun`, previews it. Sending one again adds nothing twice. */
  upload(upload: ListUpload): Promise<ListReport>;
  download(format: ListFormat): Promise<ListDownload>;
}

export const memberListCalls = (send: Send): MemberListCalls => ({
  upload: (data) => send('POST', '/member-list', { data, timeout: TIMEOUT_MS }),
  download: (format) => send('GET', '/member-list', { params: { format }, timeout: TIMEOUT_MS }),
});
