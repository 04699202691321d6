const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMinutes(minutes) {
  return `${formatNumber(minutes)} min`;
}

/** Joins the truthy `parts` into one line of details. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
