import {beforeEach, describe, expect, it} from 'vitest';
import type {NewCalendarEntry} from '../../src/calendar/schemas.js';
import {createCard, createDoorEntry, createLevel} from '../cards/fixtures.js';
import {setClock} from '../support/clock.js';
import {connectConsole} from '../support/equipment.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  buildClosedEntry,
  buildTimedEntry,
  createEntry,
  getInstant,
  postEntry,
} from './fixtures.js';

const server = shareTestServer();

beforeEach(async () => {
  setClock(getInstant('06:00'));
  await server.context.calendar.runTransaction(transaction =>
    transaction.query('DELETE FROM calendar_entries'),
  );
});

describe('calendar entries', () => {
  it('are listed, announced and audited after each write', async () => {
    const {api, messages, listItems} = await connectConsole(server);
    const entry = await createEntry(api, buildClosedEntry());
    const path = `/calendar-entries/${entry.id}`;

    const {body: updated} = await api
      .put(path)
      .send(buildTimedEntry('cardsOnly', ['12:00', '14:00']))
      .expect(200);
    const listed = await listItems('/calendar-entries');
    await api.delete(path).expect(204);

    expect(updated).toMatchObject({
      id: entry.id,
      revision: 2,
      kind: 'cardsOnly',
    });
    expect([listed, await listItems('/calendar-entries')]).toEqual([
      [updated],
      [],
    ]);
    await expect
      .poll(() => messages.filter(({kind}) => kind === 'calendar'))
      .toHaveLength(3);
    expect(await listItems('/audit-entries?area=calendar')).toMatchObject([
      {action: 'deleteCalendarEntry'},
      {
        action: 'updateCalendarEntry',
        before: {targets: ['Head office']},
        after: {targets: ['Front lobby']},
      },
      {action: 'createCalendarEntry'},
    ]);
  });

  it('refuse an update of an older revision', async () => {
    const {api} = await signInOperator(server);
    const entry = await createEntry(api, buildClosedEntry());
    await api.put(`/calendar-entries/${entry.id}`).send(entry).expect(200);

    const response = await api.put(`/calendar-entries/${entry.id}`).send(entry);

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it.each<[string, NewCalendarEntry, string]>([
    [
      'a last day before the first',
      buildClosedEntry({firstDate: '2027-01-12'}),
      'lastDate',
    ],
    [
      'past days',
      buildClosedEntry({firstDate: '2027-01-01', lastDate: '2027-01-10'}),
      'lastDate',
    ],
    [
      'an empty period',
      buildTimedEntry('unlocked', ['12:00', '12:00']),
      'endsAt',
    ],
    [
      'a past period',
      buildTimedEntry('cardsOnly', ['04:00', '05:00']),
      'endsAt',
    ],
    [
      'an unlock of two months',
      buildTimedEntry('unlocked', ['12:00', '13:00'], {
        endsAt: '2027-03-11T12:00:00Z',
      }),
      'endsAt',
    ],
  ])('give a field error for %s', async (_name, entry, path) => {
    const {api} = await signInOperator(server);

    const response = await postEntry(api, entry).expect(400);

    expect(response.body.invalidFields).toMatchObject([{path}]);
  });

  it('need the right to control each target of an unlock', async () => {
    const {api} = await signInOperator(server, [
      'calendar.edit',
      'doors.control',
    ]);
    const fields = {accessPointIds: ['d1', 'north-2']};

    const unlocked = await postEntry(
      api,
      buildTimedEntry('unlocked', ['12:00', '13:00'], fields),
    );
    const cardsOnly = await postEntry(
      api,
      buildTimedEntry('cardsOnly', ['12:00', '13:00'], fields),
    );

    expect([unlocked.status, cardsOnly.status]).toEqual([403, 201]);
  });

  it('are not created from a batch with an unknown site', async () => {
    const {api} = await signInOperator(server);
    const entries = [buildClosedEntry(), buildClosedEntry({siteIds: ['d1']})];

    const response = await api.post('/calendar-entry-batches').send({entries});

    expect(response.body.code).toBe('UNKNOWN_CALENDAR_TARGET');
    expect((await api.get('/calendar-entries')).body.items).toEqual([]);
  });

  it("show one site's operator only that site's part, read-only", async () => {
    const {api: administratorApi} = await signInOperator(server);
    const officeEntry = await createEntry(administratorApi, buildClosedEntry());
    const sharedEntry = await createEntry(
      administratorApi,
      buildClosedEntry({siteIds: ['office', 'warehouse']}),
    );
    const {api} = await signInSiteOperator(server, ['warehouse']);

    const {body} = await api.get('/calendar-entries');

    expect(body.items).toEqual([
      {...sharedEntry, siteIds: ['warehouse'], hasOtherSites: true},
    ]);
    await api.delete(`/calendar-entries/${sharedEntry.id}`).expect(403);
    await api.delete(`/calendar-entries/${officeEntry.id}`).expect(404);
    await postEntry(api, buildClosedEntry()).expect(422);
  });
});

describe('a preview', () => {
  it('of a closed day lists the doors that stay locked, and counts the cards', async () => {
    const {api} = await signInOperator(server);
    const staff = await createLevel(
      api,
      [createDoorEntry('d20', 'office-hours')],
      'Staff',
    );
    const security = await createLevel(
      api,
      [createDoorEntry('d21')],
      'Security',
    );
    await createCard(api, {accessLevelIds: [staff.id]});
    await createCard(api, {accessLevelIds: [staff.id], state: 'suspended'});
    await createCard(api, {accessLevelIds: [staff.id, security.id]});

    const {body} = await api
      .post('/calendar-previews')
      .send({entry: buildClosedEntry({siteIds: ['warehouse']})});

    expect(body).toEqual({
      accessPointIds: ['freight-g'],
      refusedCards: {cardCount: 1, levelNames: ['Staff']},
      workingCards: {cardCount: 1, levelNames: ['Security']},
      overlaps: [],
    });
  });

  it('names an overlapping entry that takes precedence, and not the entry being edited', async () => {
    const {api} = await signInOperator(server);
    const cardsOnly = await createEntry(
      api,
      buildTimedEntry('cardsOnly', ['18:00', '22:00']),
    );
    const entry = await createEntry(
      api,
      buildTimedEntry('unlocked', ['19:00', '20:00'], {
        accessPointIds: ['d1', 'd2'],
      }),
    );

    const {body} = await api
      .post('/calendar-previews')
      .send({entry, entryId: entry.id});

    expect(body).toMatchObject({
      accessPointIds: ['d2'],
      overlaps: [{entryId: cardsOnly.id, precedence: 'higher'}],
    });
  });
});
