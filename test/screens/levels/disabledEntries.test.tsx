import {screen} from '@testing-library/react-native';
import {buildEntry, buildLevel} from '../../support/levelBuilders';
import {
  openLevel,
  openLevelList,
  saveAndGetUpdate,
  serveLevels,
} from '../../support/levelFixtures';
import {fillField, pressButton} from '../../support/steps';

const LEVEL = buildLevel({
  disabledEntryCount: 1,
  disabledEntries: [
    {
      ...buildEntry('old-lab'),
      targetName: 'Old lab',
      scheduleName: 'Always',
      isTargetMissing: true,
    },
  ],
});

describe('a disabled entry', () => {
  it('marks its level in the list', async () => {
    await openLevelList({levels: [LEVEL]});

    expect(screen.getByText('1 disabled entry')).toBeOnTheScreen();
  });

  it('shows its name and its cause', async () => {
    await openLevel({levels: [LEVEL]});

    expect(screen.getByText('Old lab')).toBeOnTheScreen();
    expect(screen.getByText('Door removed from the site')).toBeOnTheScreen();
  });

  it('neither blocks a save nor is part of it', async () => {
    const {server} = await openLevel({levels: [LEVEL]});

    await fillField('Name', 'Research');

    expect(await saveAndGetUpdate(server)).toMatchObject({
      entries: LEVEL.entries,
    });
  });

  it('is removed after a confirmation', async () => {
    const {server} = await openLevel({levels: [LEVEL]});
    server.respond(
      'DELETE /access-levels/level-1/disabled-entries/old-lab',
      () => serveLevels(server, [buildLevel()]),
    );

    await pressButton('Remove Old lab');
    await pressButton('Remove from level');

    expect(screen.getByText('Old lab removed')).toBeOnTheScreen();
    expect(screen.queryByText('Door removed from the site')).toBeNull();
  });
});
