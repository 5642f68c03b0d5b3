import fc from 'fast-check';
import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {routes} from '../../src/api/routes/index.js';
import {createMute, getGroup} from '../alarms/fixtures.js';
import {createTemporaryRule} from '../alerts/fixtures.js';
import {buildClosedEntry, createEntry} from '../calendar/fixtures.js';
import {createCard, createImage, createLevel} from '../cards/fixtures.js';
import {createFloorPlan, storeUpload} from '../floorPlans/fixtures.js';
import {createOperatorByApi} from '../operators/fixtures.js';
import {createReportSchedule} from '../reports/support.js';
import {addPerson, startNewRollCall} from '../rollCalls/fixtures.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createRequestArbitrary,
  type KnownValues,
} from './requestArbitraries.js';

const SAMPLING = {seed: 20270110, numRuns: 60};
/** Each request of these routes starts a process. */
const RUN_COUNT_BY_OPERATION_ID: Partial<Record<string, number>> = {
  getRollCallFile: 5,
  uploadFloorPlanImage: 8,
};
const FUTURE_DATE = '2999-01-01';
const SAMPLE_FILES_BY_TYPE = {
  'image/jpeg': await createImage(16, 16).jpeg().toBuffer(),
  'image/png': await createImage(16, 16).png().toBuffer(),
  'text/csv': Buffer.from(
    'card,first name,last name,state,expires,levels\n42,Zoë,"O\'Brien",lost,2028-02-29,\n',
  ),
};

const server = shareTestServer({
  environment: {SIGN_IN_FAILURES_PER_MINUTE: '1000'},
});

async function createFloorPlanValues(api: supertest.Agent) {
  const {id, image} = await createFloorPlan(server, api, {
    siteId: 'warehouse',
    pins: [],
  });
  return {
    'floor-plans': id,
    'floor-plan-images': image.id,
    imageId: (await storeUpload(server, api)).id,
    targetId: 'd18',
  };
}

/** By the first segment of the path. Each creates the record that the routes of its collection look up. */
const RECORD_SETUPS: Record<
  string,
  (api: supertest.Agent) => Promise<KnownValues>
> = {
  'access-points': async () => ({'access-points': 'd12'}),
  async 'alarm-groups'(api) {
    const {id, lastAlarmId} = await getGroup(api);
    return {'alarm-groups': id, lastAlarmId};
  },
  'alarm-mutes': async api => ({'alarm-mutes': (await createMute(api)).id}),
  'alert-rules': async api => ({
    'alert-rules': (await createTemporaryRule(api)).id,
    doorIds: 'd18',
  }),
  async 'calendar-entries'(api) {
    const entry = buildClosedEntry({
      firstDate: FUTURE_DATE,
      lastDate: FUTURE_DATE,
    });
    return {'calendar-entries': (await createEntry(api, entry)).id};
  },
  'floor-plans': createFloorPlanValues,
  'floor-plan-images': createFloorPlanValues,
  operators: async api => ({operators: (await createOperatorByApi(api)).id}),
  'report-schedules': async api => ({
    'report-schedules': (await createReportSchedule(api)).id,
  }),
  async 'roll-calls'(api) {
    const rollCall = await startNewRollCall(api);
    return {
      'roll-calls': rollCall.id,
      personId: await addPerson(api, rollCall, 'Sam'),
    };
  },
};

async function createKnownValues(
  api: supertest.Agent,
  collection: string,
): Promise<KnownValues> {
  const cameraId = 'server-room-camera';
  const level = await createLevel(api);
  const card = await createCard(api, {accessLevelIds: [level.id]});
  const event = await storeEvent(server, {time: new Date('2020-01-01')});
  const {body: playback} = await api
    .post(`/cameras/${cameraId}/playback`)
    .send({})
    .expect(201);
  const repeatValue = (value: string, ...names: string[]) =>
    names.map(name => [name, value]);

  return Object.fromEntries([
    ...repeatValue(card.id, 'cards', 'cardId', 'addCardIds', 'removeCardIds'),
    ...repeatValue(
      level.id,
      'access-levels',
      'accessLevelId',
      'accessLevelIds',
    ),
    ...repeatValue(event.id, 'events', 'eventId'),
    ...repeatValue(
      'd12',
      'doorId',
      'sourceId',
      'targetId',
      'targetIds',
      'accessPointIds',
    ),
    ...repeatValue('warehouse', 'siteId', 'siteIds'),
    ...repeatValue(FUTURE_DATE, 'firstDate', 'lastDate'),
    ['recipients', 'audit@example.com'],
    ['action', 'unlockTimed'],
    ['targetType', 'door'],
    ['sentAt', new Date().toISOString()],
    ['cameras', cameraId],
    ['fileName', 'index.m3u8'],
    ['scheduleId', 'always'],
    ['token', playback.url.split('/')[2]],
    ...Object.entries((await RECORD_SETUPS[collection]?.(api)) ?? {}),
  ]);
}

describe('generated input', {timeout: 90_000}, () => {
  it.each(routes.filter(route => route.params ?? route.query ?? route.body))(
    'causes no server error in $method $path',
    async route => {
      const {api} = await signInOperator(server);
      const collection = route.path.split('/')[1] ?? '';
      const arbitrary = createRequestArbitrary(
        route,
        await createKnownValues(api, collection),
        SAMPLE_FILES_BY_TYPE,
      );

      const requests = fc.sample(arbitrary, {
        ...SAMPLING,
        numRuns:
          RUN_COUNT_BY_OPERATION_ID[route.operationId] ?? SAMPLING.numRuns,
      });

      const failures = [];
      let hasPassedLookup = false;
      for (const {url, contentType, body} of requests) {
        const {status} = await api[route.method](url)
          .type(contentType)
          .send(body);
        hasPassedLookup ||= status !== 400 && status !== 404;
        if (status >= 500) {
          failures.push({status, url, body: String(body)});
        }
      }

      expect(failures).toEqual([]);
      expect(hasPassedLookup || !(collection in RECORD_SETUPS)).toBe(true);
    },
  );
});
