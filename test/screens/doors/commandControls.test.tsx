import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {omitPermissions} from '../../support/builders';
import {openDoor, UNCONFIRMED_TEXT} from '../../support/doorFixtures';
import {listCommands} from '../../support/equipmentFixtures';
import {
  advanceTime,
  confirmAction,
  disconnectServer,
  fillField,
  getButton,
  pressButton,
} from '../../support/steps';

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

  it('disables the momentary unlock, which would end a timed one', async () => {
    await openDoor({
      state: 'unlockedTimed',
      unlockUntil: '2027-01-11T09:56:00.000Z',
    });

    expect(getButton('Momentary unlock')).toBeDisabled();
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
