import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { ProgressRing } from '../../components/ProgressRing';
import { formatCount, formatMinutes, formatNumber } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';

const MIN_TEXT_WIDTH = 90;

function getHeadline({ doneCount, plannedCount, quickLogs, occurrences }) {
  if (plannedCount === 0) {
    return quickLogs.length > 0 ? `${formatCount(quickLogs.length, 'session')} logged` : 'Rest day';
  }
  if (doneCount === plannedCount) {
    return 'All done';
  }
  const openSessions = formatCount(plannedCount - doneCount, 'session');
  const isDue = occurrences.some(({ status }) => status === 'due');
  return isDue ? `${openSessions} to go` : `${openSessions} not logged`;
}

function describeMinutes({ doneMinutes, plannedMinutes }) {
  return doneMinutes < plannedMinutes
    ? `${formatNumber(doneMinutes)} of ${formatMinutes(plannedMinutes)} done`
    : `${formatMinutes(doneMinutes)} done`;
}

export function SummaryCard({ agenda, trainingStreak }) {
  const { doneCount, plannedCount, doneMinutes } = agenda;
  const { fontScale } = useWindowDimensions();
  const hasPlan = plannedCount > 0;
  return (
    <Card>
      <Row isWrapping style={styles.row}>
        <ProgressRing
          size={64}
          strokeWidth={7}
          fraction={hasPlan ? doneCount / plannedCount : Math.sign(doneMinutes)}
          label={hasPlan ? `${doneCount} of ${plannedCount} done` : 'Nothing planned'}
        >
          {hasPlan ? (
            <AppText
              variant="figureSmall"
              allowFontScaling={false}
              style={plannedCount > 9 ? styles.longCount : styles.count}
            >
              {doneCount}/{plannedCount}
            </AppText>
          ) : (
            <Icon name={doneMinutes > 0 ? 'check' : 'sleep'} size={26} color={colors.text} />
          )}
        </ProgressRing>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle">{getHeadline(agenda)}</AppText>
          <AppText variant="secondary">{describeMinutes(agenda)}</AppText>
        </View>
        <Figure name="Training streak" label="Day streak" value={trainingStreak} isStreak />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: spacing.sm },
  text: { flexGrow: 1 },
  count: { fontSize: 23 },
  longCount: { fontSize: 18 },
});
