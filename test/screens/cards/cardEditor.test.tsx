import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCard} from '../../support/cardBuilders';
import {
  isCardEditorOpen,
  openCard,
  openProfile,
  startNewCard,
} from '../../support/cardFixtures';
import {getLastBody} from '../../support/fakeServer';
import {
  advanceTime,
  fillField,
  pickDateTime,
  pressButton,
} from '../../support/steps';

const UPDATE_ROUTE = 'PUT /cards/card-1';

async function addLevel(name: string) {
  await pressButton('Add access level');
  fireEvent.press(screen.getByRole('checkbox', {name: new RegExp(name)}));
  await pressButton('Done');
}

const EMPTY_OPTIONAL_FIELDS = {
  department: null,
  email: null,
  notes: null,
  validFromTime: null,
  expiryTime: null,
};

describe('a new card', () => {
  it('is created with every field as typed, and the list returns', async () => {
    const {server} = await startNewCard();
    fillField('Card number', '00345678901234567890');
    fillField('PIN (optional)', '0123');
    fireEvent.press(screen.getByRole('radio', {name: 'Suspended'}));
    await pickDateTime('Valid from', '2027-02-01');
    await pickDateTime('Expires', '2027-02-01');
    await addLevel('Engineering');

    await pressButton('Save card');

    expect(getLastBody(server, 'POST /cards')).toEqual({
      firstName: 'Sam',
      lastName: 'Marino',
      ...EMPTY_OPTIONAL_FIELDS,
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
    await pickDateTime('Expires', '2027-02-01');
    await pickDateTime('Valid from', '2027-02-02');
    const error = screen.getByText(/^Expiry must be on or after/);

    await pressButton('Clear Valid from');

    expect(error).not.toBeOnTheScreen();
  });

  it.each([
    ['CARD_NUMBER_IN_USE', 'Card number in use'],
    ['CARD_NUMBER_REPORTED_LOST', /belongs to a card that was reported lost/],
    ['UNKNOWN_ACCESS_LEVEL', /levels was deleted/],
    ['PIN_UNSUPPORTED', /cannot use this PIN/],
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
    await pickDateTime('Expires', '2027-12-31');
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
      ...EMPTY_OPTIONAL_FIELDS,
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

    expect(screen.getByRole('checkbox')).toHaveTextContent(/^Engineering/);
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

  it('has no editor without cards.edit', async () => {
    await openProfile(buildCard(), {permissions: ['cards.view']});

    expect(screen.queryByRole('button', {name: 'Edit card'})).toBeNull();
  });

  it('shows its levels without controls when levels.assign is missing', async () => {
    await openCard(buildCard({accessLevelIds: ['level-1']}), {
      permissions: ['cards.view', 'cards.edit'],
    });

    expect(screen.getByText('All staff')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /All staff|level/})).toBeNull();
  });

  it.each([
    [/^History/, 'GET /audit-entries'],
    [/^Check access/, 'GET /access-points'],
  ])('opens the screen behind %s', async (buttonName, expectedRoute) => {
    const {server} = await openCard();

    await pressButton(buttonName);

    expect(isCardEditorOpen()).toBe(false);
    expect(server.listRequests(expectedRoute)).not.toEqual([]);
  });
});
