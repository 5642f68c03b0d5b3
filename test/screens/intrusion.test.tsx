import {screen} from '@testing-library/react-native';
import type {Schemas} from '../../src/api/types';
import {omitPermissions} from '../support/builders';
import {buildPartition} from '../support/equipmentBuilders';
import {
  createEquipmentServer,
  getLastCommandId,
  listCommands,
} from '../support/equipmentFixtures';
import {createFakeEventLog} from '../support/fakeEventLog';
import {acceptSignIn, renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  getButton,
  openArea,
  pressButton,
} from '../support/steps';

async function openIntrusion(
  partitions = [buildPartition()],
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer({partitions});
  await renderSignedInApp({server, session});
  await openArea('Intrusion');
  return server;
}

async function armOffices() {
  await pressButton('Arm Offices');
  await pressButton('Arm');
}

describe('Intrusion', () => {
  it('lists alarms first, then partitions in trouble', async () => {
    await openIntrusion([
      buildPartition({state: 'armed'}),
      buildPartition({id: 'p3', name: 'Roof', state: 'trouble'}),
      buildPartition({id: 'p4', name: 'Warehouse', state: 'alarm'}),
    ]);

    const states = screen.getAllByText(/^(Armed|Trouble|In alarm)$/);

    expect(states.map(text => text.props.children)).toEqual([
      'In alarm',
      'Trouble',
      'Armed',
    ]);
  });

  it('does not arm a partition whose alarm began behind the confirmation', async () => {
    const server = await openIntrusion();
    await pressButton('Arm Offices');

    await deliverMessages(server, {
      kind: 'partition',
      ...buildPartition({state: 'alarm', revision: 2}),
    });
    await advanceTime(2000);

    expect(screen.getByText('Offices is now: In alarm')).toBeOnTheScreen();
    expect(getButton(/^Arm$/)).toBeDisabled();
  });

  it('sends Arm once it is confirmed', async () => {
    const server = await openIntrusion();

    await armOffices();

    expect(listCommands(server)).toMatchObject([
      {targetType: 'partition', targetIds: ['p1'], action: 'arm'},
    ]);
  });

  it('offers Disarm while the arming is pending', async () => {
    await openIntrusion();

    await armOffices();

    expect(getButton('Arming… Offices')).toBeBusy();
    expect(getButton('Disarm Offices')).toBeEnabled();
  });

  it('arms all disarmed partitions with one command', async () => {
    const server = await openIntrusion([
      buildPartition(),
      buildPartition({id: 'p2', name: 'Records', state: 'armed'}),
      buildPartition({id: 'p3', name: 'Roof', state: 'trouble'}),
      buildPartition({id: 'p4', name: 'Warehouse'}),
    ]);

    await pressButton('Arm all');
    await pressButton('Arm');

    expect(listCommands(server)).toMatchObject([
      {action: 'arm', targetIds: ['p1', 'p4']},
    ]);
  });

  it('explains an unconfirmed arming by the exit delay', async () => {
    await openIntrusion();
    await armOffices();

    await advanceTime(10_000);

    expect(
      screen.getByText('The panel confirms at the end of its exit delay.'),
    ).toBeOnTheScreen();
  });

  it("opens a partition's events", async () => {
    const server = await openIntrusion();
    createFakeEventLog(server);

    await pressButton('Events of Offices');

    expect(server.listRequests('GET /events').at(-1)).toMatchObject({
      params: {sourceId: 'p1'},
    });
  });

  it('shows the confirmed state', async () => {
    const server = await openIntrusion();
    await armOffices();

    await deliverMessages(server, {
      kind: 'partition',
      ...buildPartition({state: 'armed', revision: 2}),
      commandId: getLastCommandId(server),
    });

    expect(screen.getByText('Armed')).toBeOnTheScreen();
    expect(screen.getByText('Arming confirmed: Offices')).toBeOnTheScreen();
  });

  it('shows a refusal on the partition', async () => {
    const server = await openIntrusion();
    server.refuse('POST /commands', 'NOT_PERMITTED');

    await armOffices();

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });

  it('stops showing a refusal once the permission is back', async () => {
    const server = await openIntrusion();
    server.refuse('POST /commands', 'NOT_PERMITTED');
    await armOffices();
    acceptSignIn(server, {permissions: ['intrusion.view']});
    await deliverMessages(server, {kind: 'session'});
    acceptSignIn(server);

    await deliverMessages(server, {kind: 'session'});

    expect(screen.queryByText('Not permitted')).toBeNull();
  });

  it('disables the command of a partition in trouble', async () => {
    await openIntrusion([buildPartition({state: 'trouble'})]);

    expect(getButton('Arm Offices')).toBeDisabled();
  });

  it('disables the commands offline', async () => {
    const server = await openIntrusion();

    await disconnectServer(server);

    expect(getButton('Arm Offices')).toBeDisabled();
  });

  it('hides the commands without intrusion.control', async () => {
    await openIntrusion(undefined, omitPermissions('intrusion.control'));

    expect(screen.queryByRole('button', {name: 'Arm Offices'})).toBeNull();
    expect(screen.getByText('View only')).toBeOnTheScreen();
  });

  it('says when the panel has no partitions', async () => {
    await openIntrusion([]);

    expect(screen.getByText('No partitions')).toBeOnTheScreen();
  });

  it('requests no partitions below version 6.04', async () => {
    const server = createEquipmentServer();

    await renderSignedInApp({server, session: {version: '6.03'}});

    expect(server.listRequests('GET /partitions')).toEqual([]);
  });
});
