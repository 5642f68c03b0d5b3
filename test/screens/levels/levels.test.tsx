import {act, fireEvent, screen} from '@testing-library/react-native';
import type {AccessLevel} from '../../../src/api/accessLevels';
import type {FakeServer} from '../../support/fakeServer';
import {
  ACCESS_POINTS,
  buildDoorPoint,
  buildEntry,
  buildLevel,
  openLevel,
  openLevelList,
  pressToggle,
  renderAppWithLevels,
  serveLevels,
  serveSiteDefinition,
} from '../../support/levelFixtures';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  startApp,
  submitSignIn,
} from '../../support/renderApp';

const UPDATE_ROUTE = 'PUT /access-levels/level-1';
const DELETE_ROUTE = 'DELETE /access-levels/level-1';

async function announceLevel(server: FakeServer, level: AccessLevel) {
  serveLevels(server, [level]);
  act(() =>
    server.emitMessages({kind: 'accessLevel', id: level.id, change: 'updated'}),
  );
  await advanceTime(1000);
}

async function addFrontLobby() {
  await pressButton('Add doors');
  await pressToggle('checkbox', 'Front lobby');
  await pressButton('Add 1 door');
}

async function startNewLevel() {
  const app = await openLevelList();
  await pressButton('Add access level');
  fillField('Name', ' Reception ');
  return app;
}

async function saveAndGetUpdate(server: FakeServer) {
  await pressButton('Save level');
  return server.listRequests(UPDATE_ROUTE).at(-1)?.body;
}

describe('level list', () => {
  it('shows the door, floor and card counts', async () => {
    await openLevelList({
      levels: [buildLevel({doorCount: 3, floorCount: 1, cardCount: 1200})],
    });

    expect(
      screen.getByText('3 doors · 1 floor · 1,200 cards'),
    ).toBeOnTheScreen();
  });

  it('filters by name', async () => {
    await openLevelList({
      levels: [buildLevel(), buildLevel({id: 'level-2', name: 'Sécurité'})],
    });

    fillField('Search access levels', 'securite');
    await advanceTime();

    expect(screen.getByText('Sécurité')).toBeOnTheScreen();
    expect(screen.queryByText('Engineering')).toBeNull();
  });

  it('offers to create the first level', async () => {
    await openLevelList({levels: []});

    await pressButton('Create level');

    expect(screen.getByText('New level')).toBeOnTheScreen();
  });

  it("shows another console's change", async () => {
    const {server} = await openLevelList();

    await announceLevel(server, buildLevel({name: 'Research', revision: 2}));

    expect(screen.getByText('Research')).toBeOnTheScreen();
  });

  it('is there after an offline restart without having been opened', async () => {
    const app = await renderAppWithLevels();
    await advanceTime(3000);
    screen.unmount();
    app.server.setIsReachable(false);

    await startApp(app);
    await openArea('Levels');

    expect(screen.getByText('Engineering')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Add access level'}),
    ).toBeDisabled();
  });

  it('is not requested without the permission', async () => {
    const {server} = await renderAppWithLevels({
      session: {permissions: ['doors.view']},
    });

    expect(server.listRequests('GET /access-levels')).toEqual([]);
  });
});

