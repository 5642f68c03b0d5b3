import * as yup from 'yup';
import type {AlertRule, NewAlertRule} from '../api/alertRules';
import type {EventType} from '../api/events';
import {isMailRecipient, isValidAddress} from '../generated/emailAddress';
import {mergeFields, mergeIds} from './formValues';
import {
  listRecipients,
  mergeRecipients,
  type RecipientInput,
} from './recipients';

export const MAX_RULE_NAME_LENGTH = 60;
export const MAX_STEP_RECIPIENT_COUNT = 20;
const DEFAULT_MIN_PRIORITY = 2;

export type StepRecipients = RecipientInput & {webhookIds: string[]};

/** An empty list matches everything. `eventTypes` takes precedence over `minPriority`. */
export type RuleFormValues = {
  name: string;
  minPriority: number;
  eventTypes: EventType[];
  siteIds: string[];
  doorIds: string[];
  schedule: AlertRule['schedule'];
  recipients: StepRecipients;
  /** Null without a second step. */
  delayMinutes: number | null;
  escalationRecipients: StepRecipients;
  language: AlertRule['language'];
};

function splitRecipients(recipients: string[] = []): StepRecipients {
  return {
    addresses: recipients.filter(isMailRecipient),
    text: '',
    webhookIds: recipients.filter(recipient => !isMailRecipient(recipient)),
  };
}

export function listStepRecipients(step: StepRecipients): string[] {
  return [...listRecipients(step), ...step.webhookIds];
}

export function createEmptyRuleValues(
  language: AlertRule['language'],
): RuleFormValues {
  return {
    name: '',
    minPriority: DEFAULT_MIN_PRIORITY,
    eventTypes: [],
    siteIds: [],
    doorIds: [],
    schedule: null,
    recipients: splitRecipients(),
    delayMinutes: null,
    escalationRecipients: splitRecipients(),
    language,
  };
}

export function getRuleFormValues(rule: AlertRule): RuleFormValues {
  const {schedule, escalation} = rule;
  return {
    name: rule.name,
    minPriority: rule.eventTypes ? DEFAULT_MIN_PRIORITY : rule.minPriority,
    eventTypes: rule.eventTypes ?? [],
    siteIds: rule.siteIds ?? [],
    doorIds: rule.doorIds ?? [],
    // Values are compared as JSON, so the order of the keys must not depend on the server.
    schedule: schedule && {
      scheduleId: schedule.scheduleId,
      mode: schedule.mode,
    },
    recipients: splitRecipients(rule.recipients),
    delayMinutes: escalation?.delayMinutes ?? null,
    escalationRecipients: splitRecipients(escalation?.recipients),
    language: rule.language,
  };
}

function convertEmptyToNull<Item>(items: Item[]): Item[] | null {
  return items.length > 0 ? items : null;
}

export function convertToRule(values: RuleFormValues): NewAlertRule {
  const {delayMinutes, eventTypes} = values;
  return {
    name: values.name.trim(),
    minPriority: eventTypes.length > 0 ? 0 : values.minPriority,
    eventTypes: convertEmptyToNull(eventTypes),
    siteIds: convertEmptyToNull(values.siteIds),
    doorIds: convertEmptyToNull(values.doorIds),
    schedule: values.schedule,
    recipients: listStepRecipients(values.recipients),
    escalation:
      delayMinutes === null
        ? null
        : {
            delayMinutes,
            recipients: listStepRecipients(values.escalationRecipients),
          },
    language: values.language,
  };
}

/** Keeps the recipients that each of two operators has added or removed. */
export function mergeRuleValues(
  base: RuleFormValues,
  edited: RuleFormValues,
  latest: RuleFormValues,
): RuleFormValues {
  const mergeStep = (name: 'recipients' | 'escalationRecipients') => ({
    ...mergeRecipients(base[name], edited[name], latest[name]),
    webhookIds: mergeIds(
      base[name].webhookIds,
      edited[name].webhookIds,
      latest[name].webhookIds,
    ),
  });
  return {
    ...mergeFields(base, edited, latest),
    recipients: mergeStep('recipients'),
    escalationRecipients: mergeStep('escalationRecipients'),
  };
}

/** Returns the translation key of what is wrong with one step's recipients. */
export function findRecipientError(step: StepRecipients) {
  const recipientCount = listStepRecipients(step).length;
  if (recipientCount === 0) {
    return 'alertRules.errors.recipientRequired';
  }
  if (!listRecipients(step).every(isValidAddress)) {
    return 'reports.errors.recipientInvalid';
  }
  return recipientCount > MAX_STEP_RECIPIENT_COUNT
    ? 'alertRules.errors.tooManyRecipients'
    : undefined;
}

const stepSchema = yup.mixed<StepRecipients>().required();
const validStepSchema = stepSchema.test('recipients', (step, context) => {
  const message = findRecipientError(step);
  return message === undefined || context.createError({message});
});

export const ruleFormSchema: yup.ObjectSchema<RuleFormValues> = yup.object({
  name: yup.string().trim().required('alertRules.errors.nameRequired'),
  minPriority: yup.number().required(),
  eventTypes: yup.mixed<EventType[]>().required(),
  siteIds: yup.mixed<string[]>().required(),
  doorIds: yup.mixed<string[]>().required(),
  schedule: yup
    .mixed<NonNullable<AlertRule['schedule']>>()
    .nullable()
    .defined(),
  recipients: validStepSchema,
  delayMinutes: yup.number().nullable().defined(),
  escalationRecipients: stepSchema.when('delayMinutes', ([delayMinutes]) =>
    delayMinutes === null ? stepSchema : validStepSchema,
  ),
  language: yup.mixed<AlertRule['language']>().required(),
});
