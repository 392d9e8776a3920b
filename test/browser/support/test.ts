import {
  test as baseTest,
  expect,
  type Browser,
  type ConsoleMessage,
  type Page,
  type WebError,
} from '@playwright/test';
import { AppDriver } from './AppDriver';

export interface AppTestOptions {
  /**
   * Reuses one page per worker, because a new one costs more CPU time than most tests.
   * Only the app, its fakes, the viewport and reduced motion are reset. Turn it off for a test that
   * changes anything else, such as the locale or `page.clock`.
   */
  isPageShared: boolean;
}

async function openPage(browser: Browser) {
  const context = await browser.newContext();
  return context.newPage();
}

/** Unloads the page and erases its storage, so that the next launch is a fresh install. */
async function resetPage(page: Page, origin: string) {
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await devTools.detach();
}

/** Provides `app`, and fails any test whose page logs an error or throws. */
export const test = baseTest.extend<
  AppTestOptions & { app: AppDriver; pageErrors: string[] },
  { pageCache: { page?: Page } }
>({
  isPageShared: [false, { option: true }],
  pageCache: [{}, { scope: 'worker' }],
  page: async (
    { browser, isPageShared, pageCache, reducedMotion, viewport },
    provide,
  ) => {
    if (!isPageShared) {
      const page = await openPage(browser);
      await provide(page);
      await page.context().close();
      return;
    }
    pageCache.page ??= await openPage(browser);
    const { page } = pageCache;
    await page.setViewportSize(viewport!);
    await page.emulateMedia({ reducedMotion });
    await page.mouse.move(0, 0);
    await provide(page);
  },
  context: ({ page }, provide) => provide(page.context()),
  app: [
    async ({ baseURL, page }, provide) => {
      const app = new AppDriver(page);
      await provide(app);
      if (!(await app.tryUninstallApp())) {
        await resetPage(page, baseURL!);
      }
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      function recordException(webError: WebError) {
        errors.push(webError.error().stack ?? String(webError.error()));
      }
      function recordConsoleError(message: ConsoleMessage) {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      }
      context.on('weberror', recordException);
      context.on('console', recordConsoleError);
      await provide(errors);
      context.off('weberror', recordException);
      context.off('console', recordConsoleError);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
