import { printColors, printFontFamily } from '../../theme/printTokens';
import { colors } from '../../theme/tokens';

// Widths are fluid and `@page` sets no size, because sharePdf chooses between Letter and A4.
// The margin applies on Android and equals the one that sharePdf passes to iOS.
const PAGE_STYLES = `
  @page {
    margin: 36pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 10px ${printFontFamily};
      color: ${printColors.textSecondary};
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    font: 12.5px/1.35 ${printFontFamily};
    font-variant-numeric: tabular-nums;
    color: ${printColors.text};
    background: ${printColors.paper};
    overflow-wrap: break-word;
  }
  @media screen { body { width: 768px; margin: 0 auto; padding: 24px; } }
  header, tr, .totals, .breakdown, .goal, .empty { break-inside: avoid; }
  .section-heading { break-after: avoid; }
  thead { display: table-header-group; }`;

const SHARED_STYLES = `
  section { margin-top: 22px; }
  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th { text-align: left; }
  h2 { font-size: 15px; line-height: 20px; white-space: nowrap; }
  .section-heading, .categories th {
    padding-bottom: 6px;
    border-bottom: 1.5px solid ${printColors.text};
  }
  .section-heading { display: flex; justify-content: space-between; align-items: baseline; }
  .label {
    font-size: 9.5px;
    font-weight: 700;
    letter-spacing: 1px;
    text-transform: uppercase;
    color: ${printColors.textSecondary};
  }
  .detail { font-size: 11.5px; color: ${printColors.textSecondary}; }
  .strong { font-weight: 600; }
  .number { text-align: right; white-space: nowrap; }
  .empty { padding: 12px 0 6px; color: ${printColors.textSecondary}; }
  .marker { display: inline-block; width: 8px; height: 8px; margin-right: 7px; border-radius: 4px; }
  .track, .track div { height: 6px; border-radius: 3px; }
  .track { background: ${printColors.divider}; }
  .progress { display: flex; align-items: center; }
  .progress .track { flex: 1; margin-right: 8px; }`;

const SUMMARY_STYLES = `
  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    padding: 18px 26px;
    border-radius: 14px;
    color: ${colors.textSecondary};
    background: ${colors.backgroundTop};
  }
  header .label { font-size: 10.5px; letter-spacing: 1.6px; color: ${colors.accent}; }
  h1 { margin-top: 3px; font-size: 28px; letter-spacing: -0.4px; color: ${colors.text}; }
  .wordmark { flex: none; width: 131px; height: 40px; }

  .totals { display: flex; margin-top: 10px; }
  .tile { flex: 1; padding: 13px 14px; border-radius: 12px; background: ${printColors.surface}; }
  .tile + .tile { margin-left: 10px; }
  .tile:last-child { flex: 1.4; }
  .figure { font-size: 30px; font-weight: 700; white-space: nowrap; }
  .figure small { font-size: 12.5px; font-weight: 400; color: ${printColors.textSecondary}; }

  .breakdown { display: flex; justify-content: space-between; }
  .chart { width: 53%; }
  .chart svg { display: block; width: 100%; height: 204px; margin-top: 6px; }
  .chart text { font-size: 11px; text-anchor: middle; fill: ${printColors.textSecondary}; }
  .chart .value { font-weight: 700; fill: ${printColors.text}; }

  .categories { width: 43%; }
  .categories th { vertical-align: baseline; }
  .categories td { padding-top: 7px; font-size: 12px; }
  .categories .track { margin-top: 2px; }
  .categories .track, .categories .track div { height: 4px; }
  .categories .count-column { width: 64px; }
  .categories .minutes-column { width: 48px; }
  .categories .inactive td { font-weight: 400; color: ${printColors.textSecondary}; }`;

const LIST_STYLES = `
  .goal { display: flex; justify-content: space-between; padding: 7px 0; }
  .goal + .goal { border-top: 1px solid ${printColors.divider}; }
  .goal-text { width: 53%; }
  .goal .progress { width: 43%; }
  .goal .number { width: 40px; }
  .goal .reached { color: ${printColors.success}; }

  .sessions th { padding: 7px 8px; background: ${printColors.surface}; }
  .sessions td { padding: 3px 8px 5px; vertical-align: top; }
  .sessions .day-start td { padding-top: 6px; border-top: 1px solid ${printColors.divider}; }
  .sessions .date-column { width: 104px; }
  .sessions .category-column { width: 144px; }
  .sessions .minutes-column { width: 68px; }
  .date, .category { white-space: nowrap; color: ${printColors.textSecondary}; }
  .day-start .date { font-weight: 600; color: ${printColors.text}; }
  .note {
    margin: 3px 0 2px;
    padding-left: 8px;
    border-left: 2px solid ${printColors.divider};
    font-size: 11.5px;
    color: ${printColors.textSecondary};
  }`;

export const REPORT_STYLES = PAGE_STYLES + SHARED_STYLES + SUMMARY_STYLES + LIST_STYLES;
