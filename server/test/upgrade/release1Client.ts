import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type supertest from 'supertest';
import {expect} from 'vitest';
import {REASON_CODES} from '../support/uhppote/controllerModel.js';
import type {FakeController} from '../support/uhppote/fakeController.js';

export const VAULT_PIN = '4821';

const IMPORT_FILE = `Card number,First name,Last name,State,Valid from,Expires,Access levels
002001,Inès,Moreau,active,2020-01-04,2099-12-31,"Staff, Nights"
2002,明,李,suspended,,,Staff
2003,عبد الله,بن أحمد,active,,2021-06-30,Staff
`;

/** Sends the writes that the API guide of release 1.0 documents, with that release's fields only. */
export async function sendRelease1Writes(
  api: supertest.Agent,
  controller: FakeController,
): Promise<void> {
  const levelIds = await createLevels(api);
  await createCards(api, levelIds);
  await expect.poll(() => controller.listCardNumbers()).toContain(2001);
  await raiseEvents(api, controller);
  await sendCommands(api);
  await requestReports(api);
}

async function createLevels(api: supertest.Agent) {
  const createLevel = async (name: string, entries: object[]) =>
    (await api.post('/access-levels').send({name, entries}).expect(201)).body;
  const frontEntry = {targetType: 'door', targetId: 'front'};

  const staff = await createLevel('Staff', [
    {...frontEntry, scheduleId: 'always'},
  ]);
  await api
    .put(`/access-levels/${staff.id}`)
    .send({
      name: 'Staff',
      entries: [
        {...frontEntry, scheduleId: 'office-hours'},
        {targetType: 'floor', targetId: 'floor', scheduleId: 'office-hours'},
      ],
      revision: staff.revision,
    })
    .expect(200);
  await createLevel('Nights', [{...frontEntry, scheduleId: 'friday-night'}]);
  const security = await createLevel('Security', [
    {...frontEntry, scheduleId: 'always'},
    {targetType: 'door', targetId: 'vault', scheduleId: 'always'},
  ]);
  const obsolete = await createLevel('Obsolete', [
    {...frontEntry, scheduleId: 'always'},
  ]);
  await api.delete(`/access-levels/${obsolete.id}`).expect(204);
  return {staffId: staff.id, securityId: security.id};
}

async function createCards(
  api: supertest.Agent,
  {staffId, securityId}: {staffId: string; securityId: string},
) {
  const createCard = async (number: string, name: string, fields = {}) => {
    const [firstName, lastName] = name.split(' ');
    const card = {number, firstName, lastName, accessLevelIds: [staffId]};
    return (
      await api
        .post('/cards')
        .send({...card, ...fields})
        .expect(201)
    ).body;
  };

  const guard = await createCard('001001', 'Zoë Okafor', {pin: VAULT_PIN});
  await api
    .post(`/access-levels/${securityId}/assignments`)
    .send({addCardIds: [guard.id]})
    .expect(200);
  const photo = await sharp({
    create: {width: 64, height: 64, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer();
  await api
    .put(`/cards/${guard.id}/photo`)
    .type('image/jpeg')
    .send(photo)
    .expect(200);

  const lost = await createCard('1002', 'Sam Marino');
  const {number, firstName, lastName, accessLevelIds, revision} = lost;
  await api
    .put(`/cards/${lost.id}`)
    .send({
      number,
      firstName,
      lastName,
      accessLevelIds,
      revision,
      state: 'lost',
      validFrom: null,
      expiresOn: null,
    })
    .expect(200);

  const replaced = await createCard('1003', 'Mei Lin');
  await api
    .post(`/cards/${replaced.id}/replacement`)
    .send({number: '1004', revision: replaced.revision})
    .expect(200);

  const deleted = await createCard('1005', 'Jonas Weber');
  await api.delete(`/cards/${deleted.id}`).expect(204);

  await api
    .post('/card-imports')
    .type('text/csv')
    .send(IMPORT_FILE)
    .expect(200);
}

async function raiseEvents(api: supertest.Agent, controller: FakeController) {
  const listEvents = async (query: object) =>
    (await api.get('/events').query(query).expect(200)).body.items;

  controller.swipeCard(3, 1001, Number(VAULT_PIN));
  controller.swipeCard(3, 2001);
  controller.swipeCard(3, 9999);
  controller.logEvent(REASON_CODES.forced, 1);
  controller.logEvent(REASON_CODES.forced, 3);
  await expect.poll(() => listEvents({isUnacknowledged: true})).toHaveLength(2);
  const [alarm] = await listEvents({isUnacknowledged: true});
  await api
    .post(`/events/${alarm.id}/acknowledgement`)
    .send({comment: 'Checked; the latch was loose'})
    .expect(200);
}

async function sendCommands(api: supertest.Agent) {
  const {body: lockdown} = await api
    .post('/lockdowns')
    .send({siteId: 'office'})
    .expect(201);
  await api.delete(`/lockdowns/${lockdown.id}`).expect(204);

  for (const [targetType, targetId, action] of [
    ['door', 'front', 'unlock'],
    ['door', 'vault', 'lock'],
    ['floor', 'floor', 'setFree'],
  ]) {
    await api
      .post('/commands')
      .send({
        id: randomUUID(),
        targetType,
        targetIds: [targetId],
        action,
        sentAt: new Date().toISOString(),
      })
      .expect(202);
  }
  await expect
    .poll(async () => (await api.get('/doors')).body.items)
    .toMatchObject([{state: 'unlocked'}, {isOverridden: true}]);
}

async function requestReports(api: supertest.Agent) {
  const formatDate = (dayOffset: number) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);

  for (const [type, format] of [
    ['cardList', 'csv'],
    ['doorEvents', 'xlsx'],
    ['accessLevelMembers', 'pdf'],
    ['alarmHistory', 'csv'],
    ['auditTrail', 'csv'],
  ]) {
    const {body: job} = await api
      .post('/report-jobs')
      .send({
        type,
        format,
        from: formatDate(-1),
        to: formatDate(1),
        recipients: ['dana@example.com'],
      })
      .expect(201);
    await expect
      .poll(async () => (await api.get(`/report-jobs/${job.id}/file`)).status, {
        timeout: 60_000,
      })
      .toBe(200);
  }
}
