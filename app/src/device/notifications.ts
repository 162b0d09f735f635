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
async function channel() {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: APP_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return { channelId: CHANNEL_ID };
}

export const systemAlerts: SystemAlerts = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async askPermission() {
    await channel();
    return Notifications.requestPermissionsAsync();
  },

  async show(content) {
    if ((await systemAlerts.permission()) !== 'granted') return false;
    await Notifications.scheduleNotificationAsync({ content, trigger: await channel() });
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
