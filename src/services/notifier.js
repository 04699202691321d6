import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const SESSION_CATEGORY_ID = 'session';
const MARK_DONE_ACTION = 'markDone';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // On Android, false also hides the banner.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerChannelAndCategory() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Training sessions and your daily journal',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(SESSION_CATEGORY_ID, [
    {
      identifier: MARK_DONE_ACTION,
      buttonTitle: 'Mark done',
      options: { opensAppToForeground: true },
    },
  ]);
}

/** Android lets the player block one channel while the app's own permission stays granted. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function toPermissionStatus({ status, granted, canAskAgain, ios }) {
  // iOS reports provisional authorization as 'undetermined', although it delivers notifications.
  if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return 'granted';
  }
  // Android 13+ reports 'denied' before the first prompt, so `status` cannot decide this.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifier() {
  let isRegistered = false;
  let lastResponseKey = null;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function ensureRegistered() {
    if (!isRegistered) {
      await registerChannelAndCategory();
      isRegistered = true;
    }
  }

  async function scheduleNotification(id, fireDate, title, body, { canMarkDone = false } = {}) {
    await ensureRegistered();
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(canMarkDone && { categoryIdentifier: SESSION_CATEGORY_ID }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireDate,
        channelId: CHANNEL_ID,
      },
    });
  }

  function cancelNotification(osId) {
    return Notifications.cancelScheduledNotificationAsync(osId);
  }

  function cancelAll() {
    return Notifications.cancelAllScheduledNotificationsAsync();
  }

  function dismissAll() {
    return Notifications.dismissAllNotificationsAsync();
  }

  async function getPermissionStatus() {
    const status = toPermissionStatus(await Notifications.getPermissionsAsync());
    return status === 'granted' && (await isChannelBlocked()) ? 'denied' : status;
  }

  async function requestPermission() {
    // Android 13+ shows the prompt only after a channel exists.
    await ensureRegistered();
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return toPermissionStatus(permission);
  }

  function subscribeToResponses(listener) {
    function handleResponse({ actionIdentifier, notification }) {
      const id = notification.request.identifier;
      Notifications.clearLastNotificationResponse();

      // The response that launched the app can arrive both as the last response and as an event.
      const responseKey = `${id} ${notification.date} ${actionIdentifier}`;
      if (responseKey === lastResponseKey) {
        return;
      }
      lastResponseKey = responseKey;

      if (actionIdentifier === MARK_DONE_ACTION) {
        // Android keeps a notification after its action button is pressed. If the dismissal
        // fails, the notification only stays visible.
        Notifications.dismissNotificationAsync(id).catch(() => {});
        listener({ id, action: 'markDone' });
      } else {
        listener({ id, action: 'open' });
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  }

  return {
    schedule: scheduleNotification,
    cancel: cancelNotification,
    cancelAll,
    dismissAll,
    getPermissionStatus,
    requestPermission,
    subscribeToResponses,
  };
}
