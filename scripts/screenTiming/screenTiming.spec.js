// Prints the tap-to-content time of each screen and save. This is a benchmark, so no time fails it.
// One scenario: npm run benchmark:screens -- --grep ten-years

import { test } from '../../test/e2e/support/fixtures';
import { CPU_THROTTLING_RATE, measureTap } from './measureTap';
import { saveRecords, visitScreens } from './tours';

const SCENARIOS = ['one-year', 'ten-years', 'weekly', 'unbroken'];
const LAUNCH_COUNT = 3;
const VISITS = ['first', 'repeat'];

function getMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Opens the app and runs each tour twice. Returns `{ name, visit, duration }` for every tap. */
async function measureLaunch(app, scenario, launchIndex) {
  const samples = [];
  const createTimer = (visit) => async (name, performTap, content) => {
    samples.push({ name, visit, duration: await measureTap(app.page, performTap, content) });
  };

  await app.openPreview({ scenario });
  for (const visit of VISITS) {
    await visitScreens(app, createTimer(visit));
  }
  for (const visit of VISITS) {
    await saveRecords(app, createTimer(visit), `Launch ${launchIndex}, ${visit} save`);
  }
  return samples;
}

function printMedians(scenario, samples) {
  const rows = {};
  for (const { name, visit } of samples) {
    const durations = samples
      .filter((sample) => sample.name === name && sample.visit === visit)
      .map(({ duration }) => duration);
    rows[name] = { ...rows[name], [visit]: Math.round(getMedian(durations)) };
  }
  console.log(
    `${scenario}: milliseconds at ${CPU_THROTTLING_RATE}× CPU throttling, median of ${LAUNCH_COUNT} launches`,
  );
  console.table(rows);
}

for (const scenario of SCENARIOS) {
  test(scenario, async ({ app }) => {
    const samples = [];
    for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex += 1) {
      samples.push(...(await measureLaunch(app, scenario, launchIndex)));
    }
    printMedians(scenario, samples);
  });
}
