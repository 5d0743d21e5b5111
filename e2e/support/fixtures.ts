import { test as baseTest, expect } from '@playwright/test';

/** Fails a test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ consoleCheck: void }>({
  consoleCheck: [
    async ({ page }, runTest) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // Chromium itself logs each failed request, which the offline tests cause on purpose.
        const isRequestLog = message.text().startsWith('Failed to load resource');
        // Without a GPU, Chromium composites a WebGL canvas by reading it back, and logs that.
        const isDriverLog = message.text().includes('GPU stall due to ReadPixels');
        if (['error', 'warning'].includes(message.type()) && !isRequestLog && !isDriverLog) {
          messages.push(message.text());
        }
      });
      await runTest();
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
