import {expect, it, onTestFinished, vi} from 'vitest';
import {createTestEnvironment} from '../../dev/environment.js';

it("keeps a developer's mail server from a server under test", () => {
  vi.stubEnv('SMTP_URL', 'smtp://mail.invalid');
  onTestFinished(() => void vi.unstubAllEnvs());

  const environment = createTestEnvironment('postgres://localhost/lintel');

  expect(environment.SMTP_URL).toBeUndefined();
});
