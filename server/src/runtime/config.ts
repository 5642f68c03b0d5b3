import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {StartupError} from './startupError.js';

/** Keeps the year of a session's end within four digits. */
const MAX_SESSION_LIFETIME_MINUTES = 1e9;

/** Refuses an empty value, which Number() would read as 0. */
function createNumberVariableSchema(rangeSchema: z.ZodNumber) {
  return z.string().trim().min(1).transform(Number).pipe(rangeSchema);
}

export const portVariableSchema = createNumberVariableSchema(
  z.int().min(0).max(65535),
);

const ESCAPING_HINT =
  'Percent-encode special characters in the password, such as / ? # and %';

// An unescaped "/", "?" or "#" ends the host early, so a part of the password would be used as the address.
const smtpUrlSchema = z
  .url({
    protocol: /^smtps?$/,
    abort: true,
    error: `Expected an smtp:// or smtps:// URL. ${ESCAPING_HINT}`,
  })
  .refine(url => {
    const {pathname, search, hash} = new URL(url);
    return !`${pathname}${search}${hash}`.includes('@');
  }, ESCAPING_HINT);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: `Expected a postgres:// URL. ${ESCAPING_HINT}`,
  }),
  // Node listens on every interface when the host is empty.
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portVariableSchema.default(8080),
  STANDBY: z.enum(['true', 'false']).default('false'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  PIN_ENCRYPTION_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'Expected 64 hexadecimal digits'),
  SESSION_LIFETIME_MINUTES: createNumberVariableSchema(
    z.number().positive().max(MAX_SESSION_LIFETIME_MINUTES),
  ).default(12 * 60),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: z.email().optional(),
  MAIL_RETRY_DELAY_SECONDS: createNumberVariableSchema(z.int().min(0)).default(
    30,
  ),
  EVENT_RETENTION_DAYS: createNumberVariableSchema(
    z.int().min(1).max(36_500),
  ).optional(),
  LICENSE_SEAT_COUNT: createNumberVariableSchema(z.int().positive()).optional(),
  SIGN_IN_FAILURES_PER_MINUTE: createNumberVariableSchema(
    z.int().positive(),
  ).default(20),
});

export type Config = ReturnType<typeof parseConfig>;

export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    // The values are left out of the message because several are secrets.
    const causes = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Invalid configuration. ${causes.join('; ')}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = environmentSchema.pick({DATABASE_URL: true});
  return parseEnvironment(schema, environment).DATABASE_URL;
}

export function parseSmtpUrl(
  environment: NodeJS.ProcessEnv,
): string | undefined {
  const schema = environmentSchema.pick({SMTP_URL: true});
  return parseEnvironment(schema, environment).SMTP_URL;
}

/** The file keeps the key out of .env, which is backed up with the database. */
function readPinKey({
  PIN_ENCRYPTION_KEY: key,
  PIN_ENCRYPTION_KEY_PATH: keyPath,
}: NodeJS.ProcessEnv): string | undefined {
  if ((key === undefined) === (keyPath === undefined)) {
    throw new StartupError(
      'Invalid configuration. Set either PIN_ENCRYPTION_KEY or PIN_ENCRYPTION_KEY_PATH',
    );
  }
  try {
    return keyPath === undefined ? key : readFileSync(keyPath, 'utf8').trim();
  } catch (error) {
    throw new StartupError(`Cannot read PIN_ENCRYPTION_KEY_PATH: ${error}`);
  }
}

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environmentSchema, {
    ...environment,
    PIN_ENCRYPTION_KEY: readPinKey(environment),
  });
  if (variables.SMTP_URL && !variables.MAIL_FROM) {
    throw new StartupError(
      'Invalid configuration. MAIL_FROM: Required with SMTP_URL',
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    isStandby: variables.STANDBY === 'true',
    logLevel: variables.LOG_LEVEL,
    pinEncryptionKey: Buffer.from(variables.PIN_ENCRYPTION_KEY, 'hex'),
    sessionLifetimeMs: variables.SESSION_LIFETIME_MINUTES * 60_000,
    mail: {
      smtpUrl: variables.SMTP_URL,
      senderAddress: variables.MAIL_FROM,
      retryDelaySeconds: variables.MAIL_RETRY_DELAY_SECONDS,
    },
    eventRetentionDayCount: variables.EVENT_RETENTION_DAYS,
    licenseSeatCount: variables.LICENSE_SEAT_COUNT ?? Infinity,
    signInFailuresPerMinute: variables.SIGN_IN_FAILURES_PER_MINUTE,
  };
}
