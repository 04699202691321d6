import { useState } from 'react';

import { Button } from '../../components/Button';
import { Toggle } from '../../components/forms/Toggle';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Sheet } from '../../components/overlays/Sheet';
import { SettingRow } from '../../components/SettingRow';
import { useShareCsv, useShareReport } from '../../features/reports/reportHooks';
import { formatPeriod } from '../../features/stats/periods';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { colors } from '../../theme/tokens';

export function ShareSheet({ period, onClose }) {
  const today = useCurrentDate();
  const [includeNotes, setIncludeNotes] = useState(false);
  const reportMutation = useShareReport();
  const periodCsvMutation = useShareCsv();
  const allTimeCsvMutation = useShareCsv();
  // The file service shares one file at a time, and drops an export that starts during another.
  const isSharing = [reportMutation, periodCsvMutation, allTimeCsvMutation].some(
    ({ isPending }) => isPending,
  );

  function renderShareButton(mutation, sharedPeriod, buttonProps) {
    return (
      <Button
        {...buttonProps}
        isBusy={mutation.isPending}
        disabled={isSharing && !mutation.isPending}
        onPress={() => mutation.mutate({ period: sharedPeriod, includeNotes })}
      />
    );
  }

  return (
    <Sheet
      label="Share with a coach"
      header={
        <ItemSummary
          tile={<IconTile icon="whistle-outline" color={colors.accent} />}
          title="Share with a coach"
          details={formatPeriod(period, today)}
        />
      }
      onClose={onClose}
    >
      <SettingRow icon="note-text-outline" label="Include session notes">
        <Toggle label="Include session notes" value={includeNotes} onChange={setIncludeNotes} />
      </SettingRow>
      {renderShareButton(reportMutation, period, {
        label: 'Share PDF report',
        icon: 'file-document-outline',
      })}
      {renderShareButton(periodCsvMutation, period, {
        label: `Share this ${period.unit} as CSV`,
        icon: 'table',
        variant: 'outline',
      })}
      {renderShareButton(allTimeCsvMutation, null, {
        label: 'Share all sessions as CSV',
        icon: 'table-multiple',
        variant: 'outline',
      })}
      <Hint icon="lock-outline">Your journal is never included.</Hint>
    </Sheet>
  );
}
