/**
 * Runs in the page. Scrolls the frontmost vertical scroll view to its 'start', to its 'end' or by
 * one 'page', and returns whether it moved.
 */
export function scrollContent(destination) {
  const PAGE_FRACTION = 0.85;
  const MIN_DISTANCE = 8;

  const overlay = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  const candidates = overlay
    ? [overlay, ...overlay.querySelectorAll('div')]
    : [...document.querySelectorAll('div')];
  const scrollView = candidates.find(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!scrollView) {
    return false;
  }
  const { scrollTop, scrollHeight, clientHeight } = scrollView;
  const offsets = { start: 0, page: scrollTop + clientHeight * PAGE_FRACTION, end: scrollHeight };
  scrollView.scrollTop = offsets[destination];
  return Math.abs(scrollView.scrollTop - scrollTop) >= MIN_DISTANCE;
}
