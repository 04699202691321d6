import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { formatNumber } from '../../lib/formatText';

export function EmptyAgenda({ isToday, trainingStreak, onQuickLog }) {
  const navigation = useNavigation();
  const message =
    isToday && trainingStreak > 0
      ? `Nothing is planned. Log any training to keep your ${formatNumber(trainingStreak)}-day streak going.`
      : 'Plan something that repeats, or log training you already did.';
  return (
    <EmptyState
      icon="soccer"
      title={isToday ? 'No sessions today' : 'No sessions that day'}
      message={message}
    >
      <Button label="Add a session" onPress={() => navigation.navigate('SessionEditor')} />
      <Button label="Quick log" icon="plus" variant="outline" onPress={onQuickLog} />
    </EmptyState>
  );
}
