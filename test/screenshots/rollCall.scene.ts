import type {APIRequestContext} from '@playwright/test';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

async function listCardNumbers(api: APIRequestContext): Promise<string[]> {
  const {items} = await (await api.get('/cards?state=active&limit=40')).json();
  return items.map((card: {number: string}) => card.number);
}

test.beforeEach(({simulator}) =>
  simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}}),
);

test('roll call', async ({app, page, simulator, api}) => {
  const numbers = await listCardNumbers(api);
  const reportSwipe = (cardNumber: string | undefined, sourceId: string) =>
    simulator.post('/events', {
      data: {type: 'AccessGranted', sourceId, cardNumber},
    });
  for (const [index, number] of numbers.entries()) {
    await reportSwipe(number, `d${1 + (index % 12)}`);
  }
  await app.signIn('guard');
  await app.getButton('Roll call').click();
  await captureScreenshot(page, 'roll-call-start');

  await app.confirmSheet('Start at Head office');
  await expect(app.getButton(/^Mark safe/).first()).toBeVisible();
  for (const number of numbers.slice(0, 30)) {
    await reportSwipe(number, 'd16');
  }
  await reportSwipe(numbers[0], 'd12');
  await expect(app.getText('Went back in')).toBeVisible();
  await captureScreenshot(page, 'roll-call');

  await app
    .getButton(/^Mark safe/)
    .first()
    .click();
  await captureScreenshot(page, 'roll-call-marked');

  await app.getButton('Add someone').click();
  await app.getField('Name').fill('Vera Lindqvist (visitor)');
  await captureScreenshot(page, 'roll-call-add');

  await app.confirmSheet('Add as missing');
  await page.getByRole('searchbox', {name: 'Search people'}).fill('vera');
  await captureScreenshot(page, 'roll-call-added');

  await app.getButton(/^Remove Vera/).click();
  await captureScreenshot(page, 'roll-call-remove');

  await app.confirmSheet('Remove from the list');
  await app.getButton('End roll call').click();
  await captureScreenshot(page, 'roll-call-end');

  await app.confirmSheet(/^End with/);
  await app.getButton(/^Safe \d/).click();
  await captureScreenshot(page, 'roll-call-record');

  await app.getButton('Export the list').click();
  await captureScreenshot(page, 'roll-call-export');

  const download = page.waitForEvent('download');
  await app.confirmSheet('Save to device');
  await (await download).saveAs('screenshots/roll-call.pdf');
  await app.getButton('Back').click();
  await app.getButton('Roll call').click();
  await app.confirmSheet('Past roll calls');
  await captureScreenshot(page, 'roll-call-history');
});

test('gate view and name search', async ({app, page, simulator, api}) => {
  const [firstNumber, secondNumber] = await listCardNumbers(api);
  await app.signIn('guard');
  await app.openArea('Doors');
  await app
    .getButton(/^Server room/)
    .first()
    .click();
  await app.getButton(/^Gate view/).click();
  await captureScreenshot(page, 'gate-idle');

  await simulator.post('/events', {
    data: {type: 'AccessGranted', sourceId: 'd12', cardNumber: firstNumber},
  });
  await expect(app.getText('At the door now')).toBeVisible();
  await captureScreenshot(page, 'gate-granted');

  await simulator.post('/events', {
    data: {
      type: 'AccessDenied',
      denialReason: 'wrongPin',
      sourceId: 'd12',
      cardNumber: secondNumber,
    },
  });
  await captureScreenshot(page, 'gate-denied');

  await app.openArea('Events');
  await captureScreenshot(page, 'events-swipes');

  await page.getByRole('searchbox', {name: 'Search by name'}).fill('oka');
  await captureScreenshot(page, 'events-search');
});
