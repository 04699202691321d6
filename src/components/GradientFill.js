import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients, radii } from '../theme/tokens';

const START_POINT = { x: 0, y: 0 };
const END_POINT = { x: 1, y: 1 };

/** Paints the primary gradient behind its siblings. */
export function GradientFill({ borderRadius = radii.round }) {
  return (
    <LinearGradient
      colors={gradients.primary}
      start={START_POINT}
      end={END_POINT}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
