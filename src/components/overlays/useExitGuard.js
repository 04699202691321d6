import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useUnsavedInputFlag } from '../../hooks/useUnsavedInput';
import { DiscardDialog } from './ConfirmDialog';

/**
 * Asks before a screen with unsaved input is left. The screen renders `discardDialog`, and leaves
 * without the question through `exitScreen`, which goes back unless it is given another navigation.
 */
export function useExitGuard(hasUnsavedInput, onDiscard) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitingRef = useRef(false);

  useUnsavedInputFlag(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function exitScreen(navigateAway = navigation.goBack) {
    if (!isExitingRef.current) {
      isExitingRef.current = true;
      navigateAway();
    }
  }

  function discardInput() {
    setBlockedAction(null);
    onDiscard?.();
    exitScreen(() => navigation.dispatch(blockedAction));
  }

  const discardDialog = blockedAction && (
    <DiscardDialog onDiscard={discardInput} onCancel={() => setBlockedAction(null)} />
  );
  return { exitScreen, discardDialog };
}
