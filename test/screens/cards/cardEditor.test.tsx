import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Card} from '../../../src/api/cards';
import {buildCard} from '../../support/cardBuilders';
import {
  isCardEditorOpen,
  openCard,
  serveCards,
  startNewCard,
} from '../../support/cardFixtures';
import type {FakeServer} from '../../support/fakeServer';
import {advanceTime, fillField, pressButton} from '../../support/renderApp';

const UPDATE_ROUTE = 'PUT /cards/card-1';

function getLastBody(server: FakeServer, route: string) {
  return server.listRequests(route).at(-1)?.body;
}

async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label},`));
  fillField('Date picker', date);
  await advanceTime();
}

async function addLevel(name: string) {
  await pressButton('Add access level');
  fireEvent.press(screen.getByRole('checkbox', {name}));
  await pressButton('Done');
}

async function changeOnAnotherConsole(
  server: FakeServer,
  changes: Partial<Card>,
) {
  serveCards(server, [buildCard({...changes, revision: 2})]);
  server.emitMessages({kind: 'card', id: 'card-1', change: 'updated'});
  await advanceTime(1000);
}

describe('a new card', () => {
  it('is created with every field as typed, and the list returns', async () => {
    const {server} = await startNewCard();
    fillField('Card number', '00345678901234567890');
    fillField('PIN (optional)', '0123');
    fireEvent.press(screen.getByRole('radio', {name: 'Suspended'}));
    await pickDate('Valid from', '2027-02-01');
    await pickDate('Expires', '2027-02-01');
    await addLevel('Engineering');

    await pressButton('Save card');

    expect(getLastBody(server, 'POST /cards')).toEqual({
      firstName: 'Sam',
      lastName: 'Marino',
      number: '00345678901234567890',
      state: 'suspended',
      validFrom: '2027-02-01',
      expiresOn: '2027-02-01',
      accessLevelIds: ['level-2'],
      pin: '0123',
    });
    expect(isCardEditorOpen()).toBe(false);
  });

  it('previews the badge while the operator types', async () => {
    await startNewCard();

    expect(screen.getByText('Sam Marino')).toBeOnTheScreen();
    expect(screen.getByText('Card 2002')).toBeOnTheScreen();
  });

  it('is not sent while a field is invalid', async () => {
    const {server} = await startNewCard();
    fillField('PIN (optional)', '12');

    await pressButton('Save card');

    expect(screen.getByText('Enter 4 to 6 digits')).toBeOnTheScreen();
    expect(server.listRequests('POST /cards')).toEqual([]);
  });

  it('drops the date order error when the start date is cleared', async () => {
    await startNewCard();
    await pickDate('Expires', '2027-02-01');
    await pickDate('Valid from', '2027-02-02');
    expect(screen.getByText(/^Expiry must be on or after/)).toBeOnTheScreen();

    await pressButton('Clear Valid from');

    expect(screen.queryByText(/^Expiry must be on or after/)).toBeNull();
  });

  it.each([
    ['CARD_NUMBER_IN_USE', 'Card number in use'],
    ['CARD_NUMBER_REPORTED_LOST', /reported lost/],
    ['UNKNOWN_ACCESS_LEVEL', /levels was deleted/],
    ['NOT_PERMITTED', 'Not permitted'],
  ] as const)('keeps the form after %s', async (code, expectedText) => {
    const {server} = await startNewCard();
    server.refuse('POST /cards', code);

    await pressButton('Save card');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
  });

  it('is created once by a double tap', async () => {
    const {server} = await startNewCard();
    const saveButton = screen.getByRole('button', {name: 'Save card'});

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(server.listRequests('POST /cards')).toHaveLength(1);
  });

  it('passes its levels and dates, but no personal field, to the next card', async () => {
    const {server} = await startNewCard();
    fillField('PIN (optional)', '0123');
    await pickDate('Expires', '2027-12-31');
    await addLevel('All staff');
    await pressButton('Take photo');
    await pressButton('Use photo');
    await pressButton('Save, add next');
    await advanceTime();

    fillField('First name', 'Amara');
    fillField('Last name', 'Okafor');
    await pressButton('Use next number: 2003');
    await pressButton('Save card');

    expect(getLastBody(server, 'POST /cards')).toEqual({
      firstName: 'Amara',
      lastName: 'Okafor',
      number: '2003',
      state: 'active',
      validFrom: null,
      expiresOn: '2027-12-31',
      accessLevelIds: ['level-1'],
    });
    expect(server.listRequests('PUT /cards/new-card/photo')).toHaveLength(1);
  });

  it('finds a level by searching the picker', async () => {
    await startNewCard();
    await pressButton('Add access level');

    fillField('Search access levels', 'engin');
    await advanceTime();

    expect(screen.getByRole('checkbox')).toHaveTextContent('Engineering');
  });

  it('keeps its input and cannot be saved while offline', async () => {
    const {server} = await startNewCard();

    act(() => server.setIsReachable(false));

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
    expect(screen.getByRole('button', {name: 'Save card'})).toBeDisabled();
  });

  it('asks before its input is discarded', async () => {
    await startNewCard();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves its PIN in no storage', async () => {
    const {services} = await startNewCard();
    fillField('PIN (optional)', '739158');

    await pressButton('Save card');
    await advanceTime(3000);

    const storedText = [services.cacheStorage, services.settingsStorage]
      .flatMap(storage => [...storage.items.values()])
      .join();
    expect(storedText).toContain('Mei');
    expect(storedText).not.toContain('739158');
  });
});

describe('an existing card', () => {
  it('is updated with the revision that was read and without its PIN', async () => {
    const {server} = await openCard(buildCard({hasPin: true, revision: 7}));
    fillField('Last name', 'Chen');

    await pressButton('Save card');

    const body = getLastBody(server, UPDATE_ROUTE);
    expect(body).toMatchObject({lastName: 'Chen', revision: 7});
    expect(body).not.toHaveProperty('pin');
  });

  it('has its PIN removed', async () => {
    const {server} = await openCard(buildCard({hasPin: true}));
    await pressButton('Remove PIN');

    await pressButton('Save card');

    expect(getLastBody(server, UPDATE_ROUTE)).toMatchObject({pin: null});
  });

  it('closes without a question when nothing changed', async () => {
    await openCard();

    await pressButton('Back');

    expect(isCardEditorOpen()).toBe(false);
  });

  it('is read-only without cards.edit', async () => {
    await openCard(buildCard(), {permissions: ['cards.view']});

    expect(screen.getByLabelText('First name')).toHaveProp('readOnly', true);
    expect(
      screen.queryByRole('button', {name: /Save|Delete|Replace|photo/}),
    ).toBeNull();
  });

  it('shows its levels without controls when levels.assign is missing', async () => {
    await openCard(buildCard({accessLevelIds: ['level-1']}), {
      permissions: ['cards.view', 'cards.edit'],
    });

    expect(screen.getByText('All staff')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /All staff|level/})).toBeNull();
  });

  it('is deleted only after the confirmation', async () => {
    const {server} = await openCard();
    await pressButton('Delete card');
    expect(server.listRequests('DELETE /cards/card-1')).toEqual([]);

    await pressButton('Delete card');
    await advanceTime();

    expect(server.listRequests('DELETE /cards/card-1')).toHaveLength(1);
    expect(isCardEditorOpen()).toBe(false);
  });

  it('stays open when its deletion is refused', async () => {
    const {server} = await openCard();
    server.refuse('DELETE /cards/card-1', 'NOT_PERMITTED');
    await pressButton('Delete card');

    await pressButton('Delete card');

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });
});

describe('the sync status', () => {
  const failedCard = buildCard({
    syncStatus: 'failed',
    syncFailure: {reason: 'cardMemoryFull', controllerName: 'Lobby panel'},
  });

  it('changes from pending to synced while the card is open', async () => {
    const {server} = await openCard(buildCard({syncStatus: 'pending'}));
    expect(screen.getByText('Sync pending')).toBeOnTheScreen();
    serveCards(server, [buildCard()]);

    server.emitMessages({kind: 'card', id: 'card-1', change: 'syncStatus'});
    await advanceTime(1000);

    expect(screen.getByText(/^The doors have/)).toBeOnTheScreen();
  });

  it('names the controller and the reason of a failure', async () => {
    await openCard(failedCard);

    expect(screen.getByText(/^Lobby panel has no room/)).toBeOnTheScreen();
  });

  it('is retried by saving the unchanged card', async () => {
    const {server} = await openCard(failedCard);

    await pressButton('Save card');

    expect(server.listRequests(UPDATE_ROUTE)).toHaveLength(1);
  });
});

describe("another administrator's change", () => {
  it('appears in an unedited form', async () => {
    const {server} = await openCard();

    await changeOnAnotherConsole(server, {lastName: 'Okafor'});

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Okafor');
  });

  it('blocks the save of an edited form and keeps its input', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');

    await changeOnAnotherConsole(server, {lastName: 'Okafor'});

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Chen');
    expect(screen.queryByRole('button', {name: 'Save card'})).toBeNull();
  });

  it('is shown beside the input when the server refuses the revision', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    serveCards(server, [buildCard({lastName: 'Okafor', revision: 2})]);
    server.refuse(UPDATE_ROUTE, 'REVISION_CONFLICT');

    await pressButton('Save card');

    expect(screen.getByText('Theirs: Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Yours: Chen')).toBeOnTheScreen();
  });

  it('is saved together with the input once they are combined', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    await changeOnAnotherConsole(server, {state: 'suspended'});

    await pressButton('Review changes');
    await pressButton('Combine with my changes');
    await pressButton('Save card');

    expect(getLastBody(server, UPDATE_ROUTE)).toMatchObject({
      lastName: 'Chen',
      state: 'suspended',
      revision: 2,
    });
  });

  it('replaces the input when the operator discards it', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    await changeOnAnotherConsole(server, {lastName: 'Okafor'});

    await pressButton('Review changes');
    await pressButton('Discard my changes');

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Okafor');
  });

  it('ends editing when it is a deletion', async () => {
    const {server} = await openCard();
    server.refuse('GET /cards/card-1', 'NOT_FOUND');

    server.emitMessages({kind: 'card', id: 'card-1', change: 'deleted'});
    await advanceTime(1000);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Save card'})).toBeNull();
  });
});

describe('Replace lost card', () => {
  const replacementRoute = 'POST /cards/card-1/replacement';

  async function submitReplacement(number: string) {
    await pressButton(/^Replace lost card/);
    fillField('New card number', number);
    await pressButton('Replace card');
    await advanceTime();
  }

  it('sends the new number with the revision', async () => {
    const {server} = await openCard();

    await submitReplacement('2002');

    expect(getLastBody(server, replacementRoute)).toEqual({
      number: '2002',
      revision: 1,
    });
  });

  it('puts the new number into the form and keeps other edits', async () => {
    await openCard();
    fillField('Last name', 'Chen');

    await submitReplacement('2002');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('2002');
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Chen');
    expect(screen.getByRole('button', {name: 'Save card'})).toBeEnabled();
  });

  it('does not pass an unsaved lost state to the new card', async () => {
    await openCard();
    fireEvent.press(screen.getByRole('radio', {name: 'Lost'}));

    await submitReplacement('2002');

    expect(screen.getByRole('radio', {name: 'Active'})).toBeChecked();
  });

  it.each([
    ['CARD_NUMBER_IN_USE', 'Card number in use'],
    ['REVISION_CONFLICT', 'Someone else changed this card'],
  ] as const)('keeps the number after %s', async (code, expectedText) => {
    const {server} = await openCard();
    server.refuse(replacementRoute, code);

    await submitReplacement('2002');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('New card number')).toHaveDisplayValue('2002');
  });
});
