import { summarize } from '@winery-guide/rules';
import type { Favorite, Page } from '@winery-guide/schemas';
import { stamp, write } from '../database/write';
import type { Services } from '../services';
import { getWinery } from './winery-views';

/** Newest first. A favourite whose winery is not published waits, unseen, for it to return. */
export async function listFavorites({ db, catalog }: Services, userId: string): Promise<Page<Favorite>> {
  const rows = await db
    .selectFrom('favorites')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  const published = catalog.current();
  const items = rows.flatMap((row) => {
    const winery = published.get(row.wineryId)?.summary(Date.now());
    return winery ? [{ ...row, winery }] : [];
  });
  return { items };
}

export function addFavorite(services: Services, userId: string, wineryId: string): Promise<Favorite> {
  return write(services, async ({ db }) => {
    const winery = summarize(await getWinery(db, undefined, wineryId), Date.now());
    const row = await db
      .insertInto('favorites')
      .values({ userId, wineryId, createdAt: stamp() })
      .onConflict((existing) => existing.columns(['userId', 'wineryId']).doUpdateSet({ userId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...row, winery };
  });
}

export async function removeFavorite({ db }: Services, userId: string, wineryId: string): Promise<void> {
  await db
    .deleteFrom('favorites')
    .where((row) => row.and({ userId, wineryId }))
    .execute();
}
