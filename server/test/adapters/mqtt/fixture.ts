import {expect, onTestFinished} from 'vitest';
import type {EndpointCredentials} from '../../../src/adapters/endpoint.js';
import type {PartitionState} from '../../../src/adapters/intrusion.js';
import {createMqttAdapter} from '../../../src/adapters/mqtt/adapter.js';
import {
  mqttSettingsSchema,
  type MqttSettings,
} from '../../../src/adapters/mqtt/settings.js';
import {createDeadline} from '../../../src/concurrency/deadline.js';
import {createLogger} from '../../../src/runtime/logger.js';
import {startTestBroker, type TestBroker} from './testBroker.js';

export const AVAILABILITY_TOPIC = 'panel/availability';
export const STATE_TOPIC = 'panel/offices/state';
export const COMMAND_TOPIC = 'panel/offices/set';

type AdapterOptions = {
  settings?: Partial<MqttSettings>;
  credentials?: EndpointCredentials;
};

export async function startAdapter(
  broker: TestBroker,
  options: AdapterOptions = {},
) {
  const states: PartitionState[] = [];
  const logLines: string[] = [];
  const adapter = createMqttAdapter({
    settings: mqttSettingsSchema.parse({
      brokerUrl: broker.url,
      availabilityTopic: AVAILABILITY_TOPIC,
      ...options.settings,
    }),
    partitions: [
      {id: 'p1', stateTopic: STATE_TOPIC, commandTopic: COMMAND_TOPIC},
    ],
    credentials: options.credentials,
    logger: createLogger('info', {write: line => logLines.push(line)}),
  });
  await adapter.start({onStatus: status => states.push(status.state)});
  onTestFinished(adapter.stop);

  return {
    adapter,
    /** Every state that the adapter has reported, oldest first. */
    states,
    logLines,
    waitForState: (state: PartitionState) =>
      expect.poll(() => states.at(-1)).toBe(state),
    requestState: (
      state: 'armed' | 'disarmed',
      deadline = new Date(Date.now() + 60_000),
    ) => adapter.setPartitionState('p1', state, createDeadline(deadline)),
  };
}

/** Connects an adapter to a panel that is online and in `initialState`. */
export async function connectToPanel(
  initialState: 'armed' | 'disarmed',
  options?: AdapterOptions,
) {
  const broker = await startTestBroker();
  const publishState = (payload: string) =>
    broker.publishRetained(STATE_TOPIC, payload);
  const publishAvailability = (payload: string) =>
    broker.publishRetained(AVAILABILITY_TOPIC, payload);
  await publishAvailability('online');
  await publishState(initialState === 'armed' ? 'armed_away' : 'disarmed');
  const fixture = await startAdapter(broker, options);
  await fixture.waitForState(initialState);
  fixture.states.length = 0;

  const listCommands = () =>
    broker.clientMessages.map(message => message.payload);
  return {
    ...fixture,
    broker,
    publishState,
    publishAvailability,
    listCommands,
    waitForCommands: (...payloads: string[]) =>
      expect.poll(listCommands).toEqual(payloads),
  };
}
