import express from 'express';
import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {createJsonCache} from '../../src/http/jsonCache.js';

/** Each built result has the number of builds so far. */
function createClient() {
  const sendCachedJson = createJsonCache();
  let buildCount = 0;
  return supertest(
    express().get('/:key', (request, response) =>
      sendCachedJson(request, response, request.params.key, () => ({
        buildCount: ++buildCount,
      })),
    ),
  );
}

describe('JSON cache', () => {
  it.each([
    ['reuses the result of an equal key', '/a', 1],
    ['builds the result of another key', '/b', 2],
  ])('%s', async (_, path, buildCount) => {
    const client = createClient();
    await client.get('/a');

    expect((await client.get(path)).body).toEqual({buildCount});
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'answers a client that accepts %s',
    async (acceptedEncoding, expectedEncoding) => {
      const response = await createClient()
        .get('/a')
        .set('Accept-Encoding', acceptedEncoding);

      expect(response.headers['content-encoding']).toBe(expectedEncoding);
      expect(response.body).toEqual({buildCount: 1});
    },
  );
});
