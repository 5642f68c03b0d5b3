import {describe, expect, it} from 'vitest';
import {createInstallation} from '../../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../../src/siteFile/schema.js';
import {advanceClockByMinutes, setClock} from '../../support/clock.js';
import {connectConsole, runModeCheck} from '../../support/equipment.js';
import {startTestServer} from '../../support/testServer.js';
import {createTestAdapter} from '../../support/uhppote/adapterFixture.js';
import {enrollCard} from '../../support/uhppote/cardSetup.js';
import {startFakeController} from '../../support/uhppote/fakeController.js';
import {
  CONTROLLER_ID,
  createSiteFileInput,
} from '../../support/uhppote/testSiteFile.js';

async function startFixture() {
  const controller = await startFakeController();
  const siteFileInput = createSiteFileInput(controller.connection);
  const server = await startTestServer({
    installation: createInstallation(siteFileSchema.parse(siteFileInput)),
    adapters: {accessControl: createTestAdapter(siteFileInput)},
  });
  await expect
    .poll(() => server.context.events.getLastEventIndex(CONTROLLER_ID))
    .toBe(0);
  return {controller, server, operator: await connectConsole(server)};
}

describe('a server with the UHPPOTE adapter', () => {
  it("confirms a console's unlock", async () => {
    const {controller, operator} = await startFixture();

    const results = await operator.executeCommand({
      action: 'unlock',
      targetIds: ['front'],
    });

    expect(results).toMatchObject([{kind: 'door', state: 'unlocked'}]);
    expect(controller.isRelayActive(1)).toBe(true);
  });

  it('names the holder of a nine-digit card at a swipe', async () => {
    const {controller, operator} = await startFixture();
    await enrollCard(operator.api, {number: '987654321'});

    controller.swipeCard(1, 987654321);

    await expect
      .poll(() => operator.listEvents('AccessGranted'))
      .toMatchObject([{sourceId: 'front', cardholderName: 'Zoë Okafor'}]);
  });

  it('denies the next swipe of a suspended card, with the reason', async () => {
    const {controller, operator} = await startFixture();
    const card = await enrollCard(operator.api, {number: '1001'});

    await operator.api
      .put(`/cards/${card.id}`)
      .send({...card, state: 'suspended'})
      .expect(200);
    await expect.poll(controller.listCardNumbers).toEqual([]);
    controller.swipeCard(1, 1001);

    await expect
      .poll(() => operator.listEvents('AccessDenied'))
      .toMatchObject([{cardId: card.id, denialReason: 'cardSuspended'}]);
  });

  it('shows a 20-digit card as failed, with the reason', async () => {
    const {operator} = await startFixture();

    const card = await enrollCard(operator.api, {
      number: '12345678901234567890',
    });

    expect(card).toMatchObject({
      syncStatus: 'failed',
      syncFailure: {reason: 'cardNumberUnsupported'},
    });
  });

  it.each([
    ['2026-01-09T12:00+01:00', true],
    ['2026-01-09T20:00+01:00', false],
    ['2026-01-10T03:00+01:00', true],
  ])(
    'joins two levels on one door: at %s granted is %s',
    async (time, isGranted) => {
      setClock(time);
      const {controller, operator} = await startFixture();

      await enrollCard(operator.api, {number: '1001'}, [
        'office-hours',
        'friday-night',
      ]);

      expect(controller.swipeCard(1, 1001)).toBe(isGranted);
    },
  );

  it('reports a controller going offline and coming back', async () => {
    const {controller, operator} = await startFixture();
    controller.setOnline(false);
    await expect
      .poll(() => operator.listEvents('ControllerOffline'))
      .toHaveLength(1);

    controller.setOnline(true);

    await expect
      .poll(() => operator.listEvents('ControllerOnline'))
      .toHaveLength(1);
  });

  it('refills a controller that was erased', async () => {
    const {controller, operator, server} = await startFixture();
    await enrollCard(operator.api, {number: '1001'});

    await server.restart(() => {
      controller.memory.cardSlots = [];
    });

    await expect.poll(controller.listCardNumbers).toEqual([1001]);
  });

  it('stores the events of a stopped period once, with their own times', async () => {
    setClock('2026-01-05T10:00:10Z');
    const {controller, operator, server} = await startFixture();
    await server.restart(() => {
      setClock('2026-01-05T10:03:10Z');
      controller.swipeCard(1, 1);
      setClock('2026-01-05T10:06:10Z');
    });
    await expect
      .poll(() => operator.listEvents('AccessDenied'))
      .toHaveLength(1);

    await server.restart(() => controller.swipeCard(1, 2));

    await expect
      .poll(() => operator.listEvents('AccessDenied'))
      .toMatchObject([
        {cardNumber: '2'},
        {cardNumber: '1', time: expect.stringMatching(/^2026-01-05T10:03/)},
      ]);
  });

  it('keeps a timed unlock open past midnight, with a new relock', async () => {
    setClock('2026-01-05T23:58:00+01:00');
    const {controller, operator, server} = await startFixture();
    await operator.executeCommand({
      action: 'unlockTimed',
      targetIds: ['front'],
      durationMinutes: 10,
    });

    advanceClockByMinutes(3);
    await runModeCheck(server);
    controller.setOnline(false);
    const isOpenAfterMidnight = controller.isRelayActive(1);
    advanceClockByMinutes(9);

    expect([isOpenAfterMidnight, controller.isRelayActive(1)]).toEqual([
      true,
      false,
    ]);
  });
});
