import {describe, expect, it, vi} from 'vitest';
import {COMMAND_TOPIC, connectToPanel} from './fixture.js';

describe('MQTT commands', () => {
  it('resolves when the panel reports the requested state', async () => {
    const panel = await connectToPanel('disarmed');

    const request = panel.requestState('armed');
    await panel.waitForCommands('ARM_AWAY');
    await panel.publishState('armed_away');

    await expect(request).resolves.toEqual({partitionId: 'p1', state: 'armed'});
  });

  it('publishes with QoS 0 and without the retain flag', async () => {
    const panel = await connectToPanel('disarmed');

    await panel.requestState('disarmed');

    await expect
      .poll(() => panel.broker.clientMessages)
      .toEqual([
        {topic: COMMAND_TOPIC, payload: 'DISARM', qos: 0, retain: false},
      ]);
  });

  it('publishes the configured payload', async () => {
    const panel = await connectToPanel('armed', {
      settings: {armPayload: 'arm'},
    });

    await panel.requestState('armed');

    await expect.poll(panel.listCommands).toEqual(['arm']);
  });

  it.each([
    ['disarmed', 'armed', 'ARM_AWAY', 'arming'],
    ['armed', 'disarmed', 'DISARM', 'disarming'],
    ['armed', 'disarmed', 'DISARM', 'pending'],
  ] as const)(
    'from %s to %s, does not confirm %s by "%s"',
    async (initialState, state, command, payload) => {
      const panel = await connectToPanel(initialState);
      const onSettled = vi.fn();
      panel.requestState(state).then(onSettled, onSettled);
      await panel.waitForCommands(command);

      await panel.publishState(payload);
      await panel.publishState('triggered');
      await panel.waitForState('alarm');

      expect(onSettled).not.toHaveBeenCalled();
    },
  );

  it('fails an arm that a disarm cancels during the exit delay', async () => {
    const panel = await connectToPanel('disarmed');
    const armResult = panel
      .requestState('armed')
      .catch((error: unknown) => error);
    await panel.waitForCommands('ARM_AWAY');
    await panel.publishState('arming');

    const disarmRequest = panel.requestState('disarmed');
    await panel.waitForCommands('ARM_AWAY', 'DISARM');
    await panel.publishState('disarmed');

    expect(await armResult).toMatchObject({failure: 'unconfirmed'});
    await expect(disarmRequest).resolves.toMatchObject({state: 'disarmed'});
  });

  it('fails as unconfirmed when the connection drops after the publish', async () => {
    const panel = await connectToPanel('armed');
    const request = panel.requestState('disarmed');
    await panel.waitForCommands('DISARM');

    panel.broker.setReachable(false);

    await expect(request).rejects.toMatchObject({failure: 'unconfirmed'});
  });

  it('refuses a command while the panel is offline', async () => {
    const panel = await connectToPanel('armed');
    await panel.publishAvailability('offline');
    await panel.waitForState('trouble');

    const request = panel.requestState('disarmed');

    await expect(request).rejects.toMatchObject({failure: 'offline'});
  });
});

// Each test ends with an arm command. Messages keep their order, so a stored disarm would arrive before it.
describe('a refused MQTT disarm', () => {
  it('is never delivered when the broker was down', async () => {
    const panel = await connectToPanel('armed');
    panel.broker.setReachable(false);
    await panel.waitForState('trouble');

    await expect(panel.requestState('disarmed')).rejects.toMatchObject({
      failure: 'offline',
    });
    panel.broker.setReachable(true);
    await panel.waitForState('armed');
    await panel.requestState('armed');

    await expect.poll(panel.listCommands).toEqual(['ARM_AWAY']);
  });

  it('is never delivered when the link was silent but still open', async () => {
    const panel = await connectToPanel('armed');
    const resumeResponses = panel.broker.suspendResponses();

    await expect(panel.requestState('disarmed')).rejects.toMatchObject({
      failure: 'offline',
    });
    resumeResponses();
    await panel.requestState('armed');

    await expect.poll(panel.listCommands).toEqual(['ARM_AWAY']);
  });

  it('is never delivered when its deadline had passed', async () => {
    const panel = await connectToPanel('armed');

    await expect(
      panel.requestState('disarmed', new Date(0)),
    ).rejects.toMatchObject({failure: 'deadlineExceeded'});
    await panel.requestState('armed');

    await expect.poll(panel.listCommands).toEqual(['ARM_AWAY']);
  });
});
