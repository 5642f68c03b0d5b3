import {expect, it, onTestFinished, vi} from 'vitest';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {startCardSync} from '../../src/cardSync/cardSync.js';
import {STALL_TIMEOUT_MS} from '../../src/cardSync/controllerWorker.js';
import {createSyncedCard, putCard} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

/** Queues a revocation that controller c3 never confirms, for a card sync on fake intervals. */
async function startStalledSync() {
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  const {card} = await createSyncedCard(api);
  await server.context.cardSync.stop();
  await putCard(api, card, {state: 'lost'}).expect(200);
  const deleteSpy = vi
    .spyOn(server.context.adapters.accessControl, 'deleteCredential')
    .mockRejectedValue(new EquipmentError('unconfirmed', 'No reply'));
  const ingest = vi.fn(async () => {});

  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const cardSync = startCardSync({...server.context, events: {ingest}});
  onTestFinished(async () => {
    await cardSync.stop();
    vi.useRealTimers();
  });
  cardSync.handleConnectionChange('c3', true);
  await vi.waitUntil(() => deleteSpy.mock.calls.length > 0, 15_000);
  return {cardSync, ingest};
}

it('raises one alarm for an online controller that takes no card change', async () => {
  const {ingest} = await startStalledSync();

  vi.advanceTimersByTime(3 * STALL_TIMEOUT_MS);

  expect(ingest.mock.calls).toMatchObject([
    [[{type: 'CardSyncStalled', sourceId: 'c3'}]],
  ]);
});

it('does not count the time for which the controller is offline', async () => {
  const {cardSync, ingest} = await startStalledSync();
  cardSync.handleConnectionChange('c3', false);

  vi.advanceTimersByTime(3 * STALL_TIMEOUT_MS);

  expect(ingest).not.toHaveBeenCalled();
});
