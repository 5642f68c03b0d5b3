import {describe, expect, it, vi} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';
import {
  createMailEnvironment,
  getReportFile,
  insertDoorEvents,
  postReportJob,
  runReport,
  startServerWithMailSink,
} from './support.js';

function createSmtpError(responseCode: number): Error {
  return Object.assign(new Error('Refused'), {responseCode});
}

describe('report delivery', () => {
  it('mails the stored file to every recipient', async () => {
    const {api, sink} = await startServerWithMailSink();
    const recipients = ['ops@example.com', 'hr@example.com'];

    const job = await runReport(api, {format: 'pdf', recipients});

    const {body: file} = await getReportFile(api, job);
    expect(job.status).toBe('sent');
    expect(sink.messages).toMatchObject([
      {
        recipients,
        content: {
          subject: 'Door events, 1 July 2026 – 31 July 2026',
          attachments: [
            {filename: 'door-events_2026-07-01_2026-07-31.pdf', content: file},
          ],
        },
      },
    ]);
  });

  it('writes the mail in the requested language', async () => {
    const {api, sink} = await startServerWithMailSink();

    await runReport(api, {language: 'es'});

    expect(sink.messages[0]?.content.text).toContain(
      'Este informe no tiene filas.',
    );
  });

  it("keeps markup in the requester's name as text", async () => {
    const {server, sink} = await startServerWithMailSink();
    const {api} = await signInOperator(server, undefined, '<b>=1+1');

    await runReport(api);

    expect(sink.messages[0]?.content).toMatchObject({
      text: expect.stringContaining('<b>=1+1'),
      html: expect.stringContaining('&lt;b&gt;=1+1'),
    });
  });

  it('names a refused recipient and delivers once to the others', async () => {
    const {api, sink} = await startServerWithMailSink();

    const job = await runReport(api, {
      recipients: ['ops@example.com', 'unknown@example.com'],
    });

    expect(job).toMatchObject({
      status: 'failed',
      error: 'recipientsRefused',
      refusedRecipients: ['unknown@example.com'],
    });
    expect(sink.messages).toMatchObject([{recipients: ['ops@example.com']}]);
  });

  it('fails when every recipient is refused', async () => {
    const {api} = await startServerWithMailSink();

    const job = await runReport(api, {recipients: ['unknown@example.com']});

    expect(job).toMatchObject({
      error: 'recipientsRefused',
      refusedRecipients: ['unknown@example.com'],
    });
  });

  it('fails when the mail server is unreachable', async () => {
    const sink = await startMailSink();
    const server = await startTestServer({
      environment: createMailEnvironment(sink.smtpUrl),
    });
    const {api} = await signInOperator(server);
    await sink.stop();

    const job = await runReport(api);

    expect(job).toMatchObject({
      status: 'failed',
      error: 'mailServerUnreachable',
    });
  });

  it('succeeds on a retry after a temporary refusal', async () => {
    const errors = [createSmtpError(451)];
    const {api, sink} = await startServerWithMailSink({
      onMailFrom: (_address, _session, callback) => callback(errors.shift()),
    });

    const job = await runReport(api);

    expect(job.status).toBe('sent');
    expect(sink.messages).toHaveLength(1);
  });

  it.each([
    [451, 3, 'messageRefused'],
    [554, 1, 'messageRefused'],
    [552, 1, 'fileTooLarge'],
    [530, 1, 'mailLoginRefused'],
  ])(
    'ends reply %i after %i attempts as %s',
    async (responseCode, attemptCount, error) => {
      const onMailFrom = vi.fn((_address, _session, callback) =>
        callback(createSmtpError(responseCode)),
      );
      const {api} = await startServerWithMailSink({onMailFrom});

      const job = await runReport(api);

      expect(job.error).toBe(error);
      expect(onMailFrom).toHaveBeenCalledTimes(attemptCount);
    },
  );

  it('renders later reports while the mail server hangs', async () => {
    const onData = vi.fn();
    const {api} = await startServerWithMailSink({onData});
    await postReportJob(api);
    await expect.poll(() => onData).toHaveBeenCalled();

    const {body: job} = await postReportJob(api);

    await expect
      .poll(async () => (await getReportFile(api, job)).status)
      .toBe(200);
  });

  it('keeps the file when no mail server is configured', async () => {
    const {api} = await signInOperator(await startTestServer());

    const job = await runReport(api);

    expect(job.error).toBe('mailNotConfigured');
    expect((await getReportFile(api, job)).status).toBe(200);
  });

  it('keeps a file over 15 MB and does not mail it', async () => {
    const {server, api, sink} = await startServerWithMailSink();
    await insertDoorEvents(server, 1500, 'x'.repeat(10_000));

    const job = await runReport(api);

    expect(job.error).toBe('fileTooLarge');
    expect(sink.messages).toEqual([]);
    expect((await getReportFile(api, job)).body.length).toBeGreaterThan(
      15_000_000,
    );
  });
});
