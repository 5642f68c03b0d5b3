import {useAccessPoints, useSchedules} from '../../queries/accessPoints';
import {useAlertChannels} from '../../queries/alertRules';
import {useSites} from '../../queries/sites';
import type {RuleTargets} from './ruleText';

/** A list is empty until its query has data. */
export function useRuleTargets(): RuleTargets {
  return {
    sites: useSites().data ?? [],
    doors: useAccessPoints().data?.filter(({type}) => type === 'door') ?? [],
    schedules: useSchedules().data ?? [],
    webhooks: useAlertChannels().data?.webhooks ?? [],
  };
}
