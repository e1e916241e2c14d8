import { bulkPublishSchema, managedQuerySchema, managedWinerySchema, pageOf } from '@winery-guide/schemas';
import * as z from 'zod';
import { listManaged, publishMany } from '../controllers/managed-wineries';
import type { Routes } from './route';

export const managedWineryRoutes: Routes = (route, services) => {
  route(
    'GET /managed-wineries',
    {
      summary: "The caller's wineries, drafts included; for an administrator, all",
      access: 'staff',
      query: managedQuerySchema,
      returns: pageOf(managedWinerySchema),
    },
    ({ caller, query }) => listManaged(services.db, caller, query),
  );

  route(
    'POST /managed-wineries/publish',
    {
      summary: 'Publish many drafts',
      access: 'admin',
      body: bulkPublishSchema,
      returns: z.object({ published: z.int() }),
    },
    ({ body }) => publishMany(services, body),
  );
};
