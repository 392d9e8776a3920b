import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Provides `app`, and fails any test whose page logs an error or throws. */
export const test = baseTest.extend<{ app: AppDriver; pageErrors: string[] }>({
  app: ({ page }, provide) => provide(new AppDriver(page)),
  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', webError =>
        errors.push(webError.error().stack ?? String(webError.error())),
      );
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
