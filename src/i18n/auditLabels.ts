import type {TFunction} from 'i18next';
import type {AuditLabels} from '../generated/auditChanges';

/** `t` copies each object that it returns, and a list asks for the labels in every row. */
const labelsByTranslator = new WeakMap<TFunction, AuditLabels>();

/** Serves the audit screens and, through `npm run generate`, the audit trail report. */
export function getAuditLabels(t: TFunction): AuditLabels {
  const labels = labelsByTranslator.get(t) ?? createAuditLabels(t);
  labelsByTranslator.set(t, labels);
  return labels;
}

function createAuditLabels(t: TFunction): AuditLabels {
  const states = {
    ...t('doors.states', {returnObjects: true}),
    ...t('elevators.states', {returnObjects: true}),
    ...t('intrusion.states', {returnObjects: true}),
    ...t('cards.states', {returnObjects: true}),
    disabled: t('audit.operatorDisabled'),
  };
  return {
    fields: t('audit.fields', {returnObjects: true}),
    valuesByField: {
      state: states,
      previousState: states,
      command: t('audit.commands', {returnObjects: true}),
      outcome: t('audit.outcomes', {returnObjects: true}),
      outcomeReason: t('audit.outcomeReasons', {returnObjects: true}),
      entryKind: t('audit.entryKinds', {returnObjects: true}),
      frequency: t('reports.frequencies', {returnObjects: true}),
      view: t('audit.views', {returnObjects: true}),
      roles: Object.fromEntries(
        Object.entries(t('operators.roles', {returnObjects: true})).map(
          ([role, {title}]) => [role, title],
        ),
      ),
      eventType: t('events.types', {returnObjects: true}),
      eventTypes: {
        ...t('events.types', {returnObjects: true}),
        alarms: t('events.filters.allAlarms'),
      },
      minPriority: Object.fromEntries(
        Object.values(t('events.priorities', {returnObjects: true})).entries(),
      ),
    },
    yes: t('audit.yes'),
    no: t('audit.no'),
    noValue: t('audit.noValue'),
  };
}
