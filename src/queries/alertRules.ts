import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createAlertRule,
  deleteAlertRule,
  getAlertChannels,
  listAlertMessages,
  listAlertRules,
  sendTestAlert,
  updateAlertRule,
  type AlertMessage,
  type AlertRule,
} from '../api/alertRules';
import {hasErrorCode} from '../api/apiError';
import {convertToRule, type RuleFormValues} from '../domain/alertRuleForm';
import {
  INSTALLATION_QUERY_OPTIONS,
  PERSISTED_QUERY_OPTIONS,
} from '../session/offlineCache';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {INSTALLATION_QUERY_KEY} from './accessPoints';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';
import {reloadQueries} from './queryClient';
import {useListCache} from './useListCache';
import {useWrite, type FormSubmission} from './useWrite';

export const ALERT_RULES_QUERY_KEY = ['alertRules'];
export const ALERT_LOG_QUERY_KEY = ['alertLog'];
const CHANNELS_QUERY_KEY = ['alertChannels'];

export function useAlertRules() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ALERT_RULES_QUERY_KEY,
    queryFn: () => listAlertRules(api),
    enabled: useIsPermitted('alerts.edit'),
  });
}

export function useAlertChannels() {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: CHANNELS_QUERY_KEY,
    queryFn: () => getAlertChannels(api),
    enabled: useIsPermitted('alerts.edit'),
  });
}

/** Newest first. */
export function useAlertMessages(ruleId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: [...ALERT_LOG_QUERY_KEY, ruleId],
    queryFn: ({pageParam}) =>
      listAlertMessages(api, ruleId, {cursor: pageParam}),
    select: flattenPages,
  });
}

function useRuleCache() {
  const queryClient = useQueryClient();
  const {applyWrite, reloadIfOutdated} = useListCache<AlertRule>(
    ALERT_RULES_QUERY_KEY,
  );
  return {
    applyWrite,
    async onError(error: Error) {
      await reloadIfOutdated(error);
      if (hasErrorCode(error, 'UNKNOWN_ALERT_TARGET')) {
        await reloadQueries(queryClient, {queryKey: INSTALLATION_QUERY_KEY});
        await reloadQueries(queryClient, {queryKey: CHANNELS_QUERY_KEY});
      }
    },
  };
}

export function useSaveAlertRule(ruleId = 'new') {
  const {applyWrite, onError} = useRuleCache();
  return useWrite<AlertRule, FormSubmission<AlertRule, RuleFormValues>>({
    name: `alertRule:${ruleId}`,
    send(api, {base, values}) {
      const rule = convertToRule(values);
      return base
        ? updateAlertRule(api, base.id, {...rule, revision: base.revision})
        : createAlertRule(api, rule);
    },
    onSuccess: rule => applyWrite([rule]),
    onError,
  });
}

export function useDeleteAlertRule(ruleId: string) {
  const {applyWrite, onError} = useRuleCache();
  return useWrite<void>({
    name: `alertRuleDeletion:${ruleId}`,
    send: api => deleteAlertRule(api, ruleId),
    onSuccess: () => applyWrite([], ruleId),
    onError,
  });
}

export function useSendTestAlert(ruleId: string) {
  const queryClient = useQueryClient();
  return useWrite<AlertMessage>({
    name: `alertTest:${ruleId}`,
    send: api => sendTestAlert(api, ruleId),
    onSuccess: () =>
      reloadQueries(queryClient, {queryKey: [...ALERT_LOG_QUERY_KEY, ruleId]}),
    onError: useRuleCache().onError,
  });
}
