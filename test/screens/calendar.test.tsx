import {screen} from '@testing-library/react-native';
import {buildPage, omitPermissions} from '../support/builders';
import {
  EVENING,
  HOLIDAY,
  openCalendar,
  renderAppWithCalendar,
  serveEntries,
} from '../support/calendarFixtures';
import {
  getLastBody,
  listIdempotencyKeys,
  type FakeServer,
} from '../support/fakeServer';
import {openLevel} from '../support/levelFixtures';
import {
  advanceTime,
  confirmAction,
  deliverMessages,
  disconnectServer,
  expireAndSignIn,
  fillField,
  getButton,
  pickDateTime,
  pressButton,
  pressToggle,
} from '../support/steps';

const CREATE_ROUTE = 'POST /calendar-entries';
const BATCH_ROUTE = 'POST /calendar-entry-batches';

async function publishEntries(
  server: FakeServer,
  entries: Parameters<typeof serveEntries>[1],
) {
  serveEntries(server, entries);
  await deliverMessages(server, {kind: 'calendar'});
  await advanceTime(1000);
}

async function startNewEntry() {
  const app = await openCalendar();
  await pressButton('Add calendar entry');
  fillField('Name', ' Snow day ');
  return app;
}

describe('calendar', () => {
  it("shows the next entries on Home, and follows a colleague's change", async () => {
    const {server} = await renderAppWithCalendar();
    expect(screen.getByText('18:00 to 22:00 · Front lobby')).toBeOnTheScreen();

    await publishEntries(server, [HOLIDAY]);

    expect(screen.queryByText('Customer evening')).toBeNull();
    expect(screen.getByText('All day · All sites')).toBeOnTheScreen();
  });

  it('lists only the entries of the selected day', async () => {
    await openCalendar();

    await pressButton(/18 January 2027, Closed$/);

    expect(getButton(/Public holiday/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Customer evening/})).toBeNull();
  });

  it('shows an entry offline', async () => {
    const {server} = await openCalendar();
    await disconnectServer(server);

    await pressButton(/Customer evening/);

    expect(screen.getByText('Thu 14 Jan · 18:00 to 22:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Save entry'})).toBeNull();
  });

  it('offers no write without calendar.edit', async () => {
    await openCalendar(omitPermissions('calendar.edit'));

    expect(screen.queryByRole('button', {name: /^Add/})).toBeNull();
  });
});

describe('calendar entry', () => {
  it('shows what changes, and the entry that overlaps', async () => {
    await startNewEntry();

    expect(screen.getByText('2 doors stay locked')).toBeOnTheScreen();
    expect(screen.getByText('241 cards open nothing')).toBeOnTheScreen();
    expect(
      screen.getByText(/That entry applies where they overlap/),
    ).toBeOnTheScreen();
  });

  it('saves a closed day for one site', async () => {
    const {server} = await startNewEntry();
    await pickDateTime('First day', '2027-02-01');
    await pressButton('Warehouse');

    await pressButton('Save entry');

    expect(getLastBody(server, CREATE_ROUTE)).toEqual({
      name: 'Snow day',
      kind: 'closed',
      siteIds: ['warehouse'],
      firstDate: '2027-02-01',
      lastDate: '2027-02-01',
    });
  });

  it("saves an unlock in the site's time", async () => {
    const {server} = await startNewEntry();
    await pressToggle('radio', 'Unlocked');
    await pickDateTime('Start day', '2027-07-01');
    await pressButton(/^Doors and floors/);
    await pressToggle('checkbox', 'Front lobby');
    await pressButton('Done');

    await pressButton('Save entry');

    expect(getLastBody(server, CREATE_ROUTE)).toMatchObject({
      kind: 'unlocked',
      accessPointIds: ['d1'],
      startsAt: '2027-07-01T17:00:00.000Z',
      endsAt: '2027-07-01T21:00:00.000Z',
    });
  });

  it('is not sent with a bad range and no door', async () => {
    const {server} = await startNewEntry();
    await pressToggle('radio', 'Cards only');
    await pickDateTime('End time', '17:00');

    await pressButton('Save entry');

    expect(
      screen.getByText('The end must come after the start'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Choose at least one door or floor'),
    ).toBeOnTheScreen();
    expect(server.listRequests(CREATE_ROUTE)).toEqual([]);
  });

  it("combines an edit with a colleague's change", async () => {
    const {server} = await openCalendar();
    await pressButton(/Public holiday/);
    fillField('Name', 'Founders day');
    await publishEntries(server, [
      {...HOLIDAY, revision: 2, siteIds: ['office']},
    ]);

    await pressButton('Review changes');
    await pressButton('Combine with my changes');
    await pressButton('Save entry');

    expect(getLastBody(server, 'PUT /calendar-entries/holiday')).toMatchObject({
      name: 'Founders day',
      siteIds: ['office'],
      revision: 2,
    });
  });

  it('leaves the list after its deletion', async () => {
    const {server} = await openCalendar();
    server.respond('DELETE /calendar-entries/holiday', () =>
      serveEntries(server, [EVENING]),
    );
    await pressButton(/Public holiday/);

    await confirmAction('Delete entry');
    await advanceTime();

    expect(getButton(/Customer evening/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Public holiday/})).toBeNull();
  });
});

describe('weekly schedules', () => {
  it('open from the level editor', async () => {
    await openLevel();

    await pressButton(/^Weekly schedules/);

    expect(screen.getByText('Off on closed days')).toBeOnTheScreen();
  });
});

describe('public holidays', () => {
  const GOOD_FRIDAY = {
    name: 'Good Friday',
    firstDate: '2027-03-26',
    lastDate: '2027-03-26',
  };

  async function selectAllHolidays() {
    const {server} = await openCalendar();
    server.respond(
      'GET /holiday-countries',
      buildPage([
        {code: 'GB', name: 'United Kingdom', isLocal: true, regions: []},
      ]),
    );
    server.respond(
      'GET /public-holidays',
      buildPage([
        {name: 'New Year', firstDate: '2027-01-01', lastDate: '2027-01-01'},
        {
          name: 'Winter holiday',
          firstDate: HOLIDAY.firstDate,
          lastDate: HOLIDAY.lastDate,
        },
        GOOD_FRIDAY,
      ]),
    );
    server.respond(BATCH_ROUTE, buildPage([{...HOLIDAY, ...GOOD_FRIDAY}]));
    await pressButton('Add public holidays');
    await advanceTime();
    await pressButton('Select all');
    return server;
  }

  it('adds those that are neither past nor closed already', async () => {
    const server = await selectAllHolidays();

    await pressButton('Add 1 holiday');

    expect(getLastBody(server, BATCH_ROUTE)).toEqual({
      entries: [
        {...GOOD_FRIDAY, kind: 'closed', siteIds: ['office', 'warehouse']},
      ],
    });
  });

  it('keeps the selection across an expired session', async () => {
    const server = await selectAllHolidays();

    await expireAndSignIn(server);

    expect(getButton('Add 1 holiday')).toBeEnabled();
  });

  it('repeats the write with its key after a lost response', async () => {
    const server = await selectAllHolidays();
    server.loseNextResponse(BATCH_ROUTE);
    await pressButton('Add 1 holiday');
    await publishEntries(server, [{...HOLIDAY, ...GOOD_FRIDAY}]);

    await pressButton('Add 1 holiday');

    const [firstKey, secondKey] = listIdempotencyKeys(server, BATCH_ROUTE);
    expect(secondKey).toBe(firstKey);
  });
});
