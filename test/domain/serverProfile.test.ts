import {
  resolveServerAddress,
  serverFormSchema,
} from '../../src/domain/serverProfile';

const FORM_VALUES = {
  name: 'Head office',
  host: 'example.com',
  port: '8443',
  useTls: true,
};

describe('resolveServerAddress', () => {
  it.each([
    [
      '  Access.Example.COM ',
      {host: 'access.example.com', port: 8443, useTls: true},
    ],
    ['example.com:9000', {host: 'example.com', port: 9000, useTls: true}],
    [
      'https://example.com/sign-in?next=1',
      {host: 'example.com', port: 443, useTls: true},
    ],
    ['HTTP://192.0.2.7:8080/', {host: '192.0.2.7', port: 8080, useTls: false}],
    [
      'https://[2001:db8::1]:444',
      {host: '[2001:db8::1]', port: 444, useTls: true},
    ],
  ])('reads the host field "%s"', (host, expectedAddress) => {
    expect(resolveServerAddress({...FORM_VALUES, host}, true)).toEqual(
      expectedAddress,
    );
  });

  it('uses TLS in a release build whatever the form says', () => {
    const address = resolveServerAddress(
      {...FORM_VALUES, host: 'http://example.com', useTls: false},
      false,
    );

    expect(address.useTls).toBe(true);
  });
});

describe('serverFormSchema', () => {
  it.each(['two words', 'user@example.com', 'ftp://example.com', 'https://'])(
    'rejects the host "%s"',
    host => {
      expect(serverFormSchema.isValidSync({...FORM_VALUES, host})).toBe(false);
    },
  );

  it.each(['', '0', '65536', '44a'])('rejects the port "%s"', port => {
    expect(serverFormSchema.isValidSync({...FORM_VALUES, port})).toBe(false);
  });
});
