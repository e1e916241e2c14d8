import { delMany, get, keys, set } from 'idb-keyval';

// IndexedDB, since localStorage holds about 5 MB and must keep room for days and settings.
export const cacheShelf = {
  async read<T>(key: string): Promise<T | undefined> {
    const text = await get<string>(key);
    return text === undefined ? undefined : JSON.parse(text);
  },

  async write(key: string, value: unknown): Promise<number> {
    const text = JSON.stringify(value);
    await set(key, text);
    return text.length;
  },

  async keys(keyStart: string): Promise<string[]> {
    return (await keys<string>()).filter((key) => key.startsWith(keyStart));
  },

  async removeAll(keyStart: string): Promise<void> {
    await delMany(await cacheShelf.keys(keyStart));
  },
};
