import {describe, expect, it} from 'vitest';
import {createPanelState} from '../../../src/adapters/mqtt/panelState.js';
import {mqttPartitionSchema} from '../../../src/adapters/mqtt/settings.js';
import {
  AVAILABILITY_TOPIC,
  connectToPanel,
  startAdapter,
  STATE_TOPIC,
} from './fixture.js';
import {startTestBroker} from './testBroker.js';

describe('MQTT partition states', () => {
  it.each([
    ['armed_away', 'armed'],
    ['armed_night', 'armed'],
    ['triggered', 'alarm'],
    ['unavailable', 'trouble'],
    ['', 'trouble'],
  ] as const)('reports the payload "%s" as %s', async (payload, state) => {
    const {publishState, states} = await connectToPanel('disarmed');

    await publishState(payload);

    await expect.poll(() => states).toEqual([state]);
  });

  it('keeps the previous state during an entry delay', async () => {
    const {publishState, states} = await connectToPanel('armed');

    await publishState('pending');
    await publishState('triggered');

    await expect.poll(() => states).toEqual(['alarm']);
  });

  it('reports trouble when the panel goes offline', async () => {
    const {publishAvailability, states} = await connectToPanel('disarmed');

    await publishAvailability('offline');

    await expect.poll(() => states).toEqual(['trouble']);
  });

  it('starts in trouble when the broker is down', async () => {
    const broker = await startTestBroker();
    broker.setReachable(false);

    const {states} = await startAdapter(broker);

    expect(states).toEqual(['trouble']);
  });

  it('ignores a retained state of a panel that never announced itself', async () => {
    const broker = await startTestBroker();
    await broker.publishRetained(STATE_TOPIC, 'disarmed');

    const {states} = await startAdapter(broker);

    expect(states).toEqual(['trouble']);
  });

  it('logs refused credentials without the password', async () => {
    const broker = await startTestBroker();
    broker.broker.authenticate = (_client, _username, _password, callback) =>
      callback(null, false);

    const {logLines} = await startAdapter(broker, {
      credentials: {username: 'lintel', password: 'broker-secret'},
    });

    await expect.poll(() => logLines.join()).toContain('Not authorized');
    expect(logLines.join()).not.toContain('broker-secret');
  });
});

describe('an MQTT connection during a delay', () => {
  async function connectDuringDelay(payload: string) {
    const broker = await startTestBroker();
    await broker.publishRetained(AVAILABILITY_TOPIC, 'online');
    await broker.publishRetained(STATE_TOPIC, payload);
    return {broker, ...(await startAdapter(broker))};
  }

  it.each([
    ['pending', 'armed'],
    ['disarming', 'armed'],
    ['arming', 'disarmed'],
  ])('reports "%s" as %s', async (payload, state) => {
    const {states} = await connectDuringDelay(payload);

    expect(states).toEqual([state]);
  });

  it.each(['pending', 'arming'])(
    'transmits Disarm during "%s"',
    async payload => {
      const {broker, requestState} = await connectDuringDelay(payload);

      const confirmation = requestState('disarmed');
      await expect
        .poll(() => broker.clientMessages)
        .toMatchObject([{payload: 'DISARM'}]);
      await broker.publishRetained(STATE_TOPIC, 'disarmed');

      await expect(confirmation).resolves.toMatchObject({state: 'disarmed'});
    },
  );
});

describe('MQTT reconnect', () => {
  it('shows no false "disarmed" when the partition was armed during the outage', async () => {
    const {broker, publishState, waitForState, states} =
      await connectToPanel('disarmed');
    broker.setReachable(false);
    await waitForState('trouble');
    await publishState('armed_away');

    broker.setReachable(true);

    await waitForState('armed');
    expect(states).toEqual(['trouble', 'armed']);
  });

  it('shows no false "disarmed" from the retained state of a panel that went offline', async () => {
    const {broker, publishState, publishAvailability, waitForState, states} =
      await connectToPanel('disarmed');
    broker.setReachable(false);
    await waitForState('trouble');
    await publishAvailability('offline');

    broker.setReachable(true);
    await expect.poll(() => broker.forwardedPayloads).toContain('offline');
    await publishAvailability('online');
    await publishState('armed_away');

    await waitForState('armed');
    expect(states).toEqual(['trouble', 'armed']);
  });
});

describe('panel state', () => {
  it('discards a retained state that arrives before "offline"', () => {
    const panelState = createPanelState();

    panelState.applyState('p1', 'disarmed', true);
    panelState.applyAvailability(false);
    panelState.applyAvailability(true);

    expect(panelState.getReport('p1').state).toBe('trouble');
  });

  it('discards a retained state that a returning panel has overtaken', () => {
    const panelState = createPanelState();
    panelState.applyAvailability(false);
    panelState.applyAvailability(true);

    panelState.applyState('p1', 'disarmed', true);

    expect(panelState.getReport('p1').state).toBe('trouble');
  });

  it('accepts a retained state on a new connection after the panel was offline', () => {
    const panelState = createPanelState();
    panelState.applyAvailability(false);
    panelState.reset();

    panelState.applyAvailability(true);
    panelState.applyState('p1', 'armed_away', true);

    expect(panelState.getReport('p1').state).toBe('armed');
  });

  it('accepts a state that a returning panel publishes before "online"', () => {
    const panelState = createPanelState();
    panelState.applyAvailability(false);

    panelState.applyState('p1', 'armed_away', false);
    panelState.applyAvailability(true);

    expect(panelState.getReport('p1').state).toBe('armed');
  });
});

describe('MQTT settings', () => {
  it.each(['panel/#', 'panel/+/state', ''])(
    'refuses the topic "%s"',
    stateTopic => {
      const result = mqttPartitionSchema.safeParse({
        stateTopic,
        commandTopic: 'panel/set',
      });

      expect(result.success).toBe(false);
    },
  );
});
