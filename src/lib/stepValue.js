/** Returns the next multiple of `step` above (`direction` 1) or below (-1) `value`, within bounds. */
export function stepValue(value, direction, { step, min, max }) {
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  const nextValue = (roundToStep(value / step) + direction) * step;
  return Math.max(min, Math.min(max, nextValue));
}
