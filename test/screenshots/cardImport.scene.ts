import {
  chooseCsvFile,
  chooseImportOption,
  createCard,
} from '../e2e/support/cardSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

const HEADER = 'Badge ID,FC,Name,Enabled,To,Desk\n';

test('card import', async ({app, api, page}) => {
  await createCard(api, '7730211', 'Ann Reed');
  await api.post('/cards', {
    data: {
      number: '7730212',
      firstName: 'Omar',
      lastName: 'Haddad',
      state: 'lost',
    },
  });
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Import cards').click();
  await captureScreenshot(page, 'import-guide');

  await chooseCsvFile(page, 'Badge,Name\n7001,"Ada');
  await expect(app.getText(/is not closed$/)).toBeVisible();
  await captureScreenshot(page, 'import-refused');

  await chooseCsvFile(
    page,
    `${HEADER}30211,77,"Reed, Ann",yes,2027-12-31,4.12\n1.23E+19,77,"Haddad, Omar",yes,03/04/2028,2.03\n30215,780,"Okoye, Grace",no,,`,
  );
  await chooseImportOption(page, 'Enabled', 'State');
  await chooseImportOption(page, 'Desk', 'Ignore');
  await captureScreenshot(page, 'import-columns');

  await app.getButton('To, Choose').click();
  await captureScreenshot(page, 'import-column-choice');
  await page.getByRole('radio', {name: 'Expires'}).click();
  await chooseImportOption(page, 'yes', 'Active');
  await chooseImportOption(page, 'no', 'Suspended');
  await page.getByRole('switch', {name: /^Update existing/}).click();
  await captureScreenshot(page, 'import-states');

  await app.getButton('Review changes').click();
  await expect(app.getText('2 rows need fixing')).toBeVisible();
  await captureScreenshot(page, 'import-problems');

  await chooseCsvFile(
    page,
    `${HEADER}30211,77,"Reed, Ann",no,2027-12-31,4.12\n30212,77,"Haddad, Omar",yes,,2.03\n30215,78,"Okoye, Grace",yes,2028-04-03 17:00,\n,,"Vidal, Tomás",yes,,`,
  );
  await app.getButton('Review changes').click();
  await expect(app.getText('Ready to import')).toBeVisible();
  await app.getButton('Add access level').click();
  await page.getByRole('checkbox', {name: 'Contractors'}).click();
  await app.confirmSheet('Done');
  await captureScreenshot(page, 'import-ready');

  await app.getButton('Import 2 cards').click();
  await expect(app.getText('2 cards imported')).toBeVisible();
  await captureScreenshot(page, 'import-done');
});
