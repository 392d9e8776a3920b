import { defineConfig } from '@playwright/test';
import { START_TIME_ZONE } from './dev/fakes/FakeClock';
import { findChromium } from './test/browser/support/findChromium';

const port = process.env.PORT ?? '4173';
const baseURL = `http://localhost:${port}`;
const viteOptions = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  outputDir: `node_modules/.cache/bide/${port}/results`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: START_TIME_ZONE,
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
