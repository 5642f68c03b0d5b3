import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('alert rules', async ({app, page, server, simulator}) => {
  const closeSheet = () => app.confirmSheet('Done');
  const goBack = () =>
    app
      .getButton(/^(Back|Close)$/)
      .last()
      .click();
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.openArea('AlertRules');
  await app.getButton(/^Night alarms/).click();
  await app.getButton('Send a test').click();
  await app.confirmSheet('Close');
  await expect(app.getButton(/^Test.*Sent$/)).toBeVisible();
  await captureScreenshot(page, 'alert-rule');

  await app.getButton('Critical alarms').click();
  await captureScreenshot(page, 'alert-rule-events');
  await closeSheet();

  await app.getButton('All sites').click();
  await captureScreenshot(page, 'alert-rule-location');
  await closeSheet();

  await app.getButton(/^Outside Office hours/).click();
  await captureScreenshot(page, 'alert-rule-schedule');
  await closeSheet();

  await app.getButton(/^Unacknowledged after/).click();
  await page.getByRole('checkbox', {name: /^Pager/}).click();
  await captureScreenshot(page, 'alert-rule-second-step');
  await closeSheet();

  await app.getButton('Save rule').click();
  await app.getButton('Send a test').click();
  await expect(app.getText(/HTTP 503$/)).toBeVisible();
  await captureScreenshot(page, 'alert-delivery');

  await app.confirmSheet('Close');
  for (let count = 0; count < 2; count++) {
    await app.getButton('Send a test').click();
    await app.confirmSheet('Close');
  }
  await app.getButton('See all').click();
  await captureScreenshot(page, 'alert-log');

  await goBack();
  await goBack();
  await expect(app.getText('Needs attention')).toBeVisible();
  await captureScreenshot(page, 'alert-rules');

  await app.openArea('Home');
  await app
    .getButton(/^An alert rule needs attention/)
    .scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'home-failing-alert-rule');

  await app.openArea('Settings');
  await app.getButton(/^Reach a locked phone/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'alert-settings');

  await page.goto(`${server.simulatorUrl}/inbox`);
  await captureScreenshot(page, 'dev-inbox');
});

test('an alert rule without the permission to view events', async ({
  api,
  app,
  page,
}) => {
  const {items} = await (await api.get('/operators')).json();
  const operator = items.find(
    ({username}: {username: string}) => username === 'hr',
  );
  await api.put(`/operators/${operator.id}`, {
    data: {...operator, permissions: ['alerts.edit']},
  });
  await app.signIn('hr');
  await app.openArea('AlertRules');
  await app.getButton(/^Night alarms/).click();
  await captureScreenshot(page, 'alert-rule-read-only');
});
