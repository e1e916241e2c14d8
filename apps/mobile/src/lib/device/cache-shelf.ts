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

const partKeys = (key: string, length: number): string[] =>
  Array.from({ length }, (_, index) => `${PREFIX}${key}#${index}`);

async function storedPartKeys(key: string): Promise<string[]> {
  return partKeys(key, Number(await AsyncStorage.getItem(PREFIX + key)));
}

async function storageKeys(keyStart: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX + keyStart));
}

export const cacheShelf = {
  async read<T>(key: string): Promise<T | undefined> {
    const keys = await storedPartKeys(key);
    if (keys.length === 0) return undefined;
    return JSON.parse((await AsyncStorage.multiGet(keys)).map(([, part]) => part).join(''));
  },

  /** Gives the length of what was written. */
  async write(key: string, value: unknown): Promise<number> {
    const text = JSON.stringify(value);
    const parts = split(text);
    const leftOver = (await storedPartKeys(key)).slice(parts.length);
    await AsyncStorage.multiSet([
      ...partKeys(key, parts.length).map((name, index): [string, string] => [name, parts[index]!]),
      [PREFIX + key, String(parts.length)],
    ]);
    if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver);
    return text.length;
  },

  async keys(keyStart: string): Promise<string[]> {
    return (await storageKeys(keyStart)).flatMap((key) =>
      key.includes('#') ? [] : key.slice(PREFIX.length),
    );
  },

  async removeAll(keyStart: string): Promise<void> {
    await AsyncStorage.multiRemove(await storageKeys(keyStart));
  },
};
