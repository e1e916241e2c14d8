import {
  pageOf,
  stopNoteSchema,
  trailInputSchema,
  trailListingSchema,
  trailQuerySchema,
  trailSchema,
} from '@winery-guide/schemas';
import { getTrail, listTrails } from '../controllers/trail-views';
import { createTrail, deleteTrail, setStopNote, updateTrail } from '../controllers/trails';
import type { Routes } from './route';

export const trailRoutes: Routes = (route, services) => {
  route(
    'GET /trails',
    {
      summary: 'Trails by name; for an administrator, drafts and unseen stops too',
      access: 'anyone',
      query: trailQuerySchema,
      returns: pageOf(trailListingSchema),
    },
    ({ caller, query }) => listTrails(services, caller, query),
  );

  route(
    'GET /trails/{trailId}',
    {
      summary: "A trail with each stop's whole winery, and the drives between them",
      access: 'anyone',
      returns: trailSchema,
    },
    ({ caller, params }) => getTrail(services, caller, params.trailId),
  );

  route(
    'POST /trails',
    {
      summary: 'Create a trail',
      access: 'admin',
      body: trailInputSchema,
      returns: trailSchema,
      creates: true,
    },
    ({ caller, body }) => createTrail(services, caller, body),
  );

  route(
    'PUT /trails/{trailId}',
    { summary: 'Edit a trail', access: 'admin', body: trailInputSchema, returns: trailSchema },
    ({ caller, params, body }) => updateTrail(services, caller, params.trailId, body),
  );

  route('DELETE /trails/{trailId}', { summary: 'Delete a trail', access: 'admin' }, ({ params }) =>
    deleteTrail(services, params.trailId),
  );

  route(
    'PUT /trails/{trailId}/stops/{wineryId}',
    {
      summary: "Edit one stop's offering note",
      access: 'wineryStaff',
      body: stopNoteSchema,
      returns: trailSchema,
    },
    ({ caller, params, body }) =>
      setStopNote(services, caller, params.trailId, { ...body, wineryId: params.wineryId }),
  );
};
