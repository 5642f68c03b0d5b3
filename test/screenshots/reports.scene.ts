import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('reports', async ({app, api, page, context}) => {
  await app.signIn();
  await app.openArea('Reports');
  await expect(app.getText('No reports yet')).toBeVisible();
  await captureScreenshot(page, 'reports-empty');

  await page.getByRole('radio', {name: 'Card list'}).click();
  await app.pickDateTime('From', '2020-01-01');
  await app.getField('Recipients').fill('ops@example.com, hr@example, ');
  await app.getButton('Send report').click();
  await captureScreenshot(page, 'reports-invalid');

  const request = {
    from: '2026-12-01',
    to: '2026-12-31',
    recipients: ['ops@example.com', 'hr@example.com'],
  };
  await api.post('/report-jobs', {
    data: {
      ...request,
      type: 'doorEvents',
      format: 'csv',
      recipients: ['ops@example.com', 'unknown@example.com'],
    },
  });
  await api.post('/report-jobs', {
    data: {...request, type: 'cardList', format: 'xlsx'},
  });
  await expect
    .poll(
      async () =>
        (await (await api.get('/report-jobs')).json()).items[0].status,
      {timeout: 60_000},
    )
    .toBe('sent');
  await app.openArea('Home');
  await app.openArea('Reports');
  await app.getButton(/^Invalid address/).click();
  await app.getField('Recipients').fill('hr@example.com');
  await app.getButton('Last 7 days').click();
  await page.getByRole('radio', {name: 'Alarm history'}).click();
  await app.getButton('Send report').click();
  await expect(app.getButton(/^Alarm history/)).toBeVisible();
  await captureScreenshot(page, 'reports');

  await app.getButton(/^Card list/).click();
  await captureScreenshot(page, 'report-sent');
  await page.keyboard.press('Escape');
  await expect(app.getSheet()).toBeHidden();

  await app.getButton(/^Door events/).click();
  await captureScreenshot(page, 'report-failed');
  await app.confirmSheet('Edit a copy');

  await context.setOffline(true);
  await captureScreenshot(page, 'reports-offline');
});

test('audit trail', async ({app, api, page}) => {
  const postJson = async (path: string, data: object) =>
    (await api.post(path, {data})).json();
  const entries = [{targetType: 'door', targetId: 'd12', scheduleId: 'always'}];
  const studio = await postJson('/access-levels', {
    name: 'Design studio',
    entries,
  });
  const workshop = await postJson('/access-levels', {
    name: 'Prototype workshop',
    entries,
  });
  const card = await postJson('/cards', {
    number: '770001',
    firstName: 'Mei',
    lastName: 'Lin',
    accessLevelIds: [studio.id],
  });
  await api.put(`/cards/${card.id}`, {
    data: {
      ...card,
      state: 'suspended',
      expiresOn: '2030-06-30',
      accessLevelIds: [workshop.id],
    },
  });
  await postJson('/commands', {
    id: crypto.randomUUID(),
    targetType: 'door',
    targetIds: ['d12'],
    action: 'unlockTimed',
    durationMinutes: 15,
    sentAt: new Date().toISOString(),
  });
  await app.signIn();
  await app.openArea('Audit');
  await expect(app.getButton(/^Card changed Dana Whitfield/)).toBeVisible();
  await captureScreenshot(page, 'audit');

  await app.getButton('Time').click();
  await app.pickDateTime('From', '2020-01-01');
  await app.pickDateTime('To', '2020-01-31');
  await captureScreenshot(page, 'audit-time-filter');
  await app.confirmSheet('Show entries');
  await captureScreenshot(page, 'audit-no-matches');

  await app.getButton('Clear filters').click();
  await app.getButton(/^Card changed Dana Whitfield/).click();
  await captureScreenshot(page, 'audit-entry');
});
