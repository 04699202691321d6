import { createContext, useContext, useEffect, useState } from 'react';

import { addDays, toLocalDate, toLocalInstant } from '../lib/calendarDate';
import { useForeground } from './useAppState';
import { useServices } from './useServices';

const CurrentDateContext = createContext(null);
const Is24HourContext = createContext(false);

function readClock(clock) {
  return { now: clock.getNow(), is24Hour: clock.uses24HourClock() };
}

/** Reads the clock again at midnight and whenever the app returns to the foreground. */
export function ClockProvider({ children }) {
  const { clock } = useServices();
  const [{ now, is24Hour }, setReading] = useState(() => readClock(clock));

  useForeground(() => setReading(readClock(clock)));

  useEffect(() => {
    const midnight = toLocalInstant(addDays(toLocalDate(now), 1), '00:00');
    const timeout = setTimeout(() => setReading(readClock(clock)), midnight - now);
    return () => clearTimeout(timeout);
  }, [clock, now]);

  return (
    <CurrentDateContext value={toLocalDate(now)}>
      <Is24HourContext value={is24Hour}>{children}</Is24HourContext>
    </CurrentDateContext>
  );
}

export function useCurrentDate() {
  return useContext(CurrentDateContext);
}

/**
 * The date on which the calling component mounted. A form keeps it past midnight. It comes from the
 * clock, because a reminder tap can open a form before the foreground event updates the context.
 */
export function useOpeningDate() {
  const { clock } = useServices();
  const [openingDate] = useState(() => toLocalDate(clock.getNow()));
  return openingDate;
}

export function useIs24Hour() {
  return useContext(Is24HourContext);
}
