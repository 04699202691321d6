import { StyleSheet, Text } from 'react-native';

import { COMPACT_FONT_SCALE, typography } from '../theme/tokens';

const DISPLAY_VARIANTS = ['title', 'figure', 'figureSmall'];

/**
 * `variant` is a key of `typography`. `isCompact` caps the phone's text scale for text in a fixed
 * grid; display type is already large, so it is always capped.
 */
export function AppText({ variant = 'body', color, isCentered, isCompact, style, ...props }) {
  const isCapped = isCompact || DISPLAY_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isCapped ? COMPACT_FONT_SCALE : undefined}
      style={[styles[variant], color && { color }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});
