import {screen} from '@testing-library/react-native';
import {buildLevel} from '../../support/levelBuilders';
import {
  deliverLevelChange,
  openLevel,
  openLevelList,
  renderAppWithLevels,
} from '../../support/levelFixtures';
import {startApp} from '../../support/renderApp';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
} from '../../support/steps';

const DELETE_ROUTE = 'DELETE /access-levels/level-1';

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

    fillField('Search level or door', 'securite');
    await advanceTime();

    expect(screen.getByText('Sécurité')).toBeOnTheScreen();
    expect(screen.queryByText('Engineering')).toBeNull();
  });

  it('finds the levels that open a door, and names it', async () => {
    await openLevelList({
      levels: [
        buildLevel(),
        buildLevel({id: 'level-2', name: 'Empty', entries: []}),
      ],
    });

    fillField('Search level or door', 'Server room');
    await advanceTime();

    expect(screen.getByText(/^Server room · /)).toBeOnTheScreen();
    expect(screen.queryByText('Empty')).toBeNull();
  });

  it('duplicates a level as a new one', async () => {
    const {server} = await openLevel();

    await pressButton('Duplicate level');
    await pressButton('Save level');

    expect(server.listRequests('POST /access-levels')).toMatchObject([
      {body: {name: 'Engineering (copy)', entries: buildLevel().entries}},
    ]);
  });

  it("names each level's doors in the card editor's picker", async () => {
    await renderAppWithLevels();
    await openArea('Cards');
    await pressButton('Add card');

    await pressButton('Add access level');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Server room/);
  });

  it('offers to create the first level', async () => {
    await openLevelList({levels: []});

    await pressButton('Create level');

    expect(screen.getByText('New level')).toBeOnTheScreen();
  });

  it("shows another console's change", async () => {
    const {server} = await openLevelList();

    await deliverLevelChange(
      server,
      buildLevel({name: 'Research', revision: 2}),
    );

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
