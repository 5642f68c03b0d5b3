import {screen} from '@testing-library/react-native';
import {buildAuditEntry} from '../../support/auditBuilders';
import {buildPage} from '../../support/builders';
import {
  changeServer,
  listRowTexts,
  openEvents,
  SOURCE_NAME,
} from '../../support/eventFixtures';
import type {FakeEventLog} from '../../support/fakeEventLog';
import type {FakeServer} from '../../support/fakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  setWindowSize,
} from '../../support/steps';

const ALARM_TIME = '2027-01-10T02:14:00.000Z';
const ROW_TIME = /^\d\d:\d\d:\d\d$/;
const CARD = {cardId: 'card-1', cardNumber: '1001', cardholderName: 'Mei Lin'};

type SeedEvents = (eventLog: FakeEventLog, server: FakeServer) => void;

beforeEach(() => setWindowSize(390, 844));

function getTimeAfterAlarm(secondCount: number): string {
  return new Date(Date.parse(ALARM_TIME) + secondCount * 1000).toISOString();
}

/** Opens an alarm at the front lobby, of the day before today. */
async function openAlarm(seedEvents?: SeedEvents) {
  const app = await openEvents({
    seedEvents(eventLog, server) {
      server.respond(
        'GET /event-sources',
        buildPage([{id: 'd12', type: 'door', name: 'Front lobby'}]),
      );
      eventLog.addAlarm({time: ALARM_TIME});
      seedEvents?.(eventLog, server);
    },
  });
  await pressButton('Alarms 1');
  await advanceTime();
  await pressButton(/^Door forced open/);
  await advanceTime();
  return app;
}

async function sendReport(server: FakeServer) {
  fillField('Recipients', 'ops@example.com');
  await pressButton('Send report');
  return server.listRequests('POST /report-jobs')[0]?.body;
}

