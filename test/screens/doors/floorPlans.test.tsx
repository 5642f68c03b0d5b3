import {screen} from '@testing-library/react-native';
import type {FloorPlan} from '../../../src/api/floorPlans';
import {createImageStorage} from '../../../src/session/imageStorage';
import {buildPage} from '../../support/builders';
import {DOORS, openDoors} from '../../support/doorFixtures';
import {buildDoor, buildDoorMessage} from '../../support/equipmentBuilders';
import {openEvents} from '../../support/eventFixtures';
import {getLastBody, listIdempotencyKeys} from '../../support/fakeServer';
import {
  buildFloorPlan,
  buildPin,
  createFloorPlanServer,
  IMAGE_BYTES,
  IMAGE_URI,
  openFloorPlan,
} from '../../support/floorPlanFixtures';
import {startApp} from '../../support/renderApp';
import {
  advanceTime,
  confirmAction,
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  openArea,
  pressButton,
  pressToggle,
  setWindowSize,
  signOut,
} from '../../support/steps';
import {DOCK_CAMERA, OFFLINE_CAMERA_COUNTS} from '../../support/videoFixtures';

const DOWNLOAD_DELAY_MS = 25_000;
const UPDATE_ROUTE = 'PUT /floor-plans/plan-1';
const WAREHOUSE_PLAN = buildFloorPlan({
  id: 'plan-2',
  siteId: 'warehouse',
  name: 'Hall',
  image: {id: 'image-2', width: 600, height: 400},
  pins: [buildPin('d18')],
});

const buildMessage = (floorPlan: FloorPlan, {isDeleted = false} = {}) => ({
  kind: 'floorPlan' as const,
  id: floorPlan.id,
  siteId: floorPlan.siteId,
  floorPlan: isDeleted ? undefined : floorPlan,
});

beforeEach(() => setWindowSize(390, 844));

describe('the door list', () => {
  it('shows a guard no trace of plans when there is none', async () => {
    await openDoors(undefined, {permissions: ['doors.view']});

    expect(screen.queryByText(/plan/i)).toBeNull();
    expect(screen.queryByLabelText(/plan/i)).toBeNull();
  });

  it('is narrowed to the selected site, and so are the plans', async () => {
    await openDoors(
      createFloorPlanServer({
        doors: [
          buildDoor(),
          buildDoor({id: 'd18', name: 'Dock', siteId: 'warehouse'}),
        ],
      }),
    );

    await pressButton('Site');
    await pressToggle('radio', /^Warehouse/);

    expect(getButton('All 1')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: 'Plan'})).toBeNull();
  });
});

