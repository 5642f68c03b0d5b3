import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import type {Door} from '../../../src/domain/doors';
import {
  openDoor,
  openDoors,
  UNCONFIRMED_TEXT,
} from '../../support/doorFixtures';
import {buildDoor, buildDoorMessage} from '../../support/equipmentBuilders';
import {
  createEquipmentServer,
  getLastCommandId,
} from '../../support/equipmentFixtures';
import {
  advanceTime,
  confirmAction,
  deliverMessages,
  getButton,
  openArea,
  pressButton,
} from '../../support/steps';

async function sendUnlock() {
  const server = await openDoor();
  await confirmAction('Unlock');
  return {server, commandId: getLastCommandId(server)};
}

function queryPendingButton() {
  return screen.queryByRole('button', {name: 'Unlocking…'});
}

describe('a sent command', () => {
  it('is pending and changes no state before its confirmation', async () => {
    await sendUnlock();

    await advanceTime(9000);

    expect(queryPendingButton()).toBeBusy();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('leaves Lock enabled while it is pending', async () => {
    await sendUnlock();

    expect(getButton('Lock')).toBeEnabled();
  });

  it('is confirmed by a state message with its commandId', async () => {
    const {server, commandId} = await sendUnlock();

    await deliverMessages(
      server,
      buildDoorMessage({state: 'unlocked', commandId}),
    );
    await advanceTime(10_000);

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(queryPendingButton()).toBeNull();
    expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
  });

  it.each([
    ['a swipe', undefined],
    ["another operator's command", 'other-command'],
  ])('is not confirmed by %s', async (_cause, commandId) => {
    const {server} = await sendUnlock();

    await deliverMessages(
      server,
      buildDoorMessage({state: 'unlocked', commandId}),
    );

    expect(queryPendingButton()).toBeOnTheScreen();
  });

  it('is confirmed by a message whose revision is not newer', async () => {
    const {server, commandId} = await sendUnlock();

    await deliverMessages(server, buildDoorMessage({revision: 1, commandId}));

    expect(queryPendingButton()).toBeNull();
  });

  it('is confirmed by a message that precedes the response', async () => {
    const server = await openDoor();
    server.respond('POST /commands', () => {
      const commandId = getLastCommandId(server);
      server.emitMessages(buildDoorMessage({state: 'unlocked', commandId}));
      return {id: commandId};
    });

    await confirmAction('Unlock');

    expect(screen.getByText('Unlock confirmed: Server room')).toBeOnTheScreen();
  });

  it('is unconfirmed after 10 s', async () => {
    await sendUnlock();

    await advanceTime(10_000);

    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
    expect(queryPendingButton()).toBeNull();
  });

  it('replaces the unconfirmed notice with a late confirmation', async () => {
    const {server, commandId} = await sendUnlock();
    await advanceTime(15_000);

    await deliverMessages(
      server,
      buildDoorMessage({state: 'unlocked', commandId}),
    );

    expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
    expect(screen.getByText('Unlock confirmed: Server room')).toBeOnTheScreen();
  });

  it('does not time out the command that followed it', async () => {
    await sendUnlock();
    await advanceTime(6000);
    await confirmAction('Lock');

    await advanceTime(6000);

    expect(getButton('Locking…')).toBeBusy();
  });

  it('stays pending after the screen is left and opened again', async () => {
    await sendUnlock();

    await pressButton('Back');
    await pressButton('Unlocking…');

    expect(queryPendingButton()).toBeBusy();
  });

  it('announces its result on another screen', async () => {
    await sendUnlock();
    await openArea('Home');

    await advanceTime(10_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `${UNCONFIRMED_TEXT}: Server room`,
    );
  });
});

describe('a failed command', () => {
  it.each([
    ['NOT_PERMITTED', 'Not permitted'],
    ['COMMAND_EXPIRED', 'Command arrived too late'],
    ['LOCKDOWN_ACTIVE', 'Refused during lockdown'],
  ] as const)('shows %s and changes no state', async (code, expectedText) => {
    const server = await openDoor();
    server.refuse('POST /commands', code);

    await confirmAction('Unlock');
    await advanceTime(10_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection on the socket', async () => {
    const {server, commandId} = await sendUnlock();

    await deliverMessages(server, {
      kind: 'commandRejection',
      commandId,
      targetType: 'door',
      targetId: 'd12',
      reason: 'offline',
    });

    expect(screen.getByText('Equipment unreachable')).toBeOnTheScreen();
  });

  it('is unconfirmed after a server error', async () => {
    const server = await openDoor();
    server.refuse('POST /commands', 'INTERNAL_ERROR', {status: 500});

    await confirmAction('Unlock');

    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
  });

  it('loses its notice when the operator dismisses it', async () => {
    await sendUnlock();
    await advanceTime(10_000);

    await pressButton('Dismiss');

    expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
  });

  it('loses its notice after 5 minutes', async () => {
    await sendUnlock();

    await advanceTime(5 * 60_000);

    expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
  });
});

describe('haptic feedback', () => {
  async function sendUnlockWithHaptics() {
    const {server, services} = await openDoors(
      createEquipmentServer({doors: [buildDoor()]}),
    );
    await pressButton(/^Server room/);
    await confirmAction('Unlock');
    return {server, playResult: services.haptics.playResult};
  }

  it('reports success only for the confirmation', async () => {
    const {server, playResult} = await sendUnlockWithHaptics();
    expect(playResult).not.toHaveBeenCalled();

    await deliverMessages(
      server,
      buildDoorMessage({
        state: 'unlocked',
        commandId: getLastCommandId(server),
      }),
    );

    expect(playResult.mock.calls).toEqual([['success']]);
  });

  it('warns of a command that stays unconfirmed', async () => {
    const {playResult} = await sendUnlockWithHaptics();

    await advanceTime(11_000);

    expect(playResult.mock.calls).toEqual([['warning']]);
  });
});

describe("a door's row", () => {
  async function changeDoorState(state: Door['state']) {
    const {server} = await openDoors(
      createEquipmentServer({doors: [buildDoor()]}),
    );
    act(() => server.emitMessages(buildDoorMessage({state})));
    await advanceTime(50);
  }
  // Reanimated declares the type of its web stub, which has no parameter.
  const getStyle = getAnimatedStyle as unknown as (element: unknown) => {
    opacity: number;
  };
  const getTintOpacity = () =>
    getStyle(screen.getByTestId('state-highlight')).opacity;

  it('is tinted briefly when its state changes', async () => {
    await changeDoorState('unlocked');
    await advanceTime(50);
    expect(getTintOpacity()).toBeGreaterThan(0);

    await advanceTime(1000);

    expect(getTintOpacity()).toBe(0);
  });

  it('is not tinted by a message with the same state', async () => {
    await changeDoorState('locked');

    await advanceTime(50);

    expect(getTintOpacity()).toBe(0);
  });
});
