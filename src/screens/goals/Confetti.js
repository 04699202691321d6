import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { categoryColors } from '../../theme/tokens';

const PIECE_COUNT = 56;
const SWAY_DISTANCE = 22;
const PIECE_COLORS = Object.values(categoryColors);

// Fractional parts of multiples of an irrational number spread evenly without visible rows.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  left: `${((index * 0.618034) % 1) * 100}%`,
  startOffset: (index * 0.414214) % 1,
  speed: 1 + ((index * 0.732051) % 1) * 0.6,
  color: PIECE_COLORS[index % PIECE_COLORS.length],
}));

function ConfettiPiece({ piece: { left, startOffset, speed, color }, progress, screenHeight }) {
  const fallStyle = useAnimatedStyle(() => {
    const distance = progress.get() * speed;
    const angle = (distance * 3 + startOffset) * 2 * Math.PI;
    return {
      transform: [
        { translateY: (distance * 2 - startOffset * 0.9) * screenHeight },
        { translateX: Math.sin(angle) * SWAY_DISTANCE },
        { rotate: `${angle}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { left, backgroundColor: color }, fallStyle]} />;
}

export function Confetti({ duration }) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
  }, [progress, duration]);

  return (
    <View testID="confetti" style={StyleSheet.absoluteFill}>
      {PIECES.map((piece) => (
        <ConfettiPiece key={piece.left} piece={piece} progress={progress} screenHeight={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: -16, width: 8, height: 14, borderRadius: 2 },
});
