import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await runTest(page);

    expect(errors, 'page errors and console errors').toEqual([]);
  },
});
