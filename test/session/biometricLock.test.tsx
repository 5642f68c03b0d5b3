import {fireEvent, screen} from '@testing-library/react-native';
import {setAppState, skipTime} from '../support/appState';
import {
  acceptSignIn,
  renderSignedInApp,
  startApp,
  TEST_REVOCATION_TOKEN,
  TEST_TOKEN,
  type TestApp,
} from '../support/renderApp';
import {
  advanceTime,
  openArea,
  pressButton,
  submitSignIn,
} from '../support/steps';

const LOCK_TITLE = 'Lintel is locked';

function getSwitch() {
  return screen.getByRole('switch', {name: /Biometric unlock/});
}

async function toggleBiometricUnlock() {
  fireEvent.press(getSwitch());
  await advanceTime();
}

async function openSettings() {
  const app = await renderSignedInApp();
  await openArea('Settings');
  return {...app, biometrics: app.services.biometricStorage.state};
}

async function enableBiometricUnlock() {
  const app = await openSettings();
  await toggleBiometricUnlock();
  app.biometrics.promptCount = 0;
  return app;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function restartApp(app: TestApp) {
  screen.unmount();
  await startApp(app);
  await advanceTime();
}

describe('the setting', () => {
  it('moves the token behind biometric access control', async () => {
    const {services, biometrics} = await openSettings();

    await toggleBiometricUnlock();

    expect(getSwitch()).toBeChecked();
    expect(biometrics.token).toBe(TEST_TOKEN);
    expect(await services.secureStorage.readSession()).not.toContain(
      TEST_TOKEN,
    );
  });

  it('moves the token back when it is switched off', async () => {
    const {services, biometrics} = await enableBiometricUnlock();

    await toggleBiometricUnlock();

    expect(biometrics.token).toBeNull();
    expect(await services.secureStorage.readSession()).toContain(TEST_TOKEN);
  });

  it('stays off, and keeps the stored session, when the prompt is canceled', async () => {
    const {services, biometrics} = await openSettings();
    biometrics.failure = 'canceled';

    await toggleBiometricUnlock();

    expect(getSwitch()).not.toBeChecked();
    expect(await services.secureStorage.readSession()).toContain(TEST_TOKEN);
  });

  it('stays off and explains why when no biometric is enrolled', async () => {
    const {biometrics} = await openSettings();
    biometrics.biometryType = null;

    await toggleBiometricUnlock();

    expect(getSwitch()).not.toBeChecked();
    expect(
      screen.getByText('No face or fingerprint is set up'),
    ).toBeOnTheScreen();
  });

  it("does not apply to another operator's session", async () => {
    const {server, biometrics} = await enableBiometricUnlock();
    await pressButton('Sign out');
    await pressButton('Sign out');
    acceptSignIn(server, {operatorId: 'operator-2'});

    await submitSignIn('hr');

    expect(biometrics.token).toBeNull();
  });
});

describe('on return from the background', () => {
  it('does not lock while the setting is off', async () => {
    const {biometrics} = await openSettings();

    await leaveAndReturn();

    expect(biometrics.promptCount).toBe(0);
  });

  it('does not lock for a system prompt', async () => {
    await enableBiometricUnlock();

    await setAppState('inactive');

    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('prompts, then shows the same screen on the same connection', async () => {
    const {server, biometrics} = await enableBiometricUnlock();

    await leaveAndReturn();

    expect(biometrics.promptCount).toBe(1);
    expect(getSwitch()).toBeOnTheScreen();
    expect(server.socketAttemptTimes).toHaveLength(1);
  });

  it('hides the app after a canceled prompt, and does not prompt again by itself', async () => {
    const {biometrics} = await enableBiometricUnlock();
    biometrics.failure = 'canceled';

    await leaveAndReturn();
    await leaveAndReturn();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(biometrics.promptCount).toBe(1);
  });

  it('unlocks on a second attempt', async () => {
    const {biometrics} = await enableBiometricUnlock();
    biometrics.failure = 'canceled';
    await leaveAndReturn();
    biometrics.failure = null;

    await pressButton('Unlock with Face ID');

    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  it('does not unlock a session that timed out behind the lock screen', async () => {
    const {biometrics} = await enableBiometricUnlock();
    biometrics.failure = 'canceled';
    await leaveAndReturn();
    biometrics.failure = null;
    skipTime(15 * 60_000);

    await pressButton('Unlock with Face ID');

    expect(
      screen.getByText('Signed out after 15 minutes of inactivity'),
    ).toBeOnTheScreen();
  });
});

describe('after a system activity that the app opened', () => {
  async function openSystemActivity() {
    const app = await enableBiometricUnlock();
    app.biometrics.failure = 'canceled';
    app.services.consumeSystemActivityLaunch.mockReturnValueOnce(true);
    await setAppState('background');
  }

  it('stays unlocked on a return within 60 seconds', async () => {
    await openSystemActivity();
    skipTime(55_000);

    await setAppState('active');

    expect(getSwitch()).toBeOnTheScreen();
  });

  it.each([
    ['after more than 60 seconds', 61_000],
    ['with the clock set back', -30_000],
  ])('locks on a return %s', async (_description, durationMs) => {
    await openSystemActivity();
    skipTime(durationMs);

    await setAppState('active');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('locks at once on the next move to the background', async () => {
    await openSystemActivity();
    await setAppState('active');

    await setAppState('background');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

describe('at start', () => {
  it('opens Home with the protected token', async () => {
    const app = await enableBiometricUnlock();

    await restartApp(app);

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
    expect(app.server.listRequests('GET /session')[1]?.authorization).toBe(
      `Bearer ${TEST_TOKEN}`,
    );
  });

  it('opens no connection before the prompt is passed', async () => {
    const app = await enableBiometricUnlock();
    app.biometrics.failure = 'canceled';

    await restartApp(app);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(app.server.socketAttemptTimes).toHaveLength(1);
  });

  it.each([
    ['lockedOut', 'Too many attempts'],
    ['notEnrolled', 'No face or fingerprint is set up'],
    ['invalidated', 'This device’s biometrics have changed'],
    ['failed', 'Biometric check failed'],
  ] as const)('explains the failure %s', async (failure, expectedText) => {
    const app = await enableBiometricUnlock();
    app.biometrics.failure = failure;

    await restartApp(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ends the session on the server after "Use password"', async () => {
    const app = await enableBiometricUnlock();
    app.biometrics.failure = 'canceled';
    await restartApp(app);

    await pressButton('Use password');

    expect(app.server.listRequests('POST /session-revocations')).toMatchObject([
      {body: {revocationToken: TEST_REVOCATION_TOKEN}},
    ]);
  });

  it('accepts the password when the device has lost its biometrics, and stores no token', async () => {
    const app = await enableBiometricUnlock();
    Object.assign(app.biometrics, {biometryType: null, failure: 'notEnrolled'});
    await restartApp(app);

    await pressButton('Use password');
    await submitSignIn();

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
    expect(await app.services.secureStorage.readSession()).not.toContain(
      TEST_TOKEN,
    );
  });
});
