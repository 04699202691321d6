import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/layout/Row';
import { StreakBadge } from '../../components/StreakBadge';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatCount } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';

export const JournalStatus = memo(function JournalStatus({ isWritten, streak, goalForToday }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  return (
    <>
      <Card style={styles.card}>
        <Row isWrapping style={styles.row}>
          <IconTile icon="notebook-outline" color={colors.textSecondary} />
          <View style={styles.text}>
            <AppText variant="rowTitle">Journal</AppText>
            {streak > 0 ? (
              <StreakBadge name="Writing streak" count={streak} text={formatCount(streak, 'day')} />
            ) : (
              <AppText variant="secondary">No streak</AppText>
            )}
          </View>
          <Button
            label={isWritten ? 'Written' : 'Write today'}
            icon={isWritten ? 'check' : undefined}
            variant={isWritten ? 'link' : 'outline'}
            isSmall
            onPress={() => navigation.navigate('JournalEditor', { date: today })}
          />
        </Row>
      </Card>
      {goalForToday !== '' && (
        <Hint icon="format-quote-open" numberOfLines={4}>
          Your goal for today:{' '}
          <AppText variant="secondary" color={colors.text}>
            {goalForToday}
          </AppText>
        </Hint>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { rowGap: spacing.sm },
  text: { flexGrow: 1 },
});
