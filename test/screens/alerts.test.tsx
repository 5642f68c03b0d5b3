import {act, fireEvent, screen} from '@testing-library/react-native';
import type {SecurityEvent} from '../../src/api/events';
import {setAppState} from '../support/appState';
import {buildAlarm, buildEvent} from '../support/eventBuilders';
import {createFakeServer, type FakeServer} from '../support/fakeServer';
import {createFakeServices} from '../support/fakeServices';
import {acceptSignIn, renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  openArea,
  pressButton,
  pressToggle,
  signOut,
  submitSignIn,
} from '../support/steps';

async function emitEvents(server: FakeServer, ...events: SecurityEvent[]) {
  await deliverMessages(
    server,
    ...events.map(event => ({kind: 'event' as const, ...event})),
  );
}

function queryBanner() {
  return screen.queryByRole('button', {name: /new alarm/i});
}

function createServerWithAlarm() {
  const server = createFakeServer();
  server.respond('GET /events/7', () =>
    buildAlarm({id: '7', message: 'Loading dock'}),
  );
  return server;
}

describe('the alarm banner', () => {
  it('names a new alarm on a screen other than Events', async () => {
    const {server} = await renderSignedInApp();
    await openArea('Settings');

    await emitEvents(server, buildAlarm());

    expect(queryBanner()).toHaveTextContent(
      'New alarmDoor forced open · Front lobby',
    );
  });

  it('ignores an event that is not an alarm', async () => {
    const {server} = await renderSignedInApp();

    await emitEvents(server, buildEvent({priority: 1}));

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  it('leaves a lockdown to the lockdown banner', async () => {
    const {server} = await renderSignedInApp();

    await emitEvents(server, buildAlarm({type: 'LockdownStarted'}));

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  it('counts several alarms and names the most urgent', async () => {
    const {server} = await renderSignedInApp();
    await emitEvents(server, buildAlarm({id: '1', message: 'Loading dock'}));

    await emitEvents(
      server,
      buildAlarm({id: '2', type: 'DoorHeldOpen', priority: 2}),
    );

    expect(queryBanner()).toHaveTextContent(
      '2 new alarmsDoor forced open · Loading dock',
    );
  });

  it('opens the alarm', async () => {
    const {server} = await renderSignedInApp({server: createServerWithAlarm()});
    await emitEvents(server, buildAlarm({id: '7'}));

    await pressButton(/^New alarm/);

    expect(
      screen.getByRole('heading', {name: 'Loading dock'}),
    ).toBeOnTheScreen();
  });

  it('opens the unacknowledged alarms when it counts several', async () => {
    const {server} = await renderSignedInApp();
    await emitEvents(server, buildAlarm({id: '1'}), buildAlarm({id: '2'}));

    await pressButton(/^2 new alarms/);

    expect(screen.getByRole('button', {name: /^Alarms/})).toBeSelected();
  });

  it('disappears when another operator acknowledges the alarm', async () => {
    const {server} = await renderSignedInApp();
    await emitEvents(server, buildAlarm());

    await emitEvents(
      server,
      buildAlarm({acknowledged: true, changeSequence: 2}),
    );

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  it('disappears on Dismiss', async () => {
    const {server} = await renderSignedInApp();
    await emitEvents(server, buildAlarm());

    await pressButton('Dismiss');

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  it('disappears after 8 s', async () => {
    const {server} = await renderSignedInApp();
    await emitEvents(server, buildAlarm());

    await advanceTime(8000);

    expect(queryBanner()).not.toBeOnTheScreen();
  });
});

describe('push alerts', () => {
  it('receive an event that arrives in the background, without its cardholder', async () => {
    const {server, services} = await renderSignedInApp();
    await setAppState('background');

    await emitEvents(
      server,
      buildEvent({id: '7', cardholderName: 'Amara Okafor'}),
    );

    expect(services.push.state.receivedAlerts).toEqual([
      {
        eventId: '7',
        priority: 0,
        severity: 0,
        title: 'Access granted',
        body: 'Front lobby',
      },
    ]);
  });

  it('receive nothing in the foreground', async () => {
    const {server, services} = await renderSignedInApp();

    await emitEvents(server, buildAlarm());

    expect(services.push.state.receivedAlerts).toEqual([]);
  });

  it('receive no acknowledgement', async () => {
    const {server, services} = await renderSignedInApp();
    await setAppState('background');

    await emitEvents(server, buildAlarm({acknowledged: true}));

    expect(services.push.state.receivedAlerts).toEqual([]);
  });

  async function launchFromNotification() {
    const services = createFakeServices();
    jest.spyOn(services.push, 'register').mockImplementation(({onOpen}) => {
      onOpen('7');
      return () => {};
    });
    await renderSignedInApp({services, server: createServerWithAlarm()});
  }

  it('open the event whose notification launched the app', async () => {
    await launchFromNotification();

    expect(
      screen.getByRole('heading', {name: 'Loading dock'}),
    ).toBeOnTheScreen();
  });

  it('put the list under the event that they open', async () => {
    await launchFromNotification();

    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'Events'})).toBeOnTheScreen();
  });

  it('open the list for a summary', async () => {
    const {services} = await renderSignedInApp();

    act(() => services.push.state.registration?.onOpen(null));
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Events'})).toBeOnTheScreen();
  });

  it('unregister when the session ends', async () => {
    const {server, services} = await renderSignedInApp();

    act(() => server.refuseSocketSession());
    await advanceTime();

    expect(services.push.state.registration).toBeNull();
  });
});

describe('the alert settings', () => {
  it('pass the enabled priorities to the PushService', async () => {
    const {services} = await renderSignedInApp();
    await openArea('Settings');

    fireEvent.press(screen.getByRole('switch', {name: 'High'}));
    fireEvent.press(screen.getByRole('switch', {name: 'Low'}));

    expect(services.push.state.enabledPriorities).toEqual([3, 0]);
  });

  it.each([
    ['another operator', 'operator-2', [2, 3]],
    ['the same operator', 'operator-1', [2]],
  ])(
    'at the next sign-in of %s are theirs',
    async (_description, operatorId, expectedPriorities) => {
      const {server, services} = await renderSignedInApp();
      await openArea('Settings');
      await pressToggle('switch', 'Critical');
      await signOut();
      acceptSignIn(server, {operatorId});

      await submitSignIn();

      expect(services.push.state.enabledPriorities).toEqual(expectedPriorities);
    },
  );

  it('lead to the system settings while notifications are off', async () => {
    const services = createFakeServices();
    services.localNotifications.hasPermission.mockResolvedValue(false);
    await renderSignedInApp({services});
    await openArea('Settings');

    await pressButton(/^Notifications are off/);

    expect(services.localNotifications.openSystemSettings).toHaveBeenCalled();
  });

  it('lead to the override of Do Not Disturb', async () => {
    const {services} = await renderSignedInApp();
    await openArea('Settings');

    await pressButton(/^Do Not Disturb/);

    expect(services.push.openCriticalAlertSettings).toHaveBeenCalled();
  });

  it('are absent without the permission to view events', async () => {
    await renderSignedInApp({session: {permissions: ['cards.view']}});

    await openArea('Settings');

    expect(screen.queryByText('Push alerts')).not.toBeOnTheScreen();
  });
});
