import type {
  BiometricFailure,
  BiometricStorage,
  BiometryType,
} from '../../src/services/biometrics';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPressListener,
} from '../../src/services/notifications';
import type {
  PushAlert,
  PushRegistration,
  PushService,
} from '../../src/services/push';

export function createFakeBiometricStorage() {
  const state = {
    biometryType: 'faceId' as BiometryType | null,
    token: null as string | null,
    /** The outcome of each prompt. Null passes it. */
    failure: null as BiometricFailure | null,
    promptCount: 0,
  };
  const storage: BiometricStorage = {
    getBiometryType: async () => state.biometryType,
    async writeToken(token) {
      state.token = state.biometryType === null ? null : token;
      return state.token !== null;
    },
    async readToken() {
      state.promptCount++;
      return state.failure === null && state.token !== null
        ? {token: state.token}
        : {failure: state.failure ?? 'invalidated'};
    },
    async deleteToken() {
      state.token = null;
    },
  };
  return {...storage, state};
}

export function createFakeLocalNotifications() {
  const displayed = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & {timestamp: number}>();
  const pressListeners = new Set<NotificationPressListener>();
  const notifications = {
    hasPermission: jest.fn<Promise<boolean>, []>(async () => true),
    requestPermission: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    openChannelSettings: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    async display(notification) {
      displayed.set(notification.id, notification);
    },
    async schedule(notification, timestamp) {
      scheduled.set(notification.id, {...notification, timestamp});
    },
    async cancel(id) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  } satisfies LocalNotifications;
  return {
    ...notifications,
    listDisplayed: () => [...displayed.values()],
    listScheduled: () => [...scheduled.values()],
    pressNotification: (notification: LocalNotification | undefined) =>
      pressListeners.forEach(listener => listener(notification?.data ?? {})),
  };
}

export function createFakePushService() {
  const state = {
    registration: null as PushRegistration | null,
    enabledPriorities: [] as number[],
    receivedAlerts: [] as PushAlert[],
  };
  const service: PushService = {
    register(registration) {
      state.registration = registration;
      return () => {
        state.registration = null;
      };
    },
    setEnabledPriorities(priorities) {
      state.enabledPriorities = priorities;
    },
    openCriticalAlertSettings: jest.fn(async () => {}),
    receive: alerts => state.receivedAlerts.push(...alerts),
  };
  return {...service, state};
}
