import {act, fireEvent, screen} from '@testing-library/react-native';
import {errors} from '../../src/i18n/locales/en/errors';
import {buildServerProfile, buildSession} from '../support/builders';
import {delayResponses} from '../support/eventFixtures';
import {
  acceptSignIn,
  renderSignedOutApp,
  TEST_TOKEN,
} from '../support/renderApp';
import {
  advanceTime,
  confirmAction,
  fillField,
  getButton,
  pressButton,
  submitSignIn,
} from '../support/steps';

async function openSignIn(serverProfile = buildServerProfile()) {
  const app = await renderSignedOutApp({servers: [serverProfile]});
  await pressButton(/^Head office/);
  return app;
}

describe('Sign in', () => {
  it('opens Home', async () => {
    const {server} = await openSignIn();
    acceptSignIn(server);

    await submitSignIn();

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
  });

  it('opens one session for two taps before a render', async () => {
    const {server} = await openSignIn();
    acceptSignIn(server);
    fillField('Username', 'guard');
    fillField('Password', 'password');
    const button = getButton('Sign in');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(server.listRequests('POST /sign-in')).toHaveLength(1);
  });

  it.each([
    ['INVALID_CREDENTIALS', 'Invalid credentials'],
    ['ACCOUNT_LOCKED', 'Account locked'],
    ['LICENSE_SEATS_FULL', 'License seats full'],
  ] as const)('shows the refusal %s', async (code, expectedText) => {
    const {server} = await openSignIn();
    server.refuse('POST /sign-in', code);

    await submitSignIn();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the account is locked on the failure that locks it', async () => {
    const {server} = await openSignIn();
    server.refuse('POST /sign-in', 'INVALID_CREDENTIALS', {
      lockedUntil: '2027-01-11T09:56:00.000Z',
    });

    await submitSignIn();

    expect(screen.getByText('Account locked')).toBeOnTheScreen();
  });

  it.each([
    ['a web page', '<html>Down for maintenance</html>'],
    ['JSON without a session', {status: 'maintenance'}],
    ['an empty body', ''],
  ])(
    'reports %s as an error, and stores no session',
    async (_description, body) => {
      const {server, services} = await openSignIn();
      server.respond('POST /sign-in', body);

      await submitSignIn();

      expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
      expect(screen.getByText(errors.unexpected.title)).toBeOnTheScreen();
      expect(await services.secureStorage.readSession()).toBeNull();
    },
  );

  it('revokes a session whose server was deleted during the request', async () => {
    const {server, services} = await openSignIn();
    const sendResponse = delayResponses(server, 'POST /sign-in', () => ({
      token: TEST_TOKEN,
      ...buildSession(),
    }));
    await submitSignIn();
    await pressButton('Back');
    await pressButton('Edit Head office');
    await confirmAction('Delete server');

    await sendResponse();

    expect(server.listRequests('POST /sign-out')).toHaveLength(1);
    expect(await services.secureStorage.readSession()).toBeNull();
  });

  it('reports an unreachable server', async () => {
    const {server} = await openSignIn();
    server.setIsReachable(false);

    await submitSignIn();

    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });

  it('leaves no session behind when the keychain refuses the token', async () => {
    const {server, services} = await openSignIn();
    acceptSignIn(server);
    jest
      .spyOn(services.secureStorage, 'writeSession')
      .mockRejectedValue(new Error('Keystore unavailable'));

    await submitSignIn();

    expect(server.listRequests('POST /sign-out')).toHaveLength(1);
    expect(await services.settingsStorage.getItem('session')).toContain(
      '"session":null',
    );
  });

  it('asks for a missing password', async () => {
    await openSignIn();

    await pressButton('Sign in');

    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('stores the token in secure storage only', async () => {
    const {server, services} = await openSignIn();
    acceptSignIn(server);

    await submitSignIn();

    expect(await services.secureStorage.readSession()).toContain(TEST_TOKEN);
    expect(
      [
        ...services.settingsStorage.items.values(),
        ...services.cacheStorage.items.values(),
      ].join(),
    ).not.toContain(TEST_TOKEN);
  });

  it('remembers the username when asked to', async () => {
    const {server, services} = await openSignIn();
    acceptSignIn(server);

    fireEvent.press(screen.getByRole('switch', {name: 'Remember username'}));
    await submitSignIn('night.desk');

    expect(services.settingsStorage.items.get('servers')).toContain(
      'night.desk',
    );
  });

  it('fills in a remembered username', async () => {
    await openSignIn(buildServerProfile({rememberedUsername: 'night.desk'}));

    expect(screen.getByLabelText('Username')).toHaveDisplayValue('night.desk');
  });
});
