import {useEffect} from 'react';
import {useServices} from '../services/services';
import {useIsOnScreen} from './useIsOnScreen';

/** Keeps the display on while `isEnabled` and the screen is in view. */
export function useKeepAwake(isEnabled = true): void {
  const {keepScreenAwake} = useServices();
  const isAwake = useIsOnScreen() && isEnabled;
  useEffect(
    () => (isAwake ? keepScreenAwake() : undefined),
    [isAwake, keepScreenAwake],
  );
}
