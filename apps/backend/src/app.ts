import { OpenAPIHono } from '@hono/zod-openapi';
import { answerFailure } from './middleware/failures';
import { jsonReply } from './middleware/reply';
import { authRoutes } from './routes/auth';
import { favoriteRoutes } from './routes/favorites';
import { healthRoutes } from './routes/health';
import { managedWineryRoutes } from './routes/managed-wineries';
import { hoursRoutes } from './routes/hours';
import { memberListRoutes } from './routes/member-lists';
import { driveRoutes } from './routes/drives';
import { reportRoutes } from './routes/reports';
import { guideRoutes } from './routes/guide';
import { inviteRoutes } from './routes/invites';
import { peopleRoutes } from './routes/people';
import { photoRoutes } from './routes/photos';
import { pinRoutes } from './routes/pins';
import { placeRoutes } from './routes/places';
import { addReference } from './routes/reference';
import { reminderRoutes } from './routes/reminders';
import { routesOn, type Routes } from './routes/route';
import { sectionRoutes } from './routes/sections';
import { suspensionRoutes } from './routes/suspensions';
import { threadRoutes } from './routes/threads';
import { tileRoutes } from './routes/tiles';
import { trailRoutes } from './routes/trails';
import { webApp } from './routes/web';
import { wineryRoutes } from './routes/wineries';
import type { Services } from './services';

const ROUTES_BY_TAG: Record<string, Routes[]> = {
  Wineries: [wineryRoutes, managedWineryRoutes],
  Sections: [sectionRoutes],
  Trails: [trailRoutes],
  Places: [pinRoutes, placeRoutes, tileRoutes],
  Accounts: [authRoutes],
  Favourites: [favoriteRoutes],
  Messages: [threadRoutes],
  Photos: [photoRoutes],
  People: [peopleRoutes, suspensionRoutes, inviteRoutes, reminderRoutes],
  Hours: [hoursRoutes],
  'Member lists': [memberListRoutes],
  Drives: [driveRoutes],
  Reports: [reportRoutes],
  Guide: [guideRoutes],
  Server: [healthRoutes],
};

/** The API under /api, and the app's web build everywhere else. */
export function createApp(services: Services): OpenAPIHono {
  const app = new OpenAPIHono();
  for (const [tag, groups] of Object.entries(ROUTES_BY_TAG)) {
    for (const addRoutes of groups) addRoutes(routesOn(app, services, tag), services);
  }
  addReference(app);

  // Not a wildcard route, which every API call would then have to be matched against too.
  const web = webApp(services);
  app.notFound((context) =>
    /^\/api(\/|$)/.test(context.req.path)
      ? jsonReply(context, { message: 'No such call. /api/docs lists them all.' }, 404)
      : web.fetch(context.req.raw, context.env),
  );
  app.onError(answerFailure(services));
  return app;
}
