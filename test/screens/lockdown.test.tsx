import {fireEvent, screen} from '@testing-library/react-native';
import type {Schemas} from '../../src/api/types';
import {buildPage, omitPermissions} from '../support/builders';
import {
  buildCab,
  buildDoor,
  buildDoorMessage,
  buildFloor,
  buildLockdown,
} from '../support/equipmentBuilders';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  deliverMessages,
  disconnectServer,
  openArea,
  pressButton,
  setWindowSize,
} from '../support/steps';

const BANNER_TEXT = 'Lockdown: Head office';
const END_ROUTE = 'DELETE /lockdowns/lockdown-1';

async function renderHome(
  lockdowns: Schemas['Lockdown'][] = [],
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer({
    lockdowns,
    doors: [
      buildDoor({id: 'd4', name: 'Mail room'}),
      buildDoor({state: 'unlocked'}),
      buildDoor({id: 'd18', name: 'Loading dock', siteId: 'warehouse'}),
    ],
    cabs: [buildCab([buildFloor({isOffline: true})])],
  });
  await renderSignedInApp({server, session});
  return server;
}

async function openLockdown(session?: Partial<Schemas['Session']>) {
  const server = await renderHome([buildLockdown()], session);
  await pressButton(BANNER_TEXT);
  return server;
}

async function confirmEnd() {
  await pressButton('End lockdown');
  await pressButton('End lockdown');
}

async function chooseRespondersOnly() {
  await fireEvent.press(screen.getByRole('radio', {name: /Responders only/}));
}

beforeEach(() => setWindowSize(390, 844));

