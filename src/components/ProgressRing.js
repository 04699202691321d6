import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../theme/tokens';
import { useSvgGradient } from './useSvgGradient';

/** `fraction` runs from 0 to 1. `children` are centred inside the ring. */
export function ProgressRing({ size, strokeWidth, fraction, label, children }) {
  const gradient = useSvgGradient();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;
  const clockwiseCircle = `M${center} ${center - radius}${halfCircle} ${2 * radius}${halfCircle} ${-2 * radius}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {gradient.definition}
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors.progressTrack}
          strokeWidth={strokeWidth}
        />
        {fraction > 0 && (
          <Path
            d={clockwiseCircle}
            fill="none"
            stroke={gradient.paint}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
