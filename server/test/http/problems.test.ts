import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

function postSignIn(body: string | object, contentType = 'application/json') {
  return supertest(server.url).post('/sign-in').type(contentType).send(body);
}

describe('problem responses', () => {
  it('uses the problem media type', async () => {
    const response = await supertest(server.url).get('/unknown');

    expect(response.type).toBe('application/problem+json');
  });

  it('responds 404 to an unknown route', async () => {
    const response = await supertest(server.url).get('/unknown');

    expect(response.body).toMatchObject({status: 404, code: 'NOT_FOUND'});
  });

  it('responds 400 to malformed JSON', async () => {
    const response = await postSignIn('{"username":');

    expect(response.body).toMatchObject({status: 400, code: 'INVALID_REQUEST'});
  });

  it('names the field that holds a NUL character', async () => {
    const response = await postSignIn({username: 'a\0b', password: 'x'});

    expect(response.body).toMatchObject({
      status: 400,
      invalidFields: [{path: 'username'}],
    });
  });

  it('responds 413 to an oversized body', async () => {
    const response = await postSignIn({username: 'a'.repeat(600_000)});

    expect(response.body).toMatchObject({status: 413, code: 'BODY_TOO_LARGE'});
  });

  it('responds 415 to a body that is not JSON', async () => {
    const response = await postSignIn('username=a', 'text/plain');

    expect(response.body).toMatchObject({
      status: 415,
      code: 'UNSUPPORTED_MEDIA_TYPE',
    });
  });
});