describe('starting a lockdown', () => {
  it('takes two taps from Home and opens the results', async () => {
    const server = await renderHome();
    server.respond('POST /lockdowns', buildLockdown());
    server.respond('GET /lockdowns', buildPage([buildLockdown()]));

    await pressButton('Lockdown');
    await pressButton('Lock down Head office');

    expect(server.listRequests('POST /lockdowns')).toMatchObject([
      {body: {siteId: 'office'}},
    ]);
    expect(screen.getByText('Locked down')).toBeOnTheScreen();
  });

  it('gives haptic feedback', async () => {
    const server = createEquipmentServer({});
    server.respond('POST /lockdowns', buildLockdown());
    const {services} = await renderSignedInApp({server});

    await pressButton('Lockdown');
    await pressButton('Lock down Head office');

    expect(services.haptics.playResult).toHaveBeenCalledWith('success');
  });

  it('shows a refusal', async () => {
    const server = await renderHome();
    server.refuse('POST /lockdowns', 'NOT_PERMITTED');

    await pressButton('Lockdown');
    await pressButton('Lock down Head office');

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });

  it('names the sites that failed in a toast, which outlasts the sheet', async () => {
    const server = await renderHome();
    server.refuse('POST /lockdowns', 'NOT_PERMITTED');

    await pressButton('Lockdown');
    await pressButton('Lock down all sites');

    expect(
      screen.getByText('Lockdown not confirmed: Head office, Warehouse'),
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await disconnectServer(await renderHome());

    await pressButton('Lockdown');

    expect(
      screen.getByRole('button', {name: 'Lock down Head office'}),
    ).toBeDisabled();
  });

  it('is not offered for a site that is locked down', async () => {
    await renderHome([buildLockdown()]);

    await pressButton(/^Lockdown$/);

    expect(screen.queryByText('Lock down Head office')).toBeNull();
    expect(screen.getByText('Lock down Warehouse')).toBeOnTheScreen();
  });

  it('is absent without lockdown.start', async () => {
    await renderHome([], omitPermissions('lockdown.start'));

    expect(screen.queryByRole('button', {name: 'Lockdown'})).toBeNull();
  });
});

describe('a responders-only lockdown', () => {
  const RESTRICTED = buildLockdown({cardPolicy: 'respondersOnly'});

  it('shows how many cards still work under each policy', async () => {
    await renderHome();
    await pressButton('Lockdown');
    expect(screen.getByText('280 cards will still work')).toBeOnTheScreen();

    await chooseRespondersOnly();

    expect(screen.getAllByText('9 cards will still work')).toHaveLength(2);
    expect(screen.getByText('No card will work')).toBeOnTheScreen();
  });

  it('starts at all sites, tightening the one that is locked down', async () => {
    const server = await renderHome([buildLockdown()]);
    server.respond('POST /lockdowns', RESTRICTED);
    await pressButton(/^Lockdown$/);
    await chooseRespondersOnly();

    await pressButton('Lock down all sites');

    expect(server.listRequests('POST /lockdowns')).toMatchObject([
      {body: {siteId: 'office', cardPolicy: 'respondersOnly'}},
      {body: {siteId: 'warehouse', cardPolicy: 'respondersOnly'}},
    ]);
  });

  it('is reached from the results of a running lockdown', async () => {
    const server = await openLockdown();
    server.respond('POST /lockdowns', RESTRICTED);
    server.respond('GET /lockdowns', buildPage([RESTRICTED]));

    await pressButton('Restrict to responders');
    await pressButton('Restrict to responders');

    expect(screen.getByText(/^Only responders’ cards work/)).toBeOnTheScreen();
  });

  it('lists a door as not restored until the server confirms it', async () => {
    const server = await openLockdown();

    await deliverMessages(
      server,
      {kind: 'lockdown', ...RESTRICTED, isActive: false},
      buildDoorMessage({cardRestrictionState: 'restoring'}),
    );
    expect(screen.getByText('May still refuse cards')).toBeOnTheScreen();

    await deliverMessages(server, buildDoorMessage({revision: 3}));
    expect(screen.getByText('No lockdown in progress')).toBeOnTheScreen();
  });
});

describe('the lockdown banner', () => {
  it('appears on the open screen when another operator starts one', async () => {
    const server = await renderHome();
    await openArea('Settings');

    await deliverMessages(server, {
      kind: 'lockdown',
      ...buildLockdown(),
      isActive: true,
    });

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('is replaced by a toast when another operator ends it', async () => {
    const server = await renderHome([buildLockdown()]);

    await deliverMessages(server, {
      kind: 'lockdown',
      ...buildLockdown(),
      isActive: false,
    });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(screen.getByText('Lockdown ended: Head office')).toBeOnTheScreen();
  });

  it('tells an operator without equipment permissions that the exits work', async () => {
    await openLockdown({permissions: ['cards.view']});

    expect(
      screen.getByText('Valid cards and exits still work'),
    ).toBeOnTheScreen();
  });

  it('leads to each of several sites', async () => {
    await renderHome([
      buildLockdown(),
      buildLockdown({id: 'l2', siteId: 'warehouse', siteName: 'Warehouse'}),
    ]);

    await pressButton('Lockdown: 2 sites');
    await pressButton(/^Warehouse$/);

    expect(screen.getByRole('heading', {name: 'Warehouse'})).toBeOnTheScreen();
  });
});

describe('lockdown results', () => {
  it("list the site's unsecured doors and floors first", async () => {
    await openLockdown();

    const titles = screen.getAllByText(
      /^(Not secured|Secured|Mail room|Server room|Loading dock|Sales)$/,
    );

    expect(titles.map(text => text.props.children)).toEqual([
      'Not secured',
      'Server room',
      'Sales',
      'Secured',
      'Mail room',
    ]);
  });

  it('count a door once it reports locked', async () => {
    const server = await openLockdown();

    await deliverMessages(server, buildDoorMessage({state: 'locked'}));

    expect(screen.getByText('2 of 2 doors secured')).toBeOnTheScreen();
  });

  it.each([
    [390, 844],
    [844, 390],
  ])(
    'say once that exits work, in a window of %d x %d',
    async (width, height) => {
      setWindowSize(width, height);

      await openLockdown();

      expect(screen.getAllByText(/exits still work$/)).toHaveLength(1);
    },
  );

  it("open a floor's cab", async () => {
    await openLockdown();

    await pressButton(/Sales/);

    expect(
      screen.getByRole('heading', {name: 'North elevator'}),
    ).toBeOnTheScreen();
  });

  it('do not count a door that stands open', async () => {
    const server = await openLockdown();

    await deliverMessages(server, buildDoorMessage({isContactOpen: true}));

    expect(screen.getByText('1 of 2 doors secured')).toBeOnTheScreen();
  });

  it('do not count a floor that is offline', async () => {
    await openLockdown();

    expect(screen.getByText('0 of 1 floor secured')).toBeOnTheScreen();
  });
});

describe('ending a lockdown', () => {
  it('takes a confirmation', async () => {
    const server = await openLockdown();
    server.respond(END_ROUTE, '');
    server.respond('GET /lockdowns', buildPage([]));

    await confirmEnd();

    expect(server.listRequests(END_ROUTE)).toHaveLength(1);
    expect(screen.getByText('No lockdown in progress')).toBeOnTheScreen();
  });

  it('names the doors that will unlock, without those under a Lock', async () => {
    const server = await openLockdown();
    await deliverMessages(
      server,
      buildDoorMessage({isUnlockPlanned: true}),
      buildDoorMessage({
        id: 'd4',
        name: 'Mail room',
        isUnlockPlanned: true,
        overrideMode: 'controlled',
      }),
    );

    await pressButton('End lockdown');

    expect(screen.getByText('1 door will unlock')).toBeOnTheScreen();
    expect(screen.getAllByText('Server room')).toHaveLength(2);
  });

  it("does not put another site's button in its place", async () => {
    const otherLockdown = buildLockdown({
      id: 'l2',
      siteId: 'warehouse',
      siteName: 'Warehouse',
    });
    const server = await renderHome([buildLockdown(), otherLockdown]);
    await pressButton('Lockdown: 2 sites');
    server.respond(END_ROUTE, '');
    server.respond('GET /lockdowns', buildPage([otherLockdown]));

    await confirmEnd();

    expect(screen.getByText('Still locked down: Warehouse')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'End lockdown'})).toBeNull();
  });

  it('succeeds when another operator ended it first', async () => {
    const server = await openLockdown();
    server.refuse(END_ROUTE, 'NOT_FOUND');
    server.respond('GET /lockdowns', buildPage([]));

    await confirmEnd();

    expect(screen.getByText('No lockdown in progress')).toBeOnTheScreen();
  });

  it('shows a refusal and keeps the lockdown', async () => {
    const server = await openLockdown();
    server.refuse(END_ROUTE, 'NOT_PERMITTED');

    await confirmEnd();

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('is absent without lockdown.end', async () => {
    await openLockdown(omitPermissions('lockdown.end'));

    expect(screen.queryByRole('button', {name: 'End lockdown'})).toBeNull();
  });
});
