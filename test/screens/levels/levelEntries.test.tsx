import {screen} from '@testing-library/react-native';
import {
  ACCESS_POINTS,
  buildDoorPoint,
  buildEntry,
  buildLevel,
} from '../../support/levelBuilders';
import {
  openLevel,
  saveAndGetUpdate,
  serveInstallation,
  UPDATE_ROUTE,
} from '../../support/levelFixtures';
import {
  disconnectServer,
  fillField,
  pressButton,
  pressToggle,
} from '../../support/steps';

describe('level entries', () => {
  it('show their hours in words', async () => {
    await openLevel();

    expect(screen.getByText('On weekdays, 08:00 to 18:00')).toBeOnTheScreen();
  });

  it('are listed by name', async () => {
    await openLevel({
      levels: [buildLevel({entries: [buildEntry('d1'), buildEntry('d3')]})],
    });

    const [firstName] = screen.getAllByText(/^(Front lobby|Cafeteria)$/);

    expect(firstName).toHaveTextContent('Cafeteria');
  });

  it('get the chosen schedule only when newly added', async () => {
    const {server} = await openLevel();

    await pressButton('Add doors');
    await pressToggle('checkbox', 'Select all 3');
    await pressButton('Always');
    await pressButton('Add 2 doors');

    expect(await saveAndGetUpdate(server)).toEqual({
      name: 'Engineering',
      isResponder: false,
      revision: 1,
      entries: [
        buildEntry('d12', 'office-hours'),
        buildEntry('d3'),
        buildEntry('d1'),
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

  it("offer the level's last schedule first", async () => {
    await openLevel();

    await pressButton('Add floors');

    const [firstChip] = screen.getAllByRole('button', {
      name: /^(Always|Office hours)$/,
    });
    expect(firstChip).toHaveTextContent('Office hours');
  });

  it('can still be picked when the connection drops during the choice', async () => {
    const {server} = await openLevel();
    await pressButton('Add floors');
    await disconnectServer(server);

    await pressToggle('checkbox', '3 Design');

    expect(screen.getByRole('button', {name: 'Add 1 floor'})).toBeOnTheScreen();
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
    serveInstallation(server, ACCESS_POINTS.slice(0, 2));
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
