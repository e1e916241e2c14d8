import { MINUTE_MS } from '@winery-guide/rules';
import {
  pageOf,
  reportInputSchema,
  reportQuerySchema,
  reportReceiptSchema,
  reportSchema,
} from '@winery-guide/schemas';
import { listReports } from '../controllers/report-views';
import { addReport, dismissReport } from '../controllers/reports';
import { clientAddress, RateLimit } from '../middleware/rate-limit';
import type { Routes } from './route';

/** Enough for a tour group that finds the door locked. */
const REPORTS_A_MINUTE = 20;

export const reportRoutes: Routes = (route, services) => {
  const limit = new RateLimit(REPORTS_A_MINUTE, MINUTE_MS, 'Too many reports. Try again in a minute.');
  const listing = { query: reportQuerySchema, returns: pageOf(reportSchema) };

  route(
    'POST /reports',
    {
      summary: "Report a winery's hours, or a message in one of the caller's threads",
      access: 'anyone',
      body: reportInputSchema,
      returns: reportReceiptSchema,
      creates: true,
    },
    ({ caller, body, context }) => {
      limit.count(clientAddress(context, services.settings.TRUST_PROXY));
      return addReport(services, caller, body);
    },
  );

  route('GET /reports', { ...listing, summary: 'Open reports, newest first', access: 'admin' }, ({ query }) =>
    listReports(services.db, query),
  );

  route(
    'GET /wineries/{wineryId}/reports',
    { ...listing, summary: "Open reports of a winery's hours", access: 'wineryStaff' },
    ({ params, query }) => listReports(services.db, query, params.wineryId),
  );

  route(
    'DELETE /reports/{reportId}',
    { summary: 'Dismiss a report that the caller can read', access: 'signedIn' },
    ({ caller, params }) => dismissReport(services, caller, params.reportId),
  );
};
