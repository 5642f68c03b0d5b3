import {act, screen} from '@testing-library/react-native';
import {buildCard} from '../support/cardBuilders';
import {openCardList, startNewCard} from '../support/cardFixtures';
import {openDoors} from '../support/doorFixtures';
import {delayResponses, openEvents} from '../support/eventFixtures';
import {FakeProblem} from '../support/fakeServer';
import {buildLevel} from '../support/levelBuilders';
import {openLevelList} from '../support/levelFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  setWindowSize,
} from '../support/steps';

const SEARCH_LABEL = 'Search name or card number';

async function rotateToWideLayout() {
  act(() => setWindowSize(1194, 834));
  await advanceTime();
}

beforeEach(() => setWindowSize(834, 1194));

describe('a rotation to the wide layout', () => {
  it("keeps an editor's input, and shows the list beside it", async () => {
    await startNewCard();

    await rotateToWideLayout();

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it("keeps a list's search text", async () => {
    await openCardList([buildCard()]);
    fillField(SEARCH_LABEL, 'mei');

    await rotateToWideLayout();

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('mei');
  });

  it("keeps a list's sheet open", async () => {
    await openEvents({seedEvents: log => log.addEvent()});
    await pressButton(/^Type/);

    await rotateToWideLayout();

    expect(screen.getByRole('heading', {name: 'Event type'})).toBeOnTheScreen();
  });

  it('shows the error of a report request that was pending', async () => {
    const {server} = await renderSignedInApp();
    await openArea('Reports');
    let refuseRequest = () => {};
    server.respond(
      'POST /report-jobs',
      () =>
        new Promise((_resolve, reject) => {
          refuseRequest = () => reject(new FakeProblem('NOT_PERMITTED'));
        }),
    );
    fillField('Recipients', 'security@example.com');
    await pressButton('Send report');
    await rotateToWideLayout();

    refuseRequest();
    await advanceTime();

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });
});

describe('the detail pane without a selection', () => {
  it.each([
    ['Select a card', () => openCardList([buildCard()])],
    ['Select a level', () => openLevelList({levels: [buildLevel()]})],
  ])('shows "%s" beside a list with rows', async (prompt, openList) => {
    await openList();

    await rotateToWideLayout();

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it.each([
    ['Select a card', () => openCardList([])],
    ['Select a level', () => openLevelList({levels: []})],
  ])('omits "%s" beside an empty list', async (prompt, openList) => {
    await openList();

    await rotateToWideLayout();

    expect(screen.queryByText(prompt)).toBeNull();
  });

  it('omits "Select an event" beside a list without events', async () => {
    await openEvents();

    await rotateToWideLayout();

    expect(screen.queryByText(/^Select an/)).toBeNull();
  });

  it('omits "Select a door" beside a search without a match', async () => {
    await openDoors();
    await rotateToWideLayout();

    fillField('Search doors', 'no such door');
    await advanceTime();

    expect(screen.queryByText(/^Select a /)).toBeNull();
  });
});

describe('an edited card that another detail covers', () => {
  async function pressOtherCard() {
    await openCardList([
      buildCard(),
      buildCard({id: 'card-2', firstName: 'Ada', number: '7001'}),
    ]);
    await rotateToWideLayout();
    await pressButton(/Mei Lin/);
    await pressButton('Edit card');
    fillField('First name', 'Mia');
    await pressButton(/^Check access/);
    await pressButton(/7001/);
  }

  it('asks before another row of the list replaces it', async () => {
    await pressOtherCard();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('is replaced once the operator discards the edit', async () => {
    await pressOtherCard();

    await pressButton('Discard');
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Ada Lin'})).toBeOnTheScreen();
  });
});

describe('a press on another row', () => {
  async function openFirstOfTwoCards() {
    const app = await openCardList([
      buildCard(),
      buildCard({id: 'card-2', firstName: 'Ada', number: '7001'}),
    ]);
    await rotateToWideLayout();
    await pressButton(/Mei Lin/);
    await pressButton('Edit card');
    return app;
  }

  it('opens that row once a pending save completes', async () => {
    const {server} = await openFirstOfTwoCards();
    const sendResponse = delayResponses(server, 'PUT /cards/card-1', () =>
      buildCard({firstName: 'Mia', revision: 2}),
    );
    fillField('First name', 'Mia');
    await pressButton('Save card');
    await pressButton(/7001/);

    await sendResponse();
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Ada Lin'})).toBeOnTheScreen();
  });

  it('asks during a crop, and then opens that row', async () => {
    await openFirstOfTwoCards();
    await pressButton('Take photo');
    await pressButton(/7001/);

    await pressButton('Discard');
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Ada Lin'})).toBeOnTheScreen();
  });
});
