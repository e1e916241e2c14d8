import type { Page } from '@winery-guide/schemas';

export async function allPages<T>(
  load: (cursor?: string) => Promise<Page<T>>,
  cursor?: string,
): Promise<T[]> {
  const { items, nextCursor } = await load(cursor);
  return nextCursor ? items.concat(await allPages(load, nextCursor)) : items;
}
