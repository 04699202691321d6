import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatInlineDate } from '../../lib/formatDate';
import { colors } from '../../theme/tokens';

/** Shown while every schedule is paused. */
export function BreakNotice({ schedules }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  if (schedules.length === 0 || schedules.some(({ paused }) => !paused)) {
    return null;
  }
  const [firstReturnDate] = schedules
    .map(({ returnDate }) => returnDate)
    .filter(Boolean)
    .sort();
  const returnText = firstReturnDate ? ` Back ${formatInlineDate(firstReturnDate, today)}.` : '';
  return (
    <Card>
      <ItemSummary
        tile={<IconTile icon="pause" color={colors.accent} />}
        title="You're on a break"
        details={`All sessions are paused and their streaks are safe.${returnText}`}
      />
      <Button
        label="Resume sessions"
        icon="play"
        variant="outline"
        isSmall
        onPress={() => navigation.navigate('Resume', { schedules })}
      />
    </Card>
  );
}
