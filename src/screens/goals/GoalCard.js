import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { CATEGORIES } from '../../features/categories/categories';
import { useSaveGoalProgress } from '../../features/goals/goalHooks';
import { MAX_PROGRESS } from '../../features/goals/goalProgress';
import { formatCount, formatMinutes, formatNumber } from '../../lib/formatText';
import { categoryColors, colors, spacing } from '../../theme/tokens';
import { DeleteGoalButton } from './DeleteGoalButton';
import { ProgressSlider } from './ProgressSlider';

function TargetBar({ goal, canCopy, onCopy }) {
  const { targetType, targetValue, loggedValue, targetProgress } = goal;
  const target =
    targetType === 'minutes' ? formatMinutes(targetValue) : formatCount(targetValue, 'session');
  return (
    <Row isWrapping style={styles.target}>
      <View style={styles.targetBar}>
        <Row isSpread>
          <AppText variant="secondary" style={styles.shrinking}>
            {formatNumber(loggedValue)} of {target} logged
          </AppText>
          {!canCopy && <AppText variant="secondary">{targetProgress}%</AppText>}
        </Row>
        <ProgressBar
          percent={targetProgress}
          color={categoryColors[goal.category]}
          label={`Logged towards ${goal.title}`}
        />
      </View>
      {canCopy && (
        <Button
          label={`Use ${targetProgress}%`}
          variant="outline"
          isSmall
          isRound
          onPress={onCopy}
        />
      )}
    </Row>
  );
}

export const GoalCard = memo(function GoalCard({ goal, isReadOnly, onCelebration }) {
  const navigation = useNavigation();
  const saveMutation = useSaveGoalProgress(onCelebration);
  const [dragProgress, setDragProgress] = useState(null);
  const savingProgress = saveMutation.isPending ? saveMutation.variables.progress : null;
  const progress = dragProgress ?? savingProgress ?? goal.progress;

  function saveProgress(nextProgress) {
    if (nextProgress === (savingProgress ?? goal.progress)) {
      setDragProgress(null);
    } else {
      const onSettled = () => setDragProgress(null);
      saveMutation.mutate({ goal, progress: nextProgress }, { onSettled });
    }
  }

  const summary = (
    <ItemSummary
      tile={<CategoryTile category={goal.category} />}
      title={goal.title}
      trailing={
        <AppText variant="figureSmall" color={progress === MAX_PROGRESS && colors.success}>
          {progress}%
        </AppText>
      }
    >
      <Row gap={6}>
        <AppText variant="secondary" style={styles.shrinking}>
          {CATEGORIES[goal.category].label}
        </AppText>
        {!isReadOnly && <Icon name="pencil-outline" size={14} color={colors.textMuted} />}
      </Row>
    </ItemSummary>
  );

  return (
    <Card style={styles.card}>
      {isReadOnly ? (
        summary
      ) : (
        <Touchable
          aria-label={`Edit ${goal.title}`}
          onPress={() => navigation.navigate('GoalEditor', { goal })}
        >
          {summary}
        </Touchable>
      )}
      <Row gap={spacing.xs}>
        <ProgressSlider
          label={goal.title}
          value={progress}
          disabled={isReadOnly}
          onDrag={setDragProgress}
          onCommit={saveProgress}
        />
        {isReadOnly && <DeleteGoalButton goal={goal} />}
      </Row>
      {goal.targetProgress !== null && (
        <TargetBar
          goal={goal}
          canCopy={!isReadOnly && goal.targetProgress !== goal.progress}
          onCopy={() => saveProgress(goal.targetProgress)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  shrinking: { flexShrink: 1 },
  target: { minHeight: 46, marginBottom: 10, rowGap: spacing.sm },
  targetBar: { flexGrow: 1, flexBasis: 150, gap: 6 },
});