describe('a floor plan', () => {
  it('opens at the most urgent door of all plans', async () => {
    await openFloorPlan({floorPlans: [buildFloorPlan(), WAREHOUSE_PLAN]});

    expect(getButton('Loading dock, Forced')).toBeSelected();
    expect(getButton('Floor 1, 1 needs attention')).not.toBeSelected();
  });

  it("follows a door's state, and keeps the selection", async () => {
    const {server} = await openFloorPlan();

    await deliverMessages(server, buildDoorMessage({state: 'forced'}));

    expect(getButton('Server room, Forced')).toBeOnTheScreen();
    expect(getButton('Stairwell B, Held open')).toBeSelected();
  });

  it('marks the pin of an offline camera', async () => {
    const pins = [{...buildPin(DOCK_CAMERA.id), targetType: 'camera' as const}];
    const server = createFloorPlanServer({
      floorPlans: [buildFloorPlan({pins})],
    });
    server.respond('GET /cameras', buildPage([DOCK_CAMERA]));
    await openDoors(server);
    await pressToggle('radio', 'Plan');

    await deliverMessages(server, {
      kind: 'dashboardCounts',
      counts: OFFLINE_CAMERA_COUNTS,
    });

    expect(getButton('Loading dock camera, Camera offline')).toBeOnTheScreen();
  });

  it('opens the door from the card of its pin', async () => {
    await openFloorPlan();

    await pressButton('Server room, Locked');
    await pressButton(/Locked · Since/);

    expect(getButton('Momentary unlock')).toBeOnTheScreen();
  });

  it('leads to the doors that need attention and are on no plan', async () => {
    await openFloorPlan();

    await pressButton(/^2 more doors need attention/);

    expect(getButton('Needs attention 3')).toBeSelected();
  });

  it('opens from a door, with its pin selected', async () => {
    await openDoors(createFloorPlanServer());
    await pressButton(/^Server room/);

    await pressButton(/^Show on plan/);

    expect(getButton('Server room, Locked')).toBeSelected();
  });

  it("opens from an alarm, with its door's pin selected", async () => {
    await openEvents({
      seedEvents(eventLog, server) {
        server.respond('GET /doors', buildPage(DOORS));
        server.respond('GET /floor-plans', buildPage([buildFloorPlan()]));
        eventLog.addAlarm();
      },
    });
    await pressButton(/^Door forced open/);

    await pressButton(/^Show on plan/);

    expect(getButton('Server room, Locked')).toBeSelected();
  });

  it('is replaced by the list when a colleague deletes the last plan', async () => {
    const {server} = await openFloorPlan();

    await deliverMessages(
      server,
      buildMessage(buildFloorPlan(), {isDeleted: true}),
    );

    expect(getButton(`All ${DOORS.length}`)).toBeOnTheScreen();
  });

  it('marks the states as last known without a connection', async () => {
    const {server} = await openFloorPlan();

    await disconnectServer(server);

    expect(
      getButton('Server room, Locked · Last known state'),
    ).toBeOnTheScreen();
  });

  it('marks the states as last known until a reconnection has refetched them', async () => {
    const {server} = await openFloorPlan();
    await disconnectServer(server);
    server.refuse('GET /doors', 'INTERNAL_ERROR');

    server.setIsReachable(true);
    await advanceTime(2000);
    await deliverMessages(server, buildDoorMessage({state: 'forced'}));

    expect(
      getButton('Stairwell B, Held open · Last known state'),
    ).toBeOnTheScreen();
  });

  it('shows the states as current again after a reconnection', async () => {
    const {server} = await openFloorPlan();
    await disconnectServer(server);

    server.setIsReachable(true);
    await advanceTime(2000);

    expect(getButton('Server room, Locked')).toBeOnTheScreen();
  });

  it('has no pins while another area is open', async () => {
    await openFloorPlan();

    await openArea('Home');

    expect(
      screen.queryByLabelText('Server room, Locked', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});

describe("a plan's image", () => {
  async function storeImage() {
    const app = await openDoors(createFloorPlanServer());
    await advanceTime(DOWNLOAD_DELAY_MS);
    const isImageStored = () =>
      [...app.services.cacheStorage.items.values()].includes(IMAGE_URI);
    expect(isImageStored()).toBe(true);
    return {...app, isImageStored};
  }

  it('shows after an offline restart, although it was never opened', async () => {
    const {server, services} = await storeImage();
    screen.unmount();
    server.setIsReachable(false);

    await startApp({server, services});
    await openArea('Doors');
    await pressToggle('radio', 'Plan');

    expect(
      screen.getByTestId('floorPlanImage', {includeHiddenElements: true}),
    ).toHaveProp('source', {uri: IMAGE_URI});
  });

  it('is stored again when only the query cache has it', async () => {
    const {server, services, isImageStored} = await storeImage();
    await pressToggle('radio', 'Plan');
    await createImageStorage(services.cacheStorage).retainImages([]);

    await deliverMessages(server, buildMessage(buildFloorPlan({revision: 2})));
    await advanceTime(DOWNLOAD_DELAY_MS);

    expect(isImageStored()).toBe(true);
  });

  it('is erased on sign-out', async () => {
    const {isImageStored} = await storeImage();

    await signOut();

    expect(isImageStored()).toBe(false);
  });

  it('is erased after its plan is deleted', async () => {
    const {server, isImageStored} = await storeImage();

    await deliverMessages(
      server,
      buildMessage(buildFloorPlan(), {isDeleted: true}),
    );
    await advanceTime(DOWNLOAD_DELAY_MS);

    expect(isImageStored()).toBe(false);
  });
});

describe('the floor plan editor', () => {
  async function openEditor() {
    const app = await openFloorPlan();
    app.server.respond(UPDATE_ROUTE, buildFloorPlan({revision: 3}));
    await pressButton('Edit this plan');
    return app;
  }

  async function removePin(name: string) {
    await pressButton(name);
    await pressButton('Remove from the plan');
  }

  it('creates the first plan from an uploaded image', async () => {
    const {server, services} = await openDoors();
    const floorPlan = buildFloorPlan({pins: [buildPin('d12')]});
    services.documentPicker.pickImage.mockResolvedValue({
      name: 'a.png',
      content: IMAGE_BYTES,
    });
    server.respond('POST /floor-plan-images', floorPlan.image);
    server.respond('POST /floor-plans', floorPlan);

    await pressButton('Add a floor plan');
    fillField('Name', 'Floor 1');
    await pressButton('Choose an image');
    await pressButton('Add a door or camera');
    await pressButton('Server room');
    await pressButton('Save plan');

    expect(getLastBody(server, 'POST /floor-plans')).toEqual({
      siteId: 'office',
      name: 'Floor 1',
      imageId: 'image-1',
      pins: floorPlan.pins,
    });
    expect(getButton('Server room, Locked')).toBeOnTheScreen();
  });

  it('refuses a file over the limit without uploading it', async () => {
    const {server, services} = await openEditor();
    services.documentPicker.pickImage.mockResolvedValue({
      name: 'a.png',
      content: null,
    });

    await pressButton('Replace the image');

    expect(screen.getByText(/too large.* 10 MB/)).toBeOnTheScreen();
    expect(server.listRequests('POST /floor-plan-images')).toEqual([]);
  });

  it("combines a colleague's move with the operator's removal", async () => {
    const {server} = await openEditor();
    await removePin('Server room');
    const pins = [buildPin('d12'), buildPin('d8', 0.9)];
    await deliverMessages(
      server,
      buildMessage(buildFloorPlan({pins, revision: 2})),
    );

    await pressButton(/^Review/);
    await pressButton(/^Combine/);
    await pressButton('Save plan');

    expect(getLastBody(server, UPDATE_ROUTE)).toMatchObject({
      pins: [buildPin('d8', 0.9)],
      revision: 2,
    });
  });

  it('repeats the key of a save whose response was lost', async () => {
    const {server} = await openEditor();
    await removePin('Server room');
    server.loseNextResponse(UPDATE_ROUTE);

    await pressButton('Save plan');
    await pressButton('Save plan');

    const [firstKey, secondKey] = listIdempotencyKeys(server, UPDATE_ROUTE);
    expect(secondKey).toBe(firstKey);
  });

  it('deletes the plan after a confirmation', async () => {
    const {server} = await openEditor();
    server.respond('DELETE /floor-plans/plan-1', {});
    server.respond('GET /floor-plans', buildPage([]));

    await confirmAction('Delete plan');
    await advanceTime();

    expect(getButton(`All ${DOORS.length}`)).toBeOnTheScreen();
  });
});
