const UINT32_RANGE = 2 ** 32;
const UUID_GROUP_LENGTHS = [8, 4, 4, 4, 12];

/** Returns a deterministic random source. Equal `seeds` (integers) give equal sequences. */
export function createRandom(...seeds) {
  let state = 0;

  function nextUint32() {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (bits ^ (bits >>> 16)) >>> 0;
  }

  for (const seed of seeds) {
    state = nextUint32() ^ seed;
  }

  const pickInteger = (min, max) => min + (nextUint32() % (max - min + 1));
  const pickHexDigits = (length) =>
    nextUint32().toString(16).padStart(length, '0').slice(0, length);

  return {
    /** `min` and `max` are both inclusive. */
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (probability) => nextUint32() / UINT32_RANGE < probability,
    /** Has the length and the random order of a real id, since both affect index size. */
    createId: () => UUID_GROUP_LENGTHS.map(pickHexDigits).join('-'),
  };
}
