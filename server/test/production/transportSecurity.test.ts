import {createServer} from 'node:http';
import supertest from 'supertest';
import {describe, expect, it, onTestFinished} from 'vitest';
import {createApp} from '../../src/api/app.js';
import {createSignInLimiter} from '../../src/auth/rateLimiter.js';
import {closeHttpServer, listenOnPort} from '../../src/http/listener.js';
import {loadTransportSecurity} from '../../src/http/transportSecurity.js';
import {shareTestServer} from '../support/testServer.js';
import {createCertificate} from './certificate.js';

describe('loadTransportSecurity', () => {
  it.each([
    [{}, 'Set both TLS_CERTIFICATE_PATH and TLS_KEY_PATH'],
    [{TLS_KEY_PATH: 'key.pem', TRUSTED_PROXIES: '127.0.0.1'}, 'Set both'],
    [
      {TLS_CERTIFICATE_PATH: 'missing.pem', TLS_KEY_PATH: 'missing.pem'},
      'ENOENT',
    ],
    [{TRUSTED_PROXIES: 'true'}, 'Expected an IP address'],
    [{TRUSTED_PROXIES: ''}, 'Expected an IP address'],
    [{TRUSTED_PROXIES: '0.0.0.0/0'}, 'every client'],
  ])('refuses %j', (environment, expectedMessage) => {
    expect(() => loadTransportSecurity(environment)).toThrow(expectedMessage);
  });

  it("refuses another certificate's key", async () => {
    const {TLS_CERTIFICATE_PATH} = (await createCertificate()).environment;
    const {TLS_KEY_PATH} = (await createCertificate()).environment;

    expect(() =>
      loadTransportSecurity({TLS_CERTIFICATE_PATH, TLS_KEY_PATH}),
    ).toThrow('mismatch');
  });
});

describe('the sign-in rate limit', () => {
  const server = shareTestServer();

  /** Sends one failing sign-in from loopback for each X-Forwarded-For value. */
  async function listStatuses(proxyList: string, forwardedAddresses: string[]) {
    const {trustedProxies} = loadTransportSecurity({
      TRUSTED_PROXIES: proxyList,
    });
    const context = {...server.context, signInLimiter: createSignInLimiter(1)};
    const httpServer = createServer(createApp(context, trustedProxies));
    await listenOnPort(httpServer, '127.0.0.1', 0);
    onTestFinished(() => closeHttpServer(httpServer));
    const statuses: number[] = [];
    for (const address of forwardedAddresses) {
      const {status} = await supertest(httpServer)
        .post('/sign-in')
        .set('X-Forwarded-For', address)
        .send({username: 'nobody', password: 'wrong'});
      statuses.push(status);
    }
    return statuses;
  }

  it('counts each client behind a declared proxy apart', async () => {
    const statuses = await listStatuses('::1, 127.0.0.0/8', [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.1',
    ]);

    expect(statuses).toEqual([401, 401, 429]);
  });

  it('ignores addresses that a client put before its own', async () => {
    const statuses = await listStatuses('127.0.0.1', [
      '192.0.2.8, 192.0.2.1',
      '192.0.2.9, 192.0.2.1',
    ]);

    expect(statuses).toEqual([401, 429]);
  });

  it('ignores the header from any other sender', async () => {
    const statuses = await listStatuses('192.0.2.100', [
      '192.0.2.1',
      '192.0.2.2',
    ]);

    expect(statuses).toEqual([401, 429]);
  });
});
