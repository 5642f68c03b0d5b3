import {fireEvent, screen} from '@testing-library/react-native';
import type {AuditEntry} from '../../../src/api/audit';
import {buildAuditEntry} from '../../support/auditBuilders';
import {createAuditServer, openAuditTrail} from '../../support/auditFixtures';
import {buildPage} from '../../support/builders';
import type {FakeServer} from '../../support/fakeServer';
import {
  advanceTime,
  deliverMessages,
  fillField,
  openArea,
  pressButton,
  pressToggle,
} from '../../support/steps';

async function chooseOption(filterName: string, optionName: RegExp) {
  await pressButton(filterName);
  await pressToggle('radio', optionName);
  await advanceTime();
}

describe('the audit trail', () => {
  it("shows who did what, at the site's time", async () => {
    await openAuditTrail();

    expect(screen.getByText('Today · Friday')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Card changed'}),
    ).toHaveTextContent(/09:30:15.*Mei Lin.*by Inès Moreau/);
  });

  it("shows a command's outcome and its reason", async () => {
    const after = {
      command: 'unlock',
      outcome: 'rejected',
      outcomeReason: 'offline',
    };

    await openAuditTrail(
      createAuditServer([buildAuditEntry({action: 'commandDoor', after})]),
    );

    expect(
      screen.getByText(/Not carried out · Equipment unreachable/),
    ).toBeOnTheScreen();
  });

  it('titles a command by what was ordered', async () => {
    await openAuditTrail(
      createAuditServer([
        buildAuditEntry({
          action: 'commandDoor',
          after: {command: 'unlockTimed'},
        }),
      ]),
    );

    expect(screen.getByText('Timed unlock')).toBeOnTheScreen();
  });

  it.each<[string, AuditEntry['after']]>([
    ['State: Lost', {state: 'lost', accessLevels: ['Staff']}],
    [
      'Added: Lab and 1 more',
      {state: 'active', accessLevels: ['Lab', 'Roof', 'Staff']},
    ],
    ['Removed: Staff', {state: 'active', accessLevels: []}],
    ['State, Access levels', {state: 'lost', accessLevels: []}],
  ])('summarizes an update as "%s"', async (expectedSummary, after) => {
    const before = {state: 'active', accessLevels: ['Staff']};

    await openAuditTrail(createAuditServer([buildAuditEntry({before, after})]));

    expect(screen.getByText(`Mei Lin · ${expectedSummary}`)).toBeOnTheScreen();
  });

  it('filters by operator and area together', async () => {
    const {getLastQuery} = await openAuditTrail();

    await chooseOption('Operator', /Inès Moreau/);
    await chooseOption('Area', /Doors/);

    expect(getLastQuery()).toEqual({operatorId: 'operator-2', area: 'doors'});
  });

  it('filters by whole days at the site', async () => {
    const {getLastQuery} = await openAuditTrail();

    await pressButton('Time');
    await pressButton('Yesterday');
    await pressButton('Show entries');

    expect(getLastQuery()).toEqual({
      from: '2026-07-08T23:00:00.000Z',
      to: '2026-07-09T22:59:59.999Z',
    });
  });

  it('offers to clear filters that match nothing', async () => {
    const {server} = await openAuditTrail();
    server.respond('GET /audit-entries', ({params}) =>
      buildPage(params.area ? [] : [buildAuditEntry()]),
    );
    await chooseOption('Area', /Doors/);

    await pressButton('Clear filters');

    expect(screen.getByText('Card changed')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const {server} = await openAuditTrail();
    server.respond('GET /audit-entries', ({params}) =>
      params.cursor
        ? buildPage([buildAuditEntry({id: '2', action: 'deleteCard'})])
        : buildPage([buildAuditEntry()], 'page-2'),
    );
    await openArea('Home');
    await openArea('Audit');

    fireEvent(screen.getByText('Card changed'), 'endReached');
    await advanceTime();

    expect(screen.getByText('Card deleted')).toBeOnTheScreen();
  });

  it('loads again after an error', async () => {
    const server = createAuditServer();
    server.refuse('GET /audit-entries', 'INTERNAL_ERROR');
    await openAuditTrail(server);
    server.respond('GET /audit-entries', buildPage([buildAuditEntry()]));

    await pressButton('Try again');

    expect(screen.getByText('Card changed')).toBeOnTheScreen();
  });

  it('shows new entries when it is opened again', async () => {
    const {server} = await openAuditTrail();
    await openArea('Home');
    server.respond(
      'GET /audit-entries',
      buildPage([buildAuditEntry({id: '2', action: 'deleteCard'})]),
    );

    await openArea('Audit');

    expect(screen.getByText('Card deleted')).toBeOnTheScreen();
  });
});

describe('the audit search', () => {
  it('sends the typed words', async () => {
    const {getLastQuery} = await openAuditTrail();

    fillField('Search by door, person or level', 'server room ');
    await advanceTime();

    expect(getLastQuery()).toEqual({search: 'server room'});
  });
});

describe('a new audit entry', () => {
  async function publishDeletion({server}: {server: FakeServer}) {
    createAuditServer([buildAuditEntry({action: 'deleteCard'})], server);
    await deliverMessages(server, {kind: 'audit', siteIds: []});
    await advanceTime(1000);
  }

  it('appears by itself', async () => {
    await publishDeletion(await openAuditTrail());

    expect(screen.getByText('Card deleted')).toBeOnTheScreen();
  });

  it('waits behind a button while the list is scrolled', async () => {
    const trail = await openAuditTrail();
    fireEvent.scroll(screen.getByTestId('audit-list'), {
      nativeEvent: {
        contentOffset: {x: 0, y: 100},
        contentSize: {width: 400, height: 2000},
        layoutMeasurement: {width: 400, height: 800},
      },
    });

    await publishDeletion(trail);

    expect(screen.queryByText('Card deleted')).not.toBeOnTheScreen();
    await pressButton('New entries');
    await advanceTime(1000);
    expect(screen.getByText('Card deleted')).toBeOnTheScreen();
  });
});
