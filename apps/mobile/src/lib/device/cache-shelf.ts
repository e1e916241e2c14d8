import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a value over about 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 500_000;
const PREFIX = 'cache:';

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // An emoji's two halves must stay in one part.
    const end = start + PART_LENGTH + ((text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

const partKey = (key: string, index: number): string => `${PREFIX}${key}#${index}`;

export const cacheShelf = {
  async read<T>(key: string): Promise<T | undefined> {
    const length = Number(await AsyncStorage.getItem(PREFIX + key));
    if (!length) return undefined;
    const parts = await AsyncStorage.multiGet(Array.from({ length }, (_, index) => partKey(key, index)));
    return JSON.parse(parts.map(([, part]) => part).join(''));
  },

  async write(key: string, value: unknown): Promise<void> {
    const parts = split(JSON.stringify(value));
    await AsyncStorage.multiSet([
      ...parts.map((part, index): [string, string] => [partKey(key, index), part]),
      [PREFIX + key, String(parts.length)],
    ]);
  },

  async removeAll(keyStart: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX + keyStart)));
  },
};
