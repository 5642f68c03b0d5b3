import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/services/notifications';
import type {PushService} from '../../src/services/push';
import {createStreamPushService} from '../../src/native/streamPushService';

function logNotification({title, body}: LocalNotification) {
  console.info(`Notification: ${title}: ${body}`);
}

/** Writes each notification to the browser's console. */
export function createConsoleNotifications(
  hasPermission: boolean,
): LocalNotifications {
  const timersById = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    hasPermission: async () => hasPermission,
    requestPermission: async () => {},
    openSystemSettings: async () =>
      console.info('A phone opens the system settings.'),
    openChannelSettings: async channelId =>
      console.info(`A phone opens the settings of ${channelId}.`),
    createChannels: async () => {},
    display: async notification => logNotification(notification),
    async schedule(notification, timestamp) {
      timersById.set(
        notification.id,
        setTimeout(() => logNotification(notification), timestamp - Date.now()),
      );
    },
    cancel: async id => clearTimeout(timersById.get(id)),
    subscribeToPresses: () => () => {},
  };
}

/** Applies the production priority filter and burst summary. A hidden browser tab counts as the background. */
export function createFakePushService(
  notifications: LocalNotifications,
): PushService {
  return createStreamPushService(notifications, {reportError: console.error});
}