describe('Timeline of an event', () => {
  it('has the three nearest events of its source on each side', async () => {
    await openAlarm(eventLog => {
      for (const secondCount of [-4, -3, -2, -1, 1, 2, 3, 4]) {
        eventLog.addEvent({time: getTimeAfterAlarm(secondCount)});
      }
      eventLog.addEvent({sourceId: 'd1', time: getTimeAfterAlarm(1)});
    });

    expect(listRowTexts(ROW_TIME)).toEqual([
      '02:14:03',
      '02:14:02',
      '02:14:01',
      '02:14:00',
      '02:13:59',
      '02:13:58',
      '02:13:57',
    ]);
  });

  it('has the next events, however much later', async () => {
    await openAlarm(eventLog =>
      eventLog.addEvent({time: getTimeAfterAlarm(5 * 3600)}),
    );

    expect(listRowTexts(ROW_TIME)).toEqual(['07:14:00', '02:14:00']);
  });

  it('has an event of the same instant', async () => {
    await openAlarm(eventLog => eventLog.addEvent({...CARD, time: ALARM_TIME}));

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it('dates an event of another day', async () => {
    await openAlarm(eventLog =>
      eventLog.addEvent({time: '2027-01-09T18:05:00.000Z'}),
    );

    expect(screen.getByText('9 Jan 2027, 18:05')).toBeOnTheScreen();
  });

  it('loads the earlier events behind several pages of later ones', async () => {
    await openAlarm(eventLog => {
      eventLog.addEvent({...CARD, time: getTimeAfterAlarm(-5)});
      eventLog.addEvents(150, {time: getTimeAfterAlarm(5)});
      eventLog.addEvents(500, {sourceId: 'd1'});
    });

    await advanceTime();

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it('receives a later event live', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addAlarm()});
    await pressButton(/^Door forced open/);

    await changeServer(() => eventLog.addEvent({type: 'DoorClosed'}));

    expect(screen.getByText('Door closed')).toBeOnTheScreen();
  });

  it("continues in its source's history, which ends 30 minutes later", async () => {
    await openAlarm(eventLog => {
      for (const minuteCount of [1, 2, 30, 31]) {
        eventLog.addEvent({time: getTimeAfterAlarm(minuteCount * 60)});
      }
    });

    await pressButton('See all');

    expect(listRowTexts(ROW_TIME)).toEqual([
      '02:44:00',
      '02:16:00',
      '02:15:00',
      '02:14:00',
    ]);
    expect(screen.getByText('Until 10 Jan 2027, 02:44')).toBeOnTheScreen();
  });

  it("keeps its later events in its source's history", async () => {
    await openAlarm(eventLog =>
      eventLog.addEvent({time: getTimeAfterAlarm(5 * 3600)}),
    );

    await pressButton('See all');

    expect(listRowTexts(ROW_TIME)).toEqual(['07:14:00', '02:14:00']);
  });
});

describe('Investigation of an event', () => {
  it('lists the events of every source around it', async () => {
    await openAlarm(eventLog => {
      eventLog.addEvents(1, {sourceId: 'd2', time: getTimeAfterAlarm(-60)});
      eventLog.addEvents(1, {sourceId: 'd3', time: getTimeAfterAlarm(60)});
      eventLog.addEvents(1, {sourceId: 'd4'});
    });

    await pressButton(/^What happened elsewhere/);

    expect(listRowTexts(SOURCE_NAME)).toEqual([
      'Door 3',
      'Front lobby · Critical',
      'Door 2',
    ]);
  });

  it('ends early enough to reach the event in a minute with 600 others', async () => {
    await openAlarm(eventLog => {
      for (let secondCount = 1; secondCount <= 30; secondCount++) {
        eventLog.addEvents(20, {
          sourceId: 'd2',
          time: getTimeAfterAlarm(secondCount),
        });
      }
    });

    await pressButton(/^What happened elsewhere/);
    await advanceTime();

    expect(screen.getByText('Until 10 Jan 2027, 02:14:10')).toBeOnTheScreen();
    expect(screen.getByText(/^No older events/)).toBeOnTheScreen();
  });

  it("lists its card's events for an operator who may not view cards", async () => {
    await openEvents({
      seedEvents(eventLog) {
        eventLog.addEvent({cardId: 'card-2', message: 'Door 1'});
        eventLog.addEvent({...CARD, message: 'Door 2'});
        eventLog.addEvent({...CARD, type: 'AccessDenied'});
      },
      session: {permissions: ['events.view']},
    });
    await pressButton(/Denied/);

    await pressButton(/^Where else this card was used/);

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Front lobby', 'Door 2']);
  });

  it('opens the audit trail of its day', async () => {
    const {server} = await openAlarm();
    server.respond('GET /audit-entries', buildPage([buildAuditEntry()]));

    await pressButton(/^What operators did/);

    expect(server.listRequests('GET /audit-entries')).toMatchObject([
      {
        params: {
          from: '2027-01-10T00:00:00.000Z',
          to: '2027-01-10T23:59:59.999Z',
        },
      },
    ]);
  });

  it('offers no audit trail and no report without their permissions', async () => {
    await openEvents({
      seedEvents: eventLog => eventLog.addAlarm(),
      session: {permissions: ['events.view']},
    });

    await pressButton(/^Door forced open/);

    expect(screen.queryByText('What operators did')).toBeNull();
    expect(screen.queryByText('Send a report')).toBeNull();
  });
});

describe('Report about an event', () => {
  const ALARM_DAY = {from: '2027-01-10', to: '2027-01-10'};

  it('covers its door and its day', async () => {
    const {server} = await openAlarm();

    await pressButton(/^Send a report/);

    expect(await sendReport(server)).toMatchObject({
      ...ALARM_DAY,
      type: 'doorEvents',
      doorId: 'd12',
    });
  });

  it("covers all of the day's alarms for an alarm of a panel", async () => {
    const {server} = await openEvents({
      seedEvents: eventLog =>
        eventLog.addAlarm({type: 'PanelTamper', sourceType: 'panel'}),
    });
    await pressButton(/^Panel tamper/);

    await pressButton(/^Send a report/);

    const request = await sendReport(server);
    expect(request).toMatchObject({type: 'alarmHistory', from: '2027-01-11'});
    expect(request).not.toHaveProperty('doorId');
  });

  it("takes the door and the filters of a door's history", async () => {
    const {server} = await openAlarm();
    await pressButton('See all');
    await pressButton('Alarms');

    await pressButton('Send a report');

    expect(await sendReport(server)).toMatchObject({
      ...ALARM_DAY,
      type: 'alarmHistory',
      doorId: 'd12',
    });
  });

  it("shows and sends the type filter of a door's history", async () => {
    const {server} = await openAlarm();
    await pressButton('See all');
    await pressButton('Type');
    await pressButton('Access denied');
    await pressButton('Done');

    await pressButton('Send a report');

    expect(screen.getByLabelText('Remove Access denied')).toBeOnTheScreen();
    expect(await sendReport(server)).toMatchObject({
      type: 'doorEvents',
      eventTypes: ['AccessDenied'],
    });
  });

  it("includes the event's day when the history ends on the next", async () => {
    const {server} = await openEvents({
      seedEvents: eventLog =>
        eventLog.addEvent({...CARD, time: '2027-01-09T22:00:00.000Z'}),
    });
    await pressButton(/Granted/);
    await pressButton(/^Where else this card was used/);

    await pressButton('Send a report');

    expect(await sendReport(server)).toMatchObject({
      from: '2027-01-09',
      to: '2027-01-10',
    });
  });

  it("takes the card of a card's history", async () => {
    const {server} = await openEvents({
      seedEvents: eventLog => eventLog.addEvent(CARD),
    });
    await pressButton(/Granted/);
    await pressButton(/^Where else this card was used/);

    await pressButton('Send a report');

    expect(await sendReport(server)).toMatchObject({cardId: 'card-1'});
  });
});
