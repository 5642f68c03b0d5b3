import {screen} from '@testing-library/react-native';
import {buildPage} from '../../support/builders';
import {buildDoor} from '../../support/equipmentBuilders';
import {buildAlarm} from '../../support/eventBuilders';
import {
  changeServer,
  delayResponses,
  openEvents,
} from '../../support/eventFixtures';
import {pressButton, setWindowSize} from '../../support/steps';

const DENIAL = {
  type: 'AccessDenied',
  priority: 1,
  denialReason: 'outsideSchedule',
  cardId: 'card-1',
  cardNumber: '1001',
  cardholderName: 'Tomás Rivera',
} as const;

beforeEach(() => setWindowSize(390, 844));

describe('Event detail', () => {
  it('follows an acknowledgement live', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addAlarm()});
    await pressButton(/^Door forced open/);

    await changeServer(() =>
      eventLog.acknowledgeAlarm('1', 'Night desk', 'Wind'),
    );

    expect(screen.getByText('Acknowledged by Night desk')).toBeOnTheScreen();
    expect(screen.queryByText('Unacknowledged')).toBeNull();
  });

  it('does not undo an acknowledgement with a slow response', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addAlarm(),
    });
    const sendResponses = delayResponses(server, 'GET /events/1', () =>
      buildAlarm(),
    );
    await pressButton(/^Door forced open/);

    await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));
    await sendResponses();

    expect(screen.getByText('Acknowledged by Night desk')).toBeOnTheScreen();
  });

  it("shows the controller's own time when it was impossible", async () => {
    await openEvents({
      seedEvents: log =>
        log.addEvent({details: {controllerTime: '2000-01-01T00:04:10'}}),
    });

    await pressButton(/^Access granted/);

    expect(
      screen.getByText(/^It recorded 2000-01-01 00:04:10/),
    ).toBeOnTheScreen();
  });

  it('counts the events that a controller overwrote', async () => {
    await openEvents({
      seedEvents: log =>
        log.addAlarm({
          type: 'EventsOverwritten',
          details: {lostRecordCount: 1200},
        }),
    });

    await pressButton(/^Events lost/);

    expect(screen.getByText('1,200 events were overwritten')).toBeOnTheScreen();
  });

  it('opens from the cache while offline', async () => {
    const {server} = await openEvents({seedEvents: log => log.addAlarm()});
    await changeServer(() => server.setIsReachable(false));

    await pressButton(/^Door forced open/);

    expect(screen.getByText('Priority: Critical')).toBeOnTheScreen();
  });

  it.each([
    ['6.04', 1],
    ['6.03', 0],
  ])(
    'on version %s has %i "View video" button',
    async (version, buttonCount) => {
      await openEvents({
        seedEvents: eventLog => eventLog.addEvent({cameraId: 'camera-1'}),
        session: {version},
      });

      await pressButton(/^Access granted/);

      expect(screen.queryAllByText('View video')).toHaveLength(buttonCount);
    },
  );

  it('opens the door', async () => {
    await openEvents({
      seedEvents(eventLog, server) {
        server.respond('GET /doors', buildPage([buildDoor({id: 'd12'})]));
        eventLog.addEvent(DENIAL);
      },
    });
    await pressButton(/Denied/);

    await pressButton(/^Front lobby/);

    expect(
      screen.getByRole('button', {name: 'Momentary unlock'}),
    ).toBeOnTheScreen();
  });

  it('opens the card', async () => {
    const {server} = await openEvents({
      seedEvents: log => log.addEvent(DENIAL),
    });
    await pressButton(/Denied/);

    await pressButton(/^Tomás Rivera/);

    expect(server.listRequests('GET /cards/card-1')).not.toHaveLength(0);
  });

  it('does not link the card for an operator who may not view cards', async () => {
    await openEvents({
      seedEvents: eventLog => eventLog.addEvent(DENIAL),
      session: {permissions: ['events.view']},
    });

    await pressButton(/Denied/);

    expect(screen.getByText('Card 1001')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Card 1001/})).toBeNull();
  });

  it('checks the access of a denied card at the door and time of the event', async () => {
    const time = '2027-01-11T06:12:00.000Z';
    const {server} = await openEvents({
      seedEvents: eventLog => eventLog.addEvent({...DENIAL, time}),
    });
    await pressButton(/Denied/);

    await pressButton(/^Why was it denied/);

    expect(server.listRequests('GET /cards/card-1/access-check')).toMatchObject(
      [{params: {doorId: 'd12', time, cardNumber: '1001'}}],
    );
  });
});
