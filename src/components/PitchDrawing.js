import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../theme/tokens';
import { Icon } from './Icon';

const WIDTH = 220;
const HEIGHT = 140;
const MARKINGS = [
  'M110 1V36M110 104V139',
  'M1 35H36V105H1M1 53H14V87H1M36 57a16 16 0 0 1 0 26',
  'M219 35H184V105H219M219 53H206V87H219M184 57a16 16 0 0 0 0 26',
].join('');

export function PitchDrawing({ icon, color = colors.accent }) {
  return (
    <View style={styles.pitch} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.accent} strokeOpacity={0.4} strokeWidth={1.5}>
          <Rect x={1} y={1} width={218} height={138} rx={14} fill={colors.surface} />
          <Circle cx={110} cy={70} r={34} />
          <Path d={MARKINGS} />
        </G>
      </Svg>
      <Icon name={icon} size={38} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
