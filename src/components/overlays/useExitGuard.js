import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useUnsavedInputFlag } from '../../hooks/useUnsavedInput';
import { Button } from '../Button';
import { DiscardDialog } from './ConfirmDialog';

/**
 * Asks before a screen with unsaved input is left. The screen renders `discardDialog`, and leaves
 * without the question through `exitScreen`, which goes back unless it is given another navigation.
 * With `saveDraft(onSaved)`, the question also offers to keep the input as a draft.
 */
export function useExitGuard(hasUnsavedInput, { onDiscard, saveDraft } = {}) {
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

  function continueExit() {
    setBlockedAction(null);
    exitScreen(() => navigation.dispatch(blockedAction));
  }

  function discardInput() {
    onDiscard?.();
    continueExit();
  }

  const discardDialog = blockedAction && (
    <DiscardDialog
      extraButton={
        saveDraft && (
          <Button
            label="Keep as a draft"
            variant="outline"
            onPress={() => saveDraft(continueExit)}
          />
        )
      }
      onDiscard={discardInput}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { exitScreen, discardDialog };
}
