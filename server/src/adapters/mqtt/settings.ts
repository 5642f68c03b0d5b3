import {z} from 'zod';
import {createEndpointUrlSchema} from '../endpoint.js';

const topicSchema = z
  .string()
  .regex(/^[^+#\0]{1,500}$/, 'Expected an MQTT topic without wildcards');

const payloadSchema = z.string().min(1);

/** The default payloads are those of Home Assistant's alarm panel convention. */
export const mqttSettingsSchema = z.strictObject({
  brokerUrl: createEndpointUrlSchema(/^mqtts?$/),
  availabilityTopic: topicSchema,
  /** Any other payload on `availabilityTopic` means offline. */
  onlinePayload: payloadSchema.default('online'),
  armPayload: payloadSchema.default('ARM_AWAY'),
  disarmPayload: payloadSchema.default('DISARM'),
});

export const mqttPartitionSchema = z.strictObject({
  stateTopic: topicSchema,
  commandTopic: topicSchema,
});

export type MqttSettings = z.infer<typeof mqttSettingsSchema>;
export type MqttPartition = z.infer<typeof mqttPartitionSchema> & {id: string};
