import { colors } from '../../theme/tokens';
import { formatFullDate, formatReportPeriod } from './reportLabels';

const REPORT_TITLES = { week: 'Weekly training report', month: 'Monthly training report' };

// The print WebView cannot load the app's display font, so the letters are outlines, 70 units high.
const LETTER_PATHS = {
  K: 'M0 0h11v29L25 0h11L21 28l16 42H25L14 40l-3 6v24H0z',
  E: 'M0 0h30v10H11v19h15v10H11v21h19v10H0z',
  P: 'M0 0h16q17 0 17 17v8q0 17-17 17h-5v28H0zM11 10v22h5q6 0 6-6V16q0-6-6-6z',
  U: 'M0 0h11v54q0 7 5.5 7t5.5-7V0h11v53q0 18-16.5 18T0 53z',
};

const WORDMARK_SVG = `
  <svg class="wordmark" viewBox="0 0 232 71" role="img" aria-label="Keepup">
    <g fill="${colors.text}">
      <path d="${LETTER_PATHS.K}"/>
      <path d="${LETTER_PATHS.E}" transform="translate(43)"/>
      <path d="${LETTER_PATHS.E}" transform="translate(81)"/>
      <path d="${LETTER_PATHS.P}" transform="translate(119)"/>
    </g>
    <g fill="${colors.accent}">
      <path d="${LETTER_PATHS.U}" transform="translate(158)"/>
      <path d="${LETTER_PATHS.P}" transform="translate(199)"/>
    </g>
  </svg>`;

export function buildHeaderHtml({ period, today, isInProgress }) {
  const datePrefix = isInProgress ? 'So far, through' : 'Report made on';
  return `
    <header>
      <div>
        <p class="label">${REPORT_TITLES[period.unit]}</p>
        <h1>${formatReportPeriod(period)}</h1>
        <p>${datePrefix} ${formatFullDate(today)}</p>
      </div>
      ${WORDMARK_SVG}
    </header>`;
}
