// A reminder id is "session:<scheduleId>:<date>" or "journal:<date>". The date is that of the
// occurrence, which an offset can make differ from the date on which the reminder fires.

export function createReminderId({ scheduleId, date }) {
  return scheduleId ? `session:${scheduleId}:${date}` : `journal:${date}`;
}

/** `scheduleId` is null for a journal reminder. */
export function parseReminderId(id) {
  const parts = id.split(':');
  return { scheduleId: parts[0] === 'session' ? parts[1] : null, date: parts.at(-1) };
}
