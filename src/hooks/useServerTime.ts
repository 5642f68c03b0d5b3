import {useEffect, useReducer} from 'react';
import {useSessionScope} from '../session/sessionScope';

/** Returns the server's clock, and renders the component again every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const {getServerTime} = useSessionScope();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
