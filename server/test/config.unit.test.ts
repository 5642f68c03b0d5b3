import {describe, expect, it} from 'vitest';
import {parseConfig} from '../src/runtime/config.js';
import {writeTemporaryFile} from './support/files.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://lintel:secret@localhost/lintel',
  PIN_ENCRYPTION_KEY: 'f'.repeat(64),
};

describe('parseConfig', () => {
  it('listens on loopback by default', () => {
    const config = parseConfig(REQUIRED_VARIABLES);

    expect(config).toMatchObject({host: '127.0.0.1', port: 8080});
  });

  it.each([
    ['HOST', ''],
    ['STANDBY', 'yes'],
    ['PORT', ''],
    ['PORT', '65536'],
    ['MAIL_RETRY_DELAY_SECONDS', ''],
    ['SESSION_LIFETIME_MINUTES', '0'],
    ['SESSION_LIFETIME_MINUTES', '999999999999'],
    ['LICENSE_SEAT_COUNT', '1.5'],
    ['SMTP_URL', 'smtp://lintel:2024/secret@mail.example.com'],
    ['SMTP_URL', 'smtp://lintel:se#cret@mail.example.com'],
  ])('refuses %s="%s"', (name, value) => {
    const environment = {...REQUIRED_VARIABLES, [name]: value};

    expect(() => parseConfig(environment)).toThrow(`${name}: `);
  });

  it('requires MAIL_FROM with SMTP_URL', () => {
    const environment = {...REQUIRED_VARIABLES, SMTP_URL: 'smtp://localhost'};

    expect(() => parseConfig(environment)).toThrow('MAIL_FROM: Required');
  });

  it('reads the PIN key from PIN_ENCRYPTION_KEY_PATH', () => {
    const config = parseConfig({
      DATABASE_URL: REQUIRED_VARIABLES.DATABASE_URL,
      PIN_ENCRYPTION_KEY_PATH: writeTemporaryFile(`${'ab'.repeat(32)}\n`),
    });

    expect(config.pinEncryptionKey).toEqual(Buffer.alloc(32, 0xab));
  });

  it('refuses a PIN key beside a key file', () => {
    const environment = {
      ...REQUIRED_VARIABLES,
      PIN_ENCRYPTION_KEY_PATH: 'pin.key',
    };

    expect(() => parseConfig(environment)).toThrow('Set either');
  });

  it('names an invalid secret without its value', () => {
    const environment = {...REQUIRED_VARIABLES, PIN_ENCRYPTION_KEY: 'secret'};

    expect(() => parseConfig(environment)).toThrow(
      /^Invalid configuration. PIN_ENCRYPTION_KEY: Expected 64 hexadecimal digits$/,
    );
  });
});
