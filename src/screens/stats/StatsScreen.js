import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureCard } from '../../components/FigureCard';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { BelowFold } from '../../components/layout/BelowFold';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { ReadError } from '../../components/QueryContent';
import { usePeriodStats, useStatsOverview } from '../../features/stats/statsHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { colors } from '../../theme/tokens';
import { CategoryTable } from './CategoryTable';
import { Insights } from './Insights';
import { PeriodCard } from './PeriodCard';
import { ShareSheet } from './ShareSheet';
import { usePeriodSelection } from './usePeriodSelection';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

function TotalsCard({ overview: { sessionCount, minutes, streaks } }) {
  return (
    <FigureCard
      figures={[
        { name: 'Total sessions', label: 'Sessions', value: sessionCount },
        { name: 'Total minutes', label: 'Minutes', value: minutes },
        { name: 'Current streak', label: 'Streak', value: streaks.current, isStreak: true },
        { name: 'Longest streak', label: 'Longest', value: streaks.longest },
      ]}
    />
  );
}

export function StatsScreen({ navigation }) {
  const today = useCurrentDate();
  const { period, selectUnit, stepPeriod } = usePeriodSelection();
  const overviewQuery = useStatsOverview();
  const periodQuery = usePeriodStats(period);
  const [isSharing, setIsSharing] = useState(false);
  const overview = overviewQuery.data;

  function refetchQueries() {
    overviewQuery.refetch();
    periodQuery.refetch();
  }

  function renderContent() {
    if (overviewQuery.isError || periodQuery.isError) {
      return <ReadError onRetry={refetchQueries} />;
    }
    if (overviewQuery.isPending || periodQuery.isPending) {
      return null;
    }
    if (overview === null) {
      return (
        <EmptyState
          icon="chart-bar"
          title="Log a session to see stats."
          message="Your minutes, streaks and personal bests will build up here."
        >
          <Button
            label="Quick log"
            icon="plus"
            onPress={() => navigation.navigate('CompletionEditor', { date: today })}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <TotalsCard overview={overview} />
        <SegmentedControl
          label="Period"
          options={UNIT_OPTIONS}
          value={period.unit}
          onChange={selectUnit}
        />
        <PeriodCard stats={periodQuery.data} firstDate={overview.firstDate} onStep={stepPeriod} />
        <BelowFold>
          <CategoryTable stats={periodQuery.data} />
          <Card aria-label="History" onPress={() => navigation.navigate('History')}>
            <ItemSummary
              tile={<IconTile icon="history" color={colors.accent} />}
              title="History"
              details="See or fix any session you logged"
              trailing={<Icon name="chevron-right" />}
            />
          </Card>
          <Insights overview={overview} />
        </BelowFold>
      </>
    );
  }

  return (
    <Screen>
      <TabHeader eyebrow="All time" title="Stats">
        {overview && (
          <IconButton
            icon="export-variant"
            label="Share with a coach"
            variant="filled"
            onPress={() => setIsSharing(true)}
          />
        )}
      </TabHeader>
      <ScrollContent>{renderContent()}</ScrollContent>
      {isSharing && <ShareSheet period={period} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
