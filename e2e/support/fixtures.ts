import { test as base, expect } from '@playwright/test';

interface Fixtures {
  /** Console errors that a test causes on purpose, such as a refused connection. */
  expectedErrorPattern: RegExp | null;
}

/** Every test fails on an uncaught exception or an unexpected console error. */
export const test = base.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],
  page: async ({ page, expectedErrorPattern }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});
