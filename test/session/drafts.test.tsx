import {screen} from '@testing-library/react-native';
import {omitPermissions} from '../support/builders';
import {openCalendar, serveEntries} from '../support/calendarFixtures';
import {buildCard} from '../support/cardBuilders';
import {
  openCard,
  openProfile,
  serveCards,
  startNewCard,
} from '../support/cardFixtures';
import {openFloorPlan} from '../support/floorPlanFixtures';
import {acceptSignIn, renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  expireAndSignIn,
  expireSession,
  fillField,
  openArea,
  pressButton,
  setWindowSize,
  signOut,
  submitSignIn,
} from '../support/steps';

const WARNING_TITLE = 'You have unsaved input';

// The rail reaches another area while an editor is open.
beforeEach(() => setWindowSize(1194, 834));

describe('unsaved input', () => {
  it('returns after a second expiry', async () => {
    const {server} = await startNewCard();
    await expireAndSignIn(server);

    await expireAndSignIn(server);

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
  });

  it('returns in an area that was not opened between two expiries', async () => {
    const {server} = await startNewCard();
    await openArea('Settings');
    await expireAndSignIn(server);
    await openArea('Home');
    await expireAndSignIn(server);

    await openArea('Cards');

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
  });

  it('returns when its editor had not loaded before the second expiry', async () => {
    const {server} = await openCard();
    fillField('First name', 'Mia');
    await advanceTime();
    server.refuse('GET /cards', 'INTERNAL_ERROR');
    server.refuse('GET /cards/card-1', 'INTERNAL_ERROR');
    await expireAndSignIn(server);
    serveCards(server, [buildCard()]);

    await expireAndSignIn(server);

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
  });

  it("returns after another operator's session", async () => {
    const {server} = await startNewCard();
    await expireSession(server);
    acceptSignIn(server, {operatorId: 'operator-2'});
    await submitSignIn('hr');
    await signOut();
    acceptSignIn(server);

    await submitSignIn();

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Marino');
  });

  it.each([
    ['Lend', 'Spare’s number', '4711'],
    ['Suspend', 'Reason (optional)', 'On leave'],
  ])('returns in the sheet of %s', async (buttonName, label, text) => {
    const {server} = await openProfile(buildCard());
    await pressButton(buttonName);
    fillField(label, text);
    await expireAndSignIn(server);

    await pressButton(buttonName);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('returns in the floor plan editor', async () => {
    const {server} = await openFloorPlan();
    await pressButton('Edit this plan');
    fillField('Name', 'Mezzanine');

    await expireAndSignIn(server);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mezzanine');
  });

  it("stays when an administrator changes the operator's permissions", async () => {
    const {server} = await openCalendar();
    await pressButton('Add calendar entry');
    fillField('Name', 'Snow day');
    acceptSignIn(server, omitPermissions('audit.view'));
    server.refuse('GET /calendar-entries', 'DATABASE_UNAVAILABLE');
    await deliverMessages(server, {kind: 'session'});
    serveEntries(server, []);

    await deliverMessages(server, {kind: 'calendar'});
    await advanceTime(1000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Snow day');
  });

  it('does not return after a sign-out', async () => {
    await startNewCard();
    await signOut();
    await submitSignIn();
    await openArea('Cards');

    await pressButton('Add card');

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('');
  });
});

describe('the warning about unsaved input', () => {
  it('precedes a sign-out', async () => {
    await startNewCard();
    await openArea('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('is part of the inactivity warning, which offers a sign-out', async () => {
    await startNewCard();

    await advanceTime(14.5 * 60_000);

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('is absent when no editor has any', async () => {
    await renderSignedInApp();
    await openArea('Settings');

    await pressButton('Sign out');

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });
});
