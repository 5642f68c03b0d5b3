import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {advanceTime} from './steps';

const listeners = new Set<(appState: AppStateStatus) => void>();

// Each test of an importing file starts in the foreground.
beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
});

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  act(() => [...listeners].forEach(listener => listener(appState)));
  await advanceTime();
}

/** Moves the clock without running timers, as a suspension does. */
export function skipTime(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}
