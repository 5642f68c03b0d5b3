import {act, screen} from '@testing-library/react-native';
import type {Card} from '../../../src/api/cards';
import {buildCard, buildCardPage} from '../../support/cardBuilders';
import {openCard, openCardList} from '../../support/cardFixtures';
import type {FakeServer} from '../../support/fakeServer';
import {advanceTime, deliverMessages} from '../../support/steps';

const OFFLINE_PAGE_SIZE = 200;
const MAX_OFFLINE_REFETCH_DELAY_MS = 120_000;
const CARD = buildCard({firstName: 'Mei', lastName: 'Lin'});
const RENAMED_CARD = {...CARD, lastName: 'Okafor', revision: 2};

const deliverCard = (
  server: FakeServer,
  card: Card,
  change: 'created' | 'updated' = 'updated',
) => deliverMessages(server, {kind: 'card', id: card.id, change, card});

const countOfflineRequests = (server: FakeServer) =>
  server
    .listRequests('GET /cards')
    .filter(({params}) => params.limit === OFFLINE_PAGE_SIZE).length;

/** Waits for the delayed refetches that follow a connection. */
async function openIdleCardList() {
  const {server} = await openCardList([CARD]);
  await advanceTime(MAX_OFFLINE_REFETCH_DELAY_MS);
  return {server, requestCount: server.requests.length};
}

describe('a surname corrected on another console', () => {
  it('shows in the open card', async () => {
    const {server} = await openCard(CARD);

    await deliverCard(server, RENAMED_CARD);

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Okafor');
  });

  it('shows in the list with no request but the one for pending revocations', async () => {
    const {server, requestCount} = await openIdleCardList();

    await deliverCard(server, RENAMED_CARD);
    await advanceTime(MAX_OFFLINE_REFETCH_DELAY_MS);

    expect(screen.getByText('Mei Okafor')).toBeOnTheScreen();
    expect(server.requests.slice(requestCount)).toMatchObject([
      {route: 'GET /pending-revocations'},
    ]);
  });

  it('outlasts a response that predates it', async () => {
    const {server} = await openCardList([CARD]);
    server.respond(
      'GET /cards',
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(buildCardPage([CARD])), 5000),
        ),
    );
    await deliverMessages(server, {kind: 'cardList'});
    await advanceTime(1000);

    await deliverCard(server, RENAMED_CARD);
    await advanceTime(6000);

    expect(screen.getByText('Mei Okafor')).toBeOnTheScreen();
  });
});

describe('a card created on another console', () => {
  it('causes one request, for the total of the open list', async () => {
    const {server, requestCount} = await openIdleCardList();

    await deliverCard(server, buildCard({id: 'card-2'}), 'created');
    await advanceTime(MAX_OFFLINE_REFETCH_DELAY_MS);

    expect(server.requests.slice(requestCount)).toHaveLength(1);
  });
});

describe.each([
  [
    'an import',
    (server: FakeServer) => server.emitMessages({kind: 'cardList'}),
  ],
  [
    'a reconnection',
    (server: FakeServer) => {
      server.setIsReachable(false);
      server.setIsReachable(true);
    },
  ],
])('the offline cards after %s', (_cause, causeChange) => {
  it.each([
    [59_000, 0],
    [MAX_OFFLINE_REFETCH_DELAY_MS + 1000, 1],
  ])('within %i ms are refetched %i times', async (durationMs, count) => {
    const {server} = await openCardList([CARD]);
    const requestCount = countOfflineRequests(server);

    act(() => causeChange(server));
    await advanceTime(durationMs);

    expect(countOfflineRequests(server) - requestCount).toBe(count);
  });
});
