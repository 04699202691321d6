import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { CATEGORIES } from '../features/categories/categories';
import { formatMinutes, joinDetails } from '../lib/formatText';
import { colors } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { CategoryTile } from './IconTile';
import { ItemSummary } from './ItemSummary';

/**
 * A logged session with its note, which opens the completion editor. It takes the completion's
 * fields as props, so that it does not re-render when a new completion shifts it in a list.
 */
export const CompletionCard = memo(function CompletionCard(completion) {
  const navigation = useNavigation();
  const { title, category, minutes, note } = completion;
  return (
    <Card
      accessibilityHint="Edit or delete"
      onPress={() => navigation.navigate('CompletionEditor', { completion })}
    >
      <ItemSummary
        tile={<CategoryTile category={category} />}
        title={title}
        details={joinDetails(formatMinutes(minutes), CATEGORIES[category].label)}
        trailing={<Icon name="pencil-outline" size={20} color={colors.textMuted} />}
      />
      {note && (
        <AppText variant="secondary" color={colors.text}>
          {note}
        </AppText>
      )}
    </Card>
  );
});
