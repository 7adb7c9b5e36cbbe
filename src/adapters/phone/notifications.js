import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { duringExcursion } from '../excursions';

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A push sent straight through APNs or FCM has its fields on the trigger. */
function dataOf({ content, trigger }) {
  return { ...trigger?.payload, ...trigger?.remoteMessage?.data, ...content.data };
}

/** The server names this channel in each push, and Android prompts only once one exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('faxes', {
    name: t('notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureChannel();
      return toPermission(await duringExcursion(() => Notifications.requestPermissionsAsync()));
    },

    async register() {
      await ensureChannel();
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type };
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    /** Reports the fax of the push that started the app, and of each one tapped later. */
    watchTaps(onTap) {
      const report = (response) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { faxId, direction } = dataOf(response.notification.request);
        if (faxId) onTap({ faxId, direction });
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
