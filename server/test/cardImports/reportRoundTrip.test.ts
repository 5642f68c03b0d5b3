import {expect, it} from 'vitest';
import {
  createCard,
  createLevel,
  postImport,
  putCard,
} from '../cards/fixtures.js';
import {
  getCurrentPeriod,
  renderReport,
  startServerWithMailSink,
} from '../reports/support.js';
import {setClock} from '../support/clock.js';

it.each([
  ['en', 'csv'],
  ['fr', 'csv'],
  ['es', 'csv'],
  ['en', 'xlsx'],
] as const)(
  'restores a deleted card from the card list report in %s as %s',
  async (language, format) => {
    const {api} = await startServerWithMailSink();
    const levels = [
      await createLevel(api, undefined, '+ Night; weekend'),
      await createLevel(api, undefined, 'Sales, north'),
    ];
    const fields = {
      number: '00420000000000000118',
      firstName: '=Zoë',
      lastName: 'O’Brien',
      state: 'suspended' as const,
      validFrom: '2026-01-02',
      expiresOn: '2999-03-04',
      expiryTime: '17:00',
      department: 'Sales',
      email: 'zoe@example.com',
      notes: 'Escort, please',
      accessLevelIds: levels.map(level => level.id).sort(),
    };
    const card = await createCard(api, fields);
    const report = await renderReport(api, {
      type: 'cardList',
      ...getCurrentPeriod(),
      language,
      format,
    });
    await api.delete(`/cards/${card.id}`);

    await postImport(api, report).expect(200);

    expect((await api.get('/cards')).body.items).toMatchObject([fields]);
  },
);

it.each(['en', 'fr', 'es'] as const)(
  'skips the rows that no longer hold, in %s',
  async language => {
    const {api} = await startServerWithMailSink();
    const departed = await createCard(api, {lastName: 'Departed'});
    await api.delete(`/cards/${departed.id}`);
    await putCard(api, await createCard(api), {state: 'suspended'});
    const report = await renderReport(api, {
      type: 'cardList',
      ...getCurrentPeriod(),
      language,
    });

    await postImport(api, report, {updateExisting: true}).expect(200);

    expect((await api.get('/cards')).body.items).toMatchObject([
      {lastName: 'Marino', state: 'suspended'},
    ]);
  },
);

it('exports a lost card past its expiry as lost', async () => {
  setClock('2020-01-01T12:00:00Z');
  const {api} = await startServerWithMailSink();
  await createCard(api, {
    state: 'lost',
    expiresOn: '2020-01-01',
    expiryTime: '09:00',
  });

  const report = await renderReport(api, {
    type: 'cardList',
    from: '2020-01-01',
    to: '2020-01-01',
  });

  expect(String(report)).toContain('Lost');
});
