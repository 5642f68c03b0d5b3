import {expect, it, onTestFinished} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {
  createRule,
  skipRetryDelay,
  waitForMessages,
} from '../alerts/fixtures.js';
import {advanceClockByMinutes} from '../support/clock.js';
import {crashServer} from '../support/crashServer.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

it('delivers both steps of an alert after a restart and a crash during its delivery', async () => {
  let connectionCount = 0;
  const hangingSink = await startMailSink({
    onConnect: () => void connectionCount++,
  });
  const workingSink = await startMailSink();
  onTestFinished(hangingSink.stop);
  onTestFinished(workingSink.stop);
  const environment = {
    SMTP_URL: hangingSink.smtpUrl,
    MAIL_FROM: 'lintel@example.com',
  };
  const server = await startTestServer({environment});
  const {api} = await signInOperator(server);
  const rule = await createRule(api, {
    eventTypes: ['DoorForced'],
    recipients: ['desk@example.com'],
    escalation: {delayMinutes: 5, recipients: ['manager@example.com']},
  });
  await storeEvent(server);
  await expect.poll(() => connectionCount).toBe(1);

  await crashServer(server, {
    environment,
    reachCrashPoint: () => expect.poll(() => connectionCount).toBe(2),
    afterCrash: () => (environment.SMTP_URL = workingSink.smtpUrl),
  });
  advanceClockByMinutes(5);
  await skipRetryDelay(server);

  await waitForMessages(api, rule, [
    {kind: 'escalation', deliveries: [{status: 'sent'}]},
    {kind: 'alert', deliveries: [{status: 'sent'}]},
  ]);
  expect(workingSink.messages).toHaveLength(2);
}, 60_000);
