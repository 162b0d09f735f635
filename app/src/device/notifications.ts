import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { APP_NAME } from '../ui/Brand';
import type { Alert, SystemAlerts } from './alerts';

const CHANNEL_ID = 'alerts';

// Otherwise the system shows nothing while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows alerts, and asks for the permission, only once there is a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: APP_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemAlerts: SystemAlerts = {
  async permission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'unasked' : 'denied';
    // With the app or its channel muted, Android still says `granted`, and drops each alert.
    const isMuted =
      status === Notifications.PermissionStatus.DENIED ||
      (await openChannel())?.importance === Notifications.AndroidImportance.NONE;
    return isMuted ? 'denied' : 'granted';
  },

  async askPermission() {
    await openChannel();
    return Notifications.requestPermissionsAsync();
  },

  async show(content) {
    if ((await systemAlerts.permission()) !== 'granted') return false;
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ content, trigger });
    return true;
  },

  onTap(listener) {
    function answer(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as Alert['data']);
    }
    // The tap may be what started the app.
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => {
      subscription.remove();
      void Notifications.dismissAllNotificationsAsync();
    };
  },
};
