import {fireEvent, screen} from '@testing-library/react-native';
import type {Card} from '../../../src/api/cards';
import {buildCard} from '../../support/cardBuilders';
import {openCard, serveCards} from '../../support/cardFixtures';
import {
  getLastBody,
  listIdempotencyKeys,
  type FakeServer,
} from '../../support/fakeServer';
import {advanceTime, fillField, pressButton} from '../../support/steps';

const UPDATE_ROUTE = 'PUT /cards/card-1';

async function changeOnAnotherConsole(
  server: FakeServer,
  changes: Partial<Card>,
) {
  serveCards(server, [buildCard({revision: 2, ...changes})]);
  server.emitMessages({kind: 'card', id: 'card-1', change: 'updated'});
  await advanceTime(1000);
}

describe('the sync status', () => {
  const failedCard = buildCard({
    syncStatus: 'failed',
    syncFailure: {reason: 'cardMemoryFull', controllerName: 'Lobby panel'},
  });

  it('is shown while it is pending', async () => {
    await openCard(buildCard({syncStatus: 'pending'}));

    expect(screen.getByText('Sync pending')).toBeOnTheScreen();
  });

  it('changes from pending to synced while the card is open', async () => {
    const {server} = await openCard(buildCard({syncStatus: 'pending'}));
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

  it('is listed when it is a new PIN', async () => {
    const {server} = await openCard(buildCard({hasPin: true}));
    fillField('Last name', 'Chen');
    await changeOnAnotherConsole(server, {hasPin: true, pinRevision: 2});

    await pressButton('Review changes');

    expect(screen.getByText('Theirs: Changed')).toBeOnTheScreen();
  });

  it('does not get an unsaved Lost when it is a replacement', async () => {
    const {server} = await openCard();
    fireEvent.press(screen.getByRole('radio', {name: 'Lost'}));
    await changeOnAnotherConsole(server, {number: '2002'});

    await pressButton('Review changes');
    await pressButton('Combine with my changes');

    expect(screen.getByRole('radio', {name: 'Active'})).toBeChecked();
  });

  it('blocks a photo that was framed while theirs arrived', async () => {
    const {server} = await openCard();
    await pressButton('Take photo');
    await changeOnAnotherConsole(server, {photoId: 'photo-2', revision: 1});

    await pressButton('Use photo');

    expect(
      screen.getByText('Someone else changed this card'),
    ).toBeOnTheScreen();
  });

  it('is not replaced by the photo that follows saved fields', async () => {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    await pressButton('Take photo');
    await pressButton('Use photo');
    serveCards(server, [buildCard({photoId: 'photo-2'})]);

    await pressButton('Save card');

    expect(server.listRequests('PUT /cards/card-1/photo')).toMatchObject([
      {params: {expectedPhotoId: 'none'}},
    ]);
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

describe('an edit whose response was lost', () => {
  async function loseResponse() {
    const {server} = await openCard();
    fillField('Last name', 'Chen');
    server.loseNextResponse(UPDATE_ROUTE);
    await pressButton('Save card');
    await changeOnAnotherConsole(server, {lastName: 'Chen'});
    return server;
  }

  it('is sent again unchanged instead of conflicting with itself', async () => {
    const server = await loseResponse();

    await pressButton('Save card');

    const [request, retry] = server.listRequests(UPDATE_ROUTE);
    expect(retry).toEqual({...request, idempotencyKey: expect.any(String)});
    expect(new Set(listIdempotencyKeys(server, UPDATE_ROUTE)).size).toBe(1);
  });

  it('becomes the base of the edits that followed it', async () => {
    const server = await loseResponse();
    const earlierResult = buildCard({lastName: 'Chen', revision: 2});
    server.refuse(UPDATE_ROUTE, 'IDEMPOTENCY_KEY_REUSED', {earlierResult});
    fillField('First name', 'May');
    await pressButton('Save card');

    await pressButton('Save card');

    expect(getLastBody(server, UPDATE_ROUTE)).toMatchObject({
      firstName: 'May',
      lastName: 'Chen',
      revision: 2,
    });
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

  it("does not revoke another operator's replacement", async () => {
    const {server} = await openCard();
    await pressButton(/^Replace lost card/);

    await changeOnAnotherConsole(server, {number: '3003'});

    expect(screen.getByText(/^Its number is now 3003/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Replace card'})).toBeDisabled();
  });

  it('is confirmed by a retry after a lost response', async () => {
    const {server} = await openCard();
    server.loseNextResponse(replacementRoute);
    await submitReplacement('2002');
    await changeOnAnotherConsole(server, {number: '2002'});

    await pressButton('Replace card');

    expect(getLastBody(server, replacementRoute)).toMatchObject({revision: 1});
    expect(screen.getByText(/^Card replaced/)).toBeOnTheScreen();
  });

  it('is offered beside the state once that is lost', async () => {
    await openCard();
    fireEvent.press(screen.getByRole('radio', {name: 'Lost'}));

    await pressButton(/^Issue a replacement card/);

    expect(screen.getByLabelText('New card number')).toBeOnTheScreen();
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
