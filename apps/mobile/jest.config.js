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

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
