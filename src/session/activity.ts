import {createContext, useContext} from 'react';

/** SessionGuard provides `recordActivity`. The lock screen is outside it, so its use does not extend the session. */
export const ActivityContext = createContext(() => {});

/** Returns a function that restarts the inactivity timeout, for input that involves no touch. */
export function useRecordActivity(): () => void {
  return useContext(ActivityContext);
}
