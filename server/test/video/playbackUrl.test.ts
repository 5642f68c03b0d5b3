import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {readSampleClip} from '../../dev/recorder/sampleClip.js';
import {setClock} from '../support/clock.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {openPlayback} from './support.js';

const server = shareTestServer();
const {file: clipFile, mediaSegments} = readSampleClip();

describe('clip', () => {
  it('answers "Range: bytes=0-1" with 206', async () => {
    const {getFile} = await openPlayback(server, 'clip');

    const response = await getFile('clip.mp4').set('Range', 'bytes=0-1');

    expect(response.status).toBe(206);
    expect(response.headers).toMatchObject({
      'content-type': 'video/mp4',
      'content-range': `bytes 0-1/${clipFile.length}`,
      'content-length': '2',
    });
  });

  it.each([
    ['bytes=100-199', 100, 200],
    ['bytes=1000-', 1000, undefined],
    ['bytes=-50', -50, undefined],
    ['bytes=0-1,10-11', 0, undefined],
    ['malformed', 0, undefined],
  ])('sends the expected bytes for "Range: %s"', async (range, start, end) => {
    const {getFile} = await openPlayback(server, 'clip');

    const response = await getFile('clip.mp4').set('Range', range);

    expect(clipFile.subarray(start, end).equals(response.body)).toBe(true);
  });

  it('answers a range past the end with 416', async () => {
    const {getFile} = await openPlayback(server, 'clip');

    const response = await getFile('clip.mp4').set(
      'Range',
      `bytes=${clipFile.length}-`,
    );

    expect(response.status).toBe(416);
    expect(response.headers['content-range']).toBe(
      `bytes */${clipFile.length}`,
    );
  });

  it('is not available through the URL of a live view', async () => {
    const {getFile} = await openPlayback(server, 'live');

    const response = await getFile('clip.mp4');

    expect(response.status).toBe(404);
  });
});

describe('live view', () => {
  it('serves the playlist as HLS', async () => {
    const {getFile} = await openPlayback(server, 'live');

    const response = await getFile('live/index.m3u8').buffer();

    expect(response.type).toBe('application/vnd.apple.mpegurl');
    expect(response.text).toMatch(/^#EXTM3U/);
  });

  it("serves the recorder's segments", async () => {
    const {getFile} = await openPlayback(server, 'live');

    const response = await getFile('live/1.mp4');

    expect(mediaSegments[1]?.equals(response.body)).toBe(true);
  });

  it.each([
    '..%2Flobby%2Findex.m3u8',
    'a%5Cb.mp4',
    'index.html',
    'a.mp4%3Fb=c',
  ])('refuses the file name %s', async fileName => {
    const {getFile} = await openPlayback(server, 'live');

    const response = await getFile(`live/${fileName}`);

    expect(response.status).toBe(400);
  });

  it('is not available through the URL of a clip', async () => {
    const {getFile} = await openPlayback(server, 'clip');

    const response = await getFile('live/index.m3u8');

    expect(response.status).toBe(404);
  });
});

describe('playback URL lifetime', () => {
  it.each([
    ['clip', 'player'],
    ['clip', 'clip.mp4'],
    ['live', 'live/index.m3u8'],
  ] as const)('refuses an expired %s URL for %s', async (view, relativeUrl) => {
    const {getFile, expiresAt} = await openPlayback(server, view);
    setClock(expiresAt);

    const response = await getFile(relativeUrl);

    expect(response.body).toMatchObject({
      status: 410,
      code: 'PLAYBACK_EXPIRED',
    });
  });

  it('refuses an unknown token', async () => {
    const response = await supertest(server.url).get(
      '/playbacks/unknown/player',
    );

    expect(response.status).toBe(410);
  });

  it('ends when the operator signs out', async () => {
    const {getFile, operator} = await openPlayback(server, 'live');
    await operator.api.post('/sign-out');

    const response = await getFile('live/index.m3u8');

    expect(response.status).toBe(410);
  });

  it('ends when the operator loses the permission', async () => {
    const {getFile, operator} = await openPlayback(server, 'live');
    await server.context.database.query(
      "UPDATE operators SET permissions = '{}' WHERE id = $1",
      [operator.id],
    );

    const response = await getFile('live/index.m3u8');

    expect(response.status).toBe(410);
  });

  it('keeps the token out of the log', async () => {
    const {getFile, url} = await openPlayback(server, 'clip');

    await getFile('player');

    await expect
      .poll(() => server.logLines.at(-1))
      .toContain('/playbacks/:token/player');
    expect(server.logLines.join()).not.toContain(url.split('/')[2]);
  });
});

describe('player page', () => {
  it('refuses every frame in production', async () => {
    const {getFile} = await openPlayback(server, 'clip');

    const response = await getFile('player');

    expect(response.headers['content-security-policy']).toContain(
      "frame-ancestors 'none'",
    );
  });

  it('lets only the browser origins frame it', async () => {
    const previewServer = await startTestServer({
      browserOrigins: ['http://localhost:8082'],
    });
    const {getFile} = await openPlayback(previewServer, 'clip');

    const response = await getFile('player');

    expect(response.headers['content-security-policy']).toMatch(
      /frame-ancestors http:\/\/localhost:8082$/,
    );
    expect(response.headers).not.toHaveProperty('x-frame-options');
  });

  it.each(['clip', 'live'] as const)(
    'names a %s source that the server has',
    async view => {
      const {getFile} = await openPlayback(server, view);
      const page = await getFile('player');
      const sourceUrl = page.text.match(`data-${view}-url="([^"]+)"`)?.[1];

      const response = await getFile(String(sourceUrl));

      expect(response.status).toBe(200);
    },
  );

  it('gets each of its scripts and styles from this server', async () => {
    const {getFile} = await openPlayback(server, 'live');
    const page = await getFile('player');
    const assetPaths = page.text.match(/(?<=\s(src|href)=")[^"]+/g) ?? [];

    const responses = await Promise.all(
      assetPaths.map(path => supertest(server.url).get(path)),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  });
});
