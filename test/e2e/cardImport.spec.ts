import {chooseCsvFile, chooseImportOption} from './support/cardSteps';
import {expect, test} from './support/fixtures';
import {createLevel} from './support/levelSteps';

test('a file is imported once its problems are fixed', async ({
  app,
  api,
  page,
}) => {
  await createLevel(api, 'Engineering', 'd9', 'always');
  const validRows =
    '\uFEFFCard number;First name;Last name;Groups\r\n0042;Łukasz;Nowak;engineering\r\n';
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Import cards').click();

  await chooseCsvFile(
    page,
    Buffer.from('Card number,First name,Last name\n7,Inès,Roy', 'latin1'),
  );
  await expect(app.getText('Row 2 is not UTF-8 text')).toBeVisible();
  await chooseCsvFile(page, `${validRows}43;Mei;Lin;Finance\r\n`);
  await chooseImportOption(page, 'Groups', 'Access levels');
  await app.getButton('Review changes').click();
  await expect(
    app.getText('No access level is named “Finance”.'),
  ).toBeVisible();
  await chooseCsvFile(page, `${validRows}43;Mei;Lin;\r\n`);
  await app.getButton('Review changes').click();
  await app.getButton('Import 2 cards').click();

  await expect(app.getText('2 cards imported')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getButton(/Łukasz Nowak.*0042/)).toBeVisible();
});
