import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { CATEGORIES } from '../../features/categories/categories';
import { formatPeriod } from '../../features/stats/periods';
import { useAllTimeCategoryTotals } from '../../features/stats/statsHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatCount, formatNumber } from '../../lib/formatText';
import { categoryColors, colors, spacing } from '../../theme/tokens';

function CategoryRow({ total: { category, sessionCount, minutes }, maxMinutes }) {
  const { label, icon } = CATEGORIES[category];
  const color = categoryColors[category];
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(sessionCount, 'session')}, ${formatCount(minutes, 'minute')}`}
      gap={spacing.sm}
    >
      <Icon name={icon} color={color} />
      <View style={styles.name}>
        <AppText variant="secondary" color={minutes > 0 && colors.text} isCompact>
          {label}
        </AppText>
        <ProgressBar percent={(minutes * 100) / maxMinutes} color={color} />
      </View>
      <AppText variant="secondary" isCompact style={styles.sessions}>
        {formatNumber(sessionCount)}
      </AppText>
      <AppText variant="strong" isCompact style={styles.minutes}>
        {formatNumber(minutes)}
      </AppText>
    </Row>
  );
}

export const CategoryTable = memo(function CategoryTable({ stats }) {
  const today = useCurrentDate();
  const [isAllTime, setIsAllTime] = useState(false);
  const allTimeQuery = useAllTimeCategoryTotals({ enabled: isAllTime });
  const totals = (isAllTime && allTimeQuery.data) || stats.categoryTotals;
  const maxMinutes = Math.max(1, totals[0].minutes);
  return (
    <Card>
      <SegmentedControl
        label="Category totals for"
        options={[
          { value: false, label: formatPeriod(stats.period, today) },
          { value: true, label: 'All time' },
        ]}
        value={isAllTime}
        onChange={setIsAllTime}
      />
      <Row gap={spacing.sm} aria-hidden>
        <AppText variant="label" isCompact style={styles.name}>
          Category
        </AppText>
        <AppText variant="label" isCompact>
          Sessions
        </AppText>
        <AppText variant="label" isCompact style={styles.minutes}>
          Min
        </AppText>
      </Row>
      {isAllTime && allTimeQuery.isError ? (
        <>
          <Hint icon="alert-circle-outline" iconColor={colors.warning}>
            {"Couldn't load this"}
          </Hint>
          <Button
            label="Try again"
            variant="outline"
            isSmall
            onPress={() => allTimeQuery.refetch()}
          />
        </>
      ) : (
        totals.map((total) => (
          <CategoryRow key={total.category} total={total} maxMinutes={maxMinutes} />
        ))
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flex: 1, gap: spacing.xs },
  sessions: { minWidth: 40, textAlign: 'right' },
  minutes: { minWidth: 56, textAlign: 'right' },
});
