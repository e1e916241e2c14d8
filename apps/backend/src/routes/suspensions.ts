import { emailOnlySchema, memberSchema, pageOf } from '@winery-guide/schemas';
import { listSuspended, reinstate, suspend } from '../controllers/suspensions';
import type { Routes } from './route';

export const suspensionRoutes: Routes = (route, services) => {
  route(
    'GET /suspensions',
    { summary: 'The suspended accounts', access: 'admin', returns: pageOf(memberSchema) },
    () => listSuspended(services.db),
  );

  route(
    'POST /suspensions',
    {
      summary: "Suspend an account, unless it is an administrator's",
      access: 'admin',
      body: emailOnlySchema,
      returns: memberSchema,
      creates: true,
    },
    ({ body }) => suspend(services, body.email),
  );

  route('DELETE /suspensions/{userId}', { summary: 'End a suspension', access: 'admin' }, ({ params }) =>
    reinstate(services, params.userId),
  );
};
