import {screen} from '@testing-library/react-native';
import type {Schemas} from '../../../src/api/types';
import {buildPage, omitPermissions} from '../../support/builders';
import {
  buildCab,
  buildDoor,
  buildDoorMessage,
  buildFloor,
} from '../../support/equipmentBuilders';
import {
  createEquipmentServer,
  listCommands,
} from '../../support/equipmentFixtures';
import {renderSignedInApp} from '../../support/renderApp';
import {
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  openArea,
  pressButton,
} from '../../support/steps';

const OVERRIDDEN_DOORS = ['1', '2', '3', '4', '5'].map(id =>
  buildDoor({id, name: `Door ${id}`, isOverridden: true}),
);
const CAB_WITH_OVERRIDE = buildCab([
  buildFloor({state: 'free', isFree: true, isOverridden: true}),
  buildFloor({id: 'north-g', label: 'G', name: 'Lobby'}),
]);

async function renderHome(
  equipment?: Parameters<typeof createEquipmentServer>[0],
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer(equipment);
  await renderSignedInApp({server, session});
  return server;
}

describe('doors on Home', () => {
  it('have no section while they are normal', async () => {
    await renderHome();

    expect(screen.queryByText(/Needs attention|Overridden/)).toBeNull();
  });

  it.each([
    ['Needs attention', {state: 'forced'}],
    ['Overridden doors', {isOverridden: true}],
  ] as const)('appear under %s', async (sectionTitle, changes) => {
    const server = await renderHome();

    await deliverMessages(server, buildDoorMessage(changes));

    expect(screen.getByText(sectionTitle)).toBeOnTheScreen();
    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it('load again after an error', async () => {
    const server = createEquipmentServer();
    server.refuse('GET /doors', 'INTERNAL_ERROR');
    await renderSignedInApp({server});
    server.respond('GET /doors', buildPage([buildDoor({state: 'forced'})]));

    await pressButton(/^States unavailable/);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it('open the filtered list without an earlier search', async () => {
    await renderHome({doors: OVERRIDDEN_DOORS}, {permissions: ['doors.view']});
    await openArea('Doors');
    fillField('Search doors', 'Door 1');
    await openArea('Home');

    await pressButton('See all');

    expect(getButton('Overridden 5')).toBeSelected();
  });

  it('return to schedule with one command, including those without a row', async () => {
    const server = await renderHome({
      doors: [...OVERRIDDEN_DOORS, buildDoor()],
    });

    await pressButton('Return 5 doors to schedule');
    await pressButton('Return to schedule');

    expect(listCommands(server)).toMatchObject([
      {action: 'returnToSchedule', targetIds: ['1', '2', '3', '4', '5']},
    ]);
  });

  it('keep an override that is set during the confirmation', async () => {
    const server = await renderHome({
      doors: [...OVERRIDDEN_DOORS, buildDoor()],
    });
    await pressButton('Return 5 doors to schedule');

    await deliverMessages(server, buildDoorMessage({isOverridden: true}));
    await pressButton('Return to schedule');

    expect(listCommands(server)[0]?.targetIds).toHaveLength(5);
  });

  it('cannot return to schedule offline', async () => {
    const server = await renderHome({doors: OVERRIDDEN_DOORS});

    await disconnectServer(server);

    expect(getButton('Return 5 doors to schedule')).toBeDisabled();
  });

  it('cannot return to schedule without doors.control', async () => {
    await renderHome(
      {doors: OVERRIDDEN_DOORS},
      omitPermissions('doors.control'),
    );

    expect(screen.queryByRole('button', {name: /^Return/})).toBeNull();
  });
});

describe('overridden floors on Home', () => {
  it('name their cab and state', async () => {
    await renderHome({cabs: [CAB_WITH_OVERRIDE]});

    expect(getButton(/Sales/)).toHaveTextContent(
      /North elevator · Free access/,
    );
  });

  it('open their cab', async () => {
    await renderHome({cabs: [CAB_WITH_OVERRIDE]});

    await pressButton(/Sales/);

    expect(
      screen.getByRole('heading', {name: 'North elevator'}),
    ).toBeOnTheScreen();
  });

  it('return to schedule with one command', async () => {
    const server = await renderHome({cabs: [CAB_WITH_OVERRIDE]});

    await pressButton('Return 1 floor to schedule');
    await pressButton('Return to schedule');

    expect(listCommands(server)).toMatchObject([
      {targetType: 'floor', action: 'returnToSchedule', targetIds: ['north-1']},
    ]);
  });
});
