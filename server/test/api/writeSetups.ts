import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {createRule, postRule} from '../alerts/fixtures.js';
import {
  createMute,
  getGroup,
  postGroupAcknowledgement,
  postMute,
} from '../alarms/fixtures.js';
import {
  buildClosedEntry,
  createEntry,
  postEntry,
} from '../calendar/fixtures.js';
import {
  createCard,
  createCardNumber,
  createDoorEntry,
  createImage,
  createLevel,
  postAssignments,
  postBatch,
  postCard,
  postImport,
  postLoan,
  postReplacement,
  putCard,
  putPhoto,
} from '../cards/fixtures.js';
import {
  buildFloorPlan,
  createFloorPlan,
  putFloorPlan,
} from '../floorPlans/fixtures.js';
import {
  createOperatorByApi,
  postOperator,
  putOperator,
} from '../operators/fixtures.js';
import {createReportSchedule, postReportSchedule} from '../reports/support.js';
import {addPerson, startNewRollCall} from '../rollCalls/fixtures.js';
import {insertDisabledEntry} from '../support/disabledEntries.js';
import {storeEvent} from '../support/events.js';
import {TEST_PASSWORD} from '../support/operators.js';
import {
  CHOSEN_PASSWORD,
  generateCode,
  postTwoStepSetup,
} from '../support/signIn.js';
import type {TestServer} from '../support/testServer.js';

export const KEY_HEADER = 'Idempotency-Key';
const CLOSED_ENTRY = buildClosedEntry({
  firstDate: '2999-01-01',
  lastDate: '2999-01-01',
});

type RequestFactory = () => supertest.Test;
type Setup = (
  api: supertest.Agent,
  server: TestServer,
) => Promise<RequestFactory> | RequestFactory;

function defineOperatorSetup(
  method: 'post' | 'put' | 'delete',
  resource: string,
  body?: object,
): Setup {
  return async api => {
    const {id} = await createOperatorByApi(api);
    return () => api[method](`/operators/${id}/${resource}`).send(body);
  };
}

