import { defineConfig } from 'vitest/config';

// Tests start real servers and hash real passwords.
export default defineConfig({
  test: {
    globalSetup: 'src/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
