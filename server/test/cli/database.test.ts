import {describe, expect, it} from 'vitest';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {startTestServer} from '../support/testServer.js';
import {runCommandLine} from './support.js';

describe('migrate', () => {
  it('creates the schema with no default account', async () => {
    const environment = {DATABASE_URL: await createEmptyDatabase()};

    await runCommandLine('migrate', environment);

    const {output} = await runCommandLine('operator list', environment);
    expect(output).toBe('USERNAME  NAME  STATE  PERMISSIONS  SITES');
  });

  it('is suggested when the schema is missing', async () => {
    const environment = {DATABASE_URL: await createEmptyDatabase()};

    const {errorMessage} = await runCommandLine('operator list', environment);

    expect(errorMessage).toContain('npm run migrate');
  });

  it('refuses to run beside a server', async () => {
    const {context} = await startTestServer();

    const {errorMessage} = await runCommandLine('migrate', {
      DATABASE_URL: context.config.databaseUrl,
    });

    expect(errorMessage).toContain('already running');
  });
});
