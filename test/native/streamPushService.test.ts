import type {PushAlert} from '../../src/services/push';
import {createStreamPushService} from '../../src/native/streamPushService';
import {createFakeLocalNotifications} from '../support/fakeDeviceServices';

function buildAlert(eventId: string, priority = 3): PushAlert {
  return {
    eventId,
    priority,
    severity: priority,
    title: 'Door forced open',
    body: `Door ${eventId}`,
  };
}

function registerPushService() {
  const notifications = createFakeLocalNotifications();
  const push = createStreamPushService(notifications, {reportError: jest.fn()});
  const registration = {
    accountKey: 'server-1/operator-1',
    getChannelName: (priority: number) => `Priority ${priority}`,
    getSummaryTitle: (alertCount: number) => `${alertCount} new events`,
    onOpen: jest.fn(),
  };
  push.setEnabledPriorities([2, 3]);
  const unregister = push.register(registration);
  return {notifications, push, registration, unregister};
}

it('creates a channel per priority and asks for permission', async () => {
  const {notifications} = registerPushService();

  await jest.runAllTimersAsync();

  expect(notifications.createChannels).toHaveBeenCalledWith([
    {id: 'priority-0', name: 'Priority 0', importance: 'low'},
    {id: 'priority-1', name: 'Priority 1', importance: 'default'},
    {id: 'priority-2', name: 'Priority 2', importance: 'high'},
    {id: 'priority-3', name: 'Priority 3', importance: 'high'},
  ]);
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it("displays an alert on its priority's channel", () => {
  const {notifications, push} = registerPushService();

  push.receive([buildAlert('e1', 2)]);

  expect(notifications.listDisplayed()).toMatchObject([
    {title: 'Door forced open', body: 'Door e1', channel: {id: 'priority-2'}},
  ]);
});

it('ignores a disabled priority', () => {
  const {notifications, push} = registerPushService();

  push.receive([buildAlert('e1', 1)]);

  expect(notifications.listDisplayed()).toEqual([]);
});

it('merges a burst into one silent summary that names its most urgent alert', () => {
  const {notifications, push} = registerPushService();
  push.receive([buildAlert('e1', 3)]);
  jest.advanceTimersByTime(9000);

  push.receive([buildAlert('e2', 2), buildAlert('e3', 0), buildAlert('e4', 2)]);

  expect(notifications.listDisplayed()).toMatchObject([
    {
      title: '3 new events',
      body: 'Door forced open · Door e1',
      isSilentUpdate: true,
    },
  ]);
});

it('sounds again for a fire alarm in a burst of critical alerts, and keeps naming it', () => {
  const {notifications, push} = registerPushService();
  const fireAlert = {...buildAlert('e2'), severity: 5, title: 'Fire alarm'};
  push.receive([buildAlert('e1')]);

  push.receive([fireAlert, buildAlert('e3')]);

  expect(notifications.listDisplayed()).toMatchObject([
    {body: 'Fire alarm · Door e2', isSilentUpdate: false},
  ]);
});

it('sounds again when the priority of a burst rises', () => {
  const {notifications, push} = registerPushService();
  push.receive([buildAlert('e1', 2)]);

  push.receive([buildAlert('e2', 3)]);

  expect(notifications.listDisplayed()).toMatchObject([
    {channel: {id: 'priority-3'}, isSilentUpdate: false},
  ]);
});

it('displays a separate notification 10 s after the start of a burst', () => {
  const {notifications, push} = registerPushService();
  push.receive([buildAlert('e1')]);
  jest.advanceTimersByTime(10_000);

  push.receive([buildAlert('e2')]);

  expect(notifications.listDisplayed()).toMatchObject([
    {body: 'Door e1'},
    {body: 'Door e2', isSilentUpdate: false},
  ]);
});

it.each([
  {eventIds: ['e1'], expected: 'e1'},
  {eventIds: ['e1', 'e2'], expected: null},
])(
  'calls onOpen with $expected for a press on the alerts $eventIds',
  ({eventIds, expected}) => {
    const {notifications, push, registration} = registerPushService();
    push.receive(eventIds.map(eventId => buildAlert(eventId)));

    notifications.pressNotification(notifications.listDisplayed()[0]);

    expect(registration.onOpen).toHaveBeenCalledWith(expected);
  },
);

it("ignores a press on another account's alert", () => {
  const {notifications, push, registration, unregister} = registerPushService();
  push.receive([buildAlert('e1')]);
  const [notification] = notifications.listDisplayed();
  unregister();
  push.register({...registration, accountKey: 'server-2/operator-1'});

  notifications.pressNotification(notification);

  expect(registration.onOpen).not.toHaveBeenCalled();
});

it('removes its notifications when it is unregistered', () => {
  const {notifications, push, unregister} = registerPushService();
  push.receive([buildAlert('e1')]);

  unregister();

  expect(notifications.listDisplayed()).toEqual([]);
});

it.each([
  [3, true],
  [2, false],
])('sets isTimeSensitive of priority %i to %s', (priority, isTimeSensitive) => {
  const {notifications, push} = registerPushService();

  push.receive([buildAlert('e1', priority)]);

  expect(notifications.listDisplayed()).toMatchObject([{isTimeSensitive}]);
});

it('opens the settings of the critical channel', async () => {
  const {notifications, push} = registerPushService();

  await push.openCriticalAlertSettings();

  expect(notifications.openChannelSettings).toHaveBeenCalledWith('priority-3');
});
