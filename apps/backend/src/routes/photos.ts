import { photoInputSchema, photoSchema } from '@winery-guide/schemas';
import { readPhoto, setPhotoHidden } from '../controllers/photos';
import { uploadPhoto } from '../controllers/uploads';
import { reply } from '../middleware/reply';
import { Turns } from '../middleware/turns';
import { HIDING, type Routes } from './route';

/** An hour, so that a hidden photo soon leaves caches too. */
const CACHEABLE = { 'cache-control': 'public, max-age=3600' };

export const photoRoutes: Routes = (route, services) => {
  // So that one person's many photos do not all stand ahead of another's one.
  const uploaders = new Turns();

  route(
    'POST /photos',
    {
      summary: 'Upload a JPEG for a winery or a message',
      access: 'signedIn',
      limited: true,
      body: photoInputSchema,
      returns: photoSchema,
      creates: true,
    },
    ({ caller, body }) => uploaders.take(caller.id, () => uploadPhoto(services, caller, body.data)),
  );

  route(
    'GET /photos/{photoId}',
    { summary: 'A photo that the caller may see', access: 'anyone', returns: 'image/jpeg' },
    async ({ caller, params }) => {
      const { jpeg, isPublic } = await readPhoto(services.db, caller, params.photoId);
      return reply(jpeg, 200, { 'content-type': 'image/jpeg', ...(isPublic && CACHEABLE) });
    },
  );

  for (const { action, verb, hidden } of HIDING) {
    route(`POST /photos/{photoId}/${action}`, { summary: `${verb} a photo`, access: 'admin' }, ({ params }) =>
      setPhotoHidden(services, params.photoId, hidden),
    );
  }
};
