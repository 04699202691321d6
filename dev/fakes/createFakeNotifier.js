/**
 * An in-memory Notifier. `permission` is the current status, and `promptAnswer` is the status that
 * the player picks if the app shows the permission prompt.
 */
export function createFakeNotifier({ permission = 'granted', promptAnswer = 'granted' } = {}) {
  const changeListeners = new Set();
  let state = { permission, pendingReminders: [], promptCount: 0, dismissCount: 0 };
  let responseListener = null;
  let undeliveredResponse = null;
  let callsUntilFailure = Infinity;
  let nextOsId = 1;

  function updateState(changes) {
    state = { ...state, ...changes };
    changeListeners.forEach((listener) => listener());
  }

  function removeReminders(isRemoved) {
    updateState({ pendingReminders: state.pendingReminders.filter((item) => !isRemoved(item)) });
  }

  return {
    async schedule(id, fireDate, title, body, { canMarkDone }) {
      callsUntilFailure -= 1;
      if (callsUntilFailure === 0) {
        throw new Error(`schedule failed on request for id ${id}`);
      }
      const reminder = { osId: `os-${nextOsId++}`, id, fireDate, title, body, canMarkDone };
      updateState({ pendingReminders: [...state.pendingReminders, reminder] });
      return reminder.osId;
    },
    cancel: async (osId) => removeReminders((reminder) => reminder.osId === osId),
    cancelAll: async () => removeReminders(() => true),
    dismissAll: async () => updateState({ dismissCount: state.dismissCount + 1 }),
    getPermissionStatus: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        updateState({ permission: promptAnswer, promptCount: state.promptCount + 1 });
      }
      return state.permission;
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (undeliveredResponse) {
        listener(undeliveredResponse);
        undeliveredResponse = null;
      }
      return () => {
        responseListener = null;
      };
    },

    // Controls for tests and the preview.
    getState: () => state,
    subscribeToState(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    setPermission: (nextPermission) => updateState({ permission: nextPermission }),
    /** Makes the `callNumber`th `schedule` call from now reject. */
    failScheduleCall(callNumber) {
      callsUntilFailure = callNumber;
    },
    /** Before the app subscribes, this is a tap on a cold start. */
    tapReminder(id, action = 'open') {
      if (responseListener) {
        responseListener({ id, action });
      } else {
        undeliveredResponse = { id, action };
      }
    },
  };
}
