import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCard, buildCardPage} from '../../support/cardBuilders';
import {openCardList, serveCards} from '../../support/cardFixtures';
import {createFakeServer, type FakeServer} from '../../support/fakeServer';
import {renderSignedInApp, startApp} from '../../support/renderApp';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  pressToggle,
  setWindowSize,
} from '../../support/steps';

const SEARCH_LABEL = 'Search name or card number';
const MEI = buildCard();
const NOAH = buildCard({
  id: 'card-2',
  number: '0042',
  firstName: 'Noah',
  lastName: 'Bergström',
  state: 'suspended',
});

function getLastListParams(server: FakeServer) {
  return server.listRequests('GET /cards').at(-1)?.params;
}

async function typeSearch(text: string) {
  fillField(SEARCH_LABEL, text);
  await advanceTime();
  await advanceTime();
}

async function openListOf(server: FakeServer) {
  await renderSignedInApp({server});
  await openArea('Cards');
}

/** The list is never opened online, and the app restarts before it is. */
async function openListAfterOfflineRestart(server: FakeServer) {
  const app = await renderSignedInApp({server});
  await advanceTime(3000);
  screen.unmount();
  server.setIsReachable(false);
  await startApp(app);
  await openArea('Cards');
}

beforeEach(() => setWindowSize(390, 844));

