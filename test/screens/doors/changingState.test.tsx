import {screen} from '@testing-library/react-native';
import {openDoor, openDoors} from '../../support/doorFixtures';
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
  pressButton,
} from '../../support/steps';

const TARGET = {targetType: 'door', targetId: 'd12'} as const;
const TIMED_UNLOCK = buildDoorMessage({
  state: 'unlockedTimed',
  unlockUntil: '2027-01-11T09:56:00.000Z',
  isOverridden: true,
});

function getConfirmButton(name: string) {
  return screen.getAllByRole('button', {name: new RegExp(`^${name}$`)}).at(-1);
}

describe('an open confirmation', () => {
  it('names a change behind it, and no longer offers a momentary unlock', async () => {
    const server = await openDoor();
    await pressButton('Momentary unlock');

    await deliverMessages(server, TIMED_UNLOCK);
    await advanceTime(2000);

    expect(
      screen.getByText('Server room is now: Timed unlock'),
    ).toBeOnTheScreen();
    expect(getConfirmButton('Momentary unlock')).toBeDisabled();
  });

  it('ignores a press just after a change, and accepts a later one', async () => {
    const server = await openDoor();
    await pressButton(/^Unlock$/);
    await deliverMessages(server, TIMED_UNLOCK);
    expect(getConfirmButton('Unlock')).toBeDisabled();

    await advanceTime(2000);

    expect(getConfirmButton('Unlock')).toBeEnabled();
  });

  it('never delays a Lock', async () => {
    const server = await openDoor();
    await pressButton(/^Lock$/);

    await deliverMessages(server, TIMED_UNLOCK);

    expect(getConfirmButton('Lock')).toBeEnabled();
  });

  it('takes no notice of a swipe', async () => {
    const server = await openDoor();
    await pressButton(/^Unlock$/);

    await deliverMessages(server, buildDoorMessage({state: 'unlocked'}));

    expect(screen.queryByText('This has just changed')).toBeNull();
  });

  it('says that a timed unlock returns to the earlier Lock', async () => {
    await openDoor({overrideMode: 'controlled', isOverridden: true});

    await pressButton('Unlock for…');

    expect(
      screen.getByText(/the earlier Lock applies again/),
    ).toBeOnTheScreen();
  });
});

describe("a command's failure", () => {
  it('says that a late unlock opened the door', async () => {
    const server = await openDoor();
    await confirmAction('Unlock');
    await advanceTime(35_000);

    await deliverMessages(server, {
      kind: 'commandReversal',
      commandId: getLastCommandId(server),
      ...TARGET,
      reason: 'deadlineExceeded',
    });

    expect(screen.getByText('Opened too late, then undone')).toBeOnTheScreen();
  });

  it.each([
    ['offline', {state: 'offline'}, 'Equipment unreachable'],
    ['lockdown', {isLockedDown: true}, 'Refused during lockdown'],
  ] as const)('ends with its cause: %s', async (reason, cause, title) => {
    const server = await openDoor();
    await confirmAction('Unlock');
    const commandId = getLastCommandId(server);
    await deliverMessages(
      server,
      {kind: 'commandRejection', commandId, ...TARGET, reason},
      buildDoorMessage(cause),
    );
    expect(screen.getByText(title)).toBeOnTheScreen();

    await deliverMessages(server, buildDoorMessage({revision: 3}));

    expect(screen.queryByText(title)).toBeNull();
  });
});

describe('a door', () => {
  it('is open, not locked, while its contact is open', async () => {
    await openDoor({isContactOpen: true});

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(screen.queryByText('Locked')).toBeNull();
  });

  it('shows its fault to an operator who may only view it', async () => {
    await openDoor({fault: 'relockUnavailable'}, {permissions: ['doors.view']});

    expect(
      screen.getByText(/timed and scheduled unlocks stay locked/),
    ).toBeOnTheScreen();
  });

  it('stays in the Unlocked filter while it is offline', async () => {
    const doors = [buildDoor({state: 'offline', reportedMode: 'open'})];
    await openDoors(createEquipmentServer({doors}));

    await pressButton('Unlocked 1');

    expect(getButton(/^Server room/)).toBeOnTheScreen();
  });
});
