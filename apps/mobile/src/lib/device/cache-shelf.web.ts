import { delMany, get, keys, set } from 'idb-keyval';

// IndexedDB, since localStorage holds about 5 MB and must keep room for plans and settings.
export const cacheShelf = {
  async read<T>(key: string): Promise<T | undefined> {
    const text = await get<string>(key);
    return text === undefined ? undefined : JSON.parse(text);
  },

  write: (key: string, value: unknown): Promise<void> => set(key, JSON.stringify(value)),

  async removeAll(keyStart: string): Promise<void> {
    await delMany((await keys<string>()).filter((key) => key.startsWith(keyStart)));
  },
};
