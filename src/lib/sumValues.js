export function sumValues(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
