import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {omitPermissions} from '../../support/builders';
import {openDoors, ROOF} from '../../support/doorFixtures';
import {buildDoorMessage} from '../../support/equipmentBuilders';
import {getLastCommandId, listCommands} from '../../support/equipmentFixtures';
import {
  advanceTime,
  confirmAction,
  deliverMessages,
  getButton,
  pressButton,
} from '../../support/steps';

afterEach(() => jest.restoreAllMocks());

describe('several doors', () => {
  async function selectDoors(...names: string[]) {
    const {server} = await openDoors();
    await pressButton('Select doors');
    for (const name of names) {
      fireEvent.press(screen.getByRole('checkbox', {name: new RegExp(name)}));
    }
    return server;
  }

  it('sends one command for the selection', async () => {
    const server = await selectDoors('Café', 'Server room');

    await confirmAction('Lock');

    expect(listCommands(server)).toMatchObject([
      {action: 'lock', targetIds: ['d3', 'd12']},
    ]);
  });

  it('names the selected doors that a filter hides', async () => {
    await selectDoors('Café', 'Server room');
    await pressButton('Needs attention 3');

    await pressButton('Lock');

    expect(screen.getByText('Lock 2 doors?')).toBeOnTheScreen();
    expect(screen.getByText('Café, Server room')).toBeOnTheScreen();
  });

  it('selects only the filtered doors with Select all', async () => {
    await selectDoors();
    await pressButton('Needs attention 3');

    await pressButton('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it("shows each door's result", async () => {
    const server = await selectDoors('Café', 'Roof access', 'Server room');
    await confirmAction('Lock');
    const commandId = getLastCommandId(server);

    await deliverMessages(server, buildDoorMessage({commandId}), {
      kind: 'commandRejection',
      commandId,
      targetType: 'door',
      targetId: ROOF.id,
      reason: 'offline',
    });
    await advanceTime(15_000);

    expect(getButton(/^Server room/)).toHaveTextContent(/Lock confirmed/);
    expect(getButton(/^Roof access/)).toHaveTextContent(
      /Equipment unreachable/,
    );
    expect(getButton(/^Café/)).toHaveTextContent(/state unconfirmed/);
    expect(screen.getByText('1 of 3 confirmed')).toBeOnTheScreen();
  });

  it('disables the actions while nothing is selected', async () => {
    await selectDoors();

    expect(getButton('Lock')).toBeDisabled();
  });

  it('starts with a long press on a door', async () => {
    await openDoors();

    fireEvent(getButton(/^Café/), 'longPress');

    expect(screen.getByRole('checkbox', {name: /^Café/})).toBeChecked();
  });

  it("ends with Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectDoors('Café');

    act(() =>
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0}),
    );

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('is absent without doors.control', async () => {
    await openDoors(undefined, omitPermissions('doors.control'));

    expect(screen.queryByRole('button', {name: 'Select doors'})).toBeNull();
  });
});
