import {createCard, fillCardholder} from './support/cardSteps';
import {expect, test} from './support/fixtures';
import {createLevel} from './support/levelSteps';

const DOOR_ID = 'd12';

test(
  'a card with a camera photo and a level appears in the list with a thumbnail',
  {tag: '@layout'},
  async ({app, api, page}) => {
    const levelId = await createLevel(api, 'All staff', DOOR_ID, 'always');
    await app.signIn('hr');
    await app.openArea('Cards');
    await expect(app.getText('No cards yet — create one.')).toBeVisible();

    await app.getButton('Create card').click();
    await fillCardholder(app, 'Sam', 'Marino', '1001');
    await app.getButton('Take photo').click();
    await app.getButton('Zoom in').click();
    await app.getButton('Use photo').click();
    await app.getButton('Add access level').click();
    await page.getByRole('checkbox', {name: 'All staff'}).click();
    await app.confirmSheet('Done');
    await app.getButton('Save card').click();

    await expect(
      app.getButton(/^Sam Marino 1001/).locator('img'),
    ).toHaveAttribute('src', /^data:image\/jpeg/);
    expect(await (await api.get('/cards')).json()).toMatchObject({
      items: [{accessLevelIds: [levelId]}],
    });
  },
);

test('a duplicate number shows "Card number in use" and keeps the form', async ({
  app,
  api,
}) => {
  await createCard(api, '1001', 'Mei Lin');
  await app.signIn('hr');
  await app.openArea('Cards');

  await app.getButton('Add card').click();
  await fillCardholder(app, 'Sam', 'Marino', '1001');
  await app.getButton('Save card').click();

  await expect(app.getText('Card number in use')).toBeVisible();
  await expect(app.getField('First name')).toHaveValue('Sam');
  await expect(app.getField('Last name')).toHaveValue('Marino');
  await expect(app.getField('Card number')).toHaveValue('1001');
});

test('replacing a lost card lets the new number in and denies the old one', async ({
  app,
  api,
  simulator,
}) => {
  await createCard(api, '1001', 'Mei Lin', [
    await createLevel(api, 'All staff', DOOR_ID, 'always'),
  ]);
  await app.signIn('hr');
  await app.openArea('Cards');

  await app.getButton(/^Mei Lin/).click();
  await app.getButton('Lost').click();
  await app.confirmSheet('Report lost');
  await app.getButton('Replace').click();
  await app.getField('New card number').fill('2002');
  await app.confirmSheet('Replace card');
  await app.getButton('Edit card').click();
  await expect(app.getField('Card number')).toHaveValue('2002');
  await expect(app.getText(/^The doors have/)).toBeVisible();
  for (const cardNumber of ['1001', '2002']) {
    await simulator.post('/swipes', {data: {doorId: DOOR_ID, cardNumber}});
  }

  await expect
    .poll(async () => (await (await api.get('/events')).json()).items)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({type: 'AccessDenied', cardNumber: '1001'}),
        expect.objectContaining({type: 'AccessGranted', cardNumber: '2002'}),
      ]),
    );
});

test("an unknown card's event enrolls its number", async ({app, simulator}) => {
  await simulator.post('/swipes', {
    data: {doorId: DOOR_ID, cardNumber: '7700123'},
  });
  await app.signIn();
  await app.openArea('Events');
  await app.getButton(/^Card 7700123.*Denied/).click();

  await app.getButton(/^Enroll this card/).click();

  await expect(app.getField('Card number')).toHaveValue('7700123');
});
