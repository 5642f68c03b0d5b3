import {createServer, type RequestListener} from 'node:http';
import type {SMTPServerOptions} from 'smtp-server';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {getRetryDelaySeconds} from '../../src/alerts/delivery/retryPolicy.js';
import {
  sendDelivery,
  type DeliveryContext,
} from '../../src/alerts/delivery/sendDelivery.js';
import {closeHttpServer, listenOnPort} from '../../src/http/listener.js';
import {ADDRESS, buildGroup, buildRule} from './fixtures.js';

function sendAlert(recipient: string, context: Partial<DeliveryContext>) {
  const message = {
    id: '1',
    kind: 'alert' as const,
    createdAt: new Date().toISOString(),
    groups: [buildGroup()],
    eventCount: 1,
  };
  return sendDelivery(
    {
      config: {mail: {}},
      installation: demoInstallation,
      webhooks: [],
      ...context,
    },
    buildRule(),
    {id: '1', ruleId: 'rule', recipient, attemptCount: 0, message},
    new AbortController().signal,
  );
}

async function sendToWebhook(handleRequest: RequestListener) {
  const receiver = createServer(handleRequest);
  const port = await listenOnPort(receiver, '127.0.0.1', 0);
  onTestFinished(() => closeHttpServer(receiver));
  const url = `http://127.0.0.1:${port}/private-token`;
  const secret = `whsec_${'A'.repeat(32)}`;
  return sendAlert('chat', {
    webhooks: [{id: 'chat', name: 'Chat', url, secret}],
  });
}

async function sendToMailServer(options: SMTPServerOptions) {
  const {smtpUrl, stop} = await startMailSink(options);
  onTestFinished(stop);
  return sendAlert(ADDRESS, {
    config: {mail: {smtpUrl, senderAddress: 'lintel@example.com'}},
  });
}

/** Returns a function that ends the timeout of the current test's attempt. */
function useFakeTimeout(timeoutMs: number) {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  return () => void vi.advanceTimersByTime(timeoutMs);
}

describe('sendDelivery', () => {
  it('reports a dropped connection as temporary, without the URL', async () => {
    const failure = await sendToWebhook(request => request.socket.destroy());

    expect(failure).toMatchObject({
      cause: 'webhookUnreachable',
      isTemporary: true,
    });
    expect(JSON.stringify(failure)).not.toContain('private-token');
  });

  it('times out when a webhook does not respond', async () => {
    const failure = await sendToWebhook(useFakeTimeout(15_000));

    expect(failure).toEqual({cause: 'timeout', isTemporary: true});
  });

  it('times out when the mail server does not confirm the message', async () => {
    const expireTimeout = useFakeTimeout(30_000);

    const failure = await sendToMailServer({
      onData: expireTimeout,
    });

    expect(failure).toEqual({cause: 'timeout', isTemporary: true});
  });

  it("reports the mail server's untrusted certificate as temporary", async () => {
    const failure = await sendToMailServer({disabledCommands: ['AUTH']});

    expect(failure).toMatchObject({
      cause: 'mailCertificateInvalid',
      isTemporary: true,
    });
  });
});

it('doubles the retry delay up to 2 minutes, and then gives up', () => {
  expect([1, 2, 3, 364, 365].map(getRetryDelaySeconds)).toEqual([
    5,
    10,
    20,
    120,
    undefined,
  ]);
});
