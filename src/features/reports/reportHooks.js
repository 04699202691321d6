import { useMutation } from '@tanstack/react-query';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { MAX_DATE, MIN_DATE } from '../../lib/calendarDate';
import { showShareError } from '../../lib/toast';
import { listCompletions } from '../completions/completionRepository';
import { useSettings } from '../settings/settingsHooks';
import { buildCompletionsCsv } from './completionsCsv';
import { buildReportHtml } from './reportHtml';
import { loadReport } from './reportQueries';

function formatFileSuffix({ firstDate, lastDate }) {
  return `${firstDate}-to-${lastDate}`;
}

export function useShareReport() {
  const { database, files } = useServices();
  const today = useCurrentDate();
  const { weekStart } = useSettings();

  return useMutation({
    async mutationFn({ period, includeNotes }) {
      const report = await database.read((connection) =>
        loadReport(connection, { period, today, weekStart }),
      );
      await files.sharePdf({
        fileName: `keepup-report-${formatFileSuffix(period)}.pdf`,
        html: buildReportHtml(report, { includeNotes }),
      });
    },
    onError: showShareError,
  });
}

/** A null `period` exports every completion. */
export function useShareCsv() {
  const { database, files } = useServices();

  return useMutation({
    async mutationFn({ period, includeNotes }) {
      const range = period ?? { firstDate: MIN_DATE, lastDate: MAX_DATE };
      const completions = await database.read((connection) => listCompletions(connection, range));
      await files.shareTextFile({
        fileName: `keepup-sessions-${period ? formatFileSuffix(period) : 'all'}.csv`,
        content: buildCompletionsCsv(completions, { includeNotes }),
        mimeType: 'text/csv',
      });
    },
    onError: showShareError,
  });
}
