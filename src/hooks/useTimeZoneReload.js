import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useForeground } from './useAppState';
import { useHasOpenOverlay } from './useOpenOverlay';
import { useServices } from './useServices';
import { useHasUnsavedInput } from './useUnsavedInput';

/**
 * Hermes caches the time zone for the life of the process, so the app reloads after a zone change.
 * It waits until the reload can lose nothing: no input, no write and no sheet of a tapped reminder.
 */
export function useTimeZoneReload() {
  const { clock, system } = useServices();
  const [launchTimeZone] = useState(() => clock.getTimeZone());
  const [timeZone, setTimeZone] = useState(launchTimeZone);
  const hasUnsavedInput = useHasUnsavedInput();
  const hasOpenOverlay = useHasOpenOverlay();
  const pendingMutationCount = useIsMutating();

  useForeground(() => setTimeZone(clock.getTimeZone()));

  const shouldReload =
    timeZone !== launchTimeZone &&
    !hasUnsavedInput &&
    !hasOpenOverlay &&
    pendingMutationCount === 0;
  useEffect(() => {
    if (shouldReload) {
      system.reloadApp();
    }
  }, [shouldReload, system]);
}
