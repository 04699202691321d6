import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Provides `app`, and fails the test if any of its pages has an uncaught error. */
export const test = baseTest.extend({
  async app({ context, page }, runTest) {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await runTest(new AppDriver(page));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
