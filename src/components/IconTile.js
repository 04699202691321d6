import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../features/categories/categories';
import { categoryColors, radii } from '../theme/tokens';
import { Icon } from './Icon';

const TINT_ALPHA_HEX = '24';

/** `color` is a six-digit hex colour. */
export function IconTile({ icon, color }) {
  return (
    <View style={[styles.tile, { backgroundColor: color + TINT_ALPHA_HEX }]}>
      <Icon name={icon} size={24} color={color} />
    </View>
  );
}

export function CategoryTile({ category }) {
  return <IconTile icon={CATEGORIES[category].icon} color={categoryColors[category]} />;
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
