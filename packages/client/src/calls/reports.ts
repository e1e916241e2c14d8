import type { Page, Report, ReportInput, ReportQuery, ReportReceipt } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface ReportCalls {
  create(report: ReportInput): Promise<ReportReceipt>;
  /** Every open report, for an administrator; or those of one winery's hours. */
  list(query?: ReportQuery & { wineryId?: string }): Promise<Page<Report>>;
  dismiss(id: string): Promise<void>;
}

export const reportCalls = (send: Send): ReportCalls => ({
  create: (data) => send('POST', '/reports', { data }),
  list: ({ wineryId, ...params } = {}) =>
    send('GET', wineryId ? path`/wineries/${wineryId}/reports` : '/reports', { params }),
  dismiss: (id) => send('DELETE', path`/reports/${id}`),
});
