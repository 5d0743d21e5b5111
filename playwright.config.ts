import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { E2E_PORT, E2E_URLS } from './dev/testing/e2eUrls';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
}

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
  // Phones do not hint glyphs, and hinting changes where text wraps.
  args: ['--font-render-hinting=none'],
};

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.ts',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // The tests share one set of mock providers, which some of them change.
  workers: 1,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      fullyParallel: true,
    },
    {
      name: 'timing',
      testDir: 'benchmarks/screens',
      testMatch: '*.timing.ts',
      timeout: 400_000,
      use: { launchOptions: { ...launchOptions, args: ['--js-flags=--jitless'] } },
    },
  ],
  use: {
    baseURL: E2E_URLS.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Pacific/Honolulu',
    actionTimeout: 30_000,
    launchOptions,
  },
  webServer: {
    command: `npm run dev -- --port ${E2E_PORT} --temporary-database ${process.env.E2E_OPTIONS ?? ''}`,
    url: E2E_URLS.appUrl,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
