import {readFileSync} from 'node:fs';
import type {SMTPServerOptions} from 'smtp-server';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {sendMail, verifyMailServer} from '../../src/mail/transport.js';
import {createCertificate} from '../production/certificate.js';

const PASSWORD = 'p@ss/w:rd#?%';

/** Starts a mail server that requires a login. `smtpUrl` has that login, and `trustingUrl` also trusts its certificate. */
async function startMailServer(options: SMTPServerOptions = {}) {
  const {certificate, environment} = await createCertificate();
  const logins: {isSecure: boolean}[] = [];
  const sink = await startMailSink({
    disabledCommands: [],
    cert: certificate,
    key: readFileSync(environment.TLS_KEY_PATH),
    allowInsecureAuth: true,
    onAuth({username, password}, session, callback) {
      logins.push({isSecure: session.secure});
      callback(password === PASSWORD ? null : new Error('Invalid login'), {
        user: username,
      });
    },
    ...options,
  });
  onTestFinished(sink.stop);
  const smtpUrl = sink.smtpUrl.replace(
    '//',
    `//lintel:${encodeURIComponent(PASSWORD)}@`,
  );
  const trustingUrl = `${smtpUrl}?tls.ca=${encodeURIComponent(certificate)}`;
  return {sink, logins, smtpUrl, trustingUrl};
}

/** 0.0.0.0 reaches the same local port, but is not a loopback address. */
const toNonLoopbackUrl = (smtpUrl: string) =>
  smtpUrl.replace('127.0.0.1', '0.0.0.0');

const sendTestMail = (smtpUrl: string) =>
  sendMail(
    {smtpUrl, senderAddress: 'lintel@example.com'},
    {to: 'ops@example.com', text: 'Test'},
  );

describe('sendMail', () => {
  it('logs in and sends after STARTTLS', async () => {
    const {sink, logins, trustingUrl} = await startMailServer();

    const failure = await sendTestMail(trustingUrl);

    expect(failure).toBeNull();
    expect(logins).toEqual([{isSecure: true}]);
    expect(sink.messages).toHaveLength(1);
  });

  it.each([
    '',
    '?requireTLS=false',
    '?ignoreTLS=true',
    '?opportunisticTLS=true',
  ])(
    'sends no password to a remote server without STARTTLS, with the query "%s"',
    async query => {
      const {logins, smtpUrl} = await startMailServer({
        disabledCommands: ['STARTTLS'],
      });

      const failure = await sendTestMail(toNonLoopbackUrl(smtpUrl) + query);

      expect(failure).toMatchObject({
        cause: 'mailEncryptionUnavailable',
        isTemporary: false,
      });
      expect(logins).toEqual([]);
    },
  );

  it('sends in plaintext on loopback', async () => {
    const {smtpUrl} = await startMailServer({disabledCommands: ['STARTTLS']});

    expect(await sendTestMail(smtpUrl)).toBeNull();
  });

  it.each([
    ['smtp', false],
    ['smtps', true],
  ])('reports an untrusted certificate over %s', async (protocol, secure) => {
    const {logins, smtpUrl} = await startMailServer({secure});

    const failure = await sendTestMail(smtpUrl.replace('smtp', protocol));

    expect(failure).toMatchObject({
      cause: 'mailCertificateInvalid',
      isTemporary: false,
    });
    expect(logins).toEqual([]);
  });

  it('reports a certificate for another host name', async () => {
    const {trustingUrl} = await startMailServer();

    const failure = await sendTestMail(toNonLoopbackUrl(trustingUrl));

    expect(failure).toMatchObject({
      cause: 'mailCertificateInvalid',
      detail: expect.stringContaining('altnames'),
    });
  });

  it('reports smtps to a port without implicit TLS', async () => {
    const {smtpUrl} = await startMailServer();

    const failure = await sendTestMail(smtpUrl.replace('smtp', 'smtps'));

    expect(failure?.cause).toBe('mailEncryptionUnavailable');
  });
});

describe('verifyMailServer', () => {
  it('logs in and sends nothing', async () => {
    const {sink, logins, trustingUrl} = await startMailServer();

    expect(await verifyMailServer(trustingUrl)).toBeNull();
    expect(logins).toHaveLength(1);
    expect(sink.messages).toEqual([]);
  });

  it('reports a wrong password', async () => {
    const {trustingUrl} = await startMailServer();

    const failure = await verifyMailServer(
      trustingUrl.replace('lintel:', 'lintel:x'),
    );

    expect(failure?.cause).toBe('mailLoginRefused');
  });
});
