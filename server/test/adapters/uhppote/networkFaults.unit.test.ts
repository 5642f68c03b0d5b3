import {describe, expect, it} from 'vitest';
import {createFutureDeadline} from '../../support/recordedAdapter.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import {
  openLoopbackSocket,
  startFakeController,
} from '../../support/uhppote/fakeController.js';
import {ALWAYS} from '../../support/uhppote/testSiteFile.js';
import {interceptFunction, UNCONFIRMED} from './commandFixtures.js';

describe('an unreliable network', () => {
  it('never repeats open-door when its reply is lost', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'openDoor', request => request.execute());

    const command = adapter.pulseRelay('front', createFutureDeadline());

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
    expect(controller.listRequests('openDoor')).toHaveLength(1);
  });

  it('repeats a lost mode change', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'setDoorControl', () =>
      controller.setInterceptor(),
    );

    const status = await adapter.setMode('front', 'open');

    expect(status.mode).toBe('open');
  });

  it('does not repeat a mode change after its deadline', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'setDoorControl');
    const deadline = {
      hasPassed: () => controller.listRequests('setDoorControl').length > 0,
    };

    const command = adapter.setMode('front', 'open', {deadline});

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
    expect(controller.listRequests('setDoorControl')).toHaveLength(1);
  });

  it('does not take a late reply for the answer to a later request', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    let sendLateReply: (() => void) | undefined;
    interceptFunction(controller, 'openDoor', request => {
      const reply = request.execute();
      sendLateReply?.();
      sendLateReply = () => request.sendReply(reply);
    });
    await adapter.pulseRelay('front', createFutureDeadline()).catch(() => {});

    const command = adapter.pulseRelay('front', createFutureDeadline());

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });

  it('ignores a reply from another source', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    const foreignSocket = await openLoopbackSocket();
    interceptFunction(controller, 'openDoor', request =>
      foreignSocket.send(
        request.execute(),
        request.senderPort,
        controller.connection.address,
      ),
    );

    const command = adapter.pulseRelay('front', createFutureDeadline());

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });

  it('works through truncated and duplicated replies', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    controller.setInterceptor(({execute, sendReply}) => {
      const reply = execute();
      [reply.subarray(0, 9), reply, reply].forEach(sendReply);
      return true;
    });
    await adapter.setMode('front', 'open');

    const status = await adapter.setMode('front', 'controlled');

    expect(status).toMatchObject({mode: 'controlled', isRelayActive: false});
  });

  it('rejects a pending command when the adapter stops', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'setDoorControl', () => void adapter.stop());

    const command = adapter.setMode('front', 'open');

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });
});

describe('isolation', () => {
  it('completes a command while another controller is still timing out', async () => {
    const deadController = await startFakeController(423100002);
    deadController.setOnline(false);
    const {adapter, listener} = await startUhppoteFixture(
      (_controller, siteFile) => {
        siteFile.uhppote = {requestTimeoutMs: 3000};
        siteFile.controllers.unshift({
          id: 'dead',
          name: 'Dead',
          ...deadController.connection,
        });
      },
    );

    await adapter.setMode('front', 'open');

    expect(listener.onConnectionChange).not.toHaveBeenCalledWith('dead', false);
  });

  it('sends a controller one request at a time', async () => {
    const {adapter, controller, writeCredential} = await startUhppoteFixture();
    const unansweredPorts = new Set<number>();
    const concurrentCounts = new Set<number>();
    controller.setInterceptor(({execute, sendReply, senderPort}) => {
      concurrentCounts.add(unansweredPorts.add(senderPort).size);
      setImmediate(() => {
        unansweredPorts.delete(senderPort);
        sendReply(execute());
      });
      return true;
    });

    await Promise.all([
      writeCredential('1001', [ALWAYS]),
      adapter.setMode('front', 'open'),
      adapter.setMode('vault', 'open'),
    ]);

    await expect.poll(() => unansweredPorts.size).toBe(0);
    expect([...concurrentCounts]).toEqual([1]);
  });

  it('sends a door command ahead of a card upload', async () => {
    const {adapter, controller, writeCredential} = await startUhppoteFixture();
    const uploads = Array.from({length: 100}, (_value, index) =>
      writeCredential(String(1000 + index), [ALWAYS]),
    );

    await adapter.setMode('front', 'open');

    expect(controller.listCardNumbers().length).toBeLessThanOrEqual(2);
    await Promise.all(uploads);
  });
});
