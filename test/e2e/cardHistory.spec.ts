import {createCard} from './support/cardSteps';
import {expect, test} from './support/fixtures';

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
