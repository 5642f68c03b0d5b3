import {screen} from '@testing-library/react-native';
import type {Card} from '../../src/api/cards';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {buildCard, buildCardPage} from './cardBuilders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {renderSignedInApp} from './renderApp';
import {advanceTime, fillField, openArea, pressButton} from './steps';

const LEVELS: Schemas['AccessLevelSummary'][] = [
  {id: 'level-1', name: 'All staff'},
  {id: 'level-2', name: 'Engineering'},
].map(level => ({
  ...level,
  doorCount: 1,
  floorCount: 0,
  cardCount: 0,
  disabledEntryCount: 0,
  isResponder: false,
  revision: 1,
}));

/** Responds to reads with `cards`, and accepts every write. A created card has the id "new-card". */
export function serveCards(server: FakeServer, cards: Card[]): void {
  server.respond('GET /access-levels', buildPage(LEVELS));
  server.respond('GET /departments', buildPage(['Engineering', 'Sales']));
  server.respond('GET /cards', buildCardPage(cards));
  server.respond('GET /expiring-cards', buildPage(cards));
  server.respond('POST /cards', ({body}) => {
    const card = storeCard(buildCard({id: 'new-card', revision: 0}), body);
    server.respond('PUT /cards/new-card/photo', card);
    return card;
  });
  for (const card of cards) {
    const path = `/cards/${card.id}`;
    server.respond(`GET ${path}`, card);
    server.respond(`GET ${path}/grants`, {
      levels: [],
      unsyncedAccessPointNames: [],
    });
    server.respond(`PUT ${path}`, ({body}) => storeCard(card, body));
    server.respond(`POST ${path}/replacement`, ({body}) =>
      storeCard(card, body),
    );
    server.respond(`PUT ${path}/photo`, {...card, photoId: 'new-photo'});
    server.respond(`DELETE ${path}/photo`, '');
    server.respond(`DELETE ${path}`, '');
  }

  function storeCard(card: Card, body: unknown): Card {
    const {pin, ...fields} = body as Schemas['CardUpdate'];
    const storedCard = {
      ...card,
      ...fields,
      validFromTime: fields.validFromTime ?? undefined,
      expiryTime: fields.expiryTime ?? undefined,
      department: fields.department ?? undefined,
      email: fields.email ?? undefined,
      notes: fields.notes ?? undefined,
      suspensionReason: fields.suspensionReason ?? undefined,
      id: card.id,
      hasPin: Boolean(pin),
      revision: card.revision + 1,
    };
    server.respond(`GET /cards/${card.id}`, storedCard);
    return storedCard;
  }
}

type Session = Partial<Schemas['Session']>;

export async function openCardList(cards: Card[], session?: Session) {
  const server = createFakeServer();
  serveCards(server, cards);
  const app = await renderSignedInApp({server, session});
  await openArea('Cards');
  return app;
}

export async function openProfile(card = buildCard(), session?: Session) {
  const app = await openCardList([card], session);
  await pressButton(new RegExp(card.number));
  return app;
}

/** Opens the editor through the profile. */
export async function openCard(card = buildCard(), session?: Session) {
  const app = await openProfile(card, session);
  await pressButton('Edit card');
  return app;
}

/** Opens the editor for a new card and fills its required fields. */
export async function startNewCard(session?: Session) {
  const app = await openCardList([buildCard()], session);
  await pressButton('Add card');
  fillField('First name', 'Sam');
  fillField('Last name', 'Marino');
  fillField('Card number', '2002');
  await advanceTime();
  return app;
}

export function isCardEditorOpen(): boolean {
  return screen.queryByLabelText('First name') !== null;
}
