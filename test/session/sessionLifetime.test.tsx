import {act, fireEvent, screen} from '@testing-library/react-native';
import {setAppState, skipTime} from '../support/appState';
import {startNewCard} from '../support/cardFixtures';
import {acceptSignIn, renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  signOut,
  submitSignIn,
} from '../support/steps';

const MINUTE_MS = 60_000;
const HOME_TEXT = 'Signed in as Front desk';
const INACTIVITY_NOTICE = 'Signed out after 15 minutes of inactivity';
const EXPIRY_NOTICE = 'Your session has ended';

function touchScreen() {
  const observers = screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      node.props.onStartShouldSetResponderCapture,
  );
  act(() => {
    observers[0]?.props.onStartShouldSetResponderCapture();
  });
}

/** Runs one second at a time, because each tick of the countdown schedules the next from an effect. */
async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) {
    await advanceTime(1000);
  }
}

function renderExpiringSession(lifetimeMs: number) {
  return renderSignedInApp({
    session: {expiresAt: new Date(Date.now() + lifetimeMs).toISOString()},
  });
}

describe('inactivity', () => {
  it('warns during the last minute with a countdown', async () => {
    await renderSignedInApp();

    await advanceTime(14 * MINUTE_MS);
    await advanceSeconds(10);

    expect(screen.getByText('Signing out in 50 seconds')).toBeOnTheScreen();
  });

  it('ends the session on the device and the server after 15 minutes', async () => {
    const {server, services} = await renderSignedInApp();

    await advanceTime(15 * MINUTE_MS);

    expect(screen.getByText(INACTIVITY_NOTICE)).toBeOnTheScreen();
    expect(server.listRequests('POST /sign-out')).toHaveLength(1);
    expect(await services.secureStorage.readSession()).toBeNull();
  });

  it('restarts the timeout on "Stay signed in"', async () => {
    await renderSignedInApp();
    await advanceTime(14.5 * MINUTE_MS);

    await pressButton('Stay signed in');
    await advanceTime(13 * MINUTE_MS);

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Are you still there?')).not.toBeOnTheScreen();
  });

  it('restarts the timeout on a touch', async () => {
    await renderSignedInApp();
    await advanceTime(10 * MINUTE_MS);

    touchScreen();
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('restarts the timeout on typing', async () => {
    await startNewCard();
    skipTime(10 * MINUTE_MS);

    fillField('First name', 'Samuel');
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  });

  it('restarts the timeout on a press without a touch, as by a screen reader', async () => {
    await renderSignedInApp();
    skipTime(10 * MINUTE_MS);

    fireEvent.press(screen.getByRole('tab', {name: 'Home'}));
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('does not revive an overdue session on a touch', async () => {
    await renderSignedInApp();
    skipTime(16 * MINUTE_MS);

    touchScreen();
    await advanceTime();

    expect(screen.getByText(INACTIVITY_NOTICE)).toBeOnTheScreen();
  });

  it('counts the time that the app was suspended', async () => {
    await renderSignedInApp();
    await setAppState('background');
    skipTime(15 * MINUTE_MS);

    await setAppState('active');

    expect(screen.getByText(INACTIVITY_NOTICE)).toBeOnTheScreen();
  });

  it('ends a session whose socket stays open in the background', async () => {
    const {server} = await renderSignedInApp();
    await setAppState('background');
    skipTime(15 * MINUTE_MS);

    await act(async () => server.emitMessages());

    expect(server.listRequests('POST /sign-out')).toHaveLength(1);
  });

  it.each([
    {closedMinuteCount: 10, expectedText: HOME_TEXT},
    {closedMinuteCount: 15, expectedText: INACTIVITY_NOTICE},
    {closedMinuteCount: -60, expectedText: INACTIVITY_NOTICE},
  ])(
    'shows "$expectedText" on a restart $closedMinuteCount minutes later',
    async ({closedMinuteCount, expectedText}) => {
      const app = await renderSignedInApp();
      screen.unmount();
      skipTime(closedMinuteCount * MINUTE_MS);

      await startApp(app);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('reopens the same screen after a new sign-in', async () => {
    await renderSignedInApp();
    await openArea('Settings');
    await advanceTime(15 * MINUTE_MS);

    await submitSignIn();

    expect(
      screen.getByRole('switch', {name: /Biometric unlock/}),
    ).toBeOnTheScreen();
  });

  it("does not reopen the previous operator's screen", async () => {
    const {server} = await renderSignedInApp();
    await signOut();
    acceptSignIn(server, {operatorId: 'another-operator'});
    await submitSignIn();
    await advanceTime(15 * MINUTE_MS);

    await submitSignIn();

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });
});

describe("the server's lifetime", () => {
  it('ends the session even while the operator keeps working', async () => {
    await renderExpiringSession(5 * MINUTE_MS);
    await advanceTime(4.5 * MINUTE_MS);

    await pressButton('Keep working');
    await advanceTime(MINUTE_MS / 2);

    expect(screen.getByText(EXPIRY_NOTICE)).toBeOnTheScreen();
  });

  it('offers a new sign-in a minute before the expiry', async () => {
    await renderExpiringSession(5 * MINUTE_MS);
    await advanceTime(4 * MINUTE_MS);

    await pressButton('Sign in again now');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it("follows the server's clock when the device's is wrong", async () => {
    const serverTime = Date.now() - 60 * MINUTE_MS;

    await renderSignedInApp({
      session: {
        serverTime: new Date(serverTime).toISOString(),
        expiresAt: new Date(serverTime + 5 * MINUTE_MS).toISOString(),
      },
    });

    expect(screen.getByText(HOME_TEXT)).toBeOnTheScreen();
  });
});

describe('the session end notification', () => {
  it('is scheduled for the deadline when the app leaves the foreground', async () => {
    const signInTime = Date.now();
    const {services} = await renderSignedInApp();

    await setAppState('background');

    expect(services.localNotifications.listScheduled()).toMatchObject([
      {title: INACTIVITY_NOTICE, timestamp: signInTime + 15 * MINUTE_MS},
    ]);
  });

  it('is canceled when the app returns', async () => {
    const {services} = await renderSignedInApp();
    await setAppState('background');

    await setAppState('active');

    expect(services.localNotifications.listScheduled()).toEqual([]);
  });

  it('shows at once when the server ends the session early', async () => {
    const {server, services} = await renderSignedInApp();
    await setAppState('background');

    act(() => server.refuseSocketSession());
    await advanceTime();

    expect(services.localNotifications.listDisplayed()).toMatchObject([
      {title: EXPIRY_NOTICE},
    ]);
    expect(services.localNotifications.listScheduled()).toEqual([]);
  });
});
