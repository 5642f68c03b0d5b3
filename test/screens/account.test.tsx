import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {Schemas} from '../../src/api/types';
import {buildAccount, TWO_STEP_SETUP} from '../support/accountBuilders';
import {buildPage, buildSession} from '../support/builders';
import {getLastBody} from '../support/fakeServer';
import {
  acceptSignIn,
  renderSignedInApp,
  renderSignedOutApp,
} from '../support/renderApp';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  signOut,
  submitSignIn,
} from '../support/steps';

const SIGN_IN_ROUTE = 'POST /sign-in';
const CONFIRMATION_ROUTE = 'POST /account/two-step-confirmation';
const NEW_PASSWORD = 'violet lantern harbor';

async function reachStep(
  code: Schemas['ProblemCode'],
  extensions?: Partial<Schemas['Problem']>,
) {
  const {server} = await renderSignedOutApp();
  await pressButton(/^Head office/);
  server.refuse(SIGN_IN_ROUTE, code, extensions);
  await submitSignIn();
  return server;
}

async function submitCode(buttonName: string | RegExp = 'Sign in') {
  fillField('6-digit code', '123456');
  await pressButton(buttonName);
  await advanceTime();
}

function fillNewPassword(repeatedPassword = NEW_PASSWORD) {
  fillField('New password', NEW_PASSWORD);
  fillField('Repeat the new password', repeatedPassword);
}

async function openAccount(session?: Partial<Schemas['Session']>) {
  const {server} = await renderSignedInApp({session});
  server.respond('GET /sites', buildPage([{id: 'warehouse', name: 'Depot'}]));
  server.respond('GET /account', buildAccount());
  await openArea('Settings');
  await pressButton(/^My account/);
  return server;
}

describe('further sign-in steps', () => {
  it('send the password, the new password and the code together', async () => {
    const server = await reachStep('PASSWORD_CHANGE_REQUIRED');
    server.refuse(SIGN_IN_ROUTE, 'CODE_REQUIRED');
    fillNewPassword();
    await pressButton('Continue');
    acceptSignIn(server);

    await submitCode();

    expect(getLastBody(server, SIGN_IN_ROUTE)).toMatchObject({
      password: 'password',
      newPassword: NEW_PASSWORD,
      code: '123456',
    });
    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
  });

  it('show a wrong code beside its field', async () => {
    const server = await reachStep('CODE_REQUIRED');
    server.refuse(SIGN_IN_ROUTE, 'INVALID_CODE');

    await submitCode();

    expect(screen.getByText(/wrong or already used/)).toBeOnTheScreen();
  });

  it('end with the code that locks the account', async () => {
    const server = await reachStep('CODE_REQUIRED');
    server.refuse(SIGN_IN_ROUTE, 'INVALID_CODE', {
      lockedUntil: new Date().toISOString(),
    });

    await submitCode();

    expect(screen.getByText('Account locked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('guard');
  });

  it('point to the new password after a lost response', async () => {
    const server = await reachStep('PASSWORD_CHANGE_REQUIRED');
    server.loseNextResponse(SIGN_IN_ROUTE);
    server.refuse(SIGN_IN_ROUTE, 'INVALID_CREDENTIALS');
    fillNewPassword();
    await pressButton('Continue');

    await pressButton('Continue');

    expect(screen.getByText(/saved your new password/)).toBeOnTheScreen();
  });

  it('forget the password after 15 minutes', async () => {
    await reachStep('PASSWORD_CHANGE_REQUIRED');

    await advanceTime(15 * 60_000);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  it('offer the key when no authenticator app opens', async () => {
    const openUrl = jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('No activity found'));
    await reachStep('TWO_STEP_SETUP_REQUIRED', {twoStepSetup: TWO_STEP_SETUP});

    await pressButton('Open authenticator app');

    expect(openUrl).toHaveBeenCalledWith(TWO_STEP_SETUP.uri);
    expect(screen.getByText('No authenticator app opened')).toBeOnTheScreen();
    expect(screen.getByText('JBSW Y3DP EHPK 3PXP')).toBeOnTheScreen();
  });
});

describe('the device token', () => {
  it('outlives the session, in the keychain only', async () => {
    const {server, services} = await renderSignedOutApp();
    acceptSignIn(server);
    server.respond(SIGN_IN_ROUTE, () => ({
      ...buildSession(),
      token: 'token',
      deviceToken: 'device-token',
    }));
    await pressButton(/^Head office/);
    await submitSignIn();
    expect(await services.settingsStorage.getItem('session')).not.toContain(
      'device-token',
    );
    await signOut();

    await submitSignIn();

    expect(getLastBody(server, SIGN_IN_ROUTE)).toMatchObject({
      device: {name: 'Pixel 9', token: 'device-token'},
    });
  });
});

describe('My account', () => {
  it("names the operator's sites", async () => {
    await openAccount({siteIds: ['warehouse']});

    expect(await screen.findByText('guard · Depot')).toBeOnTheScreen();
  });

  async function submitPasswordChange(repeatedPassword?: string) {
    await pressButton(/^Change password/);
    fillField('Current password', 'password');
    fillNewPassword(repeatedPassword);
    await pressButton('Change password');
  }

  it('changes the password', async () => {
    const server = await openAccount();
    server.respond('POST /account/password', '');

    await submitPasswordChange();

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it('refuses a mistyped repetition', async () => {
    await openAccount();

    await submitPasswordChange('other');

    expect(screen.getByText('The two passwords differ')).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    const server = await openAccount();
    server.refuse('POST /account/password', 'INVALID_CREDENTIALS');

    await submitPasswordChange();

    expect(screen.getByText(/not your current password/)).toBeOnTheScreen();
  });

  it('ends another session', async () => {
    const server = await openAccount();
    server.respond('DELETE /account/sessions/tablet', '');

    await pressButton('End the session on iPad');
    await pressButton('End session');

    expect(screen.getByText('Session ended')).toBeOnTheScreen();
  });

  it('reports two-step sign-in as on when a retry reveals the lost confirmation', async () => {
    const server = await openAccount();
    server.respond('POST /account/two-step-setup', TWO_STEP_SETUP);
    server.loseNextResponse(CONFIRMATION_ROUTE);
    server.refuse(CONFIRMATION_ROUTE, 'IDEMPOTENCY_KEY_REUSED', {
      earlierResult: null,
    });
    await pressButton(/^Two-step sign-in/);
    fillField('Current password', 'password');
    await pressButton('Set up');
    await submitCode(/^Turn on/);

    await submitCode(/^Turn on/);

    expect(screen.getByText('Two-step sign-in is on')).toBeOnTheScreen();
  });
});
