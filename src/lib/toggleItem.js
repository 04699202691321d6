/** Returns a copy of `items` with `item` removed if it is present, and added if it is not. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
