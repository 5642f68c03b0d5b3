import {screen} from '@testing-library/react-native';
import type {Schemas} from '../../../src/api/types';
import {buildPage} from '../../support/builders';
import {openDoor, openDoors} from '../../support/doorFixtures';
import {buildDoor} from '../../support/equipmentBuilders';
import {createEquipmentServer} from '../../support/equipmentFixtures';
import {createFakeEventLog} from '../../support/fakeEventLog';
import {advanceTime, disconnectServer, pressButton} from '../../support/steps';

describe('Door detail', () => {
  async function openDoorWithCamera(session?: Partial<Schemas['Session']>) {
    const doors = [buildDoor({cameraId: 'camera-1'})];
    const app = await openDoors(createEquipmentServer({doors}), session);
    await pressButton(/^Server room/);
    return app;
  }

  it('shows that the schedule is overridden', async () => {
    await openDoors();

    await pressButton(/^Café/);

    expect(screen.getByText('Schedule overridden')).toBeOnTheScreen();
  });

  it('says since when a door is offline during a timed unlock', async () => {
    await openDoor({
      state: 'offline',
      isOverridden: true,
      unlockUntil: '2027-01-11T09:56:00.000Z',
    });

    expect(
      screen.getByText(
        'Head office · Controller 3 · Timed unlock · Since 08:30',
      ),
    ).toBeOnTheScreen();
  });

  it('says that a forced door must be closed', async () => {
    await openDoors();

    await pressButton(/^Loading dock/);

    expect(
      screen.getByText('It cannot lock until someone closes it.'),
    ).toBeOnTheScreen();
  });

  it("lists the door's recent events", async () => {
    const server = createEquipmentServer();
    const eventLog = createFakeEventLog(server);
    eventLog.addEvent({sourceId: 'd12', cardholderName: 'Amara Okafor'});
    eventLog.addEvent({sourceId: 'd1', cardholderName: 'Tomás Rivera'});
    await openDoors(server);

    await pressButton(/^Server room/);

    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Tomás Rivera')).toBeNull();
  });

  it("opens the door's history with See all", async () => {
    const server = createEquipmentServer();
    createFakeEventLog(server).addEvents(8, {
      sourceId: 'd12',
      cardholderName: 'Amara Okafor',
    });
    await openDoors(server);
    await pressButton(/^Server room/);

    await pressButton('See all');

    expect(screen.getAllByText(/Amara Okafor/)).toHaveLength(8);
  });

  it("opens the live view of the door's camera", async () => {
    const {server} = await openDoorWithCamera();

    await pressButton('Live view');

    expect(server.listRequests('POST /cameras/camera-1/playback')).toHaveLength(
      1,
    );
  });

  it('has no live view below version 6.04', async () => {
    await openDoorWithCamera({version: '6.03'});

    expect(screen.queryByRole('button', {name: 'Live view'})).toBeNull();
  });

  it('says when the door no longer exists', async () => {
    const {server} = await openDoorWithCamera();
    await disconnectServer(server);
    server.respond('GET /doors', buildPage([]));

    server.setIsReachable(true);
    await advanceTime(2000);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});
