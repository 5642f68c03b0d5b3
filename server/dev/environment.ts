import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

/** Protects only seeded and test data. */
const DEV_PIN_ENCRYPTION_KEY = '0123456789abcdef'.repeat(4);

/** Reads the process environment, falling back to .env and then to .env.example. */
export function readDevEnvironment(): NodeJS.ProcessEnv {
  return {
    PIN_ENCRYPTION_KEY: DEV_PIN_ENCRYPTION_KEY,
    ...readEnvironmentFile('../.env.example'),
    ...readEnvironmentFile('../.env'),
    ...process.env,
    // It names the key of a real site.
    PIN_ENCRYPTION_KEY_PATH: undefined,
  };
}

/** The variables of a server under test or benchmark. Only `overrides` can set SMTP_URL, because .env may name a real mail server. */
export function createTestEnvironment(
  databaseUrl: string,
  overrides?: NodeJS.ProcessEnv,
): NodeJS.ProcessEnv {
  return {
    ...readDevEnvironment(),
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_URL: undefined,
    ...overrides,
  };
}

function readEnvironmentFile(relativePath: string): object {
  const fileUrl = new URL(relativePath, import.meta.url);
  return existsSync(fileUrl) ? parseEnv(readFileSync(fileUrl, 'utf8')) : {};
}
