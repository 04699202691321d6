import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCopyPreviousMonthGoals } from '../../features/goals/goalHooks';

export function EmptyGoals({ month, canCopyPreviousMonth, isReadOnly, onShowCurrentMonth }) {
  const navigation = useNavigation();
  const copyMutation = useCopyPreviousMonthGoals();
  if (isReadOnly) {
    return (
      <EmptyState
        icon="flag-variant-outline"
        title="No goals that month"
        message="Goals can be set for this month or a later one."
      >
        <Button label="Go to this month" variant="outline" onPress={onShowCurrentMonth} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="flag-variant-outline"
      title="Set a goal for this month."
      message="Pick something to get better at, then move the slider as you go."
    >
      <Button label="Add a goal" onPress={() => navigation.navigate('GoalEditor', { month })} />
      {canCopyPreviousMonth && (
        <Button
          label="Copy last month's goals"
          icon="content-copy"
          variant="outline"
          onPress={() => copyMutation.mutate(month)}
        />
      )}
    </EmptyState>
  );
}
