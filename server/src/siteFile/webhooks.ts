import {z} from 'zod';
import {createEndpointUrlSchema} from '../adapters/endpoint.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import type {Webhook} from '../installation/webhook.js';
import {StartupError} from '../runtime/startupError.js';

const urlSchema = createEndpointUrlSchema(/^https?$/);

/** 32 characters of base64 are the 24 bytes that Standard Webhooks requires. */
const secretSchema = z
  .string()
  .regex(
    /^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/,
    'Expected "whsec_" and at least 24 bytes in base64',
  );

const bearerTokenSchema = z
  .string()
  .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces');

export const webhookEntrySchema = z.strictObject({
  id: equipmentIdSchema,
  name: createTextSchema(1, 60),
  url: urlSchema.optional(),
});

export function getVariablePrefix(webhookId: string): string {
  return `WEBHOOK_${webhookId.toUpperCase().replaceAll('-', '_')}`;
}

/** Completes each entry with its variables. The URL comes from the environment when the entry has none, because a chat's URL is a secret. */
export function readWebhooks(
  entries: z.infer<typeof webhookEntrySchema>[],
  environment: NodeJS.ProcessEnv,
): Webhook[] {
  return entries.map(({id, name, url}) => {
    function readVariable<Value>(suffix: string, schema: z.ZodType<Value>) {
      const variableName = `${getVariablePrefix(id)}_${suffix}`;
      const result = schema.safeParse(environment[variableName]);
      if (!result.success) {
        throw new StartupError(
          `Invalid configuration. ${variableName}: ${result.error.issues[0]?.message}`,
        );
      }
      return result.data;
    }
    return {
      id,
      name,
      url: url ?? readVariable('URL', urlSchema),
      secret: readVariable('SECRET', secretSchema),
      bearerToken: readVariable('TOKEN', bearerTokenSchema.optional()),
    };
  });
}
