import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Row } from '../../components/layout/Row';
import { QueryContent } from '../../components/QueryContent';
import { useRecordCounts } from '../../features/backup/backupHooks';
import { countBackupRecords } from '../../features/backup/backupTransfer';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { toLocalDate } from '../../lib/calendarDate';
import { formatInlineDate, formatShortDate } from '../../lib/formatDate';
import { formatNumber } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';

function ComparisonTable({ backupCounts, phoneCounts }) {
  const today = useCurrentDate();
  const formatLastDate = (date) => (date ? formatShortDate(date, today) : 'None');
  const rows = [
    { key: 'schedules', label: 'Planned sessions', formatValue: formatNumber },
    { key: 'completions', label: 'Logged sessions', formatValue: formatNumber },
    { key: 'journalEntries', label: 'Journal entries', formatValue: formatNumber },
    { key: 'goals', label: 'Goals', formatValue: formatNumber },
    { key: 'lastTrainingDate', label: 'Last logged', formatValue: formatLastDate },
  ];
  return (
    <Card>
      <Row gap={spacing.sm} aria-hidden style={styles.header}>
        <AppText variant="label" color={colors.accent} isCompact style={styles.value}>
          Backup
        </AppText>
        <AppText variant="label" isCompact style={styles.value}>
          Phone
        </AppText>
      </Row>
      {rows.map(({ key, label, formatValue }) => {
        const backupValue = formatValue(backupCounts[key]);
        const phoneValue = formatValue(phoneCounts[key]);
        return (
          <Row
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${backupValue} in the backup, ${phoneValue} on this phone`}
            gap={spacing.sm}
          >
            <AppText variant="secondary" isCompact style={styles.label}>
              {label}
            </AppText>
            <AppText variant="strong" isCompact style={styles.value}>
              {backupValue}
            </AppText>
            <AppText variant="secondary" isCompact style={styles.value}>
              {phoneValue}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

export function BackupComparison({ backup, onRestore, onPick }) {
  const today = useCurrentDate();
  const phoneCountsQuery = useRecordCounts();
  const exportDate = toLocalDate(new Date(backup.exportedAt));
  return (
    <QueryContent query={phoneCountsQuery}>
      {(phoneCounts) => (
        <>
          <ItemSummary
            tile={<IconTile icon="file-check-outline" color={colors.success} />}
            title="This backup is ready"
            details={`Exported ${formatInlineDate(exportDate, today)}`}
          />
          <ComparisonTable backupCounts={countBackupRecords(backup)} phoneCounts={phoneCounts} />
          <Hint icon="alert-outline" iconColor={colors.warning}>
            Restoring replaces everything on this phone with the backup. The two are not merged.
          </Hint>
          <Button label="Restore" onPress={onRestore} />
          <Button label="Choose another file" variant="text" onPress={onPick} />
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end' },
  label: { flex: 1 },
  value: { width: '26%', textAlign: 'right' },
});
