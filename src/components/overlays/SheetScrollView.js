import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';

const SheetFieldContext = createContext(null);

/** Inside a sheet, returns the function through which its last field reports focus; else null. */
export function useSheetFieldFocus() {
  return useContext(SheetFieldContext);
}

/**
 * The sheet rises above the keyboard, but on a small phone it also has to shrink. Its text field
 * comes just before its buttons, so scrolling to the end keeps the field and the buttons in view.
 */
export function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  const revealFocusedField = useCallback(() => {
    if (isFieldFocused) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [isFieldFocused]);
  useEffect(revealFocusedField, [revealFocusedField]);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onContentSizeChange={revealFocusedField}
    >
      <SheetFieldContext value={setIsFieldFocused}>{children}</SheetFieldContext>
    </BottomSheetScrollView>
  );
}
