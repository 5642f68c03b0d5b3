import {gzipSync} from 'node:zlib';
import type {Request, Response} from 'express';
import {LRUCache} from 'lru-cache';

const MAX_BYTE_COUNT = 16 * 2 ** 20;

/**
 * Serializes and compresses a large result once per `key`. A list of 1,000 doors takes
 * about 7 ms to build and send, and every console requests it when they reconnect together.
 */
export function createJsonCache() {
  const bodiesByKey = new LRUCache<string, {json: Buffer; gzip: Buffer}>({
    maxSize: MAX_BYTE_COUNT,
    sizeCalculation: ({json, gzip}) => json.length + gzip.length,
  });

  return async function sendCachedJson(
    request: Request,
    response: Response,
    key: string,
    getResult: () => unknown,
  ): Promise<void> {
    let bodies = bodiesByKey.get(key);
    if (!bodies) {
      const json = Buffer.from(JSON.stringify(await getResult()));
      bodies = {json, gzip: gzipSync(json, {level: 1})};
      bodiesByKey.set(key, bodies);
    }
    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(bodies.gzip);
    } else {
      response.send(bodies.json);
    }
  };
}
