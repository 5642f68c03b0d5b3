import {screen} from '@testing-library/react-native';
import type {LostNumber} from '../../../src/api/revocations';
import {buildPage} from '../../support/builders';
import {buildCard} from '../../support/cardBuilders';
import {
  openCard,
  openCardList,
  serveCards,
  startNewCard,
} from '../../support/cardFixtures';
import {
  advanceTime,
  deliverMessages,
  fillField,
  pressButton,
  pressToggle,
} from '../../support/steps';

const RECOVERY_ROUTE = 'POST /lost-numbers/1001/recovery';

describe('a lost card', () => {
  const lostCard = buildCard({state: 'lost', stateBeforeLoss: 'suspended'});

  it('asks whether it was found before its state changes', async () => {
    await openCard(lostCard);

    await pressToggle('radio', 'Active');

    expect(screen.getByText(/It returns to “Suspended”/)).toBeOnTheScreen();
  });

  it('keeps other edits when it is found', async () => {
    const {server} = await openCard(lostCard);
    const card = buildCard({state: 'suspended', revision: 2});
    fillField('Last name', 'Chen');
    await pressButton(/^Card found/);
    serveCards(server, [card]);
    server.respond(RECOVERY_ROUTE, {card});

    await pressButton('Card found');
    await advanceTime();

    expect(screen.getByRole('radio', {name: 'Suspended'})).toBeChecked();
    expect(screen.getByRole('button', {name: 'Save card'})).toBeEnabled();
  });

  it('says that its replacement stays suspended', async () => {
    await openCard(lostCard);

    await pressButton(/^Replace lost card/);

    expect(screen.getByText(/will be “Suspended” too/)).toBeOnTheScreen();
  });
});

describe('a lost number', () => {
  async function enrollLostNumber() {
    const {server} = await startNewCard();
    server.refuse('POST /cards', 'CARD_NUMBER_REPORTED_LOST', {
      cardholderName: 'Ann Reed',
    });
    await pressButton('Save card');
    return server;
  }

  it("is refused with its holder's name", async () => {
    await enrollLostNumber();

    expect(screen.getByText('Ann Reed lost card 2002')).toBeOnTheScreen();
  });

  it('loses its refusal after "Card found"', async () => {
    const server = await enrollLostNumber();
    server.respond('POST /lost-numbers/2002/recovery', {});
    await pressButton('Card found');

    await pressButton('Card found');

    expect(screen.queryByText(/lost card 2002|was reported lost/)).toBeNull();
  });

  async function searchLostNumber(isCardDeleted: boolean) {
    const {server} = await openCardList([buildCard()]);
    const lostNumber: LostNumber = {
      number: '2002',
      cardId: 'card-2',
      cardholderName: 'Ann Reed',
      isCardDeleted,
      restoredState: null,
    };
    server.respond('GET /lost-numbers', buildPage([lostNumber]));

    fillField('Search name or card number', '2002');
    await advanceTime();
    await advanceTime();
    return server;
  }

  it('leads a search to its deleted holder', async () => {
    await searchLostNumber(true);

    expect(screen.getByText('Ann Reed lost card 2002')).toBeOnTheScreen();
  });

  it('leaves an open search when another operator reports it found', async () => {
    const server = await searchLostNumber(false);
    server.respond('GET /lost-numbers', buildPage([]));
    const card = buildCard({id: 'card-2', number: '3003'});

    await deliverMessages(server, {
      kind: 'card',
      id: card.id,
      change: 'updated',
      card,
    });
    await advanceTime(1500);

    expect(screen.queryByText('Ann Reed lost card 2002')).toBeNull();
  });
});

describe('a pending revocation', () => {
  async function deleteCardElsewhere() {
    const {server} = await openCardList([buildCard()]);
    const accessPoints = [{id: 'd1', name: 'Loading dock'}];
    server.respond(
      'GET /pending-revocations',
      buildPage([{number: '2002', cardholderName: 'Ann Reed', accessPoints}]),
    );
    await deliverMessages(server, {
      kind: 'card',
      id: 'card-2',
      change: 'deleted',
    });
    await advanceTime(2000);
    return server;
  }

  it('is listed with its doors', async () => {
    await deleteCardElsewhere();

    await pressButton('1 revoked card can still open doors');

    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
  });

  it('is listed on request when it is beyond the first page', async () => {
    const server = await deleteCardElsewhere();
    server.respond('GET /pending-revocations', ({params: {cursor}}) => ({
      items: [
        {
          number: cursor ? '3003' : '2002',
          cardholderName: 'Ann Reed',
          accessPoints: [],
        },
      ],
      nextCursor: cursor ? null : 'page-2',
    }));
    await advanceTime(6000);
    await pressButton('1+ revoked cards can still open doors');

    await pressButton('Show more');

    expect(screen.getByText('Ann Reed · 3003')).toBeOnTheScreen();
  });

  it('disappears once it is delivered', async () => {
    const server = await deleteCardElsewhere();
    server.respond('GET /pending-revocations', buildPage([]));

    await advanceTime(6000);

    expect(screen.queryByText(/can still open doors/)).toBeNull();
  });
});
