import { guideSchema } from '@winery-guide/schemas';
import { loadGuide, saveGuide } from '../controllers/guide';
import type { Routes } from './route';

export const guideRoutes: Routes = (route, services) => {
  route(
    'GET /guide',
    { summary: "The guide's name and contact address", access: 'open', returns: guideSchema },
    () => loadGuide(services.db),
  );

  route(
    'PUT /guide',
    {
      summary: "Set the guide's name and contact address",
      access: 'admin',
      body: guideSchema,
      returns: guideSchema,
    },
    ({ body }) => saveGuide(services, body),
  );
};