describe('Cards list', () => {
  it("shows each card's name, number and state under the count", async () => {
    await openCardList([MEI, NOAH]);

    expect(screen.getByText('2 cards')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /Noah Bergström/}),
    ).toHaveTextContent(/0042Suspended/);
  });

  it.each([
    ['is past its expiry', {expiresOn: '2027-01-10'}, /Expired/],
    ['is not valid yet', {validFrom: '2027-02-01'}, /Starts 1 Feb 2027/],
    ['is not at the doors yet', {syncStatus: 'pending'}, /Sync pending/],
  ] as const)('marks a card that %s', async (_, overrides, expectedText) => {
    await openCardList([buildCard(overrides)]);

    expect(screen.getByRole('button', {name: /Mei Lin/})).toHaveTextContent(
      expectedText,
    );
  });

  it('offers to create the first card', async () => {
    await openCardList([]);

    expect(screen.getByText('No cards yet — create one.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Create card'})).toBeEnabled();
  });

  it('shortens the search placeholder at a font scale of 2', async () => {
    setWindowSize(390, 844, 2);

    await openCardList([MEI]);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp(
      'placeholder',
      'Search',
    );
  });

  it('hides the add button without cards.edit', async () => {
    await openCardList([MEI], {permissions: ['cards.view']});

    expect(screen.queryByRole('button', {name: 'Add card'})).toBeNull();
  });

  it('opens the import from the header', async () => {
    await openCardList([MEI]);

    await pressButton('Import cards');

    expect(
      screen.getByRole('heading', {name: 'Import cards'}),
    ).toBeOnTheScreen();
  });

  it('sends the search text and the state filter to the server', async () => {
    const {server} = await openCardList([MEI, NOAH]);

    await pressButton('State');
    await pressToggle('radio', 'Lost');
    await typeSearch(' lin mei ');

    expect(getLastListParams(server)).toMatchObject({
      search: 'lin mei',
      state: 'lost',
    });
  });

  it('returns to all cards from a search without results', async () => {
    const {server} = await openCardList([MEI]);
    server.respond('GET /cards', ({params}) =>
      buildCardPage(params.search ? [] : [MEI]),
    );
    await typeSearch('zzz');

    await pressButton('Clear search');
    await advanceTime();

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it("hides the previous filter's rows that a loading filter excludes", async () => {
    const {server} = await openCardList([MEI, NOAH]);
    server.respond('GET /cards', () => new Promise(() => {}));

    await pressButton('State');
    await pressToggle('radio', 'Suspended');

    expect(screen.getByText('Noah Bergström')).toBeOnTheScreen();
    expect(screen.queryByText('Mei Lin')).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    const server = createFakeServer();
    server.respond('GET /cards', ({params}) =>
      params.cursor ? buildCardPage([NOAH]) : buildCardPage([MEI], 'page-2'),
    );
    await openListOf(server);

    fireEvent(screen.getByText('Mei Lin'), 'endReached');
    await advanceTime();

    expect(screen.getByText('Noah Bergström')).toBeOnTheScreen();
  });

  it('shows a card that another console created', async () => {
    const {server} = await openCardList([MEI]);
    serveCards(server, [MEI, NOAH]);

    server.emitMessages({kind: 'card', id: NOAH.id, change: 'created'});
    await advanceTime(1000);

    expect(screen.getByText('Noah Bergström')).toBeOnTheScreen();
  });

  it('refetches once for a burst of changes', async () => {
    const {server} = await openCardList([MEI]);
    const requestCount = server.listRequests('GET /cards').length;

    for (let index = 0; index < 20; index++) {
      server.emitMessages({kind: 'cardList'});
    }
    await advanceTime(2000);

    expect(server.listRequests('GET /cards')).toHaveLength(requestCount + 1);
  });

  it('loads again after an error', async () => {
    const server = createFakeServer();
    server.refuse('GET /cards', 'INTERNAL_ERROR');
    await openListOf(server);
    serveCards(server, [MEI]);

    await pressButton('Try again');

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it('requests no cards for an operator who may not view them', async () => {
    const {server} = await renderSignedInApp({
      session: {permissions: ['doors.view']},
    });

    expect(server.listRequests('GET /cards')).toEqual([]);
  });
});

describe('Cards offline', () => {
  it('searches the cached cards', async () => {
    const server = createFakeServer();
    serveCards(server, [MEI, NOAH]);
    await openListAfterOfflineRestart(server);

    await typeSearch('bergstrom noah');

    expect(screen.getByText('Noah Bergström')).toBeOnTheScreen();
    expect(screen.queryByText('Mei Lin')).toBeNull();
  });

  it('opens a cached card read-only', async () => {
    const server = createFakeServer();
    serveCards(server, [MEI]);
    await openListAfterOfflineRestart(server);

    await pressButton(/Mei Lin/);
    expect(screen.getByRole('button', {name: 'Delete card'})).toBeDisabled();
    await pressButton('Edit card');

    expect(screen.getByDisplayValue('1001')).toHaveProp('readOnly', true);
    expect(screen.getByRole('button', {name: 'Save card'})).toBeDisabled();
  });

  it('says so when the cache holds only the first cards', async () => {
    const server = createFakeServer();
    server.respond('GET /cards', ({params: {cursor = '0', limit}}) =>
      buildCardPage(
        Array.from({length: Number(limit)}, (_, index) =>
          buildCard({id: `card-${cursor}-${index}`}),
        ),
        String(Number(cursor) + 1),
      ),
    );

    await openListAfterOfflineRestart(server);

    expect(screen.getByText('600+ cards')).toBeOnTheScreen();
    expect(screen.getByText(/only the cards stored/)).toBeOnTheScreen();
  });

  it('includes a change that arrived before the connection dropped', async () => {
    const server = createFakeServer();
    serveCards(server, [MEI]);
    await renderSignedInApp({server});
    server.emitMessages({
      kind: 'card',
      id: MEI.id,
      change: 'updated',
      card: {...MEI, state: 'lost'},
    });
    await advanceTime();

    act(() => server.setIsReachable(false));
    await openArea('Cards');

    expect(screen.getByRole('button', {name: /Mei Lin/})).toHaveTextContent(
      /Lost/,
    );
  });

  it('disables the add button', async () => {
    const {server} = await openCardList([MEI]);

    act(() => server.setIsReachable(false));

    expect(screen.getByRole('button', {name: 'Add card'})).toBeDisabled();
  });
});
