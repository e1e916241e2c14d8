import { defineConfig } from '@playwright/test';
import { PHONE, chromiumPath, launchOptions } from './testing/chromium';

if (!chromiumPath)
  console.log('Chromium was not found on PATH or in CHROMIUM, so the browser tests did not run.');

export default defineConfig({
  testMatch: chromiumPath ? '*.spec.ts' : ['package.spec.ts', 'prebuild.spec.ts'],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
