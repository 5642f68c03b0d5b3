import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  changePassword,
  createTwoStepSetup,
  disableTwoStep,
  enableTwoStep,
  endOtherSessions,
  endOwnSession,
  getAccount,
} from '../api/account';
import type {Schemas} from '../api/types';
import type {WriteClient} from '../api/writeClient';
import {useApi} from '../session/sessionScope';
import {reloadQueries} from './queryClient';
import {useGuardedMutation} from './useGuardedMutation';
import {useWrite} from './useWrite';

const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => getAccount(api),
    staleTime: 0,
  });
}

function useAccountReload() {
  const queryClient = useQueryClient();
  return () => reloadQueries(queryClient, {queryKey: ACCOUNT_QUERY_KEY});
}

export function useChangePassword() {
  return useWrite({
    name: 'password',
    send: changePassword,
    onSuccess: useAccountReload(),
  });
}

/** A repeated request replaces the unconfirmed key, so it needs no idempotency key. */
export function useCreateTwoStepSetup() {
  const api = useApi();
  return useGuardedMutation({
    mutationFn: (credentials: Schemas['Reauthentication']) =>
      createTwoStepSetup(api, credentials),
  });
}

/** `onDone` is also called when a retry with a newer code reveals that the earlier attempt took effect. */
function useTwoStepWrite<Input>(
  name: string,
  send: (api: WriteClient, input: Input) => Promise<void>,
  onDone: () => void,
) {
  const reloadAccount = useAccountReload();
  return useWrite({
    name,
    send,
    async onSuccess() {
      await reloadAccount();
      onDone();
    },
  });
}

export function useEnableTwoStep(onDone: () => void) {
  return useTwoStepWrite('twoStepConfirmation', enableTwoStep, onDone);
}

export function useDisableTwoStep(onDone: () => void) {
  return useTwoStepWrite('twoStepRemoval', disableTwoStep, onDone);
}

/** Without a session id, ends all sessions but this one. */
export function useEndSessions() {
  const api = useApi();
  return useGuardedMutation({
    mutationFn: (sessionId: string | undefined) =>
      sessionId ? endOwnSession(api, sessionId) : endOtherSessions(api),
    onSuccess: useAccountReload(),
  });
}
