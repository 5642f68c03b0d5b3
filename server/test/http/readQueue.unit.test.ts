import {createServer} from 'node:http';
import express, {type Response} from 'express';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {listenOnPort} from '../../src/http/listener.js';
import {createReadQueue} from '../../src/http/readQueue.js';

const RUNNING_READ_COUNT = 4;
const READ_COUNT = 10;

/** Sends `readCount` reads that the server holds until the test ends their responses. */
async function startServerWithHeldReads(
  urgentWork = Promise.resolve(),
  readCount = READ_COUNT,
) {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'performance']});
  onTestFinished(() => void vi.useRealTimers());
  const heldResponses: Response[] = [];
  const server = createServer(
    express()
      .use(createReadQueue(() => urgentWork))
      .get('/held', (_request, response) => void heldResponses.push(response))
      .use((_request, response) => void response.end()),
  );
  const url = `http://127.0.0.1:${await listenOnPort(server, '127.0.0.1', 0)}`;
  onTestFinished(() => server.close().closeAllConnections());
  const headers = {Authorization: 'Bearer token'};

  await new Promise<void>(resolve => {
    let receivedCount = 0;
    server.on('request', () => ++receivedCount === readCount && resolve());
    for (let index = 0; index < readCount; index++) {
      fetch(`${url}/held`, {headers}).catch(() => {});
    }
  });
  const sendWrite = () => fetch(url, {method: 'POST', headers});
  await sendWrite();
  return {url, heldResponses, sendWrite};
}

describe('read queue', () => {
  it('answers a write while reads wait', async () => {
    const {heldResponses, sendWrite} = await startServerWithHeldReads();

    const response = await sendWrite();

    expect(response.status).toBe(200);
    expect(heldResponses.length).toBeLessThanOrEqual(RUNNING_READ_COUNT);
  });

  it('starts no read during urgent work', async () => {
    const {heldResponses} = await startServerWithHeldReads(
      new Promise(() => {}),
    );

    expect(heldResponses).toEqual([]);
  });

  it('answers a read without a token while other reads wait', async () => {
    const {url} = await startServerWithHeldReads();

    const response = await fetch(`${url}/health`);

    expect(response.status).toBe(200);
  });

  it('starts only one waiting read when responses end just after a write', async () => {
    const {heldResponses, sendWrite} = await startServerWithHeldReads();
    const startedCount = heldResponses.length;

    heldResponses.forEach(response => response.end());
    await sendWrite();

    expect(heldResponses).toHaveLength(startedCount + 1);
  });

  it('pauses before the next read of a backlog just after a write', async () => {
    const {heldResponses, sendWrite} = await startServerWithHeldReads(
      undefined,
      60,
    );
    const startedCount = heldResponses.length;

    heldResponses.forEach(response => response.end());
    await sendWrite();

    expect(heldResponses).toHaveLength(startedCount);
    await vi.waitFor(() =>
      expect(heldResponses.length).toBeGreaterThan(startedCount),
    );
  });

  it('stops yielding to a write once a read has waited 5 s', async () => {
    let endUrgentWork = () => {};
    const {url, heldResponses, sendWrite} = await startServerWithHeldReads(
      new Promise(resolve => (endUrgentWork = resolve)),
    );
    vi.advanceTimersByTime(5001);
    await sendWrite();

    endUrgentWork();
    await fetch(`${url}/health`);
    heldResponses.slice().forEach(response => response.end());
    await fetch(`${url}/health`);

    expect(heldResponses).toHaveLength(2 * RUNNING_READ_COUNT);
  });

  it('starts the waiting reads although slow ones never end', async () => {
    const {heldResponses} = await startServerWithHeldReads();

    await vi.waitFor(() => expect(heldResponses).toHaveLength(READ_COUNT), {
      timeout: 20_000,
    });
  });
});
