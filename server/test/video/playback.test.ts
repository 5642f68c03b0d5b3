import {describe, expect, it, onTestFinished} from 'vitest';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {
  CAMERA_ID,
  openPlayback,
  PLAYBACK_PATH,
  recordCameraEvent,
} from './support.js';

const server = shareTestServer();

function stopRecorder() {
  server.simulator.setRecorderOnline(false);
  onTestFinished(() => server.simulator.setRecorderOnline(true));
}

async function listAuditEntries(operatorId: string) {
  const {api} = await signInOperator(server);
  const response = await api.get('/audit-entries').query({operatorId});
  return response.body.items;
}

describe('GET /cameras', () => {
  it('lists each camera with the doors that it covers', async () => {
    const {api} = await signInOperator(server);

    const response = await api.get('/cameras');

    expect(response.body.items).toContainEqual({
      id: CAMERA_ID,
      name: 'Loading dock camera',
      siteId: 'warehouse',
      siteName: 'Warehouse',
      doors: [{id: 'd18', name: 'Loading dock'}],
    });
  });
});

describe('POST /cameras/{id}/playback', () => {
  it('covers 10 s before to 20 s after the event', async () => {
    setClock('2027-03-01T09:45:00Z');
    const eventId = await recordCameraEvent(
      server,
      new Date('2027-03-01T09:39:12Z'),
    );
    const {api} = await signInOperator(server);

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.body.clip).toEqual({
      start: '2027-03-01T09:39:02.000Z',
      eventTime: '2027-03-01T09:39:12.000Z',
      end: '2027-03-01T09:39:32.000Z',
    });
  });

  it('opens the live view for a request without eventId', async () => {
    const {api} = await signInOperator(server);

    const response = await api.post(PLAYBACK_PATH).send({});

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      url: expect.any(String),
      expiresAt: expect.any(String),
    });
  });

  it('keeps the session token out of the URL', async () => {
    const {url, operator} = await openPlayback(server, 'live');

    expect(url).not.toContain(operator.token);
  });

  it('refuses a clip that is still being recorded, and says when to retry', async () => {
    const eventId = await recordCameraEvent(
      server,
      new Date(Date.now() + 600_000),
    );
    const {api} = await signInOperator(server);

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.body.code).toBe('CLIP_NOT_READY');
    expect(response.body.retryAfterSeconds).toBeGreaterThan(500);
  });

  it('plays the clip once retryAfterSeconds have passed', async () => {
    const eventId = await recordCameraEvent(
      server,
      new Date(Date.now() + 300_000),
    );
    const {api} = await signInOperator(server);
    const refusal = await api.post(PLAYBACK_PATH).send({eventId});
    setClock(Date.now() + refusal.body.retryAfterSeconds * 1000);

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.status).toBe(201);
  });

  it('reports an event that the recorder no longer holds', async () => {
    const eventId = await recordCameraEvent(
      server,
      new Date('2020-01-01T00:00:00Z'),
    );
    const {api} = await signInOperator(server);

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.body).toMatchObject({status: 404, code: 'NO_RECORDING'});
  });

  it('reports an unreachable recorder for a clip', async () => {
    const eventId = await recordCameraEvent(server);
    const {api} = await signInOperator(server);
    stopRecorder();

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.body).toMatchObject({
      status: 502,
      code: 'RECORDER_UNREACHABLE',
    });
  });

  it('reports an unreachable recorder for the live view', async () => {
    const {api} = await signInOperator(server);
    stopRecorder();

    const response = await api.post(PLAYBACK_PATH).send({});

    expect(response.body.code).toBe('RECORDER_UNREACHABLE');
  });

  it('reports a camera that sends no stream', async () => {
    const video = {
      fetchClip: async () => null,
      fetchLiveFile: async () => null,
      isCameraRecording: async () => true,
    };
    const {api} = await signInOperator(
      await startTestServer({adapters: {video}}),
    );

    const response = await api.post(PLAYBACK_PATH).send({});

    expect(response.body.code).toBe('NO_LIVE_STREAM');
  });

  it('responds 404 on a server without the video module', async () => {
    const {api} = await signInOperator(
      await startTestServer({adapters: {video: undefined}}),
    );

    const response = await api.post(PLAYBACK_PATH).send({});

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('refuses a camera that is not configured', async () => {
    const {api} = await signInOperator(server);

    const response = await api.post('/cameras/other-camera/playback').send({});

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it("refuses another camera's event", async () => {
    const eventId = await recordCameraEvent(server);
    const {api} = await signInOperator(server);

    const response = await api
      .post('/cameras/lobby-camera/playback')
      .send({eventId});

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('refuses a malformed eventId', async () => {
    const {api} = await signInOperator(server);

    const response = await api.post(PLAYBACK_PATH).send({eventId: 'e1'});

    expect(response.status).toBe(400);
  });

  it('refuses a clip to an operator who may not view events', async () => {
    const eventId = await recordCameraEvent(server);
    const {api} = await signInOperator(server, ['video.view']);

    const response = await api.post(PLAYBACK_PATH).send({eventId});

    expect(response.status).toBe(403);
  });
});

describe('audit of viewings', () => {
  it('writes one entry for a clip, however many ranges the player reads', async () => {
    const {operator, clip, getFile} = await openPlayback(server, 'clip');

    await getFile('clip.mp4').set('Range', 'bytes=0-1');
    await getFile('clip.mp4').set('Range', 'bytes=2-3');

    expect(await listAuditEntries(operator.id)).toMatchObject([
      {
        action: 'viewVideo',
        targetName: 'Loading dock camera',
        after: {view: 'clip', eventTime: clip?.eventTime},
      },
    ]);
  });

  it('writes an entry for the live view', async () => {
    const {operator} = await openPlayback(server, 'live');

    expect(await listAuditEntries(operator.id)).toMatchObject([
      {after: {view: 'live'}},
    ]);
  });

  it('writes no entry when nothing can be shown', async () => {
    const operator = await signInOperator(server);
    stopRecorder();

    await operator.api.post(PLAYBACK_PATH).send({});

    expect(await listAuditEntries(operator.id)).toEqual([]);
  });
});
