import {screen} from '@testing-library/react-native';
import {buildPage} from '../../support/builders';
import {buildDoor} from '../../support/equipmentBuilders';
import {
  changeServer,
  listRowTexts,
  openEvents,
  renderAppWithEvents,
} from '../../support/eventFixtures';
import type {FakeEventLog} from '../../support/fakeEventLog';
import {
  advanceTime,
  disconnectServer,
  fillField,
  openArea,
  pressButton,
  pressToggle,
  setWindowSize,
} from '../../support/steps';

const PERSON_NAME = /^(Inès|Jonas) \w+$/;

beforeEach(() => setWindowSize(390, 844));

function addSwipe(
  eventLog: FakeEventLog,
  cardholderName: string,
  fields?: Parameters<FakeEventLog['addEvent']>[0],
) {
  eventLog.addEvent({cardholderName, cardNumber: '1001', ...fields});
}

async function searchEvents(search: string) {
  fillField('Search by name', search);
  await advanceTime();
  await advanceTime();
}

describe('Event search', () => {
  it('applies to events beyond the cache and to arrivals', async () => {
    const {eventLog} = await openEvents({
      seedEvents(log) {
        addSwipe(log, 'Inès Moreau', {time: '2027-01-01T08:00:00.000Z'});
        log.addEvents(500);
      },
    });

    await searchEvents('ines');
    await changeServer(() => {
      addSwipe(eventLog, 'Jonas Weber');
      addSwipe(eventLog, 'Inès Duval');
    });

    expect(listRowTexts(PERSON_NAME)).toEqual(['Inès Duval', 'Inès Moreau']);
  });

  it('searches the cached events offline', async () => {
    const {server} = await openEvents({
      seedEvents(log) {
        addSwipe(log, 'Inès Moreau');
        addSwipe(log, 'Jonas Weber');
      },
    });
    await disconnectServer(server);

    await searchEvents('WEB');

    expect(listRowTexts(PERSON_NAME)).toEqual(['Jonas Weber']);
  });
});

describe('The selected site', () => {
  it('narrows the events', async () => {
    await openEvents({
      seedEvents(log, server) {
        server.respond(
          'GET /sites',
          buildPage([
            {id: 'office', name: 'Head office'},
            {id: 'warehouse', name: 'Warehouse'},
          ]),
        );
        addSwipe(log, 'Inès Moreau');
        addSwipe(log, 'Jonas Weber', {siteId: 'warehouse'});
      },
    });

    await pressButton(/^Site/);
    await pressToggle('radio', 'Warehouse');

    expect(listRowTexts(PERSON_NAME)).toEqual(['Jonas Weber']);
  });
});

describe('Gate view', () => {
  async function showSwipeAtGate() {
    const app = await renderAppWithEvents({
      seedEvents: (_log, server) =>
        server.respond(
          'GET /doors',
          buildPage([buildDoor({id: 'd12', name: 'Front lobby'})]),
        ),
    });
    await openArea('Doors');
    await pressButton(/^Front lobby/);
    await pressButton(/^Gate view/);
    await changeServer(() =>
      addSwipe(app.eventLog, 'Inès Moreau', {
        type: 'AccessDenied',
        denialReason: 'cardExpired',
      }),
    );
    return app;
  }

  it('shows who is at the door, and the verdict', async () => {
    await showSwipeAtGate();

    expect(screen.getByText('At the door now')).toBeOnTheScreen();
    expect(screen.getByText('Access denied: card expired')).toBeOnTheScreen();
  });

  it('says how old a swipe is once it has passed', async () => {
    await showSwipeAtGate();

    await advanceTime(62_000);

    expect(screen.getByText('Last swipe · 1 min ago')).toBeOnTheScreen();
  });

  it('calls no swipe current without a connection', async () => {
    const {server} = await showSwipeAtGate();

    await disconnectServer(server);

    expect(screen.getByText('Last swipe')).toBeOnTheScreen();
  });
});
