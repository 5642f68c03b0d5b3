import {screen} from '@testing-library/react-native';
import type {Schemas} from '../../../src/api/types';
import {buildCard, buildCardPage} from '../../support/cardBuilders';
import {
  isCardEditorOpen,
  openCardList,
  serveCards,
  startNewCard,
} from '../../support/cardFixtures';
import {getLastBody, listIdempotencyKeys} from '../../support/fakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  pressToggle,
  submitSignIn,
} from '../../support/steps';

const CREATION_ROUTE = 'POST /cards';

describe('a creation whose response was lost', () => {
  const earlierCard = buildCard({
    id: 'earlier-card',
    firstName: 'Sam',
    lastName: 'Marino',
    number: '2002',
  });

  async function loseResponse() {
    const {server} = await startNewCard();
    server.loseNextResponse(CREATION_ROUTE);
    await pressButton('Save card');
    return server;
  }

  async function retryWithLastName(lastName: string) {
    const server = await loseResponse();
    server.refuse(CREATION_ROUTE, 'IDEMPOTENCY_KEY_REUSED', {
      earlierResult: earlierCard,
    });
    fillField('Last name', lastName);
    await pressButton('Save card');
    serveCards(server, [earlierCard]);
    return server;
  }

  it('is reported as not confirmed', async () => {
    await loseResponse();

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });

  it('keeps its idempotency key across an expired session', async () => {
    const server = await loseResponse();
    await advanceTime(15 * 60_000);
    await submitSignIn();

    await pressButton('Save card');

    const [key, retryKey] = listIdempotencyKeys(server, CREATION_ROUTE);
    expect(retryKey).toBe(key);
  });

  it('is named, not overwritten, when the retry has other input', async () => {
    const server = await retryWithLastName('Rossi');

    expect(screen.getByText(/^“Sam Marino” was saved/)).toBeOnTheScreen();
    expect(server.listRequests('PUT /cards/earlier-card')).toEqual([]);
  });

  it('leaves the other input to be saved as a second card', async () => {
    const server = await retryWithLastName('Rossi');

    await pressButton('Save card');

    const [key, , secondKey] = listIdempotencyKeys(server, CREATION_ROUTE);
    expect(secondKey).not.toBe(key);
    expect(isCardEditorOpen()).toBe(false);
  });

  it('takes the other input as a correction on request', async () => {
    const server = await retryWithLastName('Rossi');

    await pressButton('Change the saved one instead');
    await pressButton('Save card');

    expect(getLastBody(server, 'PUT /cards/earlier-card')).toMatchObject({
      lastName: 'Rossi',
      revision: 1,
    });
  });
});

describe('"Save, add next"', () => {
  it('gives the next card an idempotency key of its own', async () => {
    const {server} = await startNewCard();
    await pressButton('Save, add next');
    fillField('First name', 'Amara');
    fillField('Last name', 'Okafor');
    await pressButton('Use next number: 2003');

    await pressButton('Save card');

    expect(new Set(listIdempotencyKeys(server, CREATION_ROUTE)).size).toBe(2);
  });
});

describe('the "No photo" filter', () => {
  async function listWithoutPhoto(session?: Partial<Schemas['Session']>) {
    const app = await openCardList([buildCard()], session);
    await pressButton('No photo');
    return app;
  }

  it('is sent together with the state', async () => {
    const {server} = await listWithoutPhoto();

    await pressButton('State');
    await pressToggle('radio', 'Active');

    expect(server.listRequests('GET /cards').at(-1)?.params).toMatchObject({
      isWithoutPhoto: true,
      state: 'active',
    });
  });

  it('is turned off by a second press', async () => {
    await listWithoutPhoto();

    await pressButton('No photo');

    expect(screen.getByRole('button', {name: 'No photo'})).not.toBeSelected();
  });

  it('stays on when a search without results is cleared', async () => {
    const {server} = await listWithoutPhoto();
    server.respond('GET /cards', buildCardPage([]));
    fillField('Search name or card number', 'zzz');
    await advanceTime();
    await advanceTime();

    await pressButton('Clear search');

    expect(screen.getByRole('button', {name: 'No photo'})).toBeSelected();
  });

  it('says when every card has a photo', async () => {
    const {server} = await openCardList([buildCard({photoId: 'photo-1'})]);
    server.respond('GET /cards', buildCardPage([]));

    await pressButton('No photo');

    expect(screen.getByText('Every card has a photo')).toBeOnTheScreen();
  });

  it('offers no camera button without cards.edit', async () => {
    await listWithoutPhoto({permissions: ['cards.view']});

    expect(screen.queryByRole('button', {name: /^Take photo/})).toBeNull();
  });

  it("saves a photo from a row's camera button once it is framed", async () => {
    const {server} = await listWithoutPhoto();
    await pressButton('Take photo of Mei Lin');

    await pressButton('Use photo');
    await advanceTime();

    expect(server.listRequests('PUT /cards/card-1/photo')).toHaveLength(1);
    expect(isCardEditorOpen()).toBe(false);
  });

  it('drops the photographed card before the list has reloaded', async () => {
    const {server} = await listWithoutPhoto();
    await pressButton('Take photo of Mei Lin');
    server.respond('GET /cards', () => new Promise(() => {}));

    await pressButton('Use photo');
    await advanceTime();

    expect(screen.queryByText('Mei Lin')).toBeNull();
  });

  it('leaves the save to the operator after a field was edited', async () => {
    const {server} = await listWithoutPhoto();
    await pressButton('Take photo of Mei Lin');
    await pressButton('Close');
    fillField('Last name', 'Chen');
    await pressButton('Take photo');

    await pressButton('Use photo');

    expect(server.listRequests('PUT /cards/card-1')).toEqual([]);
    expect(screen.getByRole('button', {name: 'Save card'})).toBeEnabled();
  });

  it('does not open the camera again after an expired session', async () => {
    const {services} = await listWithoutPhoto();
    await pressButton('Take photo of Mei Lin');
    await pressButton('Close');
    fillField('Last name', 'Chen');
    await advanceTime(15 * 60_000);

    await submitSignIn();

    expect(services.photos.pickedSources).toEqual(['camera']);
  });
});
