import { UNNAMED_GUIDE, type Guide } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { write } from '../database/write';
import type { Services } from '../services';

export async function loadGuide(db: Database): Promise<Guide> {
  const named = await db.selectFrom('guideProfile').select(['name', 'contactEmail']).executeTakeFirst();
  return named ?? UNNAMED_GUIDE;
}

export function saveGuide(services: Services, guide: Guide): Promise<Guide> {
  return write(services, async ({ db }) => {
    await db
      .insertInto('guideProfile')
      .values({ ...guide, id: 1 })
      .onConflict((existing) => existing.column('id').doUpdateSet(guide))
      .execute();
    return guide;
  });
}
