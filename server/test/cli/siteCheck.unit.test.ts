import {describe, expect, it, onTestFinished} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {
  CREDENTIALS,
  startFakeRecorder,
} from '../adapters/mediamtx/fakeRecorder.js';
import {startTestBroker} from '../adapters/mqtt/testBroker.js';
import {writeTemporaryFile} from '../support/files.js';
import {startFakeController} from '../support/uhppote/fakeController.js';
import {
  createSiteFileInput,
  type SiteFileInput,
} from '../support/uhppote/testSiteFile.js';
import {runCommandLine} from './support.js';

async function startEquipment(webhooks?: SiteFileInput['webhooks']) {
  const controller = await startFakeController();
  const recorder = await startFakeRecorder();
  const broker = await startTestBroker();
  await broker.publishRetained('availability', 'online');
  await broker.publishRetained('state', 'armed_away');
  const siteFile: SiteFileInput = {
    ...createSiteFileInput(controller.connection),
    webhooks,
    intrusion: {
      mqtt: {brokerUrl: broker.url, availabilityTopic: 'availability'},
      partitions: [
        {
          id: 'offices',
          name: 'Offices',
          siteId: 'office',
          stateTopic: 'state',
          commandTopic: 'command',
        },
      ],
    },
    video: {
      mediamtx: {playbackUrl: recorder.url, hlsUrl: recorder.url},
      cameras: [{id: 'lobby', name: 'Lobby', siteId: 'office', path: 'lobby'}],
    },
  };
  const checkSite = (environment?: NodeJS.ProcessEnv) =>
    runCommandLine('site check', {
      SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFile)),
      MEDIAMTX_USERNAME: CREDENTIALS.username,
      MEDIAMTX_PASSWORD: CREDENTIALS.password,
      ...environment,
    });
  return {controller, broker, checkSite};
}

describe('site check', () => {
  it('describes each piece of equipment, with no database', async () => {
    const {checkSite, controller} = await startEquipment();
    controller.setContactOpen(1, true);

    const {output, errorMessage} = await checkSite();

    expect(errorMessage).toBeUndefined();
    expect(output.split('\n')).toEqual([
      expect.stringMatching(
        /^ok +controller +clock .*, 0 card\(s\), front reads open$/,
      ),
      expect.stringMatching(/^ok +offices +armed$/),
      expect.stringMatching(/^ok +lobby +live and recording$/),
    ]);
  });

  it('only reads from a controller', async () => {
    const {checkSite, controller} = await startEquipment();

    await checkSite();

    expect(controller.requests.map(request => request.functionName)).toEqual([
      'getStatus',
      'getCardCount',
    ]);
  });

  it('connects to the mail server', async () => {
    const {checkSite} = await startEquipment();
    const sink = await startMailSink();
    onTestFinished(sink.stop);

    const {output} = await checkSite({SMTP_URL: sink.smtpUrl});

    expect(output).toMatch(/^ok +mail +127\.0\.0\.1:\d+ accepts/m);
  });

  it("fails when the mail server's certificate is not trusted", async () => {
    const {checkSite} = await startEquipment();
    const sink = await startMailSink({disabledCommands: ['AUTH']});
    onTestFinished(sink.stop);

    const {output} = await checkSite({SMTP_URL: sink.smtpUrl});

    expect(output).toMatch(/^FAILED +mail +mailCertificateInvalid: /m);
  });

  it("fails with the name of a webhook's missing variable", async () => {
    const {checkSite} = await startEquipment([{id: 'chat', name: 'Chat'}]);

    const {output} = await checkSite();

    expect(output).toMatch(/^FAILED +chat +WEBHOOK_CHAT_SECRET: /m);
  });

  it('fails with the cause for each piece that does not answer', async () => {
    const {checkSite, controller, broker} = await startEquipment();
    controller.setOnline(false);
    await broker.publishRetained('availability', 'offline');

    const {output, errorMessage} = await checkSite({
      MEDIAMTX_PASSWORD: 'wrong password',
    });

    expect(errorMessage).toBe('3 of 3 checks failed.');
    expect(output).toMatch(/No reply.*\n.*No state.*\n.*status 401/);
  });
});
