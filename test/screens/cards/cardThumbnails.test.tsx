import {act} from '@testing-library/react-native';
import {buildPage} from '../../support/builders';
import {buildCard} from '../../support/cardBuilders';
import {openCardList} from '../../support/cardFixtures';
import type {FakeServer} from '../../support/fakeServer';
import {advanceTime} from '../../support/steps';

const ROUTE = 'GET /card-thumbnails';

const buildCardWithPhoto = (id: string) => buildCard({id, photoId: id});

const listRequestedCardIds = (server: FakeServer) =>
  server.listRequests(ROUTE).map(({params}) => params.cardId);

async function openListWithPhotos(...cardIds: string[]) {
  const {server} = await openCardList(cardIds.map(buildCardWithPhoto));
  server.respond(ROUTE, buildPage([]));
  await advanceTime(100);
  return server;
}

const changePhoto = (server: FakeServer, id: string) =>
  act(async () =>
    server.emitMessages({
      kind: 'card',
      id,
      change: 'updated',
      card: buildCard({id, photoId: `new-${id}`}),
    }),
  );

describe('thumbnails', () => {
  it('of the visible rows share one request', async () => {
    const server = await openListWithPhotos('a', 'b');

    expect(listRequestedCardIds(server)).toEqual([['a', 'b']]);
  });

  it.each([
    [100, 0],
    [350, 1],
  ])(
    'of a row that has shown a new photo for %i ms take %i requests',
    async (durationMs, requestCount) => {
      const server = await openListWithPhotos('a');
      await advanceTime(2000);
      await changePhoto(server, 'a');
      await advanceTime(10);

      await advanceTime(durationMs);
      await advanceTime(10);

      expect(listRequestedCardIds(server).slice(1)).toHaveLength(requestCount);
    },
  );
});
