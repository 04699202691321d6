import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { SectionLabel } from '../../components/SectionLabel';
import { describeRecurrence } from '../../features/schedules/recurrence';
import { STARTER_SCHEDULES } from '../../features/schedules/starterSchedules';
import { useSettings } from '../../features/settings/settingsHooks';
import { formatMinutes, joinDetails } from '../../lib/formatText';
import { colors } from '../../theme/tokens';

export function EmptySessions() {
  const navigation = useNavigation();
  const { weekStart } = useSettings();
  return (
    <>
      <EmptyState
        icon="soccer"
        title="Add your first training session."
        message="Pick the days, set a reminder and start a streak."
      >
        <Button label="Add a session" onPress={() => navigation.navigate('SessionEditor')} />
      </EmptyState>
      <SectionLabel>Or start with one of these</SectionLabel>
      {STARTER_SCHEDULES.map((starter) => (
        <Card
          key={starter.title}
          onPress={() => navigation.navigate('SessionEditor', { schedule: starter })}
        >
          <ItemSummary
            tile={<CategoryTile category={starter.category} />}
            title={starter.title}
            details={joinDetails(
              describeRecurrence(starter, weekStart),
              formatMinutes(starter.plannedMinutes),
            )}
            trailing={<Icon name="plus" color={colors.accent} />}
          />
        </Card>
      ))}
    </>
  );
}
