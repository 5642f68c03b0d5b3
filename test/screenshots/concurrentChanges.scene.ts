import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test("another operator's photo", async ({app, api, page}) => {
  const {items} = await (await api.get('/cards')).json();
  const [card, otherCard] = items.filter(
    ({photoId}: {photoId: string | null}) => photoId,
  );
  const photo = await api.get(`/cards/${otherCard.id}/photo`);
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton(new RegExp(card.number)).click();
  await app.getButton('Edit card').click();
  await app.getButton('Change photo').click();
  await app.getButton('Remove photo').click();

  await api.put(`/cards/${card.id}/photo`, {
    data: await photo.body(),
    headers: {'Content-Type': 'image/jpeg'},
  });
  await app.getButton('Review changes').click();

  await captureScreenshot(page, 'card-conflict-photo');
});

test.describe(() => {
  test.use({seed: 'minimal'});

  test('further comments, and a failing catch-up', async ({
    app,
    api,
    page,
    context,
    simulator,
  }) => {
    await simulator.post('/events', {
      data: {type: 'DoorForced', sourceId: 'd12'},
    });
    await app.signIn();
    const {items} = await (await api.get('/events?type=DoorForced')).json();
    const alarmPath = `/events/${items[0].id}`;
    await api.post(`${alarmPath}/acknowledgement`, {
      data: {comment: 'Guard dispatched'},
    });
    for (const comment of [
      'The latch is loose',
      'A locksmith comes tomorrow before the office opens',
    ]) {
      await api.post(`${alarmPath}/comments`, {data: {comment}});
    }
    await app.openArea('Events');

    await page.route('**/events/changes*', route => route.abort());
    await context.setOffline(true);
    await expect(app.getText(/^Offline/).first()).toBeVisible();
    await context.setOffline(false);
    await expect(app.getText('Some events may be missing')).toBeVisible();
    await captureScreenshot(page, 'events-catch-up-failing');

    await app.getButton(/^Door forced open/).click();
    await app.getButton('Add comment').scrollIntoViewIfNeeded();
    await captureScreenshot(page, 'event-detail-comments');
  });
});
