import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { STATES } from './states';
import { reachState } from './states/reachState';
import { test } from './support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

function describeViolation({ id, nodes }) {
  return nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`);
}

for (const state of STATES) {
  test(`${state.name} has no serious or critical axe violation`, async ({ app, page }) => {
    await reachState(app, state);

    // Legacy mode omits cross-origin frames, of which there are none, and opens no second page.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();

    const failures = violations.filter(({ impact }) => FAILING_IMPACTS.includes(impact));
    expect(failures.flatMap(describeViolation)).toEqual([]);
  });
}
