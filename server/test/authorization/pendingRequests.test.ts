import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {describe, expect, it, vi} from 'vitest';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

/** Sends the headers of POST /operators. The returned function sends the body and resolves with the status. */
async function startOperatorCreation({id, token}: SignedInOperator) {
  const spy = vi.spyOn(server.context.sessions, 'authenticateToken');
  const request = createRequest(`${server.url}/operators`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
  });
  request.flushHeaders();
  await vi.waitFor(() => expect(spy).toHaveResolved(), {timeout: 10_000});
  spy.mockRestore();

  return async function sendBody() {
    request.end(
      JSON.stringify({
        username: `created-by-${id}`,
        displayName: 'Sam Marino',
        roles: ['administrator'],
        siteIds: null,
      }),
    );
    const [response] = await once(request, 'response');
    response.resume();
    return response.statusCode;
  };
}

describe('a request whose body arrives late', () => {
  it('succeeds while the rights are unchanged', async () => {
    const sendBody = await startOperatorCreation(await signInOperator(server));

    expect(await sendBody()).toBe(201);
  });

  it('is refused when its operator was disabled meanwhile', async () => {
    const {api} = await signInOperator(server);
    const sender = await signInOperator(server);
    const sendBody = await startOperatorCreation(sender);

    await api
      .put(`/operators/${sender.id}/state`)
      .send({isDisabled: true})
      .expect(200);

    expect(await sendBody()).toBe(401);
  });

  it('is refused when its operator lost a site meanwhile', async () => {
    const {api} = await signInOperator(server);
    const sender = await signInOperator(server);
    const {username, displayName, roles, revision} = sender;
    const sendBody = await startOperatorCreation(sender);

    await api
      .put(`/operators/${sender.id}`)
      .send({username, displayName, roles, revision, siteIds: ['warehouse']})
      .expect(200);

    expect(await sendBody()).toBe(403);
  });
});
