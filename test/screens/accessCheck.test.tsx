import {act, screen} from '@testing-library/react-native';
import type {AccessCheck} from '../../src/api/accessCheck';
import {buildCard} from '../support/cardBuilders';
import {createFakeEventLog} from '../support/fakeEventLog';
import {createFakeServer} from '../support/fakeServer';
import {OFFICE_HOURS} from '../support/levelBuilders';
import {openLevelList, serveInstallation} from '../support/levelFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  openArea,
  pickDateTime,
  pressButton,
  pressToggle,
} from '../support/steps';

const CHECK_ROUTE = 'GET /cards/card-1/access-check';
const GRANT = {
  accessLevelId: 'level-1',
  accessLevelName: 'Engineering',
  schedule: OFFICE_HOURS,
  isActive: true,
};
const INACTIVE_GRANT = {...GRANT, isActive: false};

function buildCheck(overrides: Partial<AccessCheck> = {}): AccessCheck {
  return {
    isGranted: overrides.denialReason === undefined,
    time: new Date().toISOString(),
    doorName: 'Server room',
    cardholderName: 'Mei Lin',
    cardNumber: '1001',
    validFrom: null,
    expiresOn: null,
    isSynced: true,
    grants: [GRANT],
    otherGrants: [],
    ...overrides,
  };
}

async function runCheck(overrides?: Partial<AccessCheck>) {
  const app = await openLevelList();
  app.server.respond('GET /cards/card-1', buildCard());
  app.server.respond(CHECK_ROUTE, buildCheck(overrides));
  await pressButton('Check access');
  await pressButton('Choose a card');
  await pressButton(/Mei Lin/);
  await pressButton('Choose a door or floor');
  await pressToggle('radio', 'Server room');
  await advanceTime();
  return app;
}

describe('access check', () => {
  it('says that an unlocked door opens without the card', async () => {
    await runCheck({denialReason: 'cardLost', unlockCause: 'schedule'});

    expect(screen.getByText('Open to everyone')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'A schedule unlocks Server room at this time. The card alone would not open it. Card 1001 was reported lost.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the level whose hours allow the door', async () => {
    await runCheck({
      grants: [
        {
          ...INACTIVE_GRANT,
          accessLevelId: 'level-2',
          accessLevelName: 'Cleaning',
        },
        GRANT,
      ],
    });

    expect(screen.getByText('Opens')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Engineering allows Server room on weekdays, 08:00 to 18:00.',
      ),
    ).toBeOnTheScreen();
  });

  it.each<[string, Partial<AccessCheck>]>([
    [
      'Engineering allows Server room only on weekdays, 08:00 to 18:00.',
      {denialReason: 'outsideSchedule', grants: [INACTIVE_GRANT]},
    ],
    [
      'None of the card’s levels allows Server room at this time.',
      {
        denialReason: 'outsideSchedule',
        grants: [INACTIVE_GRANT, {...INACTIVE_GRANT, accessLevelId: 'level-2'}],
      },
    ],
    [
      'The card has no access level that includes Server room.',
      {denialReason: 'noAccessLevel', grants: []},
    ],
    [
      'Server room requires a PIN, and the card has none.',
      {denialReason: 'pinMissing'},
    ],
    ['Card 1001 is suspended.', {denialReason: 'cardSuspended'}],
    ['Card 1001 was reported lost.', {denialReason: 'cardLost'}],
    [
      'The card’s last valid day is 10 Jan 2027.',
      {denialReason: 'cardExpired', expiresOn: '2027-01-10'},
    ],
    [
      'The card is marked as expired.',
      {denialReason: 'cardExpired', expiresOn: '2027-12-31'},
    ],
    [
      'The card is not valid before 1 Mar 2027.',
      {denialReason: 'cardNotYetValid', validFrom: '2027-03-01'},
    ],
  ])('explains a denial: %s', async (explanation, check) => {
    await runCheck(check);

    expect(screen.getByText('Does not open')).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('opens the card from a denial', async () => {
    await runCheck({denialReason: 'cardSuspended'});

    await pressButton('View card');

    expect(screen.getByRole('heading', {name: 'Mei Lin'})).toBeOnTheScreen();
  });

  it('opens a level that would allow the door', async () => {
    await runCheck({
      denialReason: 'noAccessLevel',
      grants: [],
      otherGrants: [GRANT],
    });

    await pressButton(/^Engineering/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Engineering');
  });

  it('names the weekday of the chosen date', async () => {
    await runCheck();

    await pickDateTime('Date', '2027-07-04');

    expect(screen.getByText('Sunday')).toBeOnTheScreen();
  });

  it("reads the chosen date and time on the site's clock", async () => {
    const {server} = await runCheck();

    await pickDateTime('Date', '2027-07-05');
    await pickDateTime('Time', '08:00');

    expect(server.listRequests(CHECK_ROUTE).at(-1)?.params).toEqual({
      doorId: 'd12',
      time: '2027-07-05T07:00:00.000Z',
    });
  });

  it('hides the previous answer while a new one loads', async () => {
    const {server} = await runCheck();
    server.respond(CHECK_ROUTE, () => new Promise(() => {}));

    await pickDateTime('Time', '23:00');

    expect(screen.queryByText('Opens')).toBeNull();
  });

  it('follows a change to the card', async () => {
    const {server} = await runCheck();
    server.respond(CHECK_ROUTE, buildCheck({denialReason: 'cardSuspended'}));

    act(() =>
      server.emitMessages({kind: 'card', id: 'card-1', change: 'updated'}),
    );
    await advanceTime(1000);

    expect(screen.getByText('Does not open')).toBeOnTheScreen();
  });

  it('warns while the doors lack the latest change', async () => {
    await runCheck({isSynced: false});

    expect(
      screen.getByText('The door may decide differently'),
    ).toBeOnTheScreen();
  });

  it('gives no answer while the server is unreachable', async () => {
    const {server} = await runCheck();
    act(() => server.setIsReachable(false));

    await pickDateTime('Time', '23:00');

    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
    expect(screen.queryByText('Opens')).toBeNull();
  });

  it('opens prefilled from a denied event for a guard without cards.view', async () => {
    const server = createFakeServer();
    const time = '2027-01-11T06:12:07.000Z';
    serveInstallation(server);
    server.respond(
      CHECK_ROUTE,
      buildCheck({denialReason: 'cardLost', cardNumber: '900'}),
    );
    createFakeEventLog(server).addEvent({
      type: 'AccessDenied',
      time,
      cardId: 'card-1',
      cardNumber: '900',
    });
    await renderSignedInApp({server, session: {permissions: ['events.view']}});
    await openArea('Events');
    await pressButton(/Denied/);

    await pressButton(/^Why was it denied/);

    expect(screen.getByText('Card 900 was reported lost.')).toBeOnTheScreen();
    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
    expect(server.listRequests(CHECK_ROUTE)[0]?.params).toEqual({
      cardNumber: '900',
      doorId: 'd12',
      time,
    });
    expect(server.listRequests('GET /cards/card-1')).toEqual([]);
  });
});
