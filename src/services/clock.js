import { getCalendars } from 'expo-localization';

export const clock = {
  getNow() {
    return new Date();
  },

  // Hermes caches the time zone at launch; expo-localization reads it from the OS on every call.
  getTimeZone() {
    return getCalendars()[0].timeZone;
  },

  uses24HourClock() {
    return getCalendars()[0].uses24hourClock;
  },
};
