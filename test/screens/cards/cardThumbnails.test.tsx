import type {Card} from '../../../src/api/cards';
import {buildCard} from '../../support/cardBuilders';
import {serveCards} from '../../support/cardFixtures';
import {createFakeServer, type FakeServer} from '../../support/fakeServer';
import {renderSignedInApp} from '../../support/renderApp';
import {advanceTime, openArea} from '../../support/steps';

const LIST_REFETCH_DURATION_MS = 550;
const FIRST_CARD = buildCard({photoId: 'photo-1'});
const SECOND_CARD = buildCard({id: 'card-2', photoId: 'photo-2'});

function getPhotoRoute(card: Card) {
  return `GET /cards/${card.id}/photo`;
}

async function openListWithPendingPhoto() {
  const server = createFakeServer();
  serveCards(server, [FIRST_CARD]);
  server.respond(getPhotoRoute(FIRST_CARD), () => new Promise(() => {}));
  await renderSignedInApp({server});
  await openArea('Cards');
  return server;
}

async function recycleRow(server: FakeServer) {
  serveCards(server, [SECOND_CARD]);
  server.emitMessages({kind: 'cardList'});
  await advanceTime(LIST_REFETCH_DURATION_MS);
}

describe('a recycled row', () => {
  it("cancels the request for its previous card's thumbnail", async () => {
    const server = await openListWithPendingPhoto();

    await recycleRow(server);

    const [request] = server.listRequests(getPhotoRoute(FIRST_CARD));
    expect(request?.signal?.aborted).toBe(true);
  });

  it.each([
    [100, 0],
    [300, 1],
  ])(
    'after %i ms with its new card has sent %i thumbnail requests',
    async (durationMs, requestCount) => {
      const server = await openListWithPendingPhoto();
      await recycleRow(server);

      await advanceTime(durationMs);

      expect(server.listRequests(getPhotoRoute(SECOND_CARD))).toHaveLength(
        requestCount,
      );
    },
  );
});
