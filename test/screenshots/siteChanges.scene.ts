import type {
  AccessLevel,
  AccessLevelSummary,
  DisabledEntry,
} from '../../src/api/accessLevels';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

const DISABLED_ENTRIES: DisabledEntry[] = [
  {
    targetType: 'door',
    targetId: 'old-lab',
    targetName: 'Prototype lab',
    scheduleId: 'always',
    scheduleName: 'Always',
    isTargetMissing: true,
  },
  {
    targetType: 'floor',
    targetId: 'north-6',
    targetName: 'North elevator · 6 Executive',
    scheduleId: 'late',
    scheduleName: 'Late shift',
    isTargetMissing: false,
  },
];

test('unusual records and removed equipment', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  for (const data of [
    {
      type: 'UnexpectedRemoteOpen',
      sourceId: 'd12',
      details: {controllerTime: '2000-01-01T00:04:10'},
    },
    {type: 'Duress', sourceId: 'd1'},
    {type: 'UnknownControllerEvent', sourceId: 'c3', details: {recordCode: 99}},
    {
      type: 'EventsOverwritten',
      sourceId: 'c3',
      details: {lostRecordCount: 1200},
    },
    {
      type: 'LevelEntriesDisabled',
      sourceId: 'office',
      details: {accessLevelCount: 3, scheduleName: 'Late shift'},
    },
  ]) {
    await simulator.post('/events', {data});
  }
  // The demo site is fixed, so the disabled entries are added to its responses.
  await page.route('**/access-levels', async route => {
    const {items}: {items: AccessLevelSummary[]} = await (
      await route.fetch()
    ).json();
    await route.fulfill({
      json: {
        items: items.map(level => ({
          ...level,
          disabledEntryCount: level.name === 'Engineering' ? 2 : 0,
        })),
        nextCursor: null,
      },
    });
  });
  await page.route('**/access-levels/*', async route => {
    const level: AccessLevel = await (await route.fetch()).json();
    await route.fulfill({json: {...level, disabledEntries: DISABLED_ENTRIES}});
  });
  await app.signIn();

  await app.openArea('Events');
  await captureScreenshot(page, 'events-unusual');

  await app
    .getButton(/^Opened by other software/)
    .last()
    .click();
  await captureScreenshot(page, 'event-detail-wrong-clock');

  await app.openArea('Events');
  await app
    .getButton(/^Access disabled in levels/)
    .last()
    .click();
  await captureScreenshot(page, 'event-detail-entries-disabled');

  await app.openArea('Levels');
  await expect(app.getText('2 disabled entries')).toBeVisible();
  await captureScreenshot(page, 'levels-disabled-entries');

  await app.getButton(/^Engineering/).click();
  await app.getText(/^Disabled entries open nothing/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'level-disabled-entries');

  await app.getButton('Remove Prototype lab').click();
  await captureScreenshot(page, 'level-disabled-entry-removal');
});
