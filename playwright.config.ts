import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium';

export default defineConfig({
  fullyParallel: true,
  // The default, half of the cores, leaves one of a 2-core machine's cores idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, viewport: { width: 390, height: 800 } },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'corpus', testDir: 'test/corpus' },
  ],
});
