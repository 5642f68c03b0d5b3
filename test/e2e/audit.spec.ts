import {expect, test} from './support/fixtures';

test(
  'finds a card change and shows its values before and after',
  {tag: '@layout'},
  async ({app, api, page}) => {
    const response = await api.post('/cards', {
      data: {number: '1001', firstName: 'Mei', lastName: 'Lin'},
    });
    const card = await response.json();
    await api.put(`/cards/${card.id}`, {data: {...card, state: 'suspended'}});
    await app.signIn();
    await app.openArea('Audit');
    await expect(app.getButton(/^Signed in/).first()).toBeVisible();

    await app.getButton('Area').click();
    await page.getByRole('radio', {name: 'Cards'}).click();
    await expect(app.getButton(/^Signed in/)).toHaveCount(0);
    await app.getButton(/^Card changed.*Mei Lin.*Dana Whitfield/).click();

    await expect(app.getText(/^Before\s*Active$/)).toBeVisible();
    await expect(app.getText(/^After\s*Suspended$/)).toBeVisible();
  },
);
