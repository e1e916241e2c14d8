// Not from the script's top level: with that on the stack, the first caught exception (React Native Web
// tries a Firefox-only style) can make V8 parse the whole script again to find line numbers.
// eslint-disable-next-line @typescript-eslint/no-require-imports
queueMicrotask(() => require('./src/start'));
