import {createCard} from './support/cardSteps';
import {expect, test} from './support/fixtures';

test(
  'a new level is listed by both cards that it is assigned to',
  {tag: '@layout'},
  async ({app, api, page}) => {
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
    await app.getButton('Assign this level').click();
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
      await expect(app.getButton(/^Data center/)).toBeVisible();
      await app.showList();
    }
  },
);
