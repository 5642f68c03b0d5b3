import {useQueryClient, type Query} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {reloadQueries} from '../queries/queryClient';
import {useOnConnect} from '../session/connectionHooks';
import {applyJitter} from '../utils/jitter';

const MAX_INSTALLATION_REFETCH_DELAY_MS = 120_000;

function isRefetchDelayed({meta, state}: Query): boolean {
  return meta?.isInstallationData === true && state.status === 'success';
}

/** Refetches what may have changed during a disconnection. Names and schedules follow later, because all consoles may be reconnecting at once. */
export function useReconnectRefetch(): void {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  useOnConnect(() => {
    reloadQueries(queryClient, {
      predicate: query =>
        !query.meta?.isExemptFromReconnect && !isRefetchDelayed(query),
    });
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      reloadQueries(queryClient, {predicate: isRefetchDelayed});
    }, applyJitter(MAX_INSTALLATION_REFETCH_DELAY_MS));
  });
}
