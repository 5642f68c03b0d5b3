import type {TFunction} from 'i18next';
import type {AccessPoint, Schedule} from '../../api/accessPoints';
import type {AlertChannels, AlertRuleProblem} from '../../api/alertRules';
import type {Schemas} from '../../api/types';
import {
  listStepRecipients,
  type RuleFormValues,
  type StepRecipients,
} from '../../domain/alertRuleForm';
import {getPriorityName} from '../../domain/event';
import {isExemptFromClosures} from '../../generated/weeklySchedule';
import {formatNameList} from '../../i18n/nameList';
import {joinDetails} from '../../utils/text';
import {getEventTypeLabel} from '../events/eventPresentation';

const MAX_NAME_COUNT = 3;

/** What a rule can name. */
export type RuleTargets = {
  sites: Schemas['Site'][];
  doors: AccessPoint[];
  schedules: Schedule[];
  webhooks: AlertChannels['webhooks'];
};

/** Returns `id` when `targets` lacks it, as for an e-mail address. */
export function getTargetName(
  id: string,
  targets: {id: string; name: string}[],
): string {
  return targets.find(target => target.id === id)?.name ?? id;
}

export function listUnknownIds(
  ids: string[],
  targets: {id: string}[],
): string[] {
  return ids.filter(id => !targets.some(target => target.id === id));
}

function formatTargetNames(
  t: TFunction,
  ids: string[],
  targets: {id: string; name: string}[],
): string {
  return formatNameList(
    t,
    ids.map(id => getTargetName(id, targets)),
    MAX_NAME_COUNT,
  );
}

/** "Critical alarms" or "Fire alarm, Duress" */
export function describeEvents(
  t: TFunction,
  {eventTypes, minPriority}: RuleFormValues,
): string {
  return eventTypes.length > 0
    ? formatNameList(
        t,
        eventTypes.map(type => getEventTypeLabel(t, type)),
        MAX_NAME_COUNT,
      )
    : t(`alertRules.priorities.${getPriorityName(minPriority)}`);
}

/** "All sites", "Warehouse" or "Cold store, Tool cage" */
export function describeLocation(
  t: TFunction,
  {siteIds, doorIds}: RuleFormValues,
  {sites, doors}: RuleTargets,
): string {
  if (doorIds.length > 0) {
    return formatTargetNames(t, doorIds, doors);
  }
  if (siteIds.length > 0) {
    return formatTargetNames(t, siteIds, sites);
  }
  return sites.length === 1 && sites[0]
    ? sites[0].name
    : t('calendar.allSites');
}

/** "Outside Office hours" */
export function describeSchedule(
  t: TFunction,
  {schedule}: RuleFormValues,
  {schedules}: RuleTargets,
): string {
  return schedule
    ? t(`alertRules.schedule.titles.${schedule.mode}`, {
        name: getTargetName(schedule.scheduleId, schedules),
      })
    : t('alertRules.schedule.always');
}

export function describeRecipients(
  t: TFunction,
  step: StepRecipients,
  {webhooks}: RuleTargets,
): string {
  return formatTargetNames(t, listStepRecipients(step), webhooks);
}

/** "Guards’ chat · The webhook cannot be reached" */
export function describeProblem(
  t: TFunction,
  problem: AlertRuleProblem,
  webhooks: RuleTargets['webhooks'],
): string {
  return problem.kind === 'recipient'
    ? joinDetails(
        getTargetName(problem.recipient, webhooks),
        t(`alertRules.causes.${problem.cause}`),
      )
    : t(`alertRules.problems.${problem.kind}`);
}

/** "And on closed days". Undefined without a schedule. */
export function describeClosedDays(
  t: TFunction,
  {schedule}: RuleFormValues,
  {schedules}: RuleTargets,
): string | undefined {
  const definition = schedules.find(({id}) => id === schedule?.scheduleId);
  if (!schedule || !definition) {
    return undefined;
  }
  return t(
    `alertRules.schedule.closedDays.${isExemptFromClosures(definition) ? 'unchanged' : schedule.mode}`,
  );
}

/** "Unacknowledged after 5 min" */
export function describeEscalation(
  t: TFunction,
  {delayMinutes}: RuleFormValues,
): string {
  return delayMinutes === null
    ? t('alertRules.escalation.title')
    : t('alertRules.escalation.after', {delayMinutes});
}
