export const PAGE_SIZE = 30;

/** Returns the cursor for the page after `page`: its last record, or null on the final page. */
export function getNextCursor(page) {
  return page.length === PAGE_SIZE ? page[PAGE_SIZE - 1] : null;
}
