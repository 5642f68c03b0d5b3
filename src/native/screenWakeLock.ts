import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** The library sets one flag for the whole app, so only the last release may clear it. */
let holderCount = 0;

export function keepScreenAwake(): () => void {
  holderCount++;
  activateKeepAwake();
  return () => {
    holderCount--;
    if (holderCount === 0) {
      deactivateKeepAwake();
    }
  };
}
