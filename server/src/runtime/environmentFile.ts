import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const ENVIRONMENT_FILE_PATH = fileURLToPath(
  new URL('../../.env', import.meta.url),
);

/** Adds the variables of server/.env, if it exists, that the process does not already have. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE_PATH)) {
    process.loadEnvFile(ENVIRONMENT_FILE_PATH);
  }
}
