import {act, screen, within} from '@testing-library/react-native';
import {setAppState} from '../support/appState';
import {
  changeServer,
  changeServerWhileOffline,
  delayResponses,
  openEvents,
  renderAppWithEvents,
} from '../support/eventFixtures';
import {
  advanceTime,
  openArea,
  pressButton,
  pressToggle,
} from '../support/steps';

const BANNER_TITLE = 'New alarm';
const CHANGES_ROUTE = 'GET /events/changes';
const LONGER_THAN_BANNER_MS = 20_000;

describe('an alarm during a disconnection', () => {
  it('shows a banner after the reconnection', async () => {
    const {server, eventLog} = await renderAppWithEvents();

    await changeServerWhileOffline(server, () => eventLog.addAlarm());

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it('shows a banner when too many events followed it to catch up', async () => {
    const {server, eventLog} = await renderAppWithEvents({
      seedEvents: log => log.addAlarm(),
    });

    await changeServerWhileOffline(server, () => {
      eventLog.addAlarm({
        message: 'Loading dock',
        time: '2027-01-11T08:00:00.000Z',
      });
      eventLog.addEvents(510);
    });

    expect(screen.getByRole('button', {name: /^New alarm/})).toHaveTextContent(
      /Loading dock/,
    );
  });

  it('is named by the banner when it is a fire alarm that a flood followed', async () => {
    const {server, eventLog} = await renderAppWithEvents();

    await changeServerWhileOffline(server, () => {
      eventLog.addAlarm({
        type: 'FireAlarm',
        time: new Date(Date.now() - 60_000).toISOString(),
      });
      eventLog.addEvents(510, {type: 'DoorForced', priority: 3});
    });

    expect(screen.getByRole('button', {name: /new alarms/})).toHaveTextContent(
      /Fire alarm/,
    );
  });

  it('shows no banner when it has been acknowledged', async () => {
    const {server, eventLog} = await renderAppWithEvents();

    await changeServerWhileOffline(server, () =>
      eventLog.acknowledgeAlarm(eventLog.addAlarm().id, 'Night desk'),
    );

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('raises a push alert in the background', async () => {
    const {server, services, eventLog} = await renderAppWithEvents();
    await setAppState('background');

    await changeServerWhileOffline(server, () => eventLog.addAlarm());

    expect(services.push.state.receivedAlerts).toMatchObject([{eventId: '1'}]);
  });
});

describe('an alarm that both the socket and the catch-up deliver', () => {
  it('counts once', async () => {
    const {server, eventLog} = await renderAppWithEvents();
    server.refuse(CHANGES_ROUTE, 'INTERNAL_ERROR');
    await changeServerWhileOffline(server, () => {});
    await changeServer(() => eventLog.addAlarm());
    const sendResponse = delayResponses(
      server,
      CHANGES_ROUTE,
      eventLog.getChanges,
    );
    await advanceTime(2000);

    await sendResponse();

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

describe('an alarm behind the lock screen', () => {
  async function raiseAlarmWhileLocked() {
    const app = await renderAppWithEvents();
    await openArea('Settings');
    await pressToggle('switch', /Biometric unlock/);
    app.services.biometricStorage.state.failure = 'canceled';
    await setAppState('background');
    await setAppState('active');
    await changeServer(() => app.eventLog.addAlarm());
    return app;
  }

  it('shows on the lock screen', async () => {
    await raiseAlarmWhileLocked();

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  it('raises a push alert', async () => {
    const {services} = await raiseAlarmWhileLocked();

    expect(services.push.state.receivedAlerts).toMatchObject([{eventId: '1'}]);
  });

  it('can be opened after a late unlock', async () => {
    const {services} = await raiseAlarmWhileLocked();
    await advanceTime(LONGER_THAN_BANNER_MS);
    services.biometricStorage.state.failure = null;

    await pressButton('Unlock with Face ID');

    expect(screen.getByRole('button', {name: /^New alarm/})).toBeOnTheScreen();
  });
});

describe("an alarm under the system's camera", () => {
  async function raiseAlarmUnderCamera() {
    const app = await renderAppWithEvents();
    act(() => app.services.systemActivity.setIsOpen(true));
    await changeServer(() => app.eventLog.addAlarm());
    return app;
  }

  it('raises a push alert', async () => {
    const {services} = await raiseAlarmUnderCamera();

    expect(services.push.state.receivedAlerts).toMatchObject([{eventId: '1'}]);
  });

  it('still has its banner when the camera closes', async () => {
    const {services} = await raiseAlarmUnderCamera();
    await advanceTime(LONGER_THAN_BANNER_MS);

    await changeServer(() => services.systemActivity.setIsOpen(false));

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

describe('an alarm while a sheet is open', () => {
  it("shows in the sheet's modal, above its backdrop", async () => {
    const {eventLog} = await renderAppWithEvents();
    await openArea('Settings');
    await pressButton('Sign out');

    await changeServer(() => eventLog.addAlarm());

    const [modal] = screen.getAllByLabelText('Sign out of Head office?');
    expect(within(modal!).getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

describe('a list whose catch-up fails', () => {
  async function failCatchUp() {
    const app = await openEvents({seedEvents: log => log.addEvent()});
    app.server.refuse(CHANGES_ROUTE, 'INTERNAL_ERROR');
    await changeServerWhileOffline(app.server, () => app.eventLog.addAlarm());
    return app;
  }

  it('says that events may be missing, instead of "Live"', async () => {
    await failCatchUp();

    expect(screen.getByText('Some events may be missing')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).not.toBeOnTheScreen();
  });

  it('says "Live" once a retry succeeds', async () => {
    const {server, eventLog} = await failCatchUp();

    server.respond(CHANGES_ROUTE, eventLog.getChanges);
    await advanceTime(2000);

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});
