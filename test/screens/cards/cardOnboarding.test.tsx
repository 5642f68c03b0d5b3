import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import type {Card} from '../../../src/api/cards';
import type {Schemas} from '../../../src/api/types';
import {buildCard, buildCardPage} from '../../support/cardBuilders';
import {
  isCardEditorOpen,
  openCardList,
  serveCards,
  startNewCard,
} from '../../support/cardFixtures';
import {getLastBody, type FakeServer} from '../../support/fakeServer';
import {
  advanceTime,
  fillField,
  pressButton,
  submitSignIn,
} from '../../support/steps';

function listCreationIds(server: FakeServer) {
  return server
    .listRequests('POST /cards')
    .map(({body}) => (body as Schemas['NewCard']).id);
}

describe('a creation whose response was lost', () => {
  /** The server then returns the card of the first attempt, with `laterChanges` by another operator. */
  async function loseResponse(laterChanges: Partial<Card> = {}) {
    const {server} = await startNewCard();
    server.respond('POST /cards', () =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    );
    await pressButton('Save card');
    const storedCard = buildCard({
      id: listCreationIds(server)[0],
      firstName: 'Sam',
      lastName: 'Marino',
      number: '2002',
      ...laterChanges,
    });
    serveCards(server, [storedCard]);
    server.respond('POST /cards', storedCard);
    return {server, id: storedCard.id};
  }

  it('is repeated with the same id and no update', async () => {
    const {server, id} = await loseResponse();

    await pressButton('Save card');

    expect(listCreationIds(server)).toEqual([id, id]);
    expect(server.listRequests(`PUT /cards/${id}`)).toEqual([]);
  });

  it('keeps its id across an expired session', async () => {
    const {server, id} = await loseResponse();
    await advanceTime(15 * 60_000);
    await submitSignIn();

    await pressButton('Save card');

    expect(listCreationIds(server)).toEqual([id, id]);
  });

  it('saves the edits that were made before the retry', async () => {
    const {server, id} = await loseResponse();
    fillField('PIN (optional)', '0123');

    await pressButton('Save card');

    expect(getLastBody(server, `PUT /cards/${id}`)).toMatchObject({
      pin: '0123',
      revision: 1,
    });
  });

  it("shows another operator's change instead of overwriting it with those edits", async () => {
    const {server, id} = await loseResponse({state: 'suspended', revision: 2});
    server.refuse(`PUT /cards/${id}`, 'REVISION_CONFLICT');
    fillField('Last name', 'Rossi');

    await pressButton('Save card');
    await advanceTime();

    expect(screen.getByText('Theirs: Suspended')).toBeOnTheScreen();
  });
});

describe('"Save, add next"', () => {
  it('gives the next card an id of its own', async () => {
    const {server} = await startNewCard();
    await pressButton('Save, add next');
    fillField('First name', 'Amara');
    fillField('Last name', 'Okafor');
    await pressButton('Use next number: 2003');

    await pressButton('Save card');

    expect(new Set(listCreationIds(server)).size).toBe(2);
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

    await pressButton('Active');

    expect(server.listRequests('GET /cards').at(-1)?.params).toMatchObject({
      isWithoutPhoto: true,
      state: 'active',
    });
  });

  it('is turned off by "All"', async () => {
    await listWithoutPhoto();

    await pressButton('All');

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
