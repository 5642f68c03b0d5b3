import {screen} from '@testing-library/react-native';
import {buildPage} from '../../support/builders';
import {buildCard} from '../../support/cardBuilders';
import {
  openCardList,
  openProfile,
  startNewCard,
} from '../../support/cardFixtures';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  pickDateTime,
  pressButton,
  pressToggle,
  setWindowSize,
} from '../../support/steps';

const MEI = buildCard({department: 'Engineering', accessLevelIds: ['level-1']});
const PATH = `/cards/${MEI.id}`;

beforeEach(() => setWindowSize(390, 844));

describe('Card profile', () => {
  it('suspends a card with a reason, and then shows the reason', async () => {
    const {server} = await openProfile(MEI);

    await pressButton('Suspend');
    fillField('Reason (optional)', 'On leave');
    await pressButton('Suspend card');

    expect(server.listRequests(`PUT ${PATH}`)).toMatchObject([
      {
        body: {
          state: 'suspended',
          suspensionReason: 'On leave',
          department: 'Engineering',
          revision: 1,
        },
      },
    ]);
    expect(screen.getByText('On leave')).toBeOnTheScreen();
  });

  it('does not activate a card that a colleague reported lost behind the sheet', async () => {
    const {server} = await openProfile({...MEI, state: 'suspended'});
    await pressButton('Activate');
    await deliverMessages(server, {
      kind: 'card',
      id: MEI.id,
      change: 'updated',
      card: {...MEI, state: 'lost', revision: 2},
    });
    server.refuse(`PUT ${PATH}`, 'REVISION_CONFLICT');

    await pressButton('Activate card');

    expect(server.listRequests(`PUT ${PATH}`)).toMatchObject([
      {body: {revision: 1}},
    ]);
    expect(getButton('Activate card')).toBeDisabled();
  });

  it('offers a replacement after a loss', async () => {
    await openProfile(MEI);

    await pressButton('Lost');
    await pressButton('Report lost');

    expect(getButton('Replace')).toBeEnabled();
  });

  it('lends a spare until midnight', async () => {
    const {server} = await openProfile(MEI);
    const loan = {number: '1200345', endsAt: '2027-01-12T00:00:00.000Z'};
    server.respond(`POST ${PATH}/loan`, {...MEI, loan, revision: 2});
    server.respond(`GET ${PATH}`, {...MEI, loan, revision: 2});

    await pressButton('Lend');
    fillField('Spare’s number', '12-345');
    await pressButton('Lend spare');

    expect(server.listRequests(`POST ${PATH}/loan`)).toMatchObject([
      {body: loan},
    ]);
    expect(
      screen.getByText('Has spare 1200345 until midnight'),
    ).toBeOnTheScreen();
  });

  it('refuses a loan that ends in the past', async () => {
    const {server} = await openProfile(MEI);
    await pressButton('Lend');
    fillField('Spare’s number', '9');

    await pickDateTime('Until', '2027-01-01');
    await pressButton('Lend spare');

    expect(screen.getByText(/within the next 31 days/)).toBeOnTheScreen();
    expect(server.listRequests(`POST ${PATH}/loan`)).toEqual([]);
  });

  it('disables its actions offline', async () => {
    const {server} = await openProfile(MEI);

    await disconnectServer(server);

    expect(getButton('Suspend')).toBeDisabled();
  });

  it('gives a guard a search and a read-only profile', async () => {
    const {server} = await openCardList([MEI], {permissions: ['cards.lookup']});
    expect(server.listRequests('GET /cards')).toEqual([]);

    fillField('Search name or card number', 'mei');
    await advanceTime();
    await advanceTime();
    await pressButton(/Mei Lin/);

    expect(screen.getByText('Engineering · Card 1001')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Suspend|Lend|Edit card/}),
    ).toBeNull();
  });
});

