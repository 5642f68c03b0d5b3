import type {APIRequestContext} from '@playwright/test';

const MINUTE_MS = 60_000;
const ALARM_AGE_MS = 14 * 60 * MINUTE_MS;
/** More than fit on a screen, so that a list must scroll to the alarm. */
const LATER_EVENT_COUNT = 20;

/** Records an acknowledged alarm at the loading dock 14 hours ago, with Mei Lin's card before and after it. */
export async function recordPastIncident(
  simulator: APIRequestContext,
  api: APIRequestContext,
): Promise<void> {
  const alarmTime = Date.now() - ALARM_AGE_MS;
  const cardNumber = '990001';
  async function reportEvent(minuteOffset: number, event: object) {
    const time = new Date(alarmTime + minuteOffset * MINUTE_MS);
    await simulator.post('/events', {data: {...event, time}});
  }

  await api.post('/cards', {
    data: {number: cardNumber, firstName: 'Mei', lastName: 'Lin'},
  });
  await reportEvent(-1, {type: 'AccessDenied', sourceId: 'd18', cardNumber});
  await reportEvent(0, {type: 'DoorForced', sourceId: 'd18'});
  await reportEvent(2, {type: 'DoorClosed', sourceId: 'd18'});
  await reportEvent(0.5, {type: 'AccessDenied', sourceId: 'd12', cardNumber});
  for (let index = 1; index <= LATER_EVENT_COUNT; index++) {
    await reportEvent(3 + index / 4, {type: 'ExitRequested', sourceId: 'd1'});
  }
  const to = new Date(alarmTime).toISOString();
  const {items} = await (
    await api.get('/events', {params: {type: 'DoorForced', to}})
  ).json();
  await api.post(`/events/${items[0].id}/acknowledgement`, {
    data: {comment: 'Nobody found'},
  });
}