describe('new level', () => {
  it('needs a name and an entry', async () => {
    const {server} = await openLevelList();
    await pressButton('Add access level');

    await pressButton('Save level');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(
      screen.getByText('Add at least one door or floor'),
    ).toBeOnTheScreen();
    expect(server.listRequests('POST /access-levels')).toEqual([]);
  });

  it('is created once by a double tap', async () => {
    const {server} = await startNewLevel();
    await addFrontLobby();

    fireEvent.press(screen.getByRole('button', {name: 'Save level'}));
    await pressButton('Save level');

    expect(
      server.listRequests('POST /access-levels').map(({body}) => body),
    ).toEqual([{name: 'Reception', entries: [buildEntry('d1')]}]);
  });

  it('stays open for assignment after the save', async () => {
    await startNewLevel();
    await addFrontLobby();

    await pressButton('Save level');

    expect(screen.getByText('Assign to cards')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save level'})).toBeDisabled();
  });

  it('keeps the form when the name is in use', async () => {
    const {server} = await startNewLevel();
    await addFrontLobby();
    server.refuse('POST /access-levels', 'ACCESS_LEVEL_NAME_IN_USE');

    await pressButton('Save level');

    expect(screen.getByText('Another level has this name')).toBeOnTheScreen();
    expect(screen.getByText('Front lobby')).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await startNewLevel();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns after an expired session', async () => {
    const {server} = await startNewLevel();
    await addFrontLobby();
    await advanceTime(15 * 60_000);

    await submitSignIn();
    await advanceTime();
    expect(screen.getByText('Your unsaved input is back.')).toBeOnTheScreen();
    await pressButton('Save level');

    expect(server.listRequests('POST /access-levels')).toMatchObject([
      {body: {name: 'Reception', entries: [buildEntry('d1')]}},
    ]);
  });
});

describe('level entries', () => {
  it('show their hours in words', async () => {
    await openLevel();

    expect(screen.getByText('On weekdays, 08:00 to 18:00')).toBeOnTheScreen();
  });

  it('get the chosen schedule only when newly added', async () => {
    const {server} = await openLevel();

    await pressButton('Add doors');
    await pressToggle('checkbox', 'Select all 3');
    await pressButton('Always');
    await pressButton('Add 2 doors');

    expect(await saveAndGetUpdate(server)).toEqual({
      name: 'Engineering',
      revision: 1,
      entries: [
        buildEntry('d12', 'office-hours'),
        buildEntry('d1'),
        buildEntry('d3'),
      ],
    });
  });

  it("take all floors of one cab, with the level's last schedule", async () => {
    const {server} = await openLevel();

    await pressButton('Add floors');
    await pressToggle('checkbox', 'Select all 2');
    await pressButton('Add 2 floors');

    expect(await saveAndGetUpdate(server)).toMatchObject({
      entries: [
        buildEntry('d12', 'office-hours'),
        buildEntry('north-3', 'office-hours', 'floor'),
        buildEntry('north-4', 'office-hours', 'floor'),
      ],
    });
  });

  it('change their schedule one at a time', async () => {
    const {server} = await openLevel({
      levels: [buildLevel({entries: [buildEntry('d1'), buildEntry('d3')]})],
    });

    await pressButton('Schedule for Cafeteria: Always');
    await pressToggle('radio', /^Office hours/);

    expect(await saveAndGetUpdate(server)).toMatchObject({
      entries: [buildEntry('d1'), buildEntry('d3', 'office-hours')],
    });
  });

  it('change the schedule of all doors at once', async () => {
    const floorEntry = buildEntry('north-3', 'always', 'floor');
    const {server} = await openLevel({
      levels: [
        buildLevel({entries: [buildEntry('d1'), buildEntry('d3'), floorEntry]}),
      ],
    });

    await pressButton('Schedule for Cafeteria: Always');
    await pressToggle('switch', 'Apply to all 2 doors');
    await pressToggle('radio', /^Office hours/);

    expect(await saveAndGetUpdate(server)).toMatchObject({
      entries: [
        buildEntry('d1', 'office-hours'),
        buildEntry('d3', 'office-hours'),
        floorEntry,
      ],
    });
  });

  it('can be removed', async () => {
    const {server} = await openLevel({
      levels: [buildLevel({entries: [buildEntry('d1'), buildEntry('d3')]})],
    });

    await pressButton('Schedule for Cafeteria: Always');
    await pressButton('Remove from level');

    expect(await saveAndGetUpdate(server)).toMatchObject({
      entries: [buildEntry('d1')],
    });
  });

  it('are marked when their door no longer exists', async () => {
    const {server} = await openLevel();
    fillField('Name', 'Research');
    serveSiteDefinition(server, ACCESS_POINTS.slice(0, 2));
    server.refuse(UPDATE_ROUTE, 'UNKNOWN_LEVEL_ENTRY');

    await pressButton('Save level');

    expect(
      screen.getByText('No longer exists. Remove it from the level.'),
    ).toBeOnTheScreen();
  });
});

describe('a level of 1,000 doors', () => {
  const points = Array.from({length: 1000}, (_, index) =>
    buildDoorPoint(`door-${index}`, `Room ${index}`),
  );
  const levels = [buildLevel({entries: points.map(({id}) => buildEntry(id))})];

  it('renders its first entries only', async () => {
    await openLevel({points, levels});

    expect(screen.getAllByText(/^Room/)).toHaveLength(8);
    expect(screen.getByText('Show more (992)')).toBeOnTheScreen();
  });

  it('finds an entry by search', async () => {
    await openLevel({points, levels});

    fillField('Search this level’s doors', '987');

    expect(screen.getAllByText(/^Room/)).toHaveLength(1);
  });

  it('virtualizes the picker', async () => {
    await openLevel({points, levels});

    await pressButton('Add doors');

    expect(screen.getByText('Select all 1,000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Room/).length).toBeLessThan(60);
  });
});

describe("another operator's change", () => {
  const changedLevel = buildLevel({revision: 2, entries: [buildEntry('d3')]});

  it('replaces an unedited form', async () => {
    const {server} = await openLevel();

    await announceLevel(server, changedLevel);

    expect(screen.getByText('Cafeteria')).toBeOnTheScreen();
    expect(screen.queryByText('Server room')).toBeNull();
  });

  it('is combined with the edits after a refused save', async () => {
    const {server} = await openLevel();
    await addFrontLobby();
    serveLevels(server, [changedLevel]);
    server.refuse(UPDATE_ROUTE, 'REVISION_CONFLICT');
    await pressButton('Save level');
    serveLevels(server, [changedLevel]);

    await pressButton('Review changes');
    await pressButton('Combine with my changes');

    expect(await saveAndGetUpdate(server)).toMatchObject({
      revision: 2,
      entries: [buildEntry('d3'), buildEntry('d1', 'office-hours')],
    });
  });

  it('replaces the edits on request', async () => {
    const {server} = await openLevel();
    fillField('Name', 'Research');
    await announceLevel(server, changedLevel);

    await pressButton('Review changes');
    await pressButton('Discard my changes');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Engineering');
    expect(screen.getByText('Cafeteria')).toBeOnTheScreen();
  });

  it('ends editing when it deletes the level', async () => {
    const {server} = await openLevel();
    server.refuse('GET /access-levels/level-1', 'NOT_FOUND');

    act(() =>
      server.emitMessages({
        kind: 'accessLevel',
        id: 'level-1',
        change: 'deleted',
      }),
    );
    await advanceTime(1000);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Save level')).toBeNull();
  });
});

describe('read-only level', () => {
  it('has no edit controls without levels.edit', async () => {
    await openLevel({session: {permissions: ['levels.view']}});

    expect(screen.getByText('Office hours')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Save|Delete|Add|Schedule/}),
    ).toBeNull();
  });

  it('shows from the cache after an offline restart', async () => {
    const app = await openLevel();
    await advanceTime(3000);
    screen.unmount();
    app.server.setIsReachable(false);
    await startApp(app);
    await openArea('Levels');

    await pressButton(/^Engineering/);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
    expect(screen.queryByText('Add doors')).toBeNull();
  });

  it('cannot be saved offline, and keeps the edits', async () => {
    const {server} = await openLevel();
    fillField('Name', 'Research');

    act(() => server.setIsReachable(false));
    await advanceTime();

    expect(screen.getByRole('button', {name: 'Save level'})).toBeDisabled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Research');
  });
});

describe('deleting a level', () => {
  it('removes it from the list after confirmation', async () => {
    await openLevel();

    await pressButton('Delete level');
    await pressButton('Delete level');
    await advanceTime();

    expect(screen.getByText('No access levels yet')).toBeOnTheScreen();
  });

  it("shows the number of cards from the server's refusal", async () => {
    const {server} = await openLevel();
    server.refuse(DELETE_ROUTE, 'ACCESS_LEVEL_IN_USE', {cardCount: 86});

    await pressButton('Delete level');
    await pressButton('Delete level');

    expect(
      screen.getByText('Engineering is assigned to 86 cards'),
    ).toBeOnTheScreen();
  });

  it('links to the cards that have it', async () => {
    await openLevel({levels: [buildLevel({cardCount: 2})]});

    await pressButton('Delete level');
    await pressButton('Show the cards');

    expect(screen.getByRole('button', {name: 'Assigned 2'})).toBeSelected();
  });
});
