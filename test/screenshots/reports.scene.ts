import type {APIRequestContext} from '@playwright/test';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';
import {padName} from './longNames';

async function runReport(api: APIRequestContext, overrides: object) {
  const data = {
    type: 'doorEvents',
    from: '2026-12-01',
    to: '2026-12-31',
    format: 'csv',
    recipients: ['ops@example.com', 'hr@example.com'],
    ...overrides,
  };
  const {id} = await (await api.post('/report-jobs', {data})).json();
  await expect
    .poll(
      async () => (await (await api.get(`/report-jobs/${id}`)).json()).status,
      {timeout: 90_000},
    )
    .toMatch(/sent|failed/);
}

test('report form', async ({app, page, context}) => {
  await app.signIn();
  await app.openArea('Reports');
  await expect(app.getText('No reports yet')).toBeVisible();
  await captureScreenshot(page, 'reports-empty');

  await page.getByRole('radio', {name: 'Card list'}).click();
  await app.pickDateTime('From', '2020-01-01');
  await app.getField('Recipients').fill('ops@example.com, hr@example, ');
  await app.getButton('Send report').click();
  await captureScreenshot(page, 'reports-invalid');

  await context.setOffline(true);
  await captureScreenshot(page, 'reports-offline');
});

test('report jobs', async ({app, api, page}) => {
  await runReport(api, {
    recipients: ['ops@example.com', 'unknown@example.com'],
  });
  await runReport(api, {type: 'cardList', format: 'xlsx'});
  await app.signIn();
  await app.openArea('Reports');
  await app.getButton('All doors').click();
  await app.getSheet().getByRole('searchbox').fill('Server');
  await page.getByRole('radio', {name: 'Server room'}).click();
  await app.getField('Recipients').fill('ops@example.com, hr@example.com');
  await app.getButton('Send report').click();
  await expect(app.getButton(/^Door events.+Server room/)).toBeVisible();
  await captureScreenshot(page, 'reports');

  await app.getButton(/^Card list/).click();
  await captureScreenshot(page, 'report-sent');

  await app.getButton(/^(Back|New report)$/).click();
  await app.getButton(/Some recipients refused/).click();
  await captureScreenshot(page, 'report-failed');
});

test('report of a cardholder with a long name', async ({app, api, page}) => {
  const card = await api.post('/cards', {
    data: {
      number: '770002',
      firstName: padName('Aaliyah'),
      lastName: padName('Aaberg'),
    },
  });
  await runReport(api, {doorId: 'north-3', cardId: (await card.json()).id});
  await app.signIn();
  await app.openArea('Reports');
  await app.getButton(/^Door events/).click();
  await captureScreenshot(page, 'report-scope');

  await app.getButton('Edit a copy').click();
  await captureScreenshot(page, 'report-copy');

  // Keeps the job as the request returned it.
  await page.route(/\/report-jobs\/[\w-]+$/, () => {});
  await app.getButton('Send report').click();
  await expect(app.getText(/^The e-mail goes out/)).toBeVisible();
  await captureScreenshot(page, 'report-queued');
});

test('repeating reports', async ({app, page}) => {
  await app.signIn();
  await app.openArea('Reports');
  await page.getByRole('radio', {name: 'Summary'}).click();
  await page.getByRole('radio', {name: 'Weekly'}).click();
  await app.getField('Recipients').fill('Dana Whitfield <dana@example.com>');
  await captureScreenshot(page, 'reports-repeat');

  await app.getButton(/^Alarm history.+Paused/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'report-schedules');

  await app.getButton(/^Summary.+Weekly/).click();
  await captureScreenshot(page, 'report-schedule');

  await app.getButton('Edit repeating report').click();
  await page.getByRole('radio', {name: 'Monthly'}).last().click();
  await captureScreenshot(page, 'report-schedule-editor');
});
