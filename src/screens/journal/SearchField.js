import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextBox } from '../../components/forms/TextBox';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/layout/screenSize';
import { normalizeText } from '../../lib/fieldSchemas';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const DEBOUNCE_MS = 150;
const MAX_SEARCH_LENGTH = 100;

/** Keeps its own text, so that a keystroke re-renders only this field. `onSearch` must be stable. */
export function SearchField({ onSearch }) {
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(normalizeText(text)), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <View style={styles.field}>
      <TextBox
        label="Search your entries"
        placeholder={isLargeText ? 'Search' : 'Search your entries'}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        contentStyle={styles.input}
        onChangeText={setText}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" color={colors.textMuted} />
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          style={styles.clearButton}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

export function NoMatches() {
  return (
    <View style={styles.noMatches}>
      <AppText variant="rowTitle" isCentered>
        No entries match
      </AppText>
      <AppText variant="secondary" isCentered>
        Try a shorter word, or check the spelling.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: TOUCH_TARGET_SIZE, paddingRight: TOUCH_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
  noMatches: { padding: spacing.xl, gap: spacing.xs },
});
