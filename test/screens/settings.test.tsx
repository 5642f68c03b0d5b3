import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  openArea,
  pressButton,
  setWindowSize,
  submitSignIn,
} from '../support/steps';

async function chooseLanguage(rowName: RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', {name: optionName}));
  await advanceTime();
}

describe('Settings', () => {
  it('shows the versions of the app and the server', async () => {
    await renderSignedInApp();

    await openArea('Settings');

    expect(screen.getByText('Lintel 1.0.0 · Server 6.04')).toBeOnTheScreen();
  });

  it.each([320, 390])('signs out in a window %d points wide', async width => {
    await renderSignedInApp();
    act(() => setWindowSize(width, 844));
    await openArea('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const app = await renderSignedInApp();
    await openArea('Settings');
    await chooseLanguage(/^Language/, 'Español');
    screen.unmount();

    await startApp(app);

    expect(screen.getByRole('tab', {name: 'Ajustes'})).toBeOnTheScreen();
  });

  it("returns to the device's language", async () => {
    await renderSignedInApp();
    await openArea('Settings');
    await chooseLanguage(/^Language/, 'Français');

    await chooseLanguage(/^Langue/, /^Comme l’appareil/);

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeOnTheScreen();
  });
});

describe('device integrity', () => {
  const WARNING_TITLE = 'This device may not be secure';

  function renderOnRootedDevice() {
    const services = createFakeServices();
    services.isDeviceCompromised.mockReturnValue(true);
    return renderSignedInApp({services});
  }

  it('shows no warning on an intact device', async () => {
    await renderSignedInApp();

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  it('does not repeat the warning when the same session is restored', async () => {
    const app = await renderOnRootedDevice();
    await pressButton('I understand');
    screen.unmount();

    await startApp(app);

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  it('warns again in the next session', async () => {
    await renderOnRootedDevice();
    await pressButton('I understand');
    await advanceTime(15 * 60_000);

    await submitSignIn();

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });
});
