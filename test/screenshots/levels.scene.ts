import {createCard} from '../e2e/support/cardSteps';
import {expect, test} from '../e2e/support/fixtures';
import {createLevel} from '../e2e/support/levelSteps';
import {captureScreenshot} from './captureScreenshot';

test('access levels', async ({app, api, page, context, simulator}) => {
  const leaveScreen = () =>
    app
      .getButton(/^(Back|Close)$/)
      .last()
      .click();
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.openArea('Levels');
  await expect(app.getButton(/^Engineering/)).toBeVisible();
  await captureScreenshot(page, 'levels');

  await page.getByRole('searchbox').fill('server room');
  await captureScreenshot(page, 'levels-by-door');

  await page.getByRole('searchbox').fill('Helipad');
  await captureScreenshot(page, 'levels-no-results');

  await page.getByRole('searchbox').clear();
  await app.getButton(/^Security/).click();
  await expect(app.getField('Name')).toBeVisible();
  await captureScreenshot(page, 'level-editor-large');

  await leaveScreen();
  await app.getButton(/^Engineering/).click();
  await expect(app.getField('Name')).toHaveValue('Engineering');
  await captureScreenshot(page, 'level-editor');

  await app
    .getButton(/^Schedule for/)
    .first()
    .click();
  await captureScreenshot(page, 'level-schedule');

  await app.confirmSheet('Remove from level');
  const {items} = await (await api.get('/access-levels')).json();
  const levelPath = `/access-levels/${items.find(({name}: {name: string}) => name === 'Engineering').id}`;
  const {name, revision, entries} = await (await api.get(levelPath)).json();
  await api.put(levelPath, {
    data: {
      name,
      revision,
      entries: [
        ...entries,
        {targetType: 'door', targetId: 'd10', scheduleId: 'cleaning'},
      ],
    },
  });
  await app.getButton('Review changes').click();
  await captureScreenshot(page, 'level-conflict');

  await app.confirmSheet('Discard my changes');
  await app.getButton('Delete level').click();
  await captureScreenshot(page, 'level-in-use');

  await app.confirmSheet('Show the cards');
  await page.getByRole('checkbox').nth(1).click();
  await app.getButton('All cards').click();
  await page.getByRole('checkbox', {checked: false}).nth(2).click();
  await captureScreenshot(page, 'level-cards');

  await app.getButton(/^Changes/).click();
  await app.getButton('Save 2 changes').click();
  await captureScreenshot(page, 'level-cards-confirmation');

  await app.confirmSheet('Save 2 changes');
  await expect(app.getField('Name')).toBeVisible();
  await context.setOffline(true);
  await expect(app.getButton('Add doors')).toBeHidden();
  await captureScreenshot(page, 'level-offline');

  await context.setOffline(false);
  await leaveScreen();
  await app.getButton('Add access level').click();
  await expect(app.getText(/^Engineering now has/)).toBeHidden();
  await app.getButton('Save level').click();
  await captureScreenshot(page, 'level-invalid');

  await app.getButton('Add floors').click();
  await page
    .getByRole('checkbox', {name: /Engineering/})
    .first()
    .click();
  await captureScreenshot(page, 'level-floor-picker');
});

test.describe('without levels', () => {
  test.use({seed: 'minimal'});

  test('first level', async ({app, api, page}) => {
    await app.signIn();
    await app.openArea('Levels');
    await expect(app.getText('No access levels yet')).toBeVisible();
    await captureScreenshot(page, 'levels-empty');

    await createLevel(api, 'Data center', 'd12', 'office-hours');
    await app.getButton(/^Data center/).click();
    await app.getButton('Delete level').click();
    await captureScreenshot(page, 'level-delete');
  });
});

test('access check and card history', async ({app, api, page, simulator}) => {
  await createCard(api, '7001', 'Ada Lindqvist', [
    await createLevel(api, 'Data center', 'd12', 'office-hours'),
  ]);
  await simulator.post('/swipes', {data: {doorId: 'd10', cardNumber: '7001'}});
  await app.signIn();
  await app.openArea('Cards');
  await page.getByRole('searchbox').fill('Ada Lindqvist');
  await app.getButton(/7001/).click();
  await app.getButton(/^History/).click();
  await expect(app.getButton(/^Card created/)).toBeVisible();
  await captureScreenshot(page, 'card-history');

  await app.getButton('Back').click();
  await app.getButton(/^Check access/).click();
  await captureScreenshot(page, 'access-check-start');

  await app.getButton('Choose a door or floor').click();
  await app.getSheet().getByRole('searchbox').fill('room');
  await captureScreenshot(page, 'access-check-door');

  await page.getByRole('radio', {name: 'Server room'}).click();
  await expect(app.getSheet()).toBeHidden();
  await app.pickDateTime('Date', '2027-07-05');
  await app.pickDateTime('Time', '09:30');
  await expect(app.getText('Opens')).toBeVisible();
  await captureScreenshot(page, 'access-check-granted');

  await app.pickDateTime('Time', '19:30');
  await expect(app.getText('Does not open')).toBeVisible();
  await captureScreenshot(page, 'access-check-denied');

  await app.getButton(/^Server room/).click();
  await page.getByRole('radio', {name: 'Cafeteria'}).click();
  await expect(app.getText('Open to everyone')).toBeVisible();
  await captureScreenshot(page, 'access-check-unlocked');

  await app.pickDateTime('Time', '21:00');
  await expect(app.getText('Does not open')).toBeVisible();
  await expect(app.getText('Levels that would allow it')).toBeVisible();
  await captureScreenshot(page, 'access-check-no-level');

  await page.route('**/access-check?*', route => route.abort());
  await app.getButton('Use current time').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreenshot(page, 'access-check-error');
});
