import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../src/services/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const SESSION_ID = 'session:3f2c8a1e-5b7d-4c9a-8e21-6d4b0f7a9c13:2027-03-01';
const FIRE_DATE = new Date('2027-03-01T22:00:00Z');
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

let notifier;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
  notifier = createNotifier();
});

test('shows a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('dismisses the notifications that were already delivered', async () => {
  await notifier.dismissAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('scheduling', () => {
  function scheduleSession(options) {
    return notifier.schedule(SESSION_ID, FIRE_DATE, 'Juggling', '20 min at 5:00 PM', options);
  }

  test('schedules a date trigger on the reminders channel', async () => {
    await scheduleSession();

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: SESSION_ID,
      content: { title: 'Juggling', body: '20 min at 5:00 PM', sound: true },
      trigger: { type: 'date', date: FIRE_DATE, channelId: 'reminders' },
    });
  });

  test('resolves to the OS identifier', async () => {
    Notifications.scheduleNotificationAsync.mockResolvedValue('os-1');

    expect(await scheduleSession()).toBe('os-1');
  });

  test('rejects when the OS refuses the notification', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Invalid trigger'));

    await expect(scheduleSession()).rejects.toThrow('Invalid trigger');
  });

  test('attaches a "Mark done" action that opens the app when canMarkDone is set', async () => {
    await scheduleSession({ canMarkDone: true });

    const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        {
          identifier: 'markDone',
          buttonTitle: 'Mark done',
          options: { opensAppToForeground: true },
        },
      ],
    );
  });

  test('creates one high-importance channel on Android and none on iOS', async () => {
    await scheduleSession();
    await scheduleSession();

    const expectedCalls = Platform.select({
      android: [['reminders', expect.objectContaining({ name: 'Reminders', importance: 6 })]],
      ios: [],
    });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  test('registers the category again after a failed registration', async () => {
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Store failed'));
    await expect(scheduleSession()).rejects.toThrow('Store failed');

    await scheduleSession();

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  test('cancels one notification by its OS identifier', async () => {
    await notifier.cancel('os-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('os-1');
  });

  test('cancels all notifications', async () => {
    await notifier.cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  const DENIED = { status: 'denied', granted: false, canAskAgain: false };
  const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

  test.each([
    ['an accepted prompt', 'granted', GRANTED],
    ['a permanent refusal', 'denied', DENIED],
    ['iOS before the first prompt', 'undetermined', { ...UNDETERMINED, ios: { status: 0 } }],
    ['iOS provisional authorization', 'granted', { ...UNDETERMINED, ios: { status: 3 } }],
    ['Android 13 before the first prompt', 'undetermined', { ...DENIED, canAskAgain: true }],
    ['Android 13 with notifications disabled', 'denied', { ...GRANTED, status: 'denied' }],
  ])('reports %s as %s', async (description, expectedStatus, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  });

  test('reports a blocked reminders channel as denied, on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect(await notifier.getPermissionStatus()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });

  test('resolves to the status after the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await notifier.requestPermission()).toBe('denied');
  });

  test('creates the Android channel before the prompt', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });

    await notifier.requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });
});

describe('responses', () => {
  let lastResponse;
  let nativeListeners;
  let listener;

  function buildResponse({ actionIdentifier = DEFAULT_ACTION, date = FIRE_DATE.getTime() } = {}) {
    return { actionIdentifier, notification: { date, request: { identifier: SESSION_ID } } };
  }

  function emitResponse(response) {
    lastResponse = response;
    nativeListeners.forEach((nativeListener) => nativeListener(response));
  }

  beforeEach(() => {
    lastResponse = null;
    nativeListeners = new Set();
    listener = jest.fn();
    Notifications.dismissNotificationAsync.mockResolvedValue();
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
    Notifications.addNotificationResponseReceivedListener.mockImplementation((nativeListener) => {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    });
  });

  test.each([
    [DEFAULT_ACTION, 'open'],
    ['markDone', 'markDone'],
  ])('reports the action %s as %s', (actionIdentifier, expectedAction) => {
    notifier.subscribeToResponses(listener);

    emitResponse(buildResponse({ actionIdentifier }));

    expect(listener.mock.calls).toEqual([[{ id: SESSION_ID, action: expectedAction }]]);
  });

  test('dismisses the notification after "Mark done"', () => {
    notifier.subscribeToResponses(listener);

    emitResponse(buildResponse({ actionIdentifier: 'markDone' }));

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(SESSION_ID);
  });

  test('reports the tap that launched the app', () => {
    emitResponse(buildResponse());

    notifier.subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ id: SESSION_ID, action: 'open' }]]);
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    emitResponse(buildResponse());
    notifier.subscribeToResponses(listener);

    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a tap for a notifier created later', () => {
    const unsubscribe = notifier.subscribeToResponses(jest.fn());
    emitResponse(buildResponse());
    unsubscribe();

    createNotifier().subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a tap on a later delivery with the same identifier', () => {
    notifier.subscribeToResponses(listener);

    emitResponse(buildResponse({ date: 1_000 }));
    emitResponse(buildResponse({ date: 2_000 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = notifier.subscribeToResponses(listener);

    unsubscribe();
    emitResponse(buildResponse());

    expect(listener).not.toHaveBeenCalled();
  });
});
