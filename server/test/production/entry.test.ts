import {readFileSync} from 'node:fs';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {createRule, waitForMessages} from '../alerts/fixtures.js';
import {createCommand} from '../support/equipment.js';
import {writeTemporaryFile} from '../support/files.js';
import {
  createInstallation,
  PROCESS_TEST_OPTIONS,
  spawnServer,
} from './installation.js';

describe('the production entry', PROCESS_TEST_OPTIONS, () => {
  it('refuses to start with neither a certificate nor a proxy', async () => {
    const {environment} = await createInstallation();

    const {exit} = spawnServer({
      ...environment,
      TLS_CERTIFICATE_PATH: undefined,
      TLS_KEY_PATH: undefined,
    });

    expect(await exit).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(
        /^Invalid configuration.*TRUSTED_PROXIES.*\n$/,
      ),
    });
  });

  it("calls the site file's webhook although another one lacks its secret", async () => {
    const sink = await startWebhookSink();
    onTestFinished(sink.stop);
    const {url, secret} = sink.createWebhook('chat');
    const {environment, startServer} = await createInstallation();
    const siteFile = {
      ...JSON.parse(readFileSync(environment.SITE_CONFIG_PATH, 'utf8')),
      webhooks: ['chat', 'pager'].map(id => ({id, name: id, url})),
    };
    const {api, logLines} = await startServer({
      SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFile)),
      WEBHOOK_CHAT_SECRET: secret,
    });
    const rule = await createRule(api, {recipients: ['chat']});

    await api.post(`/alert-rules/${rule.id}/tests`).expect(202);

    await waitForMessages(api, rule, [{deliveries: [{status: 'sent'}]}]);
    expect(logLines.join()).toContain('WEBHOOK_PAGER_SECRET');
  });

  it('secures a timed unlock before it exits on SIGTERM', async () => {
    const {controller, startServer} = await createInstallation();
    const {api, sendSignal} = await startServer();
    const command = createCommand({
      action: 'unlockTimed',
      targetIds: ['front'],
      durationMinutes: 30,
    });
    await api.post('/commands').send(command).expect(202);
    await expect.poll(() => controller.isRelayActive(1)).toBe(true);

    const result = await sendSignal('SIGTERM');

    expect(result).toEqual({exitCode: 0, errorOutput: ''});
    expect(controller.isRelayActive(1)).toBe(false);
  });
});
