import { act } from '@testing-library/react-native';

const tapListeners = new Set<(response) => void>();
let noticeCount = 0;

export const notifications = {
  permitted: true,
  /** The requests that are on show, oldest first. */
  shown: [],
  /** The tap that launched the app, if any. */
  lastResponse: null,
  tap: (request) =>
    act(async () => {
      const response = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification: { request } };
      notifications.lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
    }),
  reset: () => void Object.assign(notifications, { permitted: true, shown: [], lastResponse: null }),
};

const permission = async () => ({
  granted: notifications.permitted,
  status: notifications.permitted ? 'granted' : 'denied',
  canAskAgain: notifications.permitted,
});

function dismiss(identifier) {
  notifications.shown = notifications.shown.filter((request) => request.identifier !== identifier);
}

export const notificationsModule = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: permission,
  requestPermissionsAsync: jest.fn(permission),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: async ({ identifier = `notice-${++noticeCount}`, ...request }) => {
    dismiss(identifier);
    if (notifications.permitted) notifications.shown.push({ identifier, ...request });
    return identifier;
  },
  dismissNotificationAsync: async (identifier) => dismiss(identifier),
  dismissAllNotificationsAsync: async () => void (notifications.shown = []),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
