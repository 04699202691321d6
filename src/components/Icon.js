import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../theme/tokens';

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = colors.textSecondary }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
