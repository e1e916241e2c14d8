import { withPhoto } from '@winery-guide/rules';
import {
  bulkPublishSchema,
  managedCountsSchema,
  managedQuerySchema,
  managedWinerySchema,
  pageOf,
  photoPlacingSchema,
  winerySchema,
} from '@winery-guide/schemas';
import * as z from 'zod';
import { confirmHours } from '../controllers/confirmed-hours';
import { countManaged, listManaged, publishMany } from '../controllers/managed-wineries';
import { changePhotos } from '../controllers/winery-photos';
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
    'GET /managed-wineries/counts',
    {
      summary: "How many of the caller's wineries need attention",
      access: 'staff',
      returns: managedCountsSchema,
    },
    ({ caller }) => countManaged(services.db, caller),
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

  route(
    'POST /wineries/{wineryId}/confirm-hours',
    { summary: "Say that a winery's hours are still right", access: 'wineryStaff', returns: winerySchema },
    ({ params }) => confirmHours(services, params.wineryId),
  );

  route(
    'PUT /wineries/{wineryId}/photos/{photoId}',
    {
      summary: "Add an upload to a winery's photos, or show one of them first",
      access: 'wineryStaff',
      body: photoPlacingSchema,
      returns: winerySchema,
    },
    ({ caller, params: { wineryId, photoId }, body }) =>
      changePhotos(services, caller, wineryId, (ids) => withPhoto(ids, photoId, body.first)),
  );

  route(
    'DELETE /wineries/{wineryId}/photos/{photoId}',
    { summary: "Delete one of a winery's photos", access: 'wineryStaff' },
    async ({ caller, params: { wineryId, photoId } }) => {
      await changePhotos(services, caller, wineryId, (ids) => ids.filter((id) => id !== photoId));
    },
  );
};