/** By operationId. Each creates what its request needs, and returns a function that builds that request. */
export const WRITE_SETUPS: Record<string, Setup> = {
  createOperator(api) {
    const username = randomUUID();
    return () => postOperator(api, {username});
  },
  async updateOperator(api) {
    const operator = await createOperatorByApi(api);
    return () => putOperator(api, operator, {displayName: 'Sam'});
  },
  setOperatorState: defineOperatorSetup('put', 'state', {isDisabled: true}),
  resetPassword: defineOperatorSetup('post', 'password-reset'),
  resetTwoStep: defineOperatorSetup('delete', 'two-step'),
  unlockOperator: defineOperatorSetup('delete', 'lockout'),
  endOperatorSessions: defineOperatorSetup('delete', 'sessions'),
  changePassword: api => () =>
    api
      .post('/account/password')
      .send({currentPassword: TEST_PASSWORD, newPassword: CHOSEN_PASSWORD}),
  async enableTwoStep(api) {
    const code = generateCode(await postTwoStepSetup(api));
    return () => api.post('/account/two-step-confirmation').send({code});
  },
  disableTwoStep: api => () =>
    api.post('/account/two-step-removal').send({password: TEST_PASSWORD}),
  async startRollCall(api) {
    const {id} = await startNewRollCall(api);
    await api.post(`/roll-calls/${id}/end`).send({});
    return () => api.post('/roll-calls').send({siteId: 'office'});
  },
  async addRollCallPerson(api) {
    const {id} = await startNewRollCall(api);
    return () =>
      api.post(`/roll-calls/${id}/people`).send({name: 'Sam', isSafe: true});
  },
  async setRollCallPersonStatus(api) {
    const rollCall = await startNewRollCall(api);
    const personId = await addPerson(api, rollCall, 'Sam');
    return () =>
      api
        .put(`/roll-calls/${rollCall.id}/people/${personId}/status`)
        .send({isSafe: true});
  },
  async endRollCall(api) {
    const {id} = await startNewRollCall(api);
    return () => api.post(`/roll-calls/${id}/end`).send({});
  },
  async acknowledgeAlarmGroup(api, server) {
    await storeEvent(server);
    const group = await getGroup(api);
    return () => postGroupAcknowledgement(api, group);
  },
  muteAlarms: api => () => postMute(api),
  async unmuteAlarms(api) {
    const {id} = await createMute(api);
    return () => api.delete(`/alarm-mutes/${id}`);
  },
  createCard(api) {
    const number = createCardNumber();
    return () => postCard(api, {number});
  },
  async updateCard(api) {
    const card = await createCard(api);
    return () => putCard(api, card, {lastName: 'Chen'});
  },
  async deleteCard(api) {
    const {id} = await createCard(api);
    return () => api.delete(`/cards/${id}`);
  },
  async replaceCard(api) {
    const card = await createCard(api);
    const number = createCardNumber();
    return () => postReplacement(api, card, number);
  },
  async lendSpare(api) {
    const card = await createCard(api);
    const number = createCardNumber();
    return () => postLoan(api, card, {number});
  },
  async endLoan(api) {
    const card = await createCard(api);
    await postLoan(api, card);
    return () => api.delete(`/cards/${card.id}/loan`);
  },
  async applyCardBatch(api) {
    const card = await createCard(api);
    return () => postBatch(api, [card], {type: 'suspend'});
  },
  async setCardPhoto(api) {
    const card = await createCard(api);
    const photo = await createImage(16, 16).jpeg().toBuffer();
    return () => putPhoto(api, card, photo);
  },
  async removeCardPhoto(api) {
    const card = await createCard(api);
    const photo = await createImage(16, 16).jpeg().toBuffer();
    const {photoId} = (await putPhoto(api, card, photo)).body;
    return () =>
      api.delete(`/cards/${card.id}/photo?expectedPhotoId=${photoId}`);
  },
  importCards(api) {
    const file = `card,first name,last name\n${createCardNumber()},Ann,Reed`;
    return () => postImport(api, file);
  },
  createAccessLevel(api) {
    const level = {name: randomUUID(), entries: [createDoorEntry('d12')]};
    return () => api.post('/access-levels').send(level);
  },
  async updateAccessLevel(api) {
    const level = await createLevel(api);
    return () => api.put(`/access-levels/${level.id}`).send(level);
  },
  async deleteAccessLevel(api) {
    const {id} = await createLevel(api);
    return () => api.delete(`/access-levels/${id}`);
  },
  async deleteDisabledEntry(api, server) {
    const {id} = await createLevel(api);
    await insertDisabledEntry(server, id);
    return () => api.delete(`/access-levels/${id}/disabled-entries/vault`);
  },
  async changeAssignments(api) {
    const level = await createLevel(api);
    const {id} = await createCard(api);
    return () => postAssignments(api, level, {addCardIds: [id]});
  },
  async createFloorPlan(api, server) {
    const input = await buildFloorPlan(server, api);
    return () => api.post('/floor-plans').send(input);
  },
  async updateFloorPlan(api, server) {
    const floorPlan = await createFloorPlan(server, api);
    return () => putFloorPlan(api, floorPlan);
  },
  async deleteFloorPlan(api, server) {
    const {id} = await createFloorPlan(server, api);
    return () => api.delete(`/floor-plans/${id}`);
  },
  createAlertRule: api => () => postRule(api),
  async updateAlertRule(api) {
    const rule = await createRule(api);
    return () => api.put(`/alert-rules/${rule.id}`).send(rule);
  },
  async deleteAlertRule(api) {
    const {id} = await createRule(api);
    return () => api.delete(`/alert-rules/${id}`);
  },
  async sendTestAlert(api) {
    const {id} = await createRule(api);
    return () => api.post(`/alert-rules/${id}/tests`);
  },
  createCalendarEntry: api => () => postEntry(api, CLOSED_ENTRY),
  createCalendarEntries: api => () =>
    api.post('/calendar-entry-batches').send({entries: [CLOSED_ENTRY]}),
  async updateCalendarEntry(api) {
    const entry = await createEntry(api, CLOSED_ENTRY);
    return () => api.put(`/calendar-entries/${entry.id}`).send(entry);
  },
  async deleteCalendarEntry(api) {
    const {id} = await createEntry(api, CLOSED_ENTRY);
    return () => api.delete(`/calendar-entries/${id}`);
  },
  async acknowledgeAlarm(api, server) {
    const {id} = await storeEvent(server);
    return () => api.post(`/events/${id}/acknowledgement`).send({});
  },
  async commentOnAlarm(api, server) {
    const {id} = await storeEvent(server);
    await api.post(`/events/${id}/acknowledgement`).send({});
    return () => api.post(`/events/${id}/comments`).send({comment: 'Wind'});
  },
  async reportCardFound(api) {
    const {number} = await createCard(api, {state: 'lost'});
    return () => api.post(`/lost-numbers/${number}/recovery`);
  },
  createReportSchedule: api => () => postReportSchedule(api),
  async updateReportSchedule(api) {
    const schedule = await createReportSchedule(api);
    return () => api.put(`/report-schedules/${schedule.id}`).send(schedule);
  },
  async setReportScheduleState(api) {
    const {id} = await createReportSchedule(api);
    return () =>
      api.put(`/report-schedules/${id}/state`).send({isPaused: true});
  },
  async deleteReportSchedule(api) {
    const {id} = await createReportSchedule(api);
    return () => api.delete(`/report-schedules/${id}`);
  },
  requestReport: api => () =>
    api.post('/report-jobs').send({
      type: 'alarmHistory',
      from: '2020-01-01',
      to: '2020-01-01',
      format: 'csv',
      recipients: ['audit@example.com'],
    }),
};
