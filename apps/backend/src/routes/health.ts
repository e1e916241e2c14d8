import * as z from 'zod';
import { currentRevision } from '../database/outage';
import type { Routes } from './route';

export const healthRoutes: Routes = (route, { db, catalog }) => {
  const returns = z.object({ status: z.literal('ok') });
  route(
    'GET /health',
    { summary: 'Whether the server can reach its database', access: 'open', returns },
    async () => {
      catalog.current();
      await currentRevision(db);
      return { status: 'ok' as const };
    },
  );
};
