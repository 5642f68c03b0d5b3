import {createCard} from './support/cardSteps';
import {expect, test} from './support/fixtures';
import {createLevel} from './support/levelSteps';

test('a guard learns from a denied event why the card did not open the door', async ({
  app,
  api,
  simulator,
}) => {
  await createCard(api, '1001', 'Mei Lin', [
    await createLevel(api, 'Engineering', 'd9', 'office-hours'),
  ]);
  await simulator.post('/swipes', {data: {doorId: 'd12', cardNumber: '1001'}});
  await app.signIn('guard');
  await app.openArea('Events');
  await app.getButton(/^Mei Lin.*Denied/).click();

  await app.getButton(/^Why was it denied/).click();

  await expect(
    app.getText('The card has no access level that includes Server room.'),
  ).toBeVisible();
});

test('an access check follows the chosen card, door and time', async ({
  app,
  api,
  page,
}) => {
  await createCard(api, '1001', 'Mei Lin', [
    await createLevel(api, 'Engineering', 'd1', 'office-hours'),
  ]);
  await app.signIn();
  await app.openArea('Levels');
  await app.getButton('Check access').click();

  await app.getButton('Choose a card').click();
  await app.confirmSheet(/Mei Lin/);
  await app.getButton('Choose a door or floor').click();
  await page.getByRole('radio', {name: 'Front lobby'}).click();
  await expect(app.getSheet()).toBeHidden();
  await app.pickDateTime('Date', '2027-07-05');
  await app.pickDateTime('Time', '08:00');

  await expect(
    app.getText('Engineering allows Front lobby on weekdays, 08:00 to 18:00.'),
  ).toBeVisible();
});
