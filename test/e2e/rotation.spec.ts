import {expect, test} from './support/fixtures';

const PORTRAIT = {width: 834, height: 1194};
const LANDSCAPE = {width: 1194, height: 834};

test.use({viewport: PORTRAIT});

test("a tablet keeps a list's sheet open across a rotation", async ({
  app,
  page,
}) => {
  await app.signIn('guard');
  await app.openArea('Events');
  await app.getButton(/^Type/).click();

  await page.setViewportSize(LANDSCAPE);

  await expect(
    page.getByRole('tab', {name: 'Elevators', includeHidden: true}),
  ).toBeAttached();
  await expect(app.getSheet()).toBeVisible();
});

test('an upright tablet covers its list with a detail, and returns to it', async ({
  app,
  page,
}) => {
  await app.signIn('guard');
  await app.openArea('Doors');
  await app.getButton(/^Server room/).click();
  await expect(page.getByRole('searchbox')).toBeHidden();

  await app.getButton('Back').click();

  await page.getByRole('searchbox').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
