import {describe, expect, it} from 'vitest';
import {MAX_COMMENT_COUNT} from '../../src/events/schemas.js';
import {renderReport, startServerWithMailSink} from '../reports/support.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, type TestServer} from '../support/testServer.js';

const sharedServer = shareTestServer();

async function createAcknowledgedAlarm(server: TestServer = sharedServer) {
  const {id} = await storeEvent(server, {
    time: new Date('2020-01-02T12:00:00Z'),
  });
  const {api} = await signInOperator(server, undefined, 'Night desk');
  const {body: alarm} = await api
    .post(`/events/${id}/acknowledgement`)
    .send({comment: 'Wind'});
  const postComment = (comment: string) =>
    api.post(`/events/${id}/comments`).send({comment});
  return {api, alarm, postComment};
}

describe('POST /events/{id}/comments', () => {
  it('appends to the acknowledgement, and reaches catch-up', async () => {
    const {api, alarm, postComment} = await createAcknowledgedAlarm();

    await postComment(' Latch is loose ');
    await postComment('Reported');

    const {body} = await api
      .get('/events/changes')
      .query({afterSequence: alarm.changeSequence});
    expect(body.items).toMatchObject([
      {
        ackComment: 'Wind',
        comments: [
          {operatorName: 'Night desk', comment: 'Latch is loose'},
          {comment: 'Reported'},
        ],
      },
    ]);
  });

  it('writes an audit entry', async () => {
    const {api, alarm, postComment} = await createAcknowledgedAlarm();

    await postComment('Reported');

    const {body} = await api
      .get('/audit-entries')
      .query({area: 'events', targetId: alarm.id});
    expect(body.items[0]).toMatchObject({
      action: 'commentOnAlarm',
      after: {comment: 'Reported'},
    });
  });

  it('refuses an alarm that is not acknowledged', async () => {
    const {id} = await storeEvent(sharedServer);
    const {api} = await signInOperator(sharedServer);

    const response = await api
      .post(`/events/${id}/comments`)
      .send({comment: 'Wind'});

    expect(response.body.code).toBe('ALARM_NOT_ACKNOWLEDGED');
  });

  it('refuses a comment past the limit', async () => {
    const {postComment} = await createAcknowledgedAlarm();
    for (let index = 0; index < MAX_COMMENT_COUNT; index++) {
      await postComment('Checked').expect(200);
    }

    const response = await postComment('Checked');

    expect(response.body.code).toBe('TOO_MANY_COMMENTS');
  });

  it('appears in the alarm history report', async () => {
    const {server} = await startServerWithMailSink();
    const {api, postComment} = await createAcknowledgedAlarm(server);
    await postComment('Reported');

    const report = await renderReport(api, {
      type: 'alarmHistory',
      from: '2020-01-01',
      to: '2020-01-03',
    });

    expect(String(report)).toContain('Wind; Night desk: Reported');
  });
});
