import {z} from 'zod';
import {parseEnvironment, portVariableSchema} from '../src/runtime/config.js';

const devEnvironmentSchema = z.object({
  SIMULATOR_PORT: portVariableSchema.default(8090),
  PREVIEW_ORIGIN: z
    .url({protocol: /^https?$/})
    .default('http://localhost:8082'),
  DEV_SEED: z.enum(['full', 'minimal']).default('full'),
  DEV_DATABASE: z.enum(['persistent', 'temporary']).default('persistent'),
});

/** Parses the variables that only the dev entry reads. */
export function parseDevSettings(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(devEnvironmentSchema, environment);
  return {
    simulatorPort: variables.SIMULATOR_PORT,
    browserOrigins: listEquivalentOrigins(variables.PREVIEW_ORIGIN),
    hasDemoData: variables.DEV_SEED === 'full',
    isDatabaseTemporary: variables.DEV_DATABASE === 'temporary',
  };
}

/** A browser treats localhost and 127.0.0.1 as different origins. */
function listEquivalentOrigins(originText: string): string[] {
  const loopbackHostnames = ['localhost', '127.0.0.1'];
  const url = new URL(originText);
  if (!loopbackHostnames.includes(url.hostname)) {
    return [url.origin];
  }
  return loopbackHostnames.map(hostname => {
    url.hostname = hostname;
    return url.origin;
  });
}
