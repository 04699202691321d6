import { colors } from '../../theme/tokens';
import { useIsInSheet } from '../overlays/Sheet';

/** The background of a field or chip, which is lighter on a sheet. */
export function useFieldColor() {
  return useIsInSheet() ? colors.sheetField : colors.surfaceElevated;
}
