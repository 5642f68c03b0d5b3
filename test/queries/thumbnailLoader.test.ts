import {createApiClient} from '../../src/api/client';
import {loadThumbnailUri} from '../../src/queries/thumbnailLoader';
import {buildPage} from '../support/builders';
import {createFakeServer} from '../support/fakeServer';

const ROUTE = 'GET /card-thumbnails';

/** Has loaded the thumbnail of card "first" just before it returns. */
async function createFixture() {
  const server = createFakeServer();
  server.respond(ROUTE, buildPage([{cardId: 'a', jpegBase64: 'AAAA'}]));
  const api = createApiClient(server.transport, {
    baseUrl: 'https://example.com',
  });
  const loadUri = (cardId: string, signal = new AbortController().signal) =>
    loadThumbnailUri(api, cardId, signal);
  loadUri('first');
  await jest.advanceTimersByTimeAsync(0);
  return {
    loadUri,
    listLaterRequests: () =>
      server
        .listRequests(ROUTE)
        .slice(1)
        .map(({params}) => params.cardId),
  };
}

describe('loadThumbnailUri', () => {
  it('sends one request for the loads of a second', async () => {
    const {loadUri, listLaterRequests} = await createFixture();

    loadUri('a');
    await jest.advanceTimersByTimeAsync(900);
    loadUri('b');
    await jest.advanceTimersByTimeAsync(100);

    expect(listLaterRequests()).toEqual([['a', 'b']]);
  });

  it('resolves with the URI, or with null for a card without a photo', async () => {
    const {loadUri} = await createFixture();

    const uris = Promise.all([loadUri('a'), loadUri('b')]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await uris).toEqual(['data:image/jpeg;base64,AAAA', null]);
  });

  it('leaves out a load that was aborted', async () => {
    const {loadUri, listLaterRequests} = await createFixture();
    const controller = new AbortController();
    loadUri('a', controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(listLaterRequests()).toEqual([]);
  });
});
