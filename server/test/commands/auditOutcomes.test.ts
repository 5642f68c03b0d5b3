import {describe, expect, it, onTestFinished} from 'vitest';
import type {AuditEntry} from '../../src/audit/schemas.js';
import {advanceClock} from '../support/clock.js';
import {connectConsole, createCommand} from '../support/equipment.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

async function connectAuditor() {
  const client = await connectConsole(server);
  const listSnapshots = async (targetId: string) =>
    (
      await client.listItems<AuditEntry>(`/audit-entries?targetId=${targetId}`)
    ).map(entry => entry.after);
  return {...client, listSnapshots};
}

async function sendWithheldUnlock(doorId: string) {
  const client = await connectAuditor();
  server.simulator.setConfirmationEnabled(false);
  onTestFinished(() => server.simulator.setConfirmationEnabled(true));
  await client.sendCommand({action: 'unlock', targetIds: [doorId]});
  await expect.poll(server.simulator.countPendingRequests).toBeGreaterThan(0);
  return client;
}

describe("a command's audit entry", () => {
  it('shows the outcome of each target', async () => {
    const {listSnapshots, sendCommand} = await connectAuditor();
    await server.simulator.setDoorState('d17', 'offline');

    await sendCommand({action: 'unlock', targetIds: ['d17', 'd18']});

    await expect
      .poll(() => Promise.all(['d17', 'd18'].map(listSnapshots)))
      .toEqual([
        [{command: 'unlock', outcome: 'rejected', outcomeReason: 'offline'}],
        [{command: 'unlock', outcome: 'confirmed'}],
      ]);
  });

  it('is unconfirmed while the equipment has not answered', async () => {
    const {listSnapshots} = await sendWithheldUnlock('d2');

    expect(await listSnapshots('d2')).toMatchObject([{outcome: 'unconfirmed'}]);
  });

  it('shows an opening that was undone', async () => {
    const {listSnapshots} = await sendWithheldUnlock('d4');
    advanceClock(35_000);

    server.simulator.setConfirmationEnabled(true);

    await expect
      .poll(() => listSnapshots('d4'))
      .toMatchObject([
        {outcome: 'reverted', outcomeReason: 'deadlineExceeded'},
      ]);
  });

  it('cannot lose its outcome', async () => {
    const deletion = server.context.database.query(
      'DELETE FROM audit_outcomes',
    );

    await expect(deletion).rejects.toThrow('append-only');
  });
});

describe('a refused attempt', () => {
  it.each([
    ['notPermitted', ['doors.view'], {targetIds: ['d6']}],
    [
      'deadlineExceeded',
      ['doors.control'],
      {targetIds: ['d7'], sentAt: '2020-01-01T00:00:00Z'},
    ],
    ['notFound', ['doors.control'], {targetIds: ['d8', 'unknown']}],
  ] as const)(
    'is recorded as %s',
    async (outcomeReason, permissions, fields) => {
      const {api} = await connectConsole(server, [...permissions]);
      const targetIds = [...fields.targetIds];

      await api
        .post('/commands')
        .send(createCommand({...fields, action: 'unlock', targetIds}));

      const {listSnapshots} = await connectAuditor();
      expect(await listSnapshots(fields.targetIds[0])).toMatchObject([
        {outcome: 'rejected', outcomeReason},
      ]);
    },
  );

  it('is recorded during a lockdown', async () => {
    const auditor = await connectAuditor();
    await auditor.api
      .post('/lockdowns')
      .send({siteId: 'warehouse'})
      .expect(201);
    const {api} = await connectConsole(server, ['doors.control']);

    await api
      .post('/commands')
      .send(createCommand({action: 'unlock', targetIds: ['d19']}));

    expect(await auditor.listSnapshots('d19')).toMatchObject([
      {outcome: 'rejected', outcomeReason: 'lockdown'},
    ]);
  });
});
