import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { i18n } from './i18n';

// Matches defaultChannel in app.json.
const CHANNEL_ID = 'comics';

// Android reports 'denied' before the first prompt, so canAskAgain decides.
function getStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermissionStatus() {
  return getStatus(await Notifications.getPermissionsAsync());
}

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('tabs.myComics'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel();
  return getStatus(await Notifications.requestPermissionsAsync());
}

async function getDeviceToken() {
  // Android 12 and older grant the permission without a request.
  await createChannel();
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return { platform: type, token: data };
}

/** Calls `listener(comicId)` for each tap, including the tap that launched the app. */
function addOpenListener(listener) {
  function handleResponse(response) {
    const comicId = response?.notification.request.content.data?.comicId;
    if (!comicId) return;
    Notifications.clearLastNotificationResponse();
    listener(comicId);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus,
    requestPermission,
    getDeviceToken,
    revokeDeviceToken: () => Notifications.unregisterForNotificationsAsync(),
    addOpenListener,
    openSettings: () => Linking.openSettings(),
  };
}
