/* eslint-disable @typescript-eslint/no-require-imports */
function start(): void {
  require('expo-router/entry');
  // They arrive while the router starts, so that the first screen is laid out once.
  void require('@/lib/fonts').loadFonts();
}

// In a browser, not from the script's top level: with that on the stack, the first caught exception (React Native
// Web tries a Firefox-only style) makes V8 parse the whole script again to find line numbers.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();
