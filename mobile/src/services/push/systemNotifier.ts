import type { NotificationResponse } from 'expo-notifications';

import { words } from '@/src/i18n/words';

import type { Notifier } from './notifier';

const CHANNEL = 'matches';

/** The phone's own notifications. The library loads on first use, to keep it out of the start-up. */
export const systemNotifier: Notifier = {
  async start(onOpen) {
    const system = await import('expo-notifications');
    system.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for the permission only once a channel exists.
    await system.setNotificationChannelAsync(CHANNEL, {
      name: words.hall.notice.channel,
      importance: system.AndroidImportance.HIGH,
    });

    function open(response: NotificationResponse | null): void {
      if (!response) return;
      system.clearLastNotificationResponse();
      const orderId = response.notification.request.content.data?.orderId;
      onOpen(typeof orderId === 'string' ? orderId : undefined);
    }
    open(system.getLastNotificationResponse());
    await system.requestPermissionsAsync();
    const taps = system.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  async show({ title, body, orderId }) {
    const system = await import('expo-notifications');
    await system.scheduleNotificationAsync({
      identifier: orderId ?? CHANNEL,
      content: { title, body, sound: true, data: orderId ? { orderId } : {} },
      trigger: { channelId: CHANNEL },
    });
  },
};
