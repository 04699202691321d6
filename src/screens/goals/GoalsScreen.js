import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { ProgressRing } from '../../components/ProgressRing';
import { QueryContent } from '../../components/QueryContent';
import { useMonthGoals } from '../../features/goals/goalHooks';
import { countRemainingDays, isPastMonth, MAX_PROGRESS } from '../../features/goals/goalProgress';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { addMonths, getMonth } from '../../lib/calendarDate';
import { formatMonth } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatText';
import { spacing } from '../../theme/tokens';
import { Celebration } from './Celebration';
import { EmptyGoals } from './EmptyGoals';
import { GoalCard } from './GoalCard';

function describeMonth(month, today) {
  if (month !== getMonth(today)) {
    return isPastMonth(month, today) ? 'Looking back' : 'Planning ahead';
  }
  const dayCount = countRemainingDays(today);
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

function OverallRing({ progress }) {
  return (
    <View style={styles.ring}>
      <ProgressRing
        size={156}
        strokeWidth={13}
        fraction={progress / MAX_PROGRESS}
        label={`Overall completion: ${progress}%`}
      >
        <AppText variant="figure" allowFontScaling={false} style={styles.percent}>
          {progress}%
        </AppText>
        <AppText variant="label" isCompact>
          Overall
        </AppText>
      </ProgressRing>
    </View>
  );
}

/** `route.params.celebration` is the celebration on show. The goal editor can set it too. */
export function GoalsScreen({ navigation, route }) {
  const today = useCurrentDate();
  // Null follows the current month, also across midnight.
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? getMonth(today);
  const query = useMonthGoals(month);
  const celebration = route.params?.celebration;
  const setCelebration = useCallback(
    (nextCelebration) => navigation.setParams({ celebration: nextCelebration }),
    [navigation],
  );

  function stepMonth(monthCount) {
    const nextMonth = addMonths(month, monthCount);
    setSelectedMonth(nextMonth === getMonth(today) ? null : nextMonth);
  }

  function renderGoals(monthGoals) {
    const isReadOnly = isPastMonth(monthGoals.month, today);
    if (monthGoals.goals.length === 0) {
      return (
        <EmptyGoals
          {...monthGoals}
          isReadOnly={isReadOnly}
          onShowCurrentMonth={() => setSelectedMonth(null)}
        />
      );
    }
    return (
      <>
        <OverallRing progress={monthGoals.overallProgress} />
        {isReadOnly && (
          <Hint icon="lock-outline">This month is over, so its goals are locked.</Hint>
        )}
        {monthGoals.goals.map((goal) => (
          <GoalCard
            key={goal.id}
            goal={goal}
            isReadOnly={isReadOnly}
            onCelebration={setCelebration}
          />
        ))}
      </>
    );
  }

  return (
    <Screen>
      <TabHeader eyebrow={describeMonth(month, today)} title="Goals">
        {!isPastMonth(month, today) && (
          <IconButton
            icon="plus"
            label="Add goal"
            variant="primary"
            onPress={() => navigation.navigate('GoalEditor', { month })}
          />
        )}
      </TabHeader>
      <View style={styles.switcher}>
        <PeriodSwitcher title={formatMonth(month)} unit="month" onStep={stepMonth} />
      </View>
      <ScrollContent>
        <QueryContent query={query}>{renderGoals}</QueryContent>
      </ScrollContent>
      {celebration && <Celebration {...celebration} onDismiss={() => setCelebration(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.sm },
  ring: { alignItems: 'center', marginBottom: spacing.xs },
  percent: { fontSize: 52, marginBottom: -spacing.xs },
});
