import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs every refused request, which tests of error states cause on purpose. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Fails any test in which the app logs a warning or an error, or throws. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !message.text().startsWith(FAILED_REQUEST_PREFIX))
          problems.push(message.text());
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
