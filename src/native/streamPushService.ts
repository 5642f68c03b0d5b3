import {joinDetails} from '../utils/text';
import type {CrashReporter} from '../services/crashReporter';
import type {
  LocalNotifications,
  NotificationChannel,
} from '../services/notifications';
import type {PushAlert, PushRegistration, PushService} from '../services/push';

const BURST_WINDOW_MS = 10_000;
const CRITICAL_PRIORITY = 3;
const IMPORTANCE_BY_PRIORITY: NotificationChannel['importance'][] = [
  'low',
  'default',
  'high',
  'high',
];

/** The alerts of one window share a notification, which names the most urgent of them. */
type Burst = {
  notificationId: string;
  startedAt: number;
  alertCount: number;
  topAlert: PushAlert;
};

function addToBurst(burst: Burst | null, alert: PushAlert, now: number): Burst {
  if (!burst || now - burst.startedAt >= BURST_WINDOW_MS) {
    return {
      notificationId: `event-${alert.eventId}`,
      startedAt: now,
      alertCount: 1,
      topAlert: alert,
    };
  }
  return {
    ...burst,
    alertCount: burst.alertCount + 1,
    topAlert:
      alert.severity >= burst.topAlert.severity ? alert : burst.topAlert,
  };
}

function getChannelId(priority: number): string {
  return `priority-${priority}`;
}

function createChannel(
  {getChannelName}: PushRegistration,
  priority: number,
): NotificationChannel {
  return {
    id: getChannelId(priority),
    name: getChannelName(priority),
    importance: IMPORTANCE_BY_PRIORITY[priority] ?? 'high',
  };
}

/**
 * The PushService without a vendor: it shows the event stream as local notifications.
 * It uses no timer, because Android suspends timers in the background while the socket stays open.
 */
export function createStreamPushService(
  notifications: LocalNotifications,
  {reportError}: CrashReporter,
): PushService {
  const displayedIds = new Set<string>();
  let registration: PushRegistration | null = null;
  let enabledPriorities: number[] = [];
  let burst: Burst | null = null;

  function registerAccount(newRegistration: PushRegistration) {
    registration = newRegistration;
    const channels = IMPORTANCE_BY_PRIORITY.map((_, priority) =>
      createChannel(newRegistration, priority),
    );
    notifications
      .createChannels(channels)
      .then(notifications.requestPermission)
      .catch(reportError);
    const unsubscribe = notifications.subscribeToPresses(
      ({accountKey, eventId}) => {
        if (accountKey === newRegistration.accountKey) {
          newRegistration.onOpen(typeof eventId === 'string' ? eventId : null);
        }
      },
    );

    return () => {
      unsubscribe();
      registration = null;
      burst = null;
      displayedIds.forEach(id => notifications.cancel(id).catch(reportError));
      displayedIds.clear();
    };
  }

  function receiveAlerts(alerts: PushAlert[]) {
    const previousBurst = burst;
    const now = Date.now();
    burst = alerts
      .filter(alert => enabledPriorities.includes(alert.priority))
      .reduce((nextBurst, alert) => addToBurst(nextBurst, alert, now), burst);
    if (!registration || !burst || burst === previousBurst) {
      return;
    }

    const {notificationId, alertCount, topAlert} = burst;
    const {accountKey, getSummaryTitle} = registration;
    displayedIds.add(notificationId);
    notifications
      .display({
        id: notificationId,
        channel: createChannel(registration, topAlert.priority),
        isTimeSensitive: topAlert.priority === CRITICAL_PRIORITY,
        // A burst sounds once, and again only when its severity rises.
        isSilentUpdate:
          notificationId === previousBurst?.notificationId &&
          topAlert.severity === previousBurst.topAlert.severity,
        ...(alertCount === 1
          ? {
              title: topAlert.title,
              body: topAlert.body,
              data: {accountKey, eventId: topAlert.eventId},
            }
          : {
              title: getSummaryTitle(alertCount),
              body: joinDetails(topAlert.title, topAlert.body),
              data: {accountKey},
            }),
      })
      .catch(reportError);
  }

  function setEnabledPriorities(priorities: number[]) {
    enabledPriorities = priorities;
  }

  return {
    register: registerAccount,
    setEnabledPriorities,
    openCriticalAlertSettings: () =>
      notifications.openChannelSettings(getChannelId(CRITICAL_PRIORITY)),
    receive: receiveAlerts,
  };
}
