import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Figure } from './Figure';
import { useIsNarrow } from './layout/screenSize';

const DIVIDER_WIDTH = 1;

/** A row of figures between dividers, which wraps when they do not fit. */
export function FigureCard({ figures }) {
  const columnCount = useIsNarrow() && figures.length > 3 ? 2 : figures.length;
  // Slightly under an equal share, so that one long number can widen its column without wrapping.
  const minWidth = `${(columnCount > 2 ? 80 : 98) / columnCount}%`;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <Figure key={figure.name} {...figure} style={[styles.figure, { minWidth }]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.md, overflow: 'hidden' },
  // The negative margin hides the divider of the first figure of each line.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginLeft: -DIVIDER_WIDTH,
  },
  figure: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: DIVIDER_WIDTH,
    borderLeftColor: colors.divider,
  },
});
