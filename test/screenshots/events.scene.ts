import {expect, test} from '../e2e/support/fixtures';
import {recordPastIncident} from '../e2e/support/incidentSteps';
import {captureScreenshot} from './captureScreenshot';

test('events', async ({app, page, context, simulator, api}) => {
  const {items: cards} = await (await api.get('/cards?state=expired')).json();
  await simulator.patch('/settings', {
    data: {isEventGeneratorEnabled: false},
  });
  await simulator.post('/swipes', {
    data: {doorId: 'd12', cardNumber: cards[0].number},
  });
  await app.signIn();
  await captureScreenshot(page, 'home-alarms');

  await app.openArea('Events');
  await captureScreenshot(page, 'events');

  await app
    .getButton(/Denied, /)
    .first()
    .click();
  await captureScreenshot(page, 'event-detail-denied');

  await app.openArea('Home');
  await app.getButton(/unacknowledged alarm/).click();
  await captureScreenshot(page, 'events-alarms');

  await app
    .getButton(/Critical/)
    .first()
    .click();
  await captureScreenshot(page, 'event-detail-alarm');

  await app.getButton('Acknowledge').last().click();
  await app.getButton('Guard dispatched').click();
  await captureScreenshot(page, 'events-acknowledge');

  await app.confirmSheet('Acknowledge alarm');
  await captureScreenshot(page, 'event-detail-acknowledged');

  const {items: groups} = await (await api.get('/alarm-groups')).json();
  for (const {id, lastAlarmId} of groups.slice(0, -1)) {
    await api.post(`/alarm-groups/${id}/acknowledgement`, {
      data: {lastAlarmId},
    });
  }
  await app.openArea('Events');
  await expect(app.getButton(/^Acknowledge/)).toHaveCount(1);
  await app.getButton('Acknowledge').click();
  const {items: alarms} = await (
    await api.get('/events?isUnacknowledged=true')
  ).json();
  await api.post(`/events/${alarms[0].id}/acknowledgement`, {
    data: {comment: 'Engineer on site'},
  });
  await expect(app.getText(/^Already acknowledged/)).toBeVisible();
  await app.getField('Comment').fill('The latch is loose');
  await captureScreenshot(page, 'events-acknowledge-conflict');

  await app.confirmSheet('Add comment');
  await captureScreenshot(page, 'events-no-alarms');

  await app.getButton('All').click();
  await captureScreenshot(page, 'events-acknowledged');

  await page.getByTestId('event-list').hover();
  await page.mouse.wheel(0, 900);
  await expect(app.getText(/^Today · /)).not.toBeInViewport();
  await simulator.post('/events', {
    data: {type: 'ExitRequested', sourceId: 'd12'},
  });
  await expect(app.getButton('1 new event')).toBeVisible();
  await captureScreenshot(page, 'events-new-arrivals');

  await app.getButton('1 new event').click();
  await context.setOffline(true);
  await captureScreenshot(page, 'events-offline');
});

test('incident review', async ({app, page, simulator, api}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await recordPastIncident(simulator, api);
  await app.signIn();
  await app.getButton(/unacknowledged alarm/).click();
  await app.getButton('Show acknowledged alarms').click();
  await captureScreenshot(page, 'events-all-alarms');

  await page.getByTestId('event-list').hover();
  await page.mouse.wheel(0, 1600);
  await app.getButton(/“Nobody found”/).click();
  await app.getButton(/^Send a report/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'event-investigation');

  await app.getButton(/^What operators did/).click();
  await captureScreenshot(page, 'event-audit-trail');

  await app.getButton('Back').click();
  await app.getButton(/^What happened elsewhere/).click();
  await captureScreenshot(page, 'event-history-site');

  await app.getButton(/^Mei Lin.*Loading dock/).click();
  await app.getButton(/^Where else this card was used/).click();
  await captureScreenshot(page, 'event-history-card');
});

test.describe('without history', () => {
  test.use({seed: 'minimal'});

  test('event filters', async ({app, page, simulator}) => {
    await simulator.post('/events', {
      data: {type: 'ExitRequested', sourceId: 'd12'},
    });
    await app.signIn();
    await captureScreenshot(page, 'home-no-alarms');

    await app.openArea('Events');
    await app.getButton('Source').click();
    await captureScreenshot(page, 'events-filter-source');

    await app.confirmSheet('Any source');
    await app.getButton('Type').click();
    await app.getButton('Access denied').click();
    await app.getButton('Door forced open').click();
    await captureScreenshot(page, 'events-filter-type');

    await app.confirmSheet('Done');
    await app.getButton('Time').click();
    await app.pickDateTime('Start date', '2026-01-05');
    await captureScreenshot(page, 'events-filter-time');

    await app.confirmSheet('Apply range');
    await captureScreenshot(page, 'events-no-match');

    await app.getButton('Clear filters').click();
    await simulator.post('/events', {
      data: {type: 'ControllerRestarted', sourceId: 'c3'},
    });
    await app.getButton(/^Controller restarted/).click();
    await app.getButton(/Panel$/).click();
    await captureScreenshot(page, 'event-history');

    await page.route('**/events?*', () => {});
    await page.addInitScript(() =>
      Object.keys(localStorage)
        .filter(key => key.endsWith('queryCache'))
        .forEach(key => localStorage.removeItem(key)),
    );
    await page.reload();
    await app.openArea('Events');
    await captureScreenshot(page, 'events-loading');

    await page.route('**/events?*', route => route.abort());
    await page.reload();
    await app.openArea('Events');
    await captureScreenshot(page, 'events-error');
  });
});
