import {createHash, createHmac} from 'node:crypto';
import type {Request} from 'express';
import {z} from 'zod';
import type {Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import {findStoredWrite} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(16)
    .max(255)
    .optional()
    .describe(
      'A random value, such as a UUID. For 24 hours, a repeated request returns the first result and changes nothing.',
    ),
});

/** Runs `handleRequest` unless a request with the same operator, method, path and `key` has committed. */
export async function handleRequestOnce(
  database: Queryable,
  {actor, request, key}: {actor: Actor; request: Request; key: string},
  handleRequest: (actor: Actor) => unknown,
): Promise<unknown> {
  const keyHash = createHash('sha256')
    .update(
      JSON.stringify([actor.operatorId, request.method, request.path, key]),
    )
    .digest();
  const requestHash = hashRequest(request, key);

  let storedWrite = await findStoredWrite(database, keyHash);
  if (!storedWrite) {
    try {
      return await handleRequest({
        ...actor,
        idempotency: {keyHash, requestHash},
      });
    } catch (error) {
      // The first request may have committed since the lookup, and caused this failure.
      storedWrite = await findStoredWrite(database, keyHash).catch(
        () => undefined,
      );
      if (!storedWrite) {
        throw error;
      }
    }
  }
  if (!storedWrite.requestHash.equals(requestHash)) {
    throw new ProblemError(
      'IDEMPOTENCY_KEY_REUSED',
      'A request with this Idempotency-Key and another body or query has been carried out',
      {earlierResult: storedWrite.result},
    );
  }
  return storedWrite.result;
}

/** Keyed with `key`, which is not stored, so that a database dump does not allow guessing a PIN in the body. */
function hashRequest({query, body}: Request, key: string): Buffer {
  return createHmac('sha256', key)
    .update(JSON.stringify(query))
    .update(Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null))
    .digest();
}
