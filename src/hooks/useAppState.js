import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

function useAppStateEntry(expectedState, listener) {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === expectedState) {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, [expectedState]);
}

/** Calls `listener` each time the app returns to the foreground. */
export function useForeground(listener) {
  useAppStateEntry('active', listener);
}

/** Calls `listener` each time the player leaves the app. */
export function useBackground(listener) {
  useAppStateEntry('background', listener);
}
