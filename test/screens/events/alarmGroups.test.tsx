import {screen} from '@testing-library/react-native';
import type {AlarmMute} from '../../../src/api/alarms';
import {buildPage} from '../../support/builders';
import {buildDoor} from '../../support/equipmentBuilders';
import {
  changeServer,
  changeServerWhileOffline,
  listRowTexts,
  openEvents,
  renderAppWithEvents,
} from '../../support/eventFixtures';
import type {FakeEventLog} from '../../support/fakeEventLog';
import type {FakeServer} from '../../support/fakeServer';
import {openFloorPlan} from '../../support/floorPlanFixtures';
import {
  advanceTime,
  deliverMessages,
  expireAndSignIn,
  fillField,
  openArea,
  pressButton,
} from '../../support/steps';

const FORCED = {
  type: 'DoorForced',
  priority: 3,
  sourceId: 'd16',
  message: 'Bike storage',
} as const;

const seedFlood = (eventLog: FakeEventLog) => eventLog.addEvents(3, FORCED);

async function openAlarms(
  seedEvents: (eventLog: FakeEventLog, server: FakeServer) => void = seedFlood,
) {
  const app = await openEvents({seedEvents});
  await pressButton(/^Alarms/);
  return app;
}

function buildMute(): AlarmMute {
  return {
    id: 'mute-1',
    sourceId: 'd16',
    sourceName: 'Bike storage',
    siteIds: ['office'],
    type: 'DoorForced',
    reason: 'Faulty contact',
    operatorName: 'Front desk',
    startedAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + 3_600_000).toISOString(),
  };
}

function seedFireAndNewerAlarms(eventLog: FakeEventLog) {
  eventLog.addAlarm({
    type: 'FireAlarm',
    message: 'Roof panel',
    time: new Date(Date.now() - 60_000).toISOString(),
  });
  seedFlood(eventLog);
}

