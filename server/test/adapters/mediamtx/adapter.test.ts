import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {describe, expect, it} from 'vitest';
import {
  mediaMtxCameraSchema,
  mediaMtxSettingsSchema,
} from '../../../src/adapters/mediamtx/settings.js';
import {
  MAX_VIDEO_FILE_BYTE_COUNT,
  type VideoAdapter,
} from '../../../src/adapters/video.js';
import {signInOperator} from '../../support/operators.js';
import {startTestServer} from '../../support/testServer.js';
import {CAMERA_ID, openPlayback, PLAYBACK_PATH} from '../../video/support.js';
import {CREDENTIALS, FILE, startFakeRecorder} from './fakeRecorder.js';

const START = new Date('2027-03-01T09:39:02Z');

async function downloadClip(adapter: VideoAdapter) {
  const chunks = await adapter.fetchClip(CAMERA_ID, START, 30);
  return chunks && buffer(chunks);
}

describe('MediaMTX recording check', () => {
  it.each([
    [200, true],
    [404, false],
  ])('reads status %i of a recent clip as %s', async (status, expected) => {
    const {adapter} = await startFakeRecorder(response =>
      response.status(status).send(FILE),
    );

    expect(await adapter.isCameraRecording(CAMERA_ID)).toBe(expected);
  });
});

describe('MediaMTX clips', () => {
  it("downloads the range of the camera's path as MP4", async () => {
    const {adapter, requests} = await startFakeRecorder();

    const clip = await downloadClip(adapter);

    expect(clip).toEqual(FILE);
    expect(requests).toEqual([
      {
        path: '/get',
        query: {
          path: 'warehouse/dock',
          start: '2027-03-01T09:39:02.000Z',
          duration: '30',
          format: 'mp4',
        },
      },
    ]);
  });

  it('reads 404 as no recording', async () => {
    const {adapter} = await startFakeRecorder(response =>
      response.sendStatus(404),
    );

    const clip = await downloadClip(adapter);

    expect(clip).toBeNull();
  });

  it.each([400, 401, 500])(
    'rejects on status %i and names it',
    async status => {
      const {adapter} = await startFakeRecorder(response =>
        response.sendStatus(status),
      );

      const download = downloadClip(adapter);

      await expect(download).rejects.toMatchObject({
        failure: 'offline',
        message: expect.stringContaining(`status ${status}`),
      });
    },
  );

  it('rejects when the recorder is down', async () => {
    const {adapter, stop} = await startFakeRecorder();
    await stop();

    const download = downloadClip(adapter);

    await expect(download).rejects.toMatchObject({failure: 'offline'});
  });

  it('rejects a download that breaks off', async () => {
    const {adapter} = await startFakeRecorder(response =>
      response.write(FILE, () => response.destroy()),
    );

    const download = downloadClip(adapter);

    await expect(download).rejects.toMatchObject({failure: 'offline'});
  });

  it('rejects a file larger than MAX_VIDEO_FILE_BYTE_COUNT', async () => {
    const chunk = Buffer.alloc(MAX_VIDEO_FILE_BYTE_COUNT / 128);
    const {adapter} = await startFakeRecorder(response =>
      Readable.from(Array(129).fill(chunk)).pipe(response),
    );

    const download = downloadClip(adapter);

    await expect(download).rejects.toThrow('body exceeds');
  });

  it('follows no redirect', async () => {
    const {adapter, requests} = await startFakeRecorder(response =>
      response.redirect('/other'),
    );

    await expect(downloadClip(adapter)).rejects.toThrow('redirect');

    expect(requests).toHaveLength(1);
  });

  it('sends no request for a camera that is not configured', async () => {
    const {adapter, requests} = await startFakeRecorder();

    await expect(adapter.fetchClip('other', START, 30)).rejects.toThrow(
      '"other"',
    );

    expect(requests).toEqual([]);
  });
});

describe('MediaMTX live view', () => {
  it('skips the cookie check of the first playlist', async () => {
    const {adapter, requests} = await startFakeRecorder();

    await adapter.fetchLiveFile(CAMERA_ID, {fileName: 'index.m3u8', query: {}});

    expect(requests).toEqual([
      {path: '/hls/warehouse/dock/index.m3u8', query: {cookieCheck: '1'}},
    ]);
  });

  it('forwards only the HLS delivery directives and the session id', async () => {
    const {adapter, requests} = await startFakeRecorder();
    const hlsQuery = {_HLS_msn: '7', _HLS_part: '2', session: 'abc'};

    await adapter.fetchLiveFile(CAMERA_ID, {
      fileName: 'video1_stream.m3u8',
      query: {...hlsQuery, user: 'admin'},
    });

    expect(requests[0]?.query).toEqual(hlsQuery);
  });
});

describe('the server with a MediaMTX recorder', () => {
  it('answers a Range request with 206, although the recorder ignores ranges', async () => {
    const {adapter} = await startFakeRecorder();
    const {getFile} = await openPlayback(
      await startTestServer({adapters: {video: adapter}}),
      'clip',
    );

    const response = await getFile('clip.mp4').set('Range', 'bytes=0-1');

    expect(response.status).toBe(206);
    expect(response.body).toEqual(FILE.subarray(0, 2));
  });

  async function requestPlaybackFromFailingRecorder() {
    const recorder = await startFakeRecorder(response =>
      response.sendStatus(500),
    );
    const server = await startTestServer({adapters: {video: recorder.adapter}});
    const {api} = await signInOperator(server);
    const response = await api.post(PLAYBACK_PATH).send({}).expect(502);
    return {recorder, server, response};
  }

  it("keeps a failing recorder's address from the app", async () => {
    const {recorder, response} = await requestPlaybackFromFailingRecorder();

    expect(response.text).not.toContain(new URL(recorder.url).host);
  });

  it("logs a failure without the recorder's password", async () => {
    const {server} = await requestPlaybackFromFailingRecorder();

    expect(server.logLines.join()).toContain('status 500');
    expect(server.logLines.join()).not.toContain(CREDENTIALS.password);
  });
});

describe('MediaMTX settings', () => {
  it.each(['http://user:secret@recorder:9996', 'rtsp://recorder', 'recorder'])(
    'refuses the URL %s',
    playbackUrl => {
      const result = mediaMtxSettingsSchema.safeParse({
        playbackUrl,
        hlsUrl: 'http://recorder:8888',
      });

      expect(result.error?.issues).toMatchObject([{path: ['playbackUrl']}]);
    },
  );

  it.each(['', '/lobby', '../lobby', 'office/../lobby', 'lobby?a=b'])(
    'refuses the path "%s"',
    path => {
      expect(mediaMtxCameraSchema.safeParse({path}).success).toBe(false);
    },
  );
});
