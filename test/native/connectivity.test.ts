import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from '../../src/native/connectivity';
import {setAppState} from '../support/appState';

const mockAddEventListener = jest.fn();
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: unknown) => mockAddEventListener(listener),
}));

it.each([
  {state: {isConnected: true, isInternetReachable: false}, expected: true},
  {state: {isConnected: null}, expected: true},
  {state: {isConnected: false}, expected: false},
])('reports $state as hasNetwork $expected', ({state, expected}) => {
  mockAddEventListener.mockImplementation(emitState => emitState(state));
  const listener = jest.fn();

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('disables the reachability check against a third-party host', () => {
  createConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

describe('waitForAccessPrompt', () => {
  it('resolves to true when the user answers a prompt, however late', async () => {
    const wasPromptShown = createConnectivity().waitForAccessPrompt();

    await setAppState('inactive');
    jest.advanceTimersByTime(60_000);
    await setAppState('active');

    expect(await wasPromptShown).toBe(true);
  });

  it('resolves to false when no prompt appears within 1 s', async () => {
    const wasPromptShown = createConnectivity().waitForAccessPrompt();

    jest.advanceTimersByTime(1000);

    expect(await wasPromptShown).toBe(false);
  });
});
