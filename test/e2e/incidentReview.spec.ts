import {expect, test} from './support/fixtures';
import {recordPastIncident} from './support/incidentSteps';

test(
  "a manager follows last night's alarm to a cardholder",
  {tag: '@layout'},
  async ({app, api, simulator}) => {
    await recordPastIncident(simulator, api);
    await app.signIn();

    await app.getButton(/^No unacknowledged alarms/).click();
    await app.getButton(/^Door forced open.*“Nobody found”/).click();
    await expect(app.getButton(/^Door closed/)).toBeVisible();
    await app.getButton(/^What happened elsewhere/).click();
    const denialRow = app.getButton(/^Mei Lin.*Denied.*Loading dock/);
    await expect(denialRow).toBeInViewport();
    await denialRow.click();
    await app.getButton(/^Where else this card was used/).click();
    await expect(app.getButton(/^Access denied.*Server room/)).toBeVisible();
  },
);

test('a manager reports on a card from one of its events', async ({
  app,
  api,
  simulator,
}) => {
  await recordPastIncident(simulator, api);
  await app.signIn();
  await app.getButton(/^No unacknowledged alarms/).click();
  await app.getButton(/^Door forced open.*“Nobody found”/).click();
  await app
    .getButton(/^Mei Lin.*Denied/)
    .last()
    .click();
  await app.getButton(/^Where else this card was used/).click();

  await app.getButton('Send a report').click();
  await app.getField('Recipients').fill('security@example.com');
  await app.getButton('Send report').click();

  await expect
    .poll(async () => (await (await api.get('/report-jobs')).json()).items)
    .toMatchObject([
      {type: 'doorEvents', scope: {cardholder: {name: 'Mei Lin'}}},
    ]);
});
