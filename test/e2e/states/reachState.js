// Longer than every transition in the app, which the page does not expose: they run in JavaScript.
const TRANSITION_WAIT_MS = 500;

/** Runs in the page. Keeps toasts and the celebration, which close after 3.5 s or more, open. */
function disableLongTimeouts() {
  const MAX_DELAY_MS = 3000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delay, ...args) =>
    delay > MAX_DELAY_MS ? 0 : setTimeout(callback, delay, ...args);
}

/** Opens the preview and brings it to `state`, an item of the catalogue in index.js. */
export async function reachState(app, state, extraSearchParams) {
  await app.page.addInitScript(disableLongTimeouts);
  await app.openPreview({ ...state.searchParams, ...extraSearchParams });
  for (const runStep of state.steps ?? []) {
    await runStep(app);
  }
  await app.expectText(state.expectedText);
  // Moves the pointer off the last control, since a phone has no hover state.
  await app.page.mouse.move(0, 0);
  await app.page.waitForTimeout(TRANSITION_WAIT_MS);
}
