import { defineConfig } from '@playwright/test';
import { START_TIME_ZONE } from './dev/fakes/FakeClock';
import { findChromium } from './test/browser/support/findChromium';
import type { AppTestOptions } from './test/browser/support/test';

const port = process.env.PORT ?? '4173';
const baseURL = `http://localhost:${port}`;
const viteOptions = '--config dev/vite.config.mts --logLevel error';

export default defineConfig<AppTestOptions>({
  projects: [
    {
      name: 'tests',
      testDir: 'test/browser',
      use: { isPageShared: true },
    },
    { name: 'screenshots', testDir: 'test/screenshots' },
    {
      name: 'bench',
      testDir: 'test/bench/screens',
      workers: 1,
      timeout: 1_200_000,
      use: { actionTimeout: 30_000, reducedMotion: 'no-preference' },
    },
  ],
  outputDir: `node_modules/.cache/bide/${port}/results`,
  fullyParallel: true,
  // Tests wait for frames and timers, so it takes three to keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: START_TIME_ZONE,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
    env: { PORT: port },
    url: baseURL,
    timeout: 180_000,
    // Lets Vite remove its lock file.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  },
});
