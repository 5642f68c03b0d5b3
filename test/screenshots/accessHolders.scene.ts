import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('who has access to a door', async ({app, page}) => {
  await app.signIn();
  await app.openArea('Doors');
  await page.getByRole('searchbox').fill('Server room');
  await app.getButton(/^Server room/).click();
  await app.getButton(/^Who has access/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'door-holders-link');
  await app.getButton(/^Who has access/).click();
  await expect(app.getText(/^\d+ people$/)).toBeVisible();
  await captureScreenshot(page, 'holders');

  await app.getButton('Past period').click();
  await app.getButton('Last 30 days').click();
  await app.confirmSheet('Show who had access');
  await expect(app.getText('Card deleted')).toBeVisible();
  await captureScreenshot(page, 'holders-period');

  await app.getButton(/^Past period/).click();
  await app.pickDateTime('From', '2020-01-01');
  await app.confirmSheet('Show who had access');
  await captureScreenshot(page, 'holders-partly-covered');

  await app.getButton(/^Past period/).click();
  await app.pickDateTime('To', '2020-01-31');
  await app.confirmSheet('Show who had access');
  await captureScreenshot(page, 'holders-before-history');

  await app.getButton('Create a report').click();
  await captureScreenshot(page, 'holders-report');
  await page.getByRole('radio', {name: 'Door events'}).click();
  await app.getButton('All cardholders').click();
  await page.getByRole('radio', {name: 'Deleted'}).click();
  await expect(app.getText('Henrik Aalto')).toBeVisible();
  await captureScreenshot(page, 'report-deleted-cardholders');
});

test('who has access to a floor, and the audit search', async ({app, page}) => {
  await app.signIn();
  await app.openArea('Audit');
  await page.getByRole('searchbox').fill('aalto');
  await captureScreenshot(page, 'audit-search');

  await app.openArea('Elevators');
  await app.getButton(/^North elevator/).click();
  await app.getButton(/^Who has access/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'floor-holders-link');
  await app.getButton(/^Who has access/).click();
  await captureScreenshot(page, 'floor-holders-choice');
});
