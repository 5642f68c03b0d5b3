import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationChannel,
  NotificationPressListener,
} from '../services/notifications';
import type {KeyValueStorage} from '../services/storage';
import {colors} from '../theme';

const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

const ANDROID_IMPORTANCE = {
  low: AndroidImportance.LOW,
  default: AndroidImportance.DEFAULT,
  high: AndroidImportance.HIGH,
} as const;

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android renders a notification's title and body as HTML, and they contain names from the server. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function convertToNotifeeNotification({
  id,
  channel,
  title,
  body,
  isSilentUpdate = false,
  isTimeSensitive = false,
  data = {},
}: LocalNotification): Notification {
  const hasSound = channel.importance !== 'low' && !isSilentUpdate;
  return {
    id,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.primaryFill,
      showTimestamp: true,
      onlyAlertOnce: isSilentUpdate,
      // Without a press action, a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {
      ...(hasSound && {sound: 'default'}),
      ...(isTimeSensitive && {interruptionLevel: 'timeSensitive'}),
    },
  };
}

/** Android drops a notification whose channel does not exist. Creating an existing channel only renames it. */
function createChannels(channels: NotificationChannel[]): Promise<void> {
  return notifee.createChannels(
    channels.map(({id, name, importance}) => ({
      id,
      name,
      importance: ANDROID_IMPORTANCE[importance],
      sound: 'default',
    })),
  );
}

/** Call from the entry point: Android delivers background presses before any component mounts. */
export function createLocalNotifications(
  storage: KeyValueStorage,
): LocalNotifications {
  let pressListener: NotificationPressListener | null = null;
  let pendingPressData: Record<string, unknown> | null = null;

  function deliverPress(notification: Notification | undefined) {
    const data = notification?.data ?? {};
    if (pressListener) {
      pressListener(data);
    } else {
      pendingPressData = data;
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(launch => {
      if (launch) {
        deliverPress(launch.notification);
      }
    });
  }

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    // Android pauses the app for each request, even one that shows no prompt, and a pause locks the session.
    async requestPermission() {
      if ((await storage.getItem(PERMISSION_REQUESTED_KEY)) === null) {
        await notifee.requestPermission();
        await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      }
    },
    openSystemSettings: () => Linking.openSettings(),
    openChannelSettings: channelId =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings(channelId)
        : Linking.openSettings(),

    createChannels,

    async display(notification) {
      await createChannels([notification.channel]);
      await notifee.displayNotification(
        convertToNotifeeNotification(notification),
      );
    },

    async schedule(notification, timestamp) {
      await createChannels([notification.channel]);
      await notifee.createTriggerNotification(
        convertToNotifeeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Fires in Doze mode, and unlike an exact alarm needs no special permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },

    cancel: id => notifee.cancelNotification(id),

    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPressData) {
        listener(pendingPressData);
        pendingPressData = null;
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