describe('Card editor', () => {
  it('warns about a second card with the same name', async () => {
    await startNewCard();

    fillField('First name', 'mei');
    fillField('Last name', 'LIN');
    await advanceTime();
    await advanceTime();

    expect(screen.getByText('mei LIN already has a card')).toBeOnTheScreen();
  });

  it('shows and saves the number that a facility code gives', async () => {
    const {server} = await startNewCard();

    fillField('Card number', '12-345');
    await advanceTime();
    expect(
      screen.getByText('Readers report this as 1200345'),
    ).toBeOnTheScreen();
    await pressButton('Save card');

    expect(server.listRequests('POST /cards')).toMatchObject([
      {body: {number: '1200345'}},
    ]);
  });

  it('refuses an end time before the start time', async () => {
    await startNewCard();

    await pickDateTime('Valid from', '2027-02-01');
    await pickDateTime('Start time', '13:00');
    await pickDateTime('Expires', '2027-02-01');
    await pickDateTime('End time', '12:00');

    expect(
      screen.getByText('The end time must be after the start time'),
    ).toBeOnTheScreen();
  });
});

describe('Card selection', () => {
  const NOAH = buildCard({id: 'card-2', number: '42', firstName: 'Noah'});
  const EFFECT = {
    changedCount: 1,
    unchangedCount: 0,
    lostCount: 2,
    conflictCount: 0,
    stoppingCount: 1,
    startingCount: 0,
    digest: 'first',
  };

  async function startSelection() {
    const {server} = await openCardList([MEI, NOAH]);
    server.respond('POST /card-batches/preview', EFFECT);
    server.respond('POST /card-batches', EFFECT);
    await pressButton('Select');
    return server;
  }

  it('states the effect before it changes the picked cards', async () => {
    const server = await startSelection();
    await pressToggle('checkbox', /Mei Lin/);

    await pressButton('Suspend');
    expect(screen.getByText('2 lost cards stay lost.')).toBeOnTheScreen();
    await pressButton('Suspend 1 card');
    await advanceTime();

    expect(server.listRequests('POST /card-batches')).toMatchObject([
      {
        body: {
          selection: {cardIds: [MEI.id]},
          change: {type: 'suspend'},
          expectedDigest: 'first',
        },
      },
    ]);
    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('sends all matches as the filter and its exclusions', async () => {
    const server = await startSelection();
    server.respond('GET /departments', buildPage(['Engineering']));
    await pressButton('Department');
    await pressToggle('radio', 'Engineering');
    await pressButton('Select all');
    await pressToggle('checkbox', /Noah/);

    await pressButton('Expiry');
    await pickDateTime('Expires', '2027-06-30');
    await pressButton('Change 1 card');

    expect(server.listRequests('POST /card-batches')).toMatchObject([
      {
        body: {
          selection: {
            filter: {department: 'Engineering'},
            excludedCardIds: [NOAH.id],
          },
          change: {expiresOn: '2027-06-30'},
        },
      },
    ]);
  });

  it('ends "Select all" when the filter changes', async () => {
    await startSelection();
    await pressButton('Select all');

    await pressButton('Expiring');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('shows the new effect when the cards changed since the preview', async () => {
    const server = await startSelection();
    await pressButton('Select all');
    await pressButton('Activate');
    server.refuse('POST /card-batches', 'REVISION_CONFLICT');
    server.respond('POST /card-batches/preview', {...EFFECT, changedCount: 5});

    await pressButton('Activate 1 card');

    expect(screen.getByText('The cards changed meanwhile')).toBeOnTheScreen();
    expect(getButton('Activate 5 cards')).toBeEnabled();
  });
});

describe('A card', () => {
  it('is not deleted before the confirmation', async () => {
    const {server} = await openProfile();

    await pressButton('Delete card');

    expect(server.listRequests('DELETE /cards/card-1')).toEqual([]);
  });

  it('is deleted after the confirmation', async () => {
    const {server} = await openProfile();
    await pressButton('Delete card');

    await pressButton('Delete card');
    await advanceTime();

    expect(server.listRequests('DELETE /cards/card-1')).toHaveLength(1);
    expect(screen.queryByRole('button', {name: 'Edit card'})).toBeNull();
  });

  it('keeps its profile open when its deletion is refused', async () => {
    const {server} = await openProfile();
    server.refuse('DELETE /cards/card-1', 'NOT_PERMITTED');
    await pressButton('Delete card');

    await pressButton('Delete card');

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });
});
