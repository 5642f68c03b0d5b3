import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildEntry, buildLevel} from '../../support/levelBuilders';
import {
  deliverLevelChange,
  openLevel,
  openLevelList,
  saveAndGetUpdate,
  serveLevels,
  UPDATE_ROUTE,
} from '../../support/levelFixtures';
import {startApp} from '../../support/renderApp';
import {
  advanceTime,
  disconnectServer,
  fillField,
  openArea,
  pressButton,
  pressToggle,
  submitSignIn,
} from '../../support/steps';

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
    ).toEqual([
      {name: 'Reception', isResponder: false, entries: [buildEntry('d1')]},
    ]);
  });

  it('can be a responder level', async () => {
    const {server} = await startNewLevel();
    await addFrontLobby();

    fireEvent.press(screen.getByRole('switch', {name: /Responder level/}));
    await pressButton('Save level');

    expect(server.listRequests('POST /access-levels')).toMatchObject([
      {body: {isResponder: true}},
    ]);
  });

  it('leads to its assignment after the save', async () => {
    await startNewLevel();
    await addFrontLobby();
    await pressButton('Save level');

    await pressButton('Assign this level');

    expect(screen.getByText('Assign Reception')).toBeOnTheScreen();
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
    await pressButton('Save level');

    expect(server.listRequests('POST /access-levels')).toMatchObject([
      {body: {name: 'Reception', entries: [buildEntry('d1')]}},
    ]);
  });

  it('says that its input was restored after an expired session', async () => {
    await startNewLevel();
    await advanceTime(15 * 60_000);

    await submitSignIn();
    await advanceTime();

    expect(screen.getByText('Your unsaved input is back.')).toBeOnTheScreen();
  });
});

describe('saved level', () => {
  it('cannot be saved without a change', async () => {
    await openLevel({levels: [buildLevel({cardCount: 1})]});

    expect(screen.getByRole('button', {name: 'Save level'})).toBeDisabled();
  });
});

describe("another operator's change", () => {
  const changedLevel = buildLevel({revision: 2, entries: [buildEntry('d3')]});

  it('replaces an unedited form', async () => {
    const {server} = await openLevel();

    await deliverLevelChange(server, changedLevel);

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

    await pressButton('Combine with my changes');

    expect(await saveAndGetUpdate(server)).toMatchObject({
      revision: 2,
      entries: [buildEntry('d3'), buildEntry('d1', 'office-hours')],
    });
  });

  it('becomes a conflict when it arrives behind the door picker', async () => {
    const {server} = await openLevel();
    await pressButton('Add doors');
    await deliverLevelChange(server, changedLevel);

    await pressToggle('checkbox', 'Front lobby');
    await pressButton('Add 1 door');

    expect(
      screen.getByText('Someone else changed this level'),
    ).toBeOnTheScreen();
  });

  it('appears once the door picker closes without an edit', async () => {
    const {server} = await openLevel();
    await pressButton('Add doors');
    await deliverLevelChange(server, changedLevel);

    await pressButton('Done');
    await advanceTime();

    expect(screen.queryByText('Server room')).toBeNull();
  });

  it('replaces the edits on request', async () => {
    const {server} = await openLevel();
    fillField('Name', 'Research');
    await deliverLevelChange(server, changedLevel);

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
    expect(screen.queryByLabelText('Name')).toBeNull();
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

    await disconnectServer(server);

    expect(screen.getByRole('button', {name: 'Save level'})).toBeDisabled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Research');
  });
});
