import supertest from 'supertest';
import type {Playback} from '../../src/video/schemas.js';
import {storeEvent} from '../support/events.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import type {TestServer} from '../support/testServer.js';

export const CAMERA_ID = 'dock-camera';
export const PLAYBACK_PATH = `/cameras/${CAMERA_ID}/playback`;

/** Records a forced door that CAMERA_ID covers, and returns the event's id. */
export async function recordCameraEvent(
  server: TestServer,
  time = new Date(Date.now() - 60_000),
): Promise<string> {
  return (await storeEvent(server, {type: 'DoorForced', sourceId: 'd18', time}))
    .id;
}

type OpenPlayback = Playback & {
  operator: SignedInOperator;
  /** Requests a URL relative to the player page, without a bearer token, as the page does. */
  getFile: (relativeUrl: string) => supertest.Test;
};

export async function openPlayback(
  server: TestServer,
  view: 'clip' | 'live',
): Promise<OpenPlayback> {
  const operator = await signInOperator(server);
  const eventId = view === 'clip' ? await recordCameraEvent(server) : undefined;
  const response = await operator.api
    .post(PLAYBACK_PATH)
    .send({eventId})
    .expect(201);
  const playback: Playback = response.body;
  const directory = playback.url.replace(/[^/]+$/, '');
  return {
    ...playback,
    operator,
    getFile: relativeUrl => supertest(server.url).get(directory + relativeUrl),
  };
}
