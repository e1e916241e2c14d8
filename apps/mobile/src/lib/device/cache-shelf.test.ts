import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheShelf } from './cache-shelf';

test('a large value is stored in parts that Android can read back, none cutting an emoji', async () => {
  const value = '🍇'.repeat(400_000) + '葡'.repeat(900_000);
  await cacheShelf.write('big/', value);
  const parts = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const encoded = parts.map(([, part]) => Buffer.from(part));
  expect(Math.max(...encoded.map(({ length }) => length))).toBeLessThan(2_000_000);
  expect(encoded.every((bytes, index) => bytes.toString() === parts[index][1])).toBe(true);
  expect((await cacheShelf.read('big/')) === value).toBe(true);

  await cacheShelf.write('big/', 'small');
  expect(await cacheShelf.read('big/')).toBe('small');
});
