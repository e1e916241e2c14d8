import { signIn, TEST_PASSWORD } from '@winery-guide/client/testing';
import { ADMIN, type TestGuide } from '../../testing/guide';

/** All that a release's fixture holds, read through the API, without what depends on today's date. */
export async function readEverything(guide: TestGuide) {
  const people = await Promise.all(
    [ADMIN.email, 'staff@example.org', 'visitor@example.org'].map((email) =>
      signIn((token) => guide.client(token ?? undefined), { email, password: TEST_PASSWORD }),
    ),
  );
  const [admin, visitor] = [people[0]!.api, people[2]!.api];
  const managed = (await admin.wineries.managed()).items;
  const details = await Promise.all(managed.map(({ id }) => admin.wineries.get(id)));
  const conversations = await Promise.all(
    (await visitor.threads.list()).items.map(({ id }) => visitor.threads.messages(id)),
  );
  const photoIds = [
    ...details.flatMap((winery) => winery.photoIds),
    ...conversations.flatMap(({ items }) => items.flatMap(({ photoId }) => photoId ?? [])),
  ];
  const photos = photoIds.map(async (id) => {
    const { uri, headers } = visitor.photos.source(id);
    return Buffer.from(await (await fetch(uri, { headers })).arrayBuffer()).toString('base64');
  });
  return {
    users: people.map(({ user }) => user),
    managed,
    published: (await visitor.wineries.list()).items.map(({ id }) => id),
    wineries: details.map(({ opening, ...winery }) => winery),
    trails: (await admin.trails.list()).items.map((trail) => ({
      ...trail,
      stops: trail.stops.map(({ winery, ...stop }) => stop),
    })),
    favorites: (await visitor.favorites.list()).items.map(({ winery, ...favorite }) => favorite),
    conversations,
    photos: await Promise.all(photos),
  };
}
