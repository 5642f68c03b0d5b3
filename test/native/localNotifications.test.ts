import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createLocalNotifications} from '../../src/native/localNotifications';
import type {LocalNotification} from '../../src/services/notifications';
import {createFakeServices} from '../support/fakeServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const DATA = {eventId: 'e1'};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {notification: {data: DATA}},
};
const NOTIFICATION: LocalNotification = {
  id: 'n1',
  channel: {id: 'priority-3', name: 'Critical', importance: 'high'},
  title: 'Door forced open',
  body: 'Loading dock',
  data: DATA,
};

function createNotifications(storage = createFakeServices().settingsStorage) {
  return createLocalNotifications(storage);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])(
  'maps the authorization status %s to %s',
  async (authorizationStatus, expected) => {
    const settings = await notifee.getNotificationSettings();
    library.getNotificationSettings.mockResolvedValueOnce({
      ...settings,
      authorizationStatus,
    });

    expect(await createNotifications().hasPermission()).toBe(expected);
  },
);

it('does not request the permission again after a restart', async () => {
  const {settingsStorage} = createFakeServices();
  await createNotifications(settingsStorage).requestPermission();

  await createNotifications(settingsStorage).requestPermission();

  expect(library.requestPermission).toHaveBeenCalledTimes(1);
});

it('creates a channel with its name and importance', async () => {
  await createNotifications().createChannels([NOTIFICATION.channel]);

  expect(library.createChannels.mock.lastCall?.[0]).toMatchObject([
    {id: 'priority-3', name: 'Critical', importance: AndroidImportance.HIGH},
  ]);
});

it('displays a notification that sounds and opens the app', async () => {
  await createNotifications().display(NOTIFICATION);

  expect(library.displayNotification.mock.lastCall?.[0]).toMatchObject({
    id: 'n1',
    data: DATA,
    android: {channelId: 'priority-3', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  });
});

it('plays no sound for a silent update', async () => {
  await createNotifications().display({
    ...NOTIFICATION,
    isSilentUpdate: true,
  });

  const displayed = library.displayNotification.mock.lastCall?.[0];
  expect(displayed?.android?.onlyAlertOnce).toBe(true);
  expect(displayed?.ios?.sound).toBeUndefined();
});

it.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
] as const)(
  'shows markup in a name as text on %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotifications().display({
      ...NOTIFICATION,
      body: 'R&D <b>',
    });

    expect(library.displayNotification.mock.lastCall?.[0].body).toBe(expected);
  },
);

it('schedules with an alarm that needs no exact-alarm permission', async () => {
  await createNotifications().schedule(NOTIFICATION, 1_800_000_000_000);

  expect(library.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: 1_800_000_000_000,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers a press from %s',
  async methodName => {
    const listener = jest.fn();
    createNotifications().subscribeToPresses(listener);

    await library[methodName].mock.lastCall?.[0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(DATA);
  },
);

it('ignores a dismissal', () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  library.onForegroundEvent.mock.lastCall?.[0]({
    ...PRESS_EVENT,
    type: EventType.DISMISSED,
  });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the press that launched the app to the first subscriber only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const launch = Promise.resolve({
    notification: {data: DATA},
    pressAction: {id: 'default'},
  });
  library.getInitialNotification.mockReturnValueOnce(launch);
  const notifications = createNotifications();
  await launch;
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  notifications.subscribeToPresses(firstListener);
  notifications.subscribeToPresses(secondListener);

  expect(firstListener).toHaveBeenCalledWith(DATA);
  expect(secondListener).not.toHaveBeenCalled();
});

it.each([
  [true, 'timeSensitive'],
  [false, undefined],
])(
  'maps isTimeSensitive %s to the iOS interruption level %s',
  async (isTimeSensitive, expected) => {
    await createNotifications().display({...NOTIFICATION, isTimeSensitive});

    expect(
      library.displayNotification.mock.lastCall?.[0].ios?.interruptionLevel,
    ).toBe(expected);
  },
);

it("opens a channel's own settings on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifications().openChannelSettings('priority-3');

  expect(library.openNotificationSettings).toHaveBeenCalledWith('priority-3');
});
