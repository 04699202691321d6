import { useNavigation } from '@react-navigation/native';

import { Chip } from '../../components/forms/Chip';
import { ChipScroller } from '../../components/forms/ChipScroller';
import { colors } from '../../theme/tokens';

export function BreakButtons({ schedules }) {
  const navigation = useNavigation();
  const activeSchedules = schedules.filter(({ paused }) => !paused);
  const pausedSchedules = schedules.filter(({ paused }) => paused);
  return (
    <ChipScroller>
      {activeSchedules.length > 0 && (
        <Chip
          label="Take a break"
          icon="pause"
          iconColor={colors.accent}
          onPress={() => navigation.navigate('Pause', { schedules: activeSchedules })}
        />
      )}
      {pausedSchedules.length > 0 && (
        <Chip
          label="Resume sessions"
          icon="play"
          iconColor={colors.accent}
          onPress={() => navigation.navigate('Resume', { schedules: pausedSchedules })}
        />
      )}
    </ChipScroller>
  );
}
