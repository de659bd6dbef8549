import type { NotificationResponse } from 'expo-notifications';

import { words } from '@/src/i18n/words';

import type { Notifier, PhoneNotice } from './notifier';

/** Android lets her silence each of these on its own. */
const CHANNELS: Record<PhoneNotice['kind'], string> = {
  match: 'matches',
  cancellation: 'cancellations',
  message: 'messages',
};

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
    for (const [kind, channel] of Object.entries(CHANNELS)) {
      await system.setNotificationChannelAsync(channel, {
        name: words.hall.notice.channel[kind as PhoneNotice['kind']],
        importance: system.AndroidImportance.HIGH,
      });
    }

    function open(response: NotificationResponse | null): void {
      if (!response) return;
      system.clearLastNotificationResponse();
      onOpen((response.notification.request.content.data?.path as PhoneNotice['path'] | undefined) ?? '/');
    }
    open(system.getLastNotificationResponse());
    await system.requestPermissionsAsync();
    const taps = system.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  async show({ kind, title, body, path }) {
    const system = await import('expo-notifications');
    await system.scheduleNotificationAsync({
      identifier: path,
      content: { title, body, sound: true, data: { path } },
      trigger: { channelId: CHANNELS[kind] },
    });
  },
};
