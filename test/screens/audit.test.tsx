import {fireEvent, screen} from '@testing-library/react-native';
import {buildAuditEntry} from '../support/auditBuilders';
import {buildPage} from '../support/builders';
import {createFakeServer, type FakeServer} from '../support/fakeServer';
import {renderSignedInApp} from '../support/renderApp';
import {advanceTime, openArea, pressButton} from '../support/steps';

function createAuditServer(entries = [buildAuditEntry()]): FakeServer {
  const server = createFakeServer();
  server.respond('GET /audit-entries', buildPage(entries));
  server.respond(
    'GET /audit-operators',
    buildPage([{id: 'operator-2', username: 'hr', displayName: 'Inès Moreau'}]),
  );
  return server;
}

async function openAuditTrail(server = createAuditServer()) {
  jest.setSystemTime(new Date('2026-07-10T12:00:00Z'));
  await renderSignedInApp({server});
  await openArea('Audit');
  return {
    server,
    getLastQuery: () => server.listRequests('GET /audit-entries').pop()?.params,
  };
}

async function chooseOption(filterName: string, optionName: RegExp) {
  await pressButton(filterName);
  fireEvent.press(screen.getByRole('radio', {name: optionName}));
  await advanceTime();
  await advanceTime();
}

describe('the audit trail', () => {
  it("shows who did what, at the site's time", async () => {
    await openAuditTrail();

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Card changed'}),
    ).toHaveTextContent(/Inès Moreau · Mei Lin.*09:30:15/);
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

  it('shows only the changed fields of an entry, before and after', async () => {
    const entry = buildAuditEntry({
      before: {number: '1001', state: 'active', accessLevels: ['Staff', 'Lab']},
      after: {number: '1001', state: 'lost', accessLevels: ['Staff']},
    });
    await openAuditTrail(createAuditServer([entry]));

    await pressButton(/^Card changed/);

    const texts = screen
      .getAllByText(/^(Before|After|Added|Removed|Active|Lost|Staff|Lab|1001)$/)
      .map(text => text.props.children);
    expect(texts).toEqual([
      'Before',
      'Active',
      'After',
      'Lost',
      'Removed',
      'Lab',
    ]);
  });
});
