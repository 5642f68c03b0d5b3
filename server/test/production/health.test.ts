import supertest from 'supertest';
import {describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/databaseAdministration.js';
import {createApp} from '../../src/api/app.js';
import {createPool} from '../../src/db/pool.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

describe('GET /health', () => {
  it('succeeds while the database responds', async () => {
    const response = await supertest(server.url).get('/health');

    expect(response).toMatchObject({status: 200, body: {status: 'ok'}});
  });

  it('fails when the database is gone', async () => {
    const databaseUrl = await createEmptyDatabase();
    const database = createPool(databaseUrl, server.context.logger);
    onTestFinished(() => database.end());
    const app = createApp({...server.context, database});
    await dropDatabase(databaseUrl);

    const response = await supertest(app).get('/health');

    expect(response).toMatchObject({
      status: 503,
      body: {code: 'DATABASE_UNAVAILABLE'},
    });
  });
});

describe('an idle connection', () => {
  it("stays open longer than a client's 300 s", async () => {
    const response = await supertest(server.url)
      .get('/health')
      .set('Connection', 'keep-alive');

    expect(response.headers['keep-alive']).toBe('timeout=310');
  });
});
