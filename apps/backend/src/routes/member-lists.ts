import {
  listDownloadSchema,
  listFormatSchema,
  listReportSchema,
  listUploadSchema,
} from '@winery-guide/schemas';
import * as z from 'zod';
import { downloadList, importUpload } from '../controllers/member-lists';
import type { Routes } from './route';

/** The largest file in base64, with room for its columns. */
const MOST_BODY_BYTES = 14 * 1024 * 1024;

export const memberListRoutes: Routes = (route, services) => {
  route(
    'POST /member-list',
    {
      summary: 'Import a CSV or xlsx member list of up to 10 MB, or preview it',
      access: 'admin',
      body: listUploadSchema,
      mostBodyBytes: MOST_BODY_BYTES,
      returns: listReportSchema,
    },
    ({ body }) => importUpload(services, body),
  );

  route(
    'GET /member-list',
    {
      summary: 'Every winery, as a sheet that can be imported again',
      access: 'admin',
      query: z.object({ format: listFormatSchema.optional() }),
      returns: listDownloadSchema,
    },
    ({ query }) => downloadList(services, query.format ?? 'csv'),
  );
};
