import { drivesQuerySchema, drivesSchema } from '@winery-guide/schemas';
import { getDrives } from '../controllers/drives';
import type { Routes } from './route';

export const driveRoutes: Routes = (route, services) => {
  route(
    'GET /drives',
    {
      summary: 'Driving times and distances between wineries, whose ids are separated by commas',
      access: 'anyone',
      query: drivesQuerySchema,
      returns: drivesSchema,
    },
    ({ caller, query }) => getDrives(services, caller, query),
  );
};
