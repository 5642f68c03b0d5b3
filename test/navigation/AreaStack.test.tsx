import {act, screen} from '@testing-library/react-native';
import {buildCard} from '../support/cardBuilders';
import {openCardList, startNewCard} from '../support/cardFixtures';
import {buildLevel} from '../support/levelBuilders';
import {openLevelList} from '../support/levelFixtures';
import {
  advanceTime,
  fillField,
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
});

describe('an edited card that another detail covers', () => {
  async function pressOtherCard() {
    await openCardList([
      buildCard(),
      buildCard({id: 'card-2', firstName: 'Ada', number: '7001'}),
    ]);
    await rotateToWideLayout();
    await pressButton(/Mei Lin/);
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

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ada');
  });
});
