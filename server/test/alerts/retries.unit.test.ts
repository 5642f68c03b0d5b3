import {createServer} from 'node:http';
import {expect, it, onTestFinished} from 'vitest';
import {postWebhook} from '../../src/alerts/delivery/postWebhook.js';
import {getRetryDelaySeconds} from '../../src/alerts/delivery/retryPolicy.js';
import {closeHttpServer, listenOnPort} from '../../src/http/listener.js';

it('reports a dropped connection as temporary, without the URL', async () => {
  const receiver = createServer(request => request.socket.destroy());
  const port = await listenOnPort(receiver, '127.0.0.1', 0);
  onTestFinished(() => closeHttpServer(receiver));
  const webhook = {
    id: 'chat',
    name: 'Chat',
    url: `http://127.0.0.1:${port}/private-token`,
    secret: `whsec_${'A'.repeat(32)}`,
  };

  const failure = await postWebhook(
    webhook,
    '1',
    {},
    new AbortController().signal,
  );

  expect(failure).toMatchObject({
    cause: 'webhookUnreachable',
    isTemporary: true,
  });
  expect(JSON.stringify(failure)).not.toContain('private-token');
});

it('doubles the retry delay up to 10 minutes, and then gives up', () => {
  expect([1, 2, 3, 79, 80].map(getRetryDelaySeconds)).toEqual([
    5,
    10,
    20,
    600,
    undefined,
  ]);
});
