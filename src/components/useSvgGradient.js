import { useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { gradients } from '../theme/tokens';

/** Returns the primary gradient as SVG `definition` and the `paint` value that refers to it. */
export function useSvgGradient() {
  const id = useId();
  const definition = (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={gradients.primary[0]} />
        <Stop offset="1" stopColor={gradients.primary[1]} />
      </LinearGradient>
    </Defs>
  );
  return { definition, paint: `url(#${id})` };
}
