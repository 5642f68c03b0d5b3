import {z} from 'zod';
import {createEndpointUrlSchema} from '../adapters/endpoint.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import type {Webhook} from '../installation/webhook.js';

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

/** Keyed by the suffix of the variable's name. */
const variablesSchema = z.object({
  URL: urlSchema,
  SECRET: secretSchema,
  TOKEN: bearerTokenSchema.optional(),
});

export const webhookEntrySchema = z.strictObject({
  id: equipmentIdSchema,
  name: createTextSchema(1, 60),
  url: urlSchema.optional(),
});

export function getVariablePrefix(webhookId: string): string {
  return `WEBHOOK_${webhookId.toUpperCase().replaceAll('-', '_')}`;
}

/**
 * Completes each entry with its variables. The URL comes from the environment when the entry has none,
 * because a chat's URL is a secret. An entry with an invalid variable yields `errors` and no webhook.
 */
export function readWebhooks(
  entries: z.infer<typeof webhookEntrySchema>[],
  environment: NodeJS.ProcessEnv,
) {
  const webhooks: Webhook[] = [];
  const errors: {id: string; detail: string}[] = [];
  for (const {id, name, url} of entries) {
    const prefix = getVariablePrefix(id);
    const {data, error} = variablesSchema.safeParse({
      URL: url ?? environment[`${prefix}_URL`],
      SECRET: environment[`${prefix}_SECRET`],
      TOKEN: environment[`${prefix}_TOKEN`],
    });
    if (data) {
      const {URL, SECRET, TOKEN} = data;
      webhooks.push({id, name, url: URL, secret: SECRET, bearerToken: TOKEN});
    }
    for (const {path, message} of error?.issues ?? []) {
      errors.push({id, detail: `${prefix}_${path.join()}: ${message}`});
    }
  }
  return {webhooks, errors};
}
