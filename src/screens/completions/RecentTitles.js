import { StyleSheet } from 'react-native';

import { Chip } from '../../components/forms/Chip';
import { ChipScroller } from '../../components/forms/ChipScroller';
import { Field } from '../../components/forms/Field';
import { CATEGORIES } from '../../features/categories/categories';
import { useRecentTitles } from '../../features/completions/completionHooks';
import { categoryColors } from '../../theme/tokens';

export function RecentTitles({ onSelect }) {
  const { data: suggestions = [] } = useRecentTitles();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Field label="Recent">
      <ChipScroller>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.title}
            label={suggestion.title}
            icon={CATEGORIES[suggestion.category].icon}
            iconColor={categoryColors[suggestion.category]}
            numberOfLines={1}
            style={styles.chip}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipScroller>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260 },
});
