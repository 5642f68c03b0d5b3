import type {APIRequestContext} from '@playwright/test';
import {expect, test} from './support/fixtures';

const HOUR_MS = 60 * 60_000;

async function reportEvent(
  simulator: APIRequestContext,
  type: string,
  time?: Date,
) {
  await simulator.post('/events', {data: {type, sourceId: 'd12', time}});
}

test.beforeEach(async ({simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
});

test(
  'an alarm appears at the top and is acknowledged with a comment',
  {tag: '@layout'},
  async ({app, simulator}) => {
    await reportEvent(simulator, 'ExitRequested');
    await app.signIn('guard');
    await app.openArea('Events');
    const earlierRow = app.getButton(/^Exit button pressed/);
    await expect(earlierRow).toBeVisible();

    await reportEvent(simulator, 'DoorForced');

    const alarmRow = app.getButton(/^Door forced open/);
    await expect(alarmRow).toBeInViewport();
    await expect
      .poll(async () => {
        const alarmBox = await alarmRow.boundingBox();
        const earlierBox = await earlierRow.boundingBox();
        return alarmBox && earlierBox && alarmBox.y < earlierBox.y;
      })
      .toBe(true);

    await app.getButton('Acknowledge').click();
    await app.getField('Comment (optional)').fill('Engineer on site');
    await app.confirmSheet('Acknowledge alarm');

    await expect(alarmRow).toContainText(
      /Acknowledged by Front desk.*“Engineer on site”/,
    );
    await expect(app.getButton('Acknowledge')).toBeHidden();
  },
);

test('a backdated event and an acknowledgement made during a disconnect both arrive', async ({
  app,
  api,
  context,
  simulator,
}) => {
  await reportEvent(simulator, 'DoorForced');
  await app.signIn('guard');
  await app.openArea('Events');
  await expect(app.getButton('Acknowledge')).toBeEnabled();
  await context.setOffline(true);
  await expect(app.getButton('Acknowledge')).toBeDisabled();

  await reportEvent(simulator, 'ExitRequested', new Date(Date.now() - HOUR_MS));
  const {items} = await (await api.get('/events?type=DoorForced')).json();
  await api.post(`/events/${items[0].id}/acknowledgement`, {
    data: {comment: 'Wind'},
  });
  await context.setOffline(false);

  await expect(app.getButton(/^Exit button pressed/)).toBeVisible();
  await expect(app.getButton(/^Door forced open/)).toContainText('“Wind”');
});

test('shows the cached events after a restart without a server', async ({
  app,
  page,
  server,
  simulator,
}) => {
  await app.signIn('guard');
  await reportEvent(simulator, 'ExitRequested');
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('ExitRequested')),
  );

  await server.stop();
  await page.reload();
  await app.openArea('Events');

  await expect(app.getText(/^Offline — last updated/)).toBeVisible();
  await expect(app.getButton(/^Exit button pressed/)).toBeVisible();
});

test(
  'keeps a scrolled list still until its new events are requested',
  {tag: '@layout'},
  async ({app, page, simulator}) => {
    for (let eventIndex = 0; eventIndex < 30; eventIndex++) {
      await reportEvent(simulator, 'DoorClosed');
    }
    await app.signIn('guard');
    await app.openArea('Events');
    await page.getByTestId('event-list').hover();
    await page.mouse.wheel(0, 400);
    await expect(app.getText(/^Today · /)).not.toBeInViewport();

    await reportEvent(simulator, 'ExitRequested');

    await expect(app.getButton('1 new event')).toBeVisible();
    await expect(app.getButton(/^Exit button pressed/)).toBeHidden();
    await app.getButton('1 new event').click();
    await expect(app.getButton(/^Exit button pressed/)).toBeInViewport();
  },
);
