import {act, screen} from '@testing-library/react-native';
import {buildCard} from '../support/cardBuilders';
import {openCardList, startNewCard} from '../support/cardFixtures';
import {advanceTime, fillField, setWindowSize} from '../support/steps';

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
