import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import type {SocketMessage} from '../../src/api/types';
import {areas} from '../../src/i18n/locales/en/areas';
import {home} from '../../src/i18n/locales/en/home';
import type {FakeServer} from './fakeServer';

/** Runs the fake timers and the promises that they start. */
export async function advanceTime(durationMs = 300): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A sheet renders after the screen, so its button takes precedence over the one that opened it. */
export function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', {name}).at(-1)!;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name));
  await advanceTime();
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function submitSignIn(username = 'guard'): Promise<void> {
  fillField('Username', username);
  fillField('Password', 'password');
  await pressButton('Sign in');
  await advanceTime();
}

/** Uses the tab, the rail's More, or the Home tile where a phone has no tab. */
export async function openArea(areaName: keyof typeof areas): Promise<void> {
  const tab = screen.queryByRole('tab', {
    name: new RegExp(`^${areas[areaName]}`),
  });
  const moreTab = screen.queryByRole('tab', {name: home.more});
  if (tab) {
    fireEvent.press(tab);
  } else if (moreTab) {
    fireEvent.press(moreTab);
    await advanceTime();
    await pressButton(areas[areaName]);
  } else if (areaName !== 'Home' && areaName !== 'Settings') {
    await pressButton(new RegExp(`^${areas[areaName]}`));
  }
  await advanceTime();
}

export async function pressToggle(
  role: 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export async function deliverMessages(
  server: FakeServer,
  ...messages: SocketMessage[]
): Promise<void> {
  act(() => server.emitMessages(...messages));
  await advanceTime();
}

export async function disconnectServer(server: FakeServer): Promise<void> {
  act(() => server.setIsReachable(false));
  await advanceTime();
}

export async function expireSession(server: FakeServer): Promise<void> {
  act(() => server.refuseSocketSession());
  await advanceTime();
}

export async function expireAndSignIn(server: FakeServer): Promise<void> {
  await expireSession(server);
  await submitSignIn();
}

export async function signOut() {
  await openArea('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label},`));
  fillField('Date picker', value);
  await advanceTime();
}

/** Presses a button, then the button of the same name in its confirmation. */
export async function confirmAction(label: string) {
  await pressButton(label);
  await pressButton(label);
}

export function setWindowSize(width: number, height: number, fontScale = 1) {
  Dimensions.set({window: {width, height, scale: 2, fontScale}});
}
