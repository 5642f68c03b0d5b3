import {fireEvent, screen} from '@testing-library/react-native';
import type {Schemas} from '../../src/api/types';
import {omitPermissions} from '../support/builders';
import {buildCab, buildFloor} from '../support/equipmentBuilders';
import {
  createEquipmentServer,
  getLastCommandId,
  listCommands,
} from '../support/equipmentFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  getButton,
  openArea,
  pressButton,
} from '../support/steps';

const SALES = buildFloor();
const LOBBY = buildFloor({
  id: 'north-g',
  label: 'G',
  name: 'Lobby',
  isFree: true,
});

async function openElevators(
  cabs = [buildCab([SALES, LOBBY])],
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer({cabs});
  await renderSignedInApp({server, session});
  await openArea('Elevators');
  return server;
}

async function openCab(...options: Parameters<typeof openElevators>) {
  const server = await openElevators(...options);
  await pressButton(/^North elevator/);
  return server;
}

describe('Elevators', () => {
  it("summarizes each cab's floors", async () => {
    await openElevators();

    expect(getButton(/^North elevator/)).toHaveTextContent(/2 floors1 free/);
  });

  it.each([
    ['Offline', true],
    ['1 offline', false],
  ])('marks a cab as %s', async (expectedText, isOffline) => {
    await openElevators([
      buildCab([
        {...SALES, isOffline: true},
        {...LOBBY, isOffline},
      ]),
    ]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks an overridden floor', async () => {
    await openCab([
      buildCab([{...SALES, state: 'secured', isOverridden: true}]),
    ]);

    expect(getButton(/Sales/)).toHaveTextContent(/Overridden/);
  });

  it('says when the site has no elevators', async () => {
    await openElevators([]);

    expect(screen.getByText('No elevators')).toBeOnTheScreen();
  });

  it('says what the schedule of each floor currently allows', async () => {
    await openCab();

    expect(getButton(/Sales/)).toHaveTextContent(/Schedule · Card needed/);
    expect(getButton(/Lobby/)).toHaveTextContent(/Schedule · Free now/);
  });

  it("shows a floor's live state", async () => {
    const server = await openCab();

    await deliverMessages(server, {
      kind: 'floor',
      ...buildFloor({state: 'free', isFree: true, revision: 2}),
    });

    expect(getButton(/Sales/)).toHaveTextContent(/Free access/);
  });

  it('sets one floor, which is pending until its confirmation', async () => {
    const server = await openCab();
    await pressButton(/Sales/);

    await pressButton('Set free access');

    expect(listCommands(server)).toMatchObject([
      {targetType: 'floor', targetIds: [SALES.id], action: 'setFree'},
    ]);
    expect(getButton(/Sales/)).toHaveTextContent(/Setting free access…/);
  });

  it('sends the state that is chosen in the confirmation', async () => {
    const server = await openCab();
    await pressButton(/Sales/);

    fireEvent.press(screen.getByRole('radio', {name: 'Schedule'}));
    await pressButton('Return to schedule');

    expect(listCommands(server)).toMatchObject([{action: 'returnToSchedule'}]);
  });

  it('shows a partial failure of all floors on the floor that failed', async () => {
    const server = await openCab();
    await pressButton('All floors: Secured');
    await pressButton('Secure');

    await deliverMessages(server, {
      kind: 'floor',
      ...buildFloor({state: 'secured', revision: 2}),
      commandId: getLastCommandId(server),
    });
    await advanceTime(10_000);

    expect(getButton(/Sales/)).toHaveTextContent(/Secured/);
    expect(getButton(/Lobby/)).toHaveTextContent(/state unconfirmed/);
    expect(screen.getByText('1 of 2 confirmed')).toBeOnTheScreen();
  });

  it('disables the commands offline', async () => {
    const server = await openCab();

    await disconnectServer(server);

    expect(getButton('All floors: Secured')).toBeDisabled();
    expect(screen.queryByRole('button', {name: /Sales/})).toBeNull();
  });

  it('disables the commands while the controller is offline', async () => {
    await openCab([buildCab([buildFloor({isOffline: true})])]);

    expect(getButton('All floors: Secured')).toBeDisabled();
    expect(screen.getByText('Controller offline')).toBeOnTheScreen();
  });

  it('refuses to free a floor during a lockdown without lockdown.end', async () => {
    const cabs = [buildCab([buildFloor({isLockedDown: true})])];
    await openCab(cabs, omitPermissions('lockdown.end'));
    await pressButton(/Sales/);

    fireEvent.press(screen.getByRole('radio', {name: 'Free access'}));

    expect(getButton('Set free access')).toBeDisabled();
  });

  it('hides the commands without elevators.control', async () => {
    await openCab(undefined, omitPermissions('elevators.control'));

    expect(screen.queryByRole('button', {name: /Sales|All floors/})).toBeNull();
    expect(screen.getByText('View only')).toBeOnTheScreen();
  });
});
