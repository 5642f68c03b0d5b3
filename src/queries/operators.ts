import {useQuery} from '@tanstack/react-query';
import {
  createOperator,
  deleteOperatorResource,
  listOperators,
  listRoles,
  resetPassword,
  setOperatorState,
  updateOperator,
  type Operator,
  type OperatorAction,
  type OperatorWithPassword,
} from '../api/operators';
import type {WriteClient} from '../api/writeClient';
import type {OperatorFormValues} from '../domain/operatorForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useApi} from '../session/sessionScope';
import {useListCache} from './useListCache';
import {useWrite, type FormSubmission} from './useWrite';

const OPERATORS_QUERY_KEY = ['operators'];
/** Lockouts and sessions also end by time, and the command-line tool sends no message. */
const REFETCH_INTERVAL_MS = 15_000;

/** Receives null when the write took effect, but the only response with its password was lost. */
type PasswordListener = (temporaryPassword: string | null) => void;

export function useOperators() {
  const api = useApi();
  return useQuery({
    queryKey: OPERATORS_QUERY_KEY,
    queryFn: () => listOperators(api),
    staleTime: 0,
    refetchInterval: useIsOnScreen() && REFETCH_INTERVAL_MS,
  });
}

export function useRoles() {
  const api = useApi();
  return useQuery({queryKey: ['roles'], queryFn: () => listRoles(api)});
}

function useOperatorCacheUpdates() {
  const {applyWrite, reloadIfOutdated} =
    useListCache<Operator>(OPERATORS_QUERY_KEY);
  return {
    onSuccess: (operator: Operator) => applyWrite([operator]),
    onError: (error: Error) => reloadIfOutdated(error, 'NOT_PERMITTED'),
  };
}

/** The result of a write reaches the query cache and the form's draft, so the password is taken out first. */
function extractPassword(
  {temporaryPassword, ...operator}: OperatorWithPassword,
  onPassword: PasswordListener,
): Operator {
  onPassword(temporaryPassword);
  return operator;
}

export function useSaveOperator(
  operatorId: string | undefined,
  onPassword: PasswordListener,
) {
  return useWrite<Operator, FormSubmission<Operator, OperatorFormValues>>({
    ...useOperatorCacheUpdates(),
    name: `operator:${operatorId ?? 'new'}`,
    send: async (api, {base, values}) =>
      base
        ? updateOperator(api, base.id, {...values, revision: base.revision})
        : extractPassword(await createOperator(api, values), onPassword),
  });
}

export function useOperatorAction(
  operatorId: string,
  onPassword: PasswordListener,
) {
  async function sendAction(api: WriteClient, action: OperatorAction) {
    switch (action) {
      case 'resetPassword':
        return extractPassword(
          await resetPassword(api, operatorId),
          onPassword,
        );
      case 'resetTwoStep':
        return deleteOperatorResource(api, operatorId, 'two-step');
      case 'endSessions':
        return deleteOperatorResource(api, operatorId, 'sessions');
      case 'unlock':
        return deleteOperatorResource(api, operatorId, 'lockout');
      case 'disable':
      case 'enable':
        return setOperatorState(api, operatorId, {
          isDisabled: action === 'disable',
        });
    }
  }

  return useWrite<Operator, OperatorAction>({
    ...useOperatorCacheUpdates(),
    name: `operatorAction:${operatorId}`,
    send: sendAction,
  });
}
