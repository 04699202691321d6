import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** `isSpread` pushes the children apart. `isWrapping` lets them wrap under large text. */
export function Row({ gap = spacing.md, isSpread, isWrapping, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
