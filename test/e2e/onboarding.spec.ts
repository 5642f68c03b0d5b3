import {chooseCsvFile, fillCardholder} from './support/cardSteps';
import {expect, test} from './support/fixtures';
import {createLevel} from './support/levelSteps';

test('the next new card keeps the levels of the previous one', async ({
  app,
  api,
  page,
}) => {
  const levelId = await createLevel(api, 'All staff', 'd12', 'always');
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Create card').click();
  await fillCardholder(app, 'Ada', 'Berg', '1001');
  await app.getButton('Add access level').click();
  await page.getByRole('checkbox', {name: 'All staff'}).click();
  await app.confirmSheet('Done');

  await app.getButton('Save, add next').click();
  await app.getButton('Use next number: 1002').click();
  await app.getField('First name').fill('Omar');
  await app.getField('Last name').fill('Haddad');
  await app.getButton('Save card').click();

  await expect
    .poll(async () => (await (await api.get('/cards')).json()).items)
    .toMatchObject(
      ['1001', '1002'].map(number => ({number, accessLevelIds: [levelId]})),
    );
});

test(
  'imported cardholders are photographed one after another',
  {tag: '@layout'},
  async ({app, api, page}) => {
    await app.signIn('hr');
    await app.openArea('Cards');
    await app.getButton('Import cards').click();
    await chooseCsvFile(
      page,
      'Card number,First name,Last name\n1002,Omar,Haddad\n1003,Mei,Lin',
    );
    await app.getButton('Review changes').click();
    await app.getButton('Import 2 cards').click();

    await app.getButton('Add photos').click();
    for (const name of ['Omar Haddad', 'Mei Lin']) {
      await app.getButton(`Take photo of ${name}`).click();
      await app.getButton('Use photo').click();
      await expect(app.getText(`Card saved for ${name}`)).toBeVisible();
    }

    await expect(app.getText('Every card has a photo')).toBeVisible();
    expect((await (await api.get('/cards')).json()).items).toMatchObject(
      ['1002', '1003'].map(number => ({number, photoId: expect.any(String)})),
    );
  },
);
