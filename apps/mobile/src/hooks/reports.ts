import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Report, ReportInput, ReportReceipt } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { useConsolePages } from './console';

/** Those of one winery's hours; without one, the administrator's whole queue. */
export function useReports(wineryId?: string): UseInfiniteQueryResult<Report[]> {
  return useConsolePages(['reports', wineryId], (cursor) => api().reports.list({ wineryId, cursor }));
}

export const sendReport = (report: ReportInput): Promise<ReportReceipt> => api().reports.create(report);

export const dismissReport = (id: string): Promise<void> => api().reports.dismiss(id);

export function setReportedHidden(
  { threadId, id }: NonNullable<Report['message']>,
  hidden: boolean,
): Promise<void> {
  return api().threads.setMessageHidden(threadId, id, hidden);
}
