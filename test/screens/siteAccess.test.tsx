import {screen} from '@testing-library/react-native';
import type {AccessLevelSummary} from '../../src/api/accessLevels';
import {buildPage} from '../support/builders';
import {buildCard} from '../support/cardBuilders';
import {serveCards} from '../support/cardFixtures';
import {buildDoor} from '../support/equipmentBuilders';
import {createFakeServer} from '../support/fakeServer';
import {buildLevel} from '../support/levelBuilders';
import {openLevel} from '../support/levelFixtures';
import {acceptSignIn, renderSignedInApp} from '../support/renderApp';
import {deliverMessages, openArea, pressButton} from '../support/steps';

const session = {siteIds: ['warehouse']};
const LEVELS: AccessLevelSummary[] = [
  buildLevel({id: 'own', name: 'Day shift'}),
  buildLevel({id: 'other', name: 'Engineering', otherSites: 'only'}),
];

async function openCardWithLevels(accessLevelIds: string[]) {
  const card = buildCard({accessLevelIds});
  const server = createFakeServer();
  serveCards(server, [card]);
  server.respond('GET /access-levels', buildPage(LEVELS));
  await renderSignedInApp({server, session});
  await openArea('Cards');
  await pressButton(new RegExp(card.number));
  await pressButton('Edit card');
}

describe('a card that also has access at another site', () => {
  beforeEach(() => openCardWithLevels(['own', 'other']));

  it('says why its number cannot be changed', () => {
    expect(
      screen.getByText('Also has access at other sites'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveProp('readOnly', true);
    expect(
      screen.queryByRole('button', {name: /Delete|Replace|Remove Engineering/}),
    ).toBeNull();
  });

  it('can be suspended or marked lost, but not expired', () => {
    expect(screen.getByRole('radio', {name: 'Suspended'})).toBeEnabled();
    expect(screen.getByRole('radio', {name: 'Lost'})).toBeEnabled();
    expect(screen.queryByRole('radio', {name: 'Expired'})).toBeNull();
  });
});

it("offers only the operator's own levels for another site's card", async () => {
  await openCardWithLevels(['other']);
  expect(screen.getByRole('radio', {name: 'Lost'})).toBeDisabled();

  await pressButton('Add access level');

  expect(screen.getByRole('checkbox', {name: /Day shift/})).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', {name: /Engineering/})).toBeNull();
});

it('says why a level that includes another site is read-only', async () => {
  await openLevel({session, levels: [buildLevel({otherSites: 'some'})]});

  expect(screen.getByText(/^Only your sites’ doors/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Save|Delete|Add/})).toBeNull();
});

it('drops the cached doors of a lost site, although they cannot be reloaded', async () => {
  const server = createFakeServer();
  server.respond('GET /doors', buildPage([buildDoor({name: 'Vault'})]));
  await renderSignedInApp({server});
  await openArea('Doors');
  expect(screen.getByText('Vault')).toBeOnTheScreen();
  acceptSignIn(server, session);
  server.refuse('GET /doors', 'DATABASE_UNAVAILABLE');

  await deliverMessages(server, {kind: 'session'});

  expect(screen.queryByText('Vault')).toBeNull();
});
