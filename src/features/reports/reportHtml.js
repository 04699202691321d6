import { buildCategoriesHtml } from './categoriesHtml';
import { buildChartHtml } from './chartHtml';
import { buildGoalsHtml } from './goalsHtml';
import { buildHeaderHtml } from './headerHtml';
import { formatReportPeriod } from './reportLabels';
import { REPORT_STYLES } from './reportStyles';
import { buildSessionsHtml } from './sessionsHtml';
import { buildTotalsHtml } from './totalsHtml';

/**
 * `report` comes from loadReport. The page references no external resource, because the WebView of
 * expo-print cannot load asset URLs on iOS.
 */
export function buildReportHtml(report, { includeNotes }) {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Keepup training report, ${formatReportPeriod(report.period)}</title>
    <style>${REPORT_STYLES}</style>
  </head>
  <body>
    ${buildHeaderHtml(report)}
    ${buildTotalsHtml(report)}
    <div class="breakdown">${buildChartHtml(report)}${buildCategoriesHtml(report)}</div>
    ${buildGoalsHtml(report)}
    ${buildSessionsHtml(report, { includeNotes })}
  </body>
</html>`;
}
