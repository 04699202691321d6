import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../theme/tokens';
import { Icon } from './Icon';
import { useIsNarrow } from './layout/screenSize';

const WIDTH = 220;
const HEIGHT = 140;
const NARROW_SCALE = 0.65;
const MARKINGS = [
  'M110 1V36M110 104V139',
  'M1 35H36V105H1M1 53H14V87H1M36 57a16 16 0 0 1 0 26',
  'M219 35H184V105H219M219 53H206V87H219M184 57a16 16 0 0 0 0 26',
].join('');

export function PitchDrawing({ icon, color = colors.accent }) {
  // Smaller where room is short, so that the button under it stays in view.
  const scale = useIsNarrow() ? NARROW_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View style={[styles.pitch, size]} aria-hidden>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.accent} strokeOpacity={0.4} strokeWidth={1.5}>
          <Rect x={1} y={1} width={218} height={138} rx={14} fill={colors.surface} />
          <Circle cx={110} cy={70} r={34} />
          <Path d={MARKINGS} />
        </G>
      </Svg>
      <Icon name={icon} size={38 * scale} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
