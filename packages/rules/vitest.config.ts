import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

const onHermes = (platform: string): TestProjectConfiguration => ({
  test: {
    name: platform,
    testTimeout: 60_000,
    include: ['src/time/*.test.ts', 'src/opening/{opening,describe}.test.ts'],
    setupFiles: ['src/testing/hermes-intl.ts'],
    env: { HERMES_PLATFORM: platform },
  },
});

// Whatever asks Intl about time also runs under a stand-in for each phone's.
export default defineConfig({
  test: { projects: [{ test: { name: 'node', testTimeout: 60_000 } }, onHermes('ios'), onHermes('android')] },
});
