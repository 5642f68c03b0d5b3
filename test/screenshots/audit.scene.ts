import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('audit trail', async ({app, api, page, context}) => {
  async function returnToList() {
    // A tablet shows the list beside the entry.
    if (await app.getButton('Back').isVisible()) {
      await app.getButton('Back').click();
    }
  }
  const postJson = async (path: string, data: object) =>
    (await api.post(path, {data})).json();
  const entries = Array.from({length: 14}, (_, index) => ({
    targetType: 'door',
    targetId: `d${index + 1}`,
    scheduleId: 'office-hours',
  }));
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
  await api.delete(`/access-levels/${studio.id}`);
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
  await expect(app.getButton(/^Card changed.*Dana Whitfield/)).toBeVisible();
  await captureScreenshot(page, 'audit');

  await app.getButton('Time').click();
  await app.pickDateTime('From', '2020-01-01');
  await app.pickDateTime('To', '2020-01-31');
  await captureScreenshot(page, 'audit-time-filter');
  await app.confirmSheet('Show entries');
  await captureScreenshot(page, 'audit-no-matches');

  await app.getButton('Clear filters').click();
  await app.getButton(/^Card changed.*Dana Whitfield/).click();
  await captureScreenshot(page, 'audit-entry');

  await returnToList();
  await app.getButton(/^Access level deleted/).click();
  await captureScreenshot(page, 'audit-entry-deleted');

  await returnToList();
  await context.setOffline(true);
  await expect(app.getText(/^Offline — /)).toBeVisible();
  await captureScreenshot(page, 'audit-offline');
});
