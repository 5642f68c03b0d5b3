import {expect, test} from './support/fixtures';
import {chooseCsvFile, createCard, createLevel} from './support/levelSteps';

test('acceptance check 7: a new level is listed by both cards that it is assigned to', async ({
  app,
  api,
  page,
}) => {
  await createCard(api, '1001', 'Mei Lin');
  await createCard(api, '1002', 'Sam Marino');
  await app.signIn();
  await app.openArea('Levels');

  await app.getButton('Add access level').click();
  await app.getField('Name').fill('Data center');
  await app.getButton('Add doors').click();
  await app.getSheet().getByRole('searchbox').fill('server');
  await page.getByRole('checkbox', {name: 'Server room'}).click();
  await app.getButton('Office hours').click();
  await app.confirmSheet('Add 1 door');
  await expect(app.getText('On weekdays, 08:00 to 18:00')).toBeVisible();
  await app.getButton('Save level').click();
  await app.getButton(/Assign to cards/).click();
  await page.getByRole('checkbox', {name: /Mei Lin/}).click();
  await page.getByRole('checkbox', {name: /Sam Marino/}).click();
  await app.getButton('Assign to 2 cards').click();
  await app.confirmSheet('Assign to 2 cards');

  await expect(app.getButton(/^2 cards/)).toBeVisible();
  await app
    .getButton(/^(Back|Close)$/)
    .last()
    .click();
  await app.openArea('Cards');
  for (const number of ['1001', '1002']) {
    await app.getButton(new RegExp(number)).click();
    await expect(app.getButton('Remove Data center')).toBeVisible();
    await app.getButton(/^(Back|Close)$/).click();
  }
});

test("a card's history shows its swipe and its creation", async ({
  app,
  api,
  simulator,
}) => {
  await createCard(api, '1001', 'Mei Lin');
  await simulator.post('/swipes', {data: {doorId: 'd12', cardNumber: '1001'}});
  await app.signIn();
  await app.openArea('Cards');
  await app.getButton(/1001/).click();

  await app.getButton(/^History/).click();

  await expect(app.getButton(/^Access denied/)).toBeVisible();
  await app.getButton(/^Card created/).click();
  await expect(app.getText('Mei')).toBeVisible();
});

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
  await app.getButton(/^Access denied.*Mei Lin/).click();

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

test('a file is imported once its problems are fixed', async ({
  app,
  api,
  page,
}) => {
  await createLevel(api, 'Engineering', 'd9', 'always');
  const validRows =
    '\uFEFFCard number;First name;Last name;Access levels\r\n0042;Łukasz;Nowak;engineering\r\n';
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Import cards').click();

  await chooseCsvFile(
    page,
    Buffer.from('Card number,First name,Last name\n7,Inès,Roy', 'latin1'),
  );
  await expect(app.getText('Row 2 is not UTF-8 text')).toBeVisible();
  await chooseCsvFile(page, `${validRows}43;Mei;Lin;Finance\r\n`);
  await expect(
    app.getText('No access level is named “Finance”.'),
  ).toBeVisible();
  await chooseCsvFile(page, `${validRows}43;Mei;Lin;\r\n`);
  await app.getButton('Import 2 cards').click();

  await expect(app.getText('2 cards imported')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getButton(/Łukasz Nowak.*0042/)).toBeVisible();
});
