import type { Database } from '../database/tables';

/** What a messaging app shows of a shared link. */
export interface Preview {
  title: string;
  description: string;
  photoId?: string | null;
}

const SHARED_PATH = /^\/(wineries|trails)\/([\w-]{1,64})(\/|$)/;
const PUBLISHED = { 'wineries.status': 'published', 'wineries.hidden': 0 } as const;

async function wineryPreview(db: Database, id: string): Promise<Preview | undefined> {
  const firstPhoto = db
    .selectFrom('photos')
    .select('id')
    .where((photo) => photo.and({ wineryId: id, hidden: 0 }))
    .orderBy('position')
    .limit(1);
  const winery = await db
    .selectFrom('wineries')
    .select(['name', 'description', 'town', firstPhoto.as('photoId')])
    .where((row) => row.and({ id, ...PUBLISHED }))
    .executeTakeFirst();
  return (
    winery && { title: winery.name, description: winery.description || winery.town, photoId: winery.photoId }
  );
}

function trailPreview(db: Database, id: string): Promise<Preview | undefined> {
  return db
    .selectFrom('trails')
    .innerJoin('stops', 'stops.trailId', 'trails.id')
    .innerJoin('wineries', 'wineries.id', 'stops.wineryId')
    .select(['trails.name as title', 'trails.description'])
    .where((row) => row.and({ 'trails.id': id, 'trails.status': 'published', ...PUBLISHED }))
    .limit(1)
    .executeTakeFirst();
}

/** Only of a winery or trail that any visitor may see. */
export async function previewOf(db: Database, path: string): Promise<Preview | undefined> {
  const [, kind, id] = SHARED_PATH.exec(path) ?? [];
  if (!id) return undefined;
  return kind === 'wineries' ? wineryPreview(db, id) : trailPreview(db, id);
}
