import fc from 'fast-check';
import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {routes} from '../../src/api/routes/index.js';
import {createCard, createImage, createLevel} from '../cards/fixtures.js';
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
  uploadFloorPlanImage: 8,
};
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

async function createKnownValues(api: supertest.Agent): Promise<KnownValues> {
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
    ...repeatValue('d12', 'doorId', 'sourceId', 'targetId', 'targetIds'),
    ['action', 'unlockTimed'],
    ['targetType', 'door'],
    ['sentAt', new Date().toISOString()],
    ['cameras', cameraId],
    ['fileName', 'index.m3u8'],
    ['scheduleId', 'always'],
    ['siteId', 'warehouse'],
    ['token', playback.url.split('/')[2]],
  ]);
}

describe('generated input', {timeout: 90_000}, () => {
  it.each(routes.filter(route => route.params ?? route.query ?? route.body))(
    'causes no server error in $method $path',
    async route => {
      const {api} = await signInOperator(server);
      const arbitrary = createRequestArbitrary(
        route,
        await createKnownValues(api),
        SAMPLE_FILES_BY_TYPE,
      );

      const requests = fc.sample(arbitrary, {
        ...SAMPLING,
        numRuns:
          RUN_COUNT_BY_OPERATION_ID[route.operationId] ?? SAMPLING.numRuns,
      });

      const failures = [];
      for (const {url, contentType, body} of requests) {
        const {status} = await api[route.method](url)
          .type(contentType)
          .send(body);
        if (status >= 500) {
          failures.push({status, url, body: String(body)});
        }
      }

      expect(failures).toEqual([]);
    },
  );
});
