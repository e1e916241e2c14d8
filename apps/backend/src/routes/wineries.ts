import {
  pageOf,
  wineryDetailSchema,
  wineryInputSchema,
  wineryListingSchema,
  wineryQuerySchema,
  winerySchema,
} from '@winery-guide/schemas';
import { isPlain, listWineries } from '../catalog/listing';
import { changeStatus, createWinery, deleteWinery, updateWinery } from '../controllers/wineries';
import { getWinery } from '../controllers/winery-views';
import type { Routes } from './route';

const STATUS_ROUTES = [
  ['publish', 'wineryStaff', 'Publish a winery'],
  ['unpublish', 'wineryStaff', 'Make a winery a draft'],
  ['hide', 'admin', 'Hide a winery'],
  ['unhide', 'admin', 'Restore a hidden winery to its earlier status'],
] as const;

export const wineryRoutes: Routes = (route, services) => {
  route(
    'GET /wineries',
    {
      summary: 'Published wineries, nearest first or by name',
      access: 'anyone',
      query: wineryQuerySchema,
      returns: pageOf(wineryListingSchema),
      isCheap: isPlain,
    },
    ({ query }) => listWineries(services.catalog.current(), query, Date.now()),
  );

  route(
    'GET /wineries/{wineryId}',
    {
      summary: 'A winery with all its sections',
      access: 'anyone',
      query: wineryQuerySchema.pick({ at: true }),
      returns: wineryDetailSchema,
    },
    ({ caller, params, query }) => getWinery(services.db, caller, params.wineryId, query.at),
  );

  route(
    'POST /wineries',
    {
      summary: 'Create a winery as a draft',
      access: 'staff',
      body: wineryInputSchema,
      returns: winerySchema,
      creates: true,
    },
    ({ caller, body }) => createWinery(services, caller, body),
  );

  route(
    'PUT /wineries/{wineryId}',
    {
      summary: "Edit a winery's profile, pin and photos",
      access: 'wineryStaff',
      body: wineryInputSchema,
      returns: winerySchema,
    },
    ({ caller, params, body }) => updateWinery(services, caller, params.wineryId, body),
  );

  route(
    'DELETE /wineries/{wineryId}',
    { summary: 'Delete a winery and all that it holds', access: 'wineryStaff' },
    ({ caller, params }) => deleteWinery(services, params.wineryId, caller),
  );

  for (const [change, access, summary] of STATUS_ROUTES) {
    route(
      `POST /wineries/{wineryId}/${change}`,
      { summary, access, returns: winerySchema },
      ({ caller, params }) => changeStatus(services, caller, params.wineryId, change),
    );
  }
};
