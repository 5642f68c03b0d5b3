import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {AccessibilityInfo} from 'react-native';
import type {Schemas} from '../../src/api/types';
import {
  buildDoor,
  buildDoorMessage,
  createEquipmentServer,
  deliverMessages,
  disconnectServer,
  getLastCommandId,
  listCommands,
  omitPermissions,
} from '../support/equipment';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  renderSignedInApp,
} from '../support/renderApp';

const UNCONFIRMED_TEXT = 'Command sent, state unconfirmed';

async function openDoor(
  door: Partial<Schemas['Door']> = {},
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer({doors: [buildDoor(door)]});
  await renderSignedInApp({server, session});
  await openArea('Doors');
  await pressButton(/^Server room/);
  return server;
}

async function confirmAction(label: string) {
  await pressButton(label);
  await pressButton(label);
}

async function sendUnlock() {
  const server = await openDoor();
  await confirmAction('Unlock');
  return {server, commandId: getLastCommandId(server)};
}

function getButton(name: string) {
  return screen.getAllByRole('button', {name}).slice(-1)[0];
}

function queryPendingButton() {
  return screen.queryByRole('button', {name: 'Unlocking…'});
}

describe('confirmation', () => {
  it.each([
    ['Lock', 'lock'],
    ['Unlock', 'unlock'],
    ['Momentary unlock', 'unlockMomentary'],
    ['Return to schedule', 'returnToSchedule'],
  ])('sends %s once it is confirmed', async (label, action) => {
    const server = await openDoor();

    await confirmAction(label);

    expect(listCommands(server)).toEqual([
      {
        id: expect.any(String),
        targetType: 'door',
        targetIds: ['d12'],
        action,
        sentAt: expect.any(String),
      },
    ]);
  });

  it('names the door', async () => {
    await openDoor();

    await pressButton('Unlock');

    expect(screen.getByText('Unlock Server room?')).toBeOnTheScreen();
  });

  it('sends nothing when it is cancelled', async () => {
    const server = await openDoor();
    await pressButton('Unlock');

    await pressButton('Cancel');

    expect(listCommands(server)).toEqual([]);
  });

  it("takes sentAt from the server's clock", async () => {
    const server = await openDoor({}, {serverTime: '2027-01-11T12:00:00.000Z'});

    await confirmAction('Unlock');

    expect(listCommands(server)[0]?.sentAt).toMatch(/^2027-01-11T12:00:0/);
  });
});

describe('timed unlock', () => {
  it('states when the duration ends', async () => {
    await openDoor();

    await pressButton('Unlock for…');

    expect(screen.getByText(/Anyone can enter until 09:56/)).toBeOnTheScreen();
  });

  it('sends the duration of a preset and a step', async () => {
    const server = await openDoor();
    await pressButton('Unlock for…');

    await pressButton('30 minutes');
    await pressButton('One minute more');
    await pressButton('Unlock for 31 minutes');

    expect(listCommands(server)).toMatchObject([
      {action: 'unlockTimed', durationMinutes: 31},
    ]);
  });

  it('refuses a typed duration above 120 minutes', async () => {
    await openDoor();
    await pressButton('Unlock for…');

    fillField('Duration in minutes', '121');

    expect(screen.getByText('Enter 1 to 120 minutes.')).toBeOnTheScreen();
    expect(getButton('Unlock for…')).toBeDisabled();
  });
});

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

describe('availability', () => {
  it('never repeats a command that was sent as the network dropped', async () => {
    const server = await openDoor();
    server.respond('POST /commands', () => {
      server.setIsReachable(false);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    await confirmAction('Unlock');

    server.setIsReachable(true);
    await advanceTime(60_000);

    expect(listCommands(server)).toHaveLength(1);
    expect(screen.getByText(UNCONFIRMED_TEXT)).toBeOnTheScreen();
    expect(getButton('Unlock')).toBeEnabled();
  });

  it('disables the actions offline', async () => {
    const server = await openDoor();

    await disconnectServer(server);

    expect(getButton('Lock')).toBeDisabled();
    expect(screen.getByText('Last known state · 09:41')).toBeOnTheScreen();
  });

  it('disables an open confirmation when the connection drops', async () => {
    const server = await openDoor();
    await pressButton('Unlock');

    await disconnectServer(server);

    expect(getButton('Unlock')).toBeDisabled();
    expect(screen.getByText('No connection to the server')).toBeOnTheScreen();
  });

  it("disables the actions while the door's controller is offline", async () => {
    await openDoor({state: 'offline'});

    expect(getButton('Lock')).toBeDisabled();
    expect(screen.getByText('Controller offline')).toBeOnTheScreen();
  });

  it('hides the actions without doors.control', async () => {
    await openDoor({}, omitPermissions('doors.control'));

    expect(screen.queryByRole('button', {name: 'Lock'})).toBeNull();
    expect(screen.getByText('View only')).toBeOnTheScreen();
  });

  it('disables only unlocking during a lockdown without lockdown.end', async () => {
    await openDoor({isLockedDown: true}, omitPermissions('lockdown.end'));

    expect(getButton('Momentary unlock')).toBeDisabled();
    expect(getButton('Lock')).toBeEnabled();
  });

  it('allows unlocking during a lockdown with lockdown.end', async () => {
    await openDoor({isLockedDown: true});

    expect(getButton('Momentary unlock')).toBeEnabled();
  });
});
