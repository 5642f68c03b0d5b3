import * as yup from 'yup';
import type {Permission, Schemas} from '../api/types';
import {isValidAddress} from '../generated/emailAddress';
import {
  hasScopeField,
  REPORT_TYPE_NAMES,
  REPORT_TYPES,
} from '../generated/reportTypes';
import type {DateRange} from './dateRange';
import {
  listRecipients,
  MAX_RECIPIENT_COUNT,
  type RecipientInput,
} from './recipients';
import {addDaysToDate} from './localTime';

export const MAX_RANGE_DAY_COUNT = 366;

export type ReportType = Schemas['ReportType'];
export type ReportFormat = Schemas['ReportFormat'];
export type ReportParameters = Omit<Schemas['ReportRequest'], 'language'>;
export type ScheduleParameters = Omit<Schemas['NewReportSchedule'], 'language'>;

type ReportJob = Schemas['ReportJob'];

export type ScopeInput = {
  accessPointId?: string;
  cardholder?: {cardId: string; name: string};
  eventTypes?: ReportParameters['eventTypes'];
};

/** The initial values of a form. */
export type ReportPreset = ScopeInput & {
  type?: ReportType;
  format?: ReportFormat;
  range?: DateRange;
  recipients?: string[];
};

export const REPORT_FORMATS: ReportFormat[] = ['pdf', 'csv', 'xlsx'];

export function listPermittedReportTypes(
  permissions: Permission[],
): ReportType[] {
  return REPORT_TYPE_NAMES.filter(type =>
    REPORT_TYPES[type].permissions.every(permission =>
      permissions.includes(permission),
    ),
  );
}

/** Without a permitted type the form is not shown, so the result is then unused. */
export function getDefaultReportType(permittedTypes: ReportType[]): ReportType {
  return permittedTypes.includes('doorEvents')
    ? 'doorEvents'
    : (permittedTypes[0] ?? 'doorEvents');
}

/** Messages are translation keys. */
export const reportFormSchema = yup.object({
  type: yup.string<ReportType>().required(),
  scope: yup.mixed<ScopeInput>().required(),
  format: yup.string<ReportFormat>().required(),
  /** Null sends the report once, for `range`. */
  frequency: yup.string<ScheduleParameters['frequency']>().nullable().defined(),
  range: yup
    .mixed<DateRange>()
    .required()
    .test(
      'order',
      'dateRange.endBeforeStart',
      ({from, to}, {parent}) => Boolean(parent.frequency) || to >= from,
    )
    .test(
      'length',
      'reports.errors.rangeTooLong',
      ({from, to}, {parent}) =>
        Boolean(parent.frequency) ||
        to < addDaysToDate(from, MAX_RANGE_DAY_COUNT),
    ),
  recipients: yup
    .mixed<RecipientInput>()
    .required()
    .test(
      'min',
      'reports.errors.recipientRequired',
      input => listRecipients(input).length > 0,
    )
    .test('syntax', 'reports.errors.recipientInvalid', input =>
      listRecipients(input).every(isValidAddress),
    )
    .test(
      'max',
      'reports.errors.tooManyRecipients',
      input => listRecipients(input).length <= MAX_RECIPIENT_COUNT,
    ),
});

export type ReportFormValues = yup.InferType<typeof reportFormSchema>;

export const scheduleFormSchema = reportFormSchema
  .pick(['format', 'recipients'])
  .shape({frequency: yup.string<ScheduleParameters['frequency']>().required()});

export type ScheduleFormValues = yup.InferType<typeof scheduleFormSchema>;

/** Omits the `scope` fields that the report type does not support. The form keeps their values. */
function convertToDefinition({
  type,
  scope,
  format,
  recipients,
}: ReportFormValues) {
  return {
    type,
    format,
    doorId: hasScopeField(type, 'doorId') ? scope.accessPointId : undefined,
    cardId: hasScopeField(type, 'cardId')
      ? scope.cardholder?.cardId
      : undefined,
    eventTypes: hasScopeField(type, 'eventTypes')
      ? scope.eventTypes
      : undefined,
    recipients: listRecipients(recipients),
  };
}

export function convertToReportParameters(
  values: ReportFormValues,
): ReportParameters {
  return {...convertToDefinition(values), ...values.range};
}

/** Returns null for a report that is sent once. */
export function convertToScheduleParameters(
  values: ReportFormValues,
): ScheduleParameters | null {
  const {frequency} = values;
  return frequency ? {...convertToDefinition(values), frequency} : null;
}

/** Whether both describe the same file, whoever receives it. */
export function isSameReport(
  left: ReportParameters | ScheduleParameters,
  right: ReportParameters | ScheduleParameters,
): boolean {
  const serialize = (parameters: object) =>
    JSON.stringify({...parameters, recipients: undefined});
  return serialize(left) === serialize(right);
}

export function isJobFinished({status}: ReportJob): boolean {
  return status === 'sent' || status === 'failed';
}

/** `scope` is null when the operator may not read the job's data. */
export function canSendAgain(job: ReportJob): boolean {
  return isJobFinished(job) && job.scope !== null;
}

/** After a partial delivery only the refused recipients remain, so that nobody gets the report twice. */
export function getResendParameters(job: ReportJob): ReportParameters {
  const {type, format, from, to, scope, recipients, refusedRecipients} = job;
  return {
    type,
    format,
    from,
    to,
    doorId: scope?.door?.id,
    cardId: scope?.cardholder?.cardId,
    eventTypes: scope?.eventTypes,
    recipients: refusedRecipients.length > 0 ? refusedRecipients : recipients,
  };
}

export function getResendPreset(job: ReportJob): ReportPreset {
  const {type, format, from, to, doorId, recipients} = getResendParameters(job);
  return {
    type,
    format,
    range: {from, to},
    accessPointId: doorId,
    cardholder: job.scope?.cardholder,
    eventTypes: job.scope?.eventTypes,
    recipients,
  };
}
