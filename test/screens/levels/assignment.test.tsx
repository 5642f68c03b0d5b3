import {screen} from '@testing-library/react-native';
import type {Permission} from '../../../src/api/types';
import {matchesCardFilter} from '../../../src/domain/card';
import {ALL_PERMISSIONS} from '../../support/builders';
import {buildCard, buildCardPage} from '../../support/cardBuilders';
import {openLevelList} from '../../support/levelFixtures';
import {
  advanceTime,
  confirmAction,
  deliverMessages,
  disconnectServer,
  fillField,
  pressButton,
  pressToggle,
  submitSignIn,
} from '../../support/steps';

const ASSIGNMENT_ROUTE = 'POST /access-levels/level-1/assignments';
const CARDS = [
  buildCard({id: 'mei', accessLevelIds: ['level-1']}),
  buildCard({id: 'sam', number: '1002', firstName: 'Sam', lastName: 'Marino'}),
  buildCard({id: 'ada', number: '1003', firstName: 'Ada', lastName: 'Okoye'}),
];
const MANY_CARDS = [
  ...Array.from({length: 1000}, (_, index) => buildCard({id: `card-${index}`})),
  ...CARDS,
];

async function openAssignment(
  cards = CARDS,
  permissions: Permission[] = ALL_PERMISSIONS,
) {
  const app = await openLevelList({session: {permissions}});
  app.server.respond('GET /cards', ({params}) => {
    const matches = cards.filter(card =>
      matchesCardFilter(card, params, {
        epochMs: Date.parse('2027-01-11'),
        date: '2027-01-11',
        timeOfDay: '00:00',
      }),
    );
    const start = Number(params.cursor ?? 0);
    const end = start + Number(params.limit);
    return buildCardPage(
      matches.slice(start, end),
      end < matches.length ? String(end) : null,
    );
  });
  await pressButton(/^Engineering/);
  await pressButton(/Assign to cards|See who has it/);
  await advanceTime();
  return app;
}

async function searchCards(text: string) {
  fillField('Search name or card number', text);
  await advanceTime();
  await advanceTime();
}

describe('level assignment', () => {
  it('checks the cards that have the level', async () => {
    await openAssignment();

    expect(screen.getByRole('checkbox', {name: /Mei Lin/})).toBeChecked();
    expect(
      screen.getByRole('checkbox', {name: /Sam Marino/}),
    ).not.toBeChecked();
  });

  it('sends the changes of several searches in one request', async () => {
    const {server} = await openAssignment();
    await pressToggle('checkbox', /Mei Lin/);
    await searchCards('sam');
    await pressToggle('checkbox', /Sam Marino/);

    await confirmAction('Save 2 changes');

    expect(server.listRequests(ASSIGNMENT_ROUTE)).toMatchObject([
      {body: {addCardIds: ['sam'], removeCardIds: ['mei']}},
    ]);
  });

  it('returns to the level after the save', async () => {
    await openAssignment();
    await pressToggle('checkbox', /Sam Marino/);

    await confirmAction('Assign to 1 card');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('keeps the confirmation open while the save is pending', async () => {
    const {server} = await openAssignment();
    server.respond(ASSIGNMENT_ROUTE, () => new Promise(() => {}));
    await pressToggle('checkbox', /Sam Marino/);
    await confirmAction('Assign to 1 card');

    await pressButton('Cancel');

    expect(screen.getByText('Assign Engineering to 1 card?')).toBeOnTheScreen();
  });

  it('says that a refused save changed no card', async () => {
    const {server} = await openAssignment();
    server.refuse(ASSIGNMENT_ROUTE, 'UNKNOWN_CARD');
    await pressToggle('checkbox', /Sam Marino/);

    await confirmAction('Assign to 1 card');

    expect(screen.getByText('No card was changed')).toBeOnTheScreen();
  });

  it('selects all listed cards, without those that have the level', async () => {
    await openAssignment();

    await pressButton('Select all');

    expect(
      screen.getByRole('button', {name: 'Assign to 2 cards'}),
    ).toBeEnabled();
  });

  it('clears all cards that have the level', async () => {
    await openAssignment();
    await pressButton(/^Assigned/);

    await pressButton('Deselect all');

    expect(
      screen.getByRole('button', {name: 'Remove from 1 card'}),
    ).toBeEnabled();
  });

  it('has nothing to save after a card is toggled twice', async () => {
    await openAssignment();

    await pressToggle('checkbox', /Sam Marino/);
    await pressToggle('checkbox', /Sam Marino/);

    expect(
      screen.getByRole('button', {name: 'Select or clear cards'}),
    ).toBeDisabled();
  });

  it('lists the pending changes for review', async () => {
    await openAssignment();
    await pressToggle('checkbox', /Sam Marino/);

    await pressButton('Changes 1');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    expect(screen.getByText('Gain the level')).toBeOnTheScreen();
  });

  it('keeps the selection when the server refuses it', async () => {
    const {server} = await openAssignment();
    server.refuse(ASSIGNMENT_ROUTE, 'UNKNOWN_CARD');
    await pressToggle('checkbox', /Sam Marino/);
    await confirmAction('Assign to 1 card');

    await pressButton('Cancel');

    expect(screen.getByRole('checkbox', {name: /Sam Marino/})).toBeChecked();
  });

  it('drops a selected card that another console deletes', async () => {
    const {server} = await openAssignment();
    await pressButton('Select all');

    await deliverMessages(server, {kind: 'card', id: 'sam', change: 'deleted'});

    expect(
      screen.getByRole('button', {name: 'Assign to 1 card'}),
    ).toBeEnabled();
  });

  it('selects cards beyond the loaded page, up to 1,000', async () => {
    await openAssignment(MANY_CARDS);

    await pressButton('Select all');

    expect(
      screen.getByRole('button', {name: 'Assign to 1,000 cards'}),
    ).toBeEnabled();
    expect(
      screen.getByText('Applied to the first 1,000 cards'),
    ).toBeOnTheScreen();
  });

  it('refuses more than 1,000 additions', async () => {
    await openAssignment(MANY_CARDS);
    await pressButton('Select all');

    await searchCards('sam');
    await pressToggle('checkbox', /Sam Marino/);

    expect(
      screen.getByText('Assign or remove at most 1,000 cards at a time'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Assign to 1,001 cards'}),
    ).toBeDisabled();
  });

  it('cannot be saved offline', async () => {
    const {server} = await openAssignment();
    await pressToggle('checkbox', /Sam Marino/);

    await disconnectServer(server);

    expect(
      screen.getByRole('button', {name: 'Assign to 1 card'}),
    ).toBeDisabled();
  });

  it('asks before discarding the selection', async () => {
    await openAssignment();
    await pressToggle('checkbox', /Sam Marino/);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the selection across an expired session', async () => {
    await openAssignment();
    await pressToggle('checkbox', /Sam Marino/);
    await advanceTime(15 * 60_000);

    await submitSignIn();
    await advanceTime();

    expect(
      screen.getByRole('button', {name: 'Assign to 1 card'}),
    ).toBeEnabled();
  });

  it("only lists the level's cards without levels.assign", async () => {
    await openAssignment(CARDS, ['levels.view', 'cards.view']);

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
    expect(screen.queryByText('Sam Marino')).toBeNull();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
