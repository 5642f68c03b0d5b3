import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {routes} from '../../src/api/routes/index.js';
import {createSession} from '../../src/auth/sessionService.js';
import {KEY_HEADER, WRITE_SETUPS} from '../api/writeSetups.js';
import {signInOperator} from '../support/operators.js';
import {setServerReadOnly} from '../support/readOnlyDatabase.js';
import {shareTestServer} from '../support/testServer.js';

const PATH_PATTERN =
  /^\/(alarm-|alert-|calendar-|floor-plans|report-schedules|roll-calls)/;

const server = shareTestServer();

describe('a write that is refused by a read-only database and then by an ended session', () => {
  it.each(
    routes.filter(route => route.isIdempotent && PATH_PATTERN.test(route.path)),
  )(
    'succeeds with the same key after a new sign-in: $operationId',
    async ({operationId, status}) => {
      const {database, config} = server.context;
      const operator = await signInOperator(server);
      const buildRequest = await WRITE_SETUPS[operationId]?.(
        operator.api,
        server,
      );
      const key = randomUUID();
      const sendWrite = async () => buildRequest?.().set(KEY_HEADER, key);

      await setServerReadOnly(server, true);
      const readOnlyResponse = await sendWrite();
      await setServerReadOnly(server, false);
      await operator.api.post('/sign-out').expect(204);
      const signedOutResponse = await sendWrite();
      const {token} = await createSession(
        database,
        operator,
        config.sessionLifetimeMs,
      );
      operator.api.auth(token, {type: 'bearer'});
      const finalResponse = await sendWrite();

      expect(readOnlyResponse?.body.code).toBe('DATABASE_NOT_WRITABLE');
      expect(signedOutResponse?.status).toBe(401);
      expect(finalResponse?.status).toBe(status);
    },
  );
});
