import type {TFunction} from 'i18next';
import {getAuditLabels} from '../src/i18n/auditLabels';

/** The app's labels that the server prints in reports and mail. */
export function getServerLabels(t: TFunction) {
  const denialReasons = t('events.denialReasons', {returnObjects: true});
  return {
    titles: t('reports.types', {returnObjects: true}),
    priorities: Object.values(t('events.priorities', {returnObjects: true})),
    cardStates: t('cards.states', {returnObjects: true}),
    eventTypes: t('events.types', {returnObjects: true}),
    // In the app, a reason continues the sentence "Access denied: ".
    denialReasons: Object.fromEntries(
      Object.entries(denialReasons).map(([reason, label]) => [
        reason,
        label.charAt(0).toUpperCase() + label.slice(1),
      ]),
    ),
    auditActions: t('audit.actions', {returnObjects: true}),
    audit: getAuditLabels(t),
    commandLine: t('audit.commandLine'),
    frequencies: t('reports.frequencies', {returnObjects: true}),
    rollCall: {
      title: t('rollCall.title'),
      limitation: t('rollCall.limitation'),
      statuses: t('rollCall.statuses', {returnObjects: true}),
    },
    allAlarms: t('events.filters.allAlarms'),
    summaryFields: {
      eventTypes: t('audit.fields.eventTypes'),
      site: t('events.detail.sourceTypes.site'),
      period: t('reports.job.period'),
    },
    columns: {
      firstName: t('cards.fields.firstName'),
      lastName: t('cards.fields.lastName'),
      cardNumber: t('cards.fields.number'),
      state: t('cards.fields.state'),
      denialReason: t('audit.fields.outcomeReason'),
      department: t('cards.fields.department'),
      email: t('cards.fields.email'),
      notes: t('cards.fields.notes'),
      expiresOn: t('cards.fields.expiresOn'),
      accessLevel: t('levels.level'),
      accessLevels: t('cards.fields.accessLevelIds'),
      door: t('reports.scope.door'),
      event: t('events.detail.title'),
      cardholder: t('reports.scope.cardholder'),
      operator: t('events.detail.operator'),
      alarm: t('audit.fields.eventType'),
      source: t('events.filters.source'),
      comment: t('audit.fields.comment'),
      details: t('audit.details'),
    },
  };
}
