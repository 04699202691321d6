import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/forms/Chip';
import { Row } from '../../components/layout/Row';
import { colors, spacing } from '../../theme/tokens';

export function BreakButtons({ schedules }) {
  const navigation = useNavigation();
  const activeSchedules = schedules.filter(({ paused }) => !paused);
  const pausedSchedules = schedules.filter(({ paused }) => paused);
  return (
    <Row gap={spacing.sm} isWrapping style={styles.row}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
});
