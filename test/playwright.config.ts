import { defineConfig } from '@playwright/test';

import { findChromium } from '~/dev/chromium';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
    },
  },
  projects: [
    { name: 'e2e', testDir: './e2e' },
    { name: 'screenshots', testDir: './screenshots' },
    { name: 'bench', testDir: '../bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
});
