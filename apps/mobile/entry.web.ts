import '@expo/metro-runtime';
import { showStoredExplore } from '@/components/explore/StoredExplore';

// Not from the script's top level: with that on the stack, the first caught exception (React Native Web
// tries a Firefox-only style) can make V8 parse the whole script again to find line numbers.
void Promise.resolve()
  .then(() => showStoredExplore())
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  .finally(() => require('expo-router/entry'));
