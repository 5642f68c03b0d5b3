import type {RuleFields} from '../schemas.js';

const en = {
  test: 'Test alert. Nothing has happened.',
  summaryPrefix: 'Summary: ',
  escalationPrefix: 'Still unacknowledged: ',
  formatLateTime: (time: string) => `reported late, happened ${time}`,
  formatTimeSpan: (first: string, last: string) => `${first} to ${last}`,
  formatEventCount: (count: string) => `${count} times`,
  formatRemainder: (count: string) => `and ${count} more`,
  formatFooter: (ruleName: string, timeZone: string) =>
    `Sent by the alert rule “${ruleName}”. Times are in ${timeZone}. Open Lintel for details and to acknowledge alarms.`,
};

const fr: typeof en = {
  test: 'Alerte de test. Il ne s’est rien passé.',
  summaryPrefix: 'Récapitulatif : ',
  escalationPrefix: 'Acquittement en attente : ',
  formatLateTime: time => `signalé en retard, survenu ${time}`,
  formatTimeSpan: (first, last) => `${first} à ${last}`,
  formatEventCount: count => `${count} fois`,
  formatRemainder: count => `et ${count} de plus`,
  formatFooter: (ruleName, timeZone) =>
    `Envoyé par la règle d’alerte « ${ruleName} ». Fuseau horaire : ${timeZone}. Ouvrez Lintel pour les détails et pour acquitter les alarmes.`,
};

const es: typeof en = {
  test: 'Alerta de prueba. No ha ocurrido nada.',
  summaryPrefix: 'Resumen: ',
  escalationPrefix: 'Aún sin confirmar: ',
  formatLateTime: time => `notificado con retraso, ocurrió ${time}`,
  formatTimeSpan: (first, last) => `${first} a ${last}`,
  formatEventCount: count => `${count} veces`,
  formatRemainder: count => `y ${count} más`,
  formatFooter: (ruleName, timeZone) =>
    `Enviado por la regla de alerta «${ruleName}». Zona horaria: ${timeZone}. Abra Lintel para ver los detalles y confirmar las alarmas.`,
};

export const ALERT_TEXT_BY_LANGUAGE: Record<RuleFields['language'], typeof en> =
  {en, fr, es};
