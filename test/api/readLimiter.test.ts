import axios, {type AxiosAdapter} from 'axios';
import {limitConcurrentReads} from '../../src/api/readLimiter';

const TIMEOUT_MS = 15_000;

/** Sends four reads to a server that answers each request after `responseDelayMs`, or fails it then. */
async function sendReads(responseDelayMs: number, {isSilent = false} = {}) {
  const sendRequest = jest.fn<
    ReturnType<AxiosAdapter>,
    Parameters<AxiosAdapter>
  >(async config => {
    await new Promise<void>(resolve => setTimeout(resolve, responseDelayMs));
    if (isSilent) {
      throw new Error('No response');
    }
    return {config, data: '', status: 200, statusText: 'OK', headers: {}};
  });
  const client = axios.create({
    adapter: limitConcurrentReads(sendRequest),
    timeout: TIMEOUT_MS,
  });
  const results = Promise.allSettled(
    ['1', '2', '3', '4'].map(url => client.get(url)),
  );
  await jest.advanceTimersByTimeAsync(0);
  const listSentRequests = () =>
    sendRequest.mock.calls.map(([config]) => config);
  return {client, results, listSentRequests};
}

describe('limitConcurrentReads', () => {
  it('sends a command ahead of the waiting reads', async () => {
    const {client, listSentRequests} = await sendReads(1000);

    client.post('command');
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentRequests().map(({url}) => url)).toEqual([
      '1',
      '2',
      'command',
      '3',
      '4',
    ]);
  });

  it("subtracts a read's wait for a silent server from its timeout", async () => {
    const {listSentRequests} = await sendReads(1000, {isSilent: true});

    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentRequests().at(-1)?.timeout).toBe(TIMEOUT_MS - 1000);
  });

  it('gives a read its whole timeout while the server answers others', async () => {
    const {listSentRequests} = await sendReads(1000);

    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentRequests().at(-1)?.timeout).toBe(TIMEOUT_MS);
  });

  it('fails a read that waited for its whole timeout', async () => {
    const {results} = await sendReads(TIMEOUT_MS, {isSilent: true});

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect((await results).at(-1)).toMatchObject({reason: {code: 'ETIMEDOUT'}});
  });
});
