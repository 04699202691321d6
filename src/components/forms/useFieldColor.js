import { colors } from '../../theme/tokens';
import { useSheetFieldFocus } from '../overlays/SheetScrollView';

/** The background of a field or chip, which is lighter on a sheet. */
export function useFieldColor() {
  const isInSheet = useSheetFieldFocus() !== null;
  return isInSheet ? colors.sheetField : colors.surfaceElevated;
}
