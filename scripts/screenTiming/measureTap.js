// Chromium applies this to the page's main thread. SQLite runs in a worker.
export const CPU_THROTTLING_RATE = 4;
// Lets a transition and any background work from the previous step finish.
const IDLE_WAIT_MS = 500;
const CONTENT_TIMEOUT_MS = 30_000;

/**
 * Runs in the page. Sets `window.tapDurationPromise` to the milliseconds from the next pointer
 * release to the end of the first frame with the content: an element on the current screen that
 * matches `selector` and contains `text`.
 */
function startMeasurement({ selector, text = '', timeoutMs }) {
  const hasContent = () =>
    [...document.querySelectorAll(selector)].some(
      (element) => element.textContent.includes(text) && !element.closest('[aria-hidden="true"]'),
    );
  if (hasContent()) {
    throw new Error(`selector ${selector} with text "${text}" matches before the tap`);
  }

  let tapTime;
  const recordTap = (event) => (tapTime = event.timeStamp);
  window.addEventListener('pointerup', recordTap, { capture: true, once: true });

  window.tapDurationPromise = new Promise((resolve, reject) => {
    // A message posted during a frame is delivered after that frame's layout and paint.
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve(performance.now() - tapTime);
    const observer = new MutationObserver(() => {
      if (hasContent()) {
        observer.disconnect();
        requestAnimationFrame(() => channel.port2.postMessage(null));
      }
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: ['aria-hidden', 'aria-label'],
    });
    setTimeout(
      () => reject(new Error(`selector ${selector} did not match within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
}

/** Returns the milliseconds from the tap that `performTap` makes until `content` has been drawn. */
export async function measureTap(page, performTap, content) {
  await page.waitForTimeout(IDLE_WAIT_MS);
  await page.evaluate(startMeasurement, { ...content, timeoutMs: CONTENT_TIMEOUT_MS });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await performTap();
  const duration = await page.evaluate(() => window.tapDurationPromise);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await session.detach();
  return duration;
}