describe('The Alarms view', () => {
  it('has one row for each source and type, worst first', async () => {
    await openAlarms(seedFireAndNewerAlarms);

    expect(listRowTexts(/^(Fire alarm|Door forced open)$/)).toEqual([
      'Fire alarm',
      'Door forced open',
    ]);
  });

  it('counts a new alarm without a request', async () => {
    const {eventLog, server} = await openAlarms();
    const requestCount = server.listRequests('GET /alarm-groups').length;

    await changeServer(() => eventLog.addEvent(FORCED));

    expect(screen.getByText('4 times')).toBeOnTheScreen();
    expect(server.listRequests('GET /alarm-groups')).toHaveLength(requestCount);
  });

  it('loads the next page once the first is acknowledged', async () => {
    const {eventLog} = await openAlarms(log => {
      log.addAlarm({type: 'DoorHeldOpen', priority: 2});
      for (let index = 0; index < 50; index++) {
        log.addAlarm({sourceId: `door-${index}`});
      }
    });

    await changeServer(() => {
      for (let id = 2; id <= 51; id++) {
        eventLog.acknowledgeAlarm(String(id), 'Dana');
      }
    });
    await advanceTime();

    expect(screen.getByText('Door held open')).toBeOnTheScreen();
  });

  it('shows a failed reload, also after a later alarm', async () => {
    const {server, eventLog} = await openAlarms();
    server.refuse('GET /alarm-groups', 'INTERNAL_ERROR');
    await changeServerWhileOffline(server, () =>
      eventLog.addAlarm({type: 'FireAlarm'}),
    );

    await changeServer(() => eventLog.addEvent(FORCED));

    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  it('stays readable offline, without its actions', async () => {
    const {server} = await openAlarms();

    await changeServer(() => server.setIsReachable(false));

    expect(screen.getByRole('button', {name: 'Acknowledge 3'})).toBeDisabled();
  });
});

describe('Acknowledging a group', () => {
  it('leaves open the alarm that arrived while the sheet was open', async () => {
    const {eventLog} = await openAlarms();
    await pressButton('Acknowledge 3');
    await changeServer(() => eventLog.addEvent(FORCED));

    await pressButton('Acknowledge 3 alarms');

    expect(screen.getByText('3 alarms acknowledged')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Acknowledge'})).toBeOnTheScreen();
  });

  it('names the colleague who was first, and keeps the comment', async () => {
    const {eventLog} = await openAlarms();
    await pressButton('Acknowledge 3');
    await pressButton('Maintenance');
    await changeServer(() =>
      ['1', '2', '3'].forEach(id => eventLog.acknowledgeAlarm(id, 'Dana')),
    );

    await pressButton('Acknowledge 3 alarms');

    expect(screen.getByText('Already acknowledged by Dana')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maintenance')).toBeOnTheScreen();
  });

  it('shows in the event list from one message for many alarms', async () => {
    const {server} = await openEvents({seedEvents: seedFlood});

    await changeServer(() =>
      server.emitMessages({
        kind: 'bulkAcknowledgement',
        eventIds: ['1', '2'],
        changeSequence: 9,
        siteId: 'office',
        ackAt: new Date().toISOString(),
        ackBy: 'Dana',
        ackComment: null,
      }),
    );

    expect(screen.getAllByText(/^Acknowledged by Dana/)).toHaveLength(2);
  });

  it('is offered by the door in alarm', async () => {
    await renderAppWithEvents({
      seedEvents(eventLog, server) {
        const door = buildDoor({id: 'd16', name: 'Bike storage'});
        server.respond('GET /doors', buildPage([door]));
        seedFlood(eventLog);
      },
    });
    await openArea('Doors');
    await pressButton(/^Bike storage/);

    await pressButton('Acknowledge 3');
    await pressButton('Acknowledge 3 alarms');

    expect(screen.queryByText('Unacknowledged alarms')).not.toBeOnTheScreen();
  });
});

describe('Muting', () => {
  it('sends the source, type, duration and reason', async () => {
    const {server} = await openAlarms();
    server.respond('POST /alarm-mutes', buildMute());
    await pressButton('Mute');
    await pressButton('4 hours');
    fillField('Reason', 'Faulty contact');

    await pressButton(/^Mute until/);

    expect(server.listRequests('POST /alarm-mutes')[0]?.body).toEqual({
      sourceId: 'd16',
      type: 'DoorForced',
      durationMinutes: 240,
      reason: 'Faulty contact',
    });
  });

  it('keeps the reason across an expired session', async () => {
    const {server} = await openAlarms();
    await pressButton('Mute');
    fillField('Reason', 'Faulty contact');
    await expireAndSignIn(server);
    await pressButton(/^Alarms/);

    await pressButton('Mute');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'Faulty contact',
    );
  });

  it("shows on the door's card in the floor plan, whose pin keeps the state", async () => {
    const {server} = await openFloorPlan();
    const mute: AlarmMute = {
      ...buildMute(),
      sourceId: 'd8',
      type: 'DoorHeldOpen',
    };

    await deliverMessages(server, {
      kind: 'alarmMute',
      id: mute.id,
      siteIds: [],
      mute,
    });

    expect(
      screen.getByRole('button', {name: 'Stairwell B, Held open'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/Muted · Door held open · Until/),
    ).toBeOnTheScreen();
  });

  it('asks for a reason', async () => {
    const {server} = await openAlarms();
    await pressButton('Mute');

    await pressButton(/^Mute until/);

    expect(screen.getByText(/^Say why/)).toBeOnTheScreen();
    expect(server.listRequests('POST /alarm-mutes')).toEqual([]);
  });

  it('is not offered for a fire alarm', async () => {
    await openAlarms(eventLog =>
      eventLog.addEvents(3, {...FORCED, type: 'FireAlarm'}),
    );

    expect(screen.queryByRole('button', {name: 'Mute'})).not.toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('names the worst alarm, not the newest', async () => {
    await renderAppWithEvents({seedEvents: seedFireAndNewerAlarms});

    expect(screen.getByText('Fire alarm · Roof panel')).toBeOnTheScreen();
  });

  it('shows a colleague’s mute until it is ended', async () => {
    const {server} = await renderAppWithEvents();
    const mute = buildMute();
    server.respond(`DELETE /alarm-mutes/${mute.id}`, '');
    await changeServer(() =>
      server.emitMessages({kind: 'alarmMute', id: mute.id, siteIds: [], mute}),
    );

    await pressButton('Unmute Bike storage · Door forced open');

    expect(screen.queryByText(/Faulty contact/)).not.toBeOnTheScreen();
  });
});
