const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(\\.pnpm|(jest-)?@?react-native|@?expo|standard-navigation|color|supercluster|kdbush|fuse\\.js|@shopify/flash-list))',
  ],
});

// A file's first test also compiles the screens, which is slow until Jest's cache is warm.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
